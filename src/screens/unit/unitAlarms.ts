import { useEvents, type EventLevel, type StationEvent } from '../../api/events';
import type { Station } from '../../api/types';
import { describeEvent } from '../../events/describeEvent';

/** The station's active alarms, worst level first. Nothing is fetched for a station without any. */
export function useActiveAlarms(station: Station): StationEvent[] {
  const hasAlarm = station.worstAlarmLevel !== null;
  const { data = [] } = useEvents({ stationId: station.id, state: 'active' }, hasAlarm);
  return hasAlarm ? data : [];
}

/** `alarms` is ordered worst level first. */
export function findTemperatureAlarmLevel(
  alarms: StationEvent[],
  unitId: string,
): EventLevel | undefined {
  return alarms.find(
    alarm => alarm.unitId === unitId && describeEvent(alarm).chart?.metric === 'temp',
  )?.level;
}
