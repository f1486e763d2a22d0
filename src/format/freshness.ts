import { i18n } from '../i18n/i18n';
import type { ConnectionStatus } from '../store/connection';
import { formatAge, formatDateTime, SECOND_MS, type Zone } from './times';

const MAX_LIVE_AGE_MS = 60 * SECOND_MS;

/** Every value but `live` greys the readings and disables the controls. */
export type Freshness = 'live' | 'connecting' | 'stationOffline' | 'phoneOffline';

/** A station satisfies this type. */
export interface FreshnessSource {
  online: boolean;
  lastSeenAt: string | null;
}

/** `now` is server time. */
export function getFreshness(
  { online, lastSeenAt }: FreshnessSource,
  connectionStatus: ConnectionStatus,
  now: number,
): Freshness {
  if (connectionStatus === 'disconnected') return 'phoneOffline';
  if (!online || lastSeenAt === null) return 'stationOffline';
  // The server reports every outage, so an old reading marked online is an outdated cache entry.
  const isOutdated = now - Date.parse(lastSeenAt) > MAX_LIVE_AGE_MS;
  return connectionStatus === 'connecting' || isOutdated ? 'connecting' : 'live';
}

/** `Live · 2 s ago` or `Offline · last seen 09:12`. */
export function formatFreshness(
  freshness: Freshness,
  source: Pick<FreshnessSource, 'lastSeenAt'> & Zone,
  now: number,
): string {
  const { lastSeenAt } = source;
  if (freshness === 'connecting') return i18n.t('format.freshness.connecting');
  if (lastSeenAt === null) {
    return freshness === 'phoneOffline'
      ? i18n.t('format.freshness.phoneOfflineWithoutData')
      : i18n.t('format.freshness.neverSeen');
  }
  if (freshness === 'live') {
    return i18n.t('format.freshness.live', { age: formatAge(lastSeenAt, now) });
  }
  return i18n.t(`format.freshness.${freshness}`, { time: formatDateTime(lastSeenAt, source, now) });
}
