import { getCalendarDate, type Zone } from '../../format/times';
import { useServerClock } from '../../store/serverClock';

export function useStationToday(zone: Zone): string {
  return useServerClock(now => getCalendarDate(now, zone));
}
