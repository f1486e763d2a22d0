import { useConnectionStore } from '../store/connection';
import { useServerClock } from '../store/serverClock';
import { getFreshness, type Freshness, type FreshnessSource } from './freshness';

/** Re-renders only when the result changes, not on every clock tick. */
export function useFreshness(source: FreshnessSource): Freshness {
  const connectionStatus = useConnectionStore(state => state.status);
  return useServerClock(now => getFreshness(source, connectionStatus, now));
}
