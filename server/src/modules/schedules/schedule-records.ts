import { asc, eq, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import type { Database } from '../../database/database.js';
import { toIsoTime } from '../../time/iso-time.js';
import { units } from '../stations/tables.js';
import type { Schedule } from './schemas.js';
import { type ScheduleRow, schedules } from './tables.js';

/** Ordered by time of day. */
export function selectSchedules(
  database: Database,
  condition: SQL | undefined,
  limit: number,
): Schedule[] {
  return database
    .select({ row: schedules, unitName: units.name })
    .from(schedules)
    .innerJoin(units, eq(units.id, schedules.unitId))
    .where(condition)
    .orderBy(asc(schedules.time), asc(schedules.id))
    .limit(limit)
    .all()
    .map(({ row, unitName }) => toSchedule(row, unitName));
}

export function toSchedule(row: ScheduleRow, unitName: string): Schedule {
  const { timeZone, lastStatus, lastFailureReason, lastCommandId, ...fields } = row;
  return {
    ...fields,
    unitName,
    nextRunAt: toIsoTime(row.nextRunAt),
    lastRunAt: toIsoTime(row.lastRunAt),
    lastResult: lastStatus && {
      status: lastStatus,
      failureReason: lastFailureReason,
      commandId: lastCommandId,
    },
  };
}

export function publishScheduleChange({ realtime }: ServerContext, stationId: string): void {
  realtime.publishToStation(stationId, {
    type: 'resource.changed',
    resource: 'schedule',
    stationId,
  });
}
