import { and, eq, ne, type SQL, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/database.js';
import { definePreparedQuery } from '../../database/prepared-query.js';
import type { Command } from '../commands/schemas.js';
import { stations } from '../stations/tables.js';
import { recordFailedRun } from './run-events.js';
import { publishScheduleChange } from './schedule-records.js';
import { planNextRun } from './schedule-times.js';
import { type RunFailureReason, schedules } from './tables.js';

const getSaveResultQuery = definePreparedQuery(database =>
  database
    .update(schedules)
    .set({
      lastStatus: sql`${sql.placeholder('status')}`,
      lastFailureReason: sql`${sql.placeholder('reason')}`,
    })
    .where(
      and(
        eq(schedules.lastCommandId, sql.placeholder('commandId')),
        eq(schedules.lastStatus, 'sent'),
      ),
    )
    .returning()
    .prepare(),
);

/** Follows command results and time zone changes. Register it before open commands can time out. */
export function registerScheduleWatcher(context: ServerContext): void {
  context.domainEvents.on('command.changed', command => {
    if (command.origin === 'schedule' && command.finishedAt !== null) saveResult(context, command);
  });
  context.domainEvents.on('station.changed', ({ stationId }) =>
    applyTimeZones(context, eq(schedules.stationId, stationId)),
  );
  // The previous process may have ended between a station's change and its listener.
  applyTimeZones(context);
}

function getFailureReason({ status, failureCode }: Command): RunFailureReason | null {
  if (status === 'done') return null;
  if (status === 'timeout') return 'command_timeout';
  if (failureCode === 'locked_out') return 'unit_locked_out';
  return failureCode === 'superseded' ? 'superseded' : 'command_failed';
}

function saveResult(context: ServerContext, command: Command): void {
  const reason = getFailureReason(command);
  runTransaction(context.database, () => {
    const status = reason ? 'failed' : 'done';
    const [schedule] = getSaveResultQuery(context.database).all({
      commandId: command.id,
      status,
      reason,
    });
    // A superseding Stop is intended, so it raises no warning.
    if (schedule && reason && reason !== 'superseded') recordFailedRun(context, schedule, reason);
  });
  publishScheduleChange(context, command.stationId);
}

function applyTimeZones(context: ServerContext, condition?: SQL): void {
  const { database, clock } = context;
  const rows = database
    .select({ schedule: schedules, timeZone: stations.timeZone })
    .from(schedules)
    .innerJoin(stations, eq(stations.id, schedules.stationId))
    .where(and(condition, ne(schedules.timeZone, stations.timeZone)))
    .all();
  if (rows.length === 0) return;
  runTransaction(database, () => {
    for (const { schedule, timeZone } of rows) {
      const nextRunAt = planNextRun({ ...schedule, timeZone }, clock.now());
      database
        .update(schedules)
        .set({ timeZone, nextRunAt })
        .where(eq(schedules.id, schedule.id))
        .run();
    }
  });
  for (const stationId of new Set(rows.map(({ schedule }) => schedule.stationId))) {
    publishScheduleChange(context, stationId);
  }
}
