import { and, eq, isNull, like, sql } from 'drizzle-orm';
import type { Database } from '../../database/database.js';
import { events } from '../events/tables.js';
import type { LiveStation } from '../live/live-station.js';
import { stations } from '../stations/tables.js';
import { CONDITION_PREFIX, type Condition, listConditions } from './conditions.js';
import { alarmRules } from './tables.js';

export type ConditionLoader = ReturnType<typeof createConditionLoader>;

/** Prepared once, because every station is loaded within seconds of a start. */
export function createConditionLoader(database: Database) {
  const stationId = sql.placeholder('stationId');
  const selectLimits = database
    .select({ levelMin: stations.levelMin, levelMax: stations.levelMax })
    .from(stations)
    .where(eq(stations.id, stationId))
    .prepare();
  const selectRules = database
    .select()
    .from(alarmRules)
    .where(eq(alarmRules.stationId, stationId))
    .prepare();
  const selectActiveAlarms = database
    .select({ conditionKey: events.conditionKey })
    .from(events)
    .where(
      and(
        eq(events.stationId, stationId),
        isNull(events.clearedAt),
        like(events.conditionKey, `${CONDITION_PREFIX}%`),
      ),
    )
    .prepare();

  return {
    loadConditions({ id, units }: LiveStation): Condition[] {
      const limits = selectLimits.get({ stationId: id });
      return limits ? listConditions(limits, units, selectRules.all({ stationId: id })) : [];
    },
    loadActiveKeys: (id: string) =>
      new Set(selectActiveAlarms.all({ stationId: id }).flatMap(row => row.conditionKey ?? [])),
  };
}
