import { EVENT_LEVELS } from '../../api/eventLists';
import { useEvents, type EventLevel } from '../../api/events';
import type { Station } from '../../api/types';
import { describeEvent } from '../../events/describeEvent';

/** Returns the worst level of a unit's active temperature alarms, by unit id. */
export function useTemperatureAlarms(station: Station): (unitId: string) => EventLevel | undefined {
  const hasAlarm = station.worstAlarmLevel !== null;
  const { data = [] } = useEvents({ stationId: station.id, state: 'active' }, hasAlarm);
  const alarms = hasAlarm
    ? data.filter(event => describeEvent(event).chart?.metric === 'temp')
    : [];
  return unitId =>
    EVENT_LEVELS.find(level =>
      alarms.some(alarm => alarm.unitId === unitId && alarm.level === level),
    );
}
