import type { Weather } from '../../api/weather';
import { formatDateTime, type Zone } from '../../format/times';
import { useServerClock } from '../../store/serverClock';

/** When the server fetched `weather`, in the station's zone. */
export function useFetchTime(weather: Weather | undefined, zone: Zone | undefined): string | null {
  return useServerClock(now =>
    weather?.fetchedAt && zone ? formatDateTime(weather.fetchedAt, zone, now) : null,
  );
}
