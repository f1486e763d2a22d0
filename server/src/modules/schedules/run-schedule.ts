import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/database.js';
import { definePreparedQuery } from '../../database/prepared-query.js';
import { ProblemError } from '../../http/problem.js';
import { MINUTE_MS } from '../../time/durations.js';
import { getOnlineStation, storeCommand } from '../commands/create-command.js';
import { assertStartNotExcluded } from '../commands/origin-rules.js';
import type { StoredCommand } from '../commands/send-commands.js';
import { deleteExclusion, findExclusion } from '../exclusions/exclusions.js';
import { assertNotLockedOut } from '../lockouts/lockout-records.js';
import type { StationRow, UnitRow } from '../stations/tables.js';
import { recordFailedRun, recordSkippedRun } from './run-events.js';
import { getNextRunAt } from './schedule-times.js';
import {
  RUN_FAILURE_REASONS,
  type RunFailureReason,
  type ScheduleRow,
  schedules,
} from './tables.js';

export const MAX_RUN_DELAY_MS = 2 * MINUTE_MS;

interface DueRun {
  schedule: ScheduleRow;
  dueAt: number;
  unit: UnitRow;
  station: Pick<StationRow, 'mode' | 'levelMin'>;
}

type RunResult =
  | { status: 'sent'; command: StoredCommand }
  | { status: 'returned_to_mode' | 'skipped' }
  | { status: 'failed'; reason: RunFailureReason };

const getSaveRunQuery = definePreparedQuery(database =>
  database
    .update(schedules)
    .set({
      nextRunAt: sql`${sql.placeholder('nextRunAt')}`,
      lastRunAt: sql`${sql.placeholder('dueAt')}`,
      lastStatus: sql`${sql.placeholder('status')}`,
      lastFailureReason: sql`${sql.placeholder('reason')}`,
      lastCommandId: sql`${sql.placeholder('commandId')}`,
    })
    .where(eq(schedules.id, sql.placeholder('id')))
    .prepare(),
);

/** Stores the run's command or event and advances the schedule. Call it in a transaction; it sends nothing. */
export function storeRun(
  context: ServerContext,
  run: DueRun,
  earliestRunAt = context.clock.now() - MAX_RUN_DELAY_MS,
): RunResult {
  const { schedule, dueAt } = run;
  const result: RunResult =
    dueAt < earliestRunAt ? { status: 'failed', reason: 'missed' } : attemptRun(context, run);
  if (result.status === 'failed') recordFailedRun(context, schedule, result.reason);
  if (result.status === 'skipped') recordSkippedRun(context, schedule);
  getSaveRunQuery(context.database).run({
    id: schedule.id,
    // An outage of several days gives one event, and the latest run is still made if it is in time.
    nextRunAt: getNextRunAt(schedule, Math.max(dueAt, earliestRunAt - 1)),
    dueAt,
    status: result.status,
    reason: result.status === 'failed' ? result.reason : null,
    commandId: result.status === 'sent' ? result.command.id : null,
  });
  return result;
}

/** One schedule's error must not roll back the other runs of its batch. */
function attemptRun(context: ServerContext, run: DueRun): RunResult {
  try {
    return runTransaction(context.database, () => applyAction(context, run));
  } catch (error) {
    const code = error instanceof ProblemError ? error.code : undefined;
    if (code === 'unit_controlled_by_mode') return { status: 'skipped' };
    const reason = RUN_FAILURE_REASONS.find(failureReason => failureReason === code);
    if (!reason) context.logger.error({ err: error, scheduleId: run.schedule.id }, 'Run failed');
    return { status: 'failed', reason: reason ?? 'internal_error' };
  }
}

function applyAction(context: ServerContext, { schedule, unit, station }: DueRun): RunResult {
  const { stationId, action, valuePct } = schedule;
  const { levelM } = getOnlineStation(context, stationId).liveStation;
  if (action === 'start' && levelM !== null && levelM <= station.levelMin) {
    return { status: 'failed', reason: 'level_low' };
  }
  if (action === 'start' && station.mode !== 'manual') {
    assertNotLockedOut(context.database, unit);
    assertStartNotExcluded(findExclusion(context.database, unit.id)?.reason);
    deleteExclusion(context.database, unit.id);
    return { status: 'returned_to_mode' };
  }
  // The backfill may yet exclude the unit, so the outage counts as not over.
  if (action === 'start' && context.gatewayConnections.isBackfilling(stationId)) {
    return { status: 'failed', reason: 'station_offline' };
  }
  const command = storeCommand(context, {
    id: randomUUID(),
    stationId,
    unit,
    origin: 'schedule',
    userId: null,
    action,
    valuePct,
    // A Stop must not be lost to an output change that the mode has just sent.
    supersede: action === 'stop',
  });
  return { status: 'sent', command };
}
