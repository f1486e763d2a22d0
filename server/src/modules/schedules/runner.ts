import { and, asc, eq, lte, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/database.js';
import { definePreparedQuery } from '../../database/prepared-query.js';
import { MINUTE_MS, SECOND_MS } from '../../time/durations.js';
import { sendCommands } from '../commands/send-commands.js';
import { stations, units } from '../stations/tables.js';
import { MAX_RUN_DELAY_MS, storeRun } from './run-schedule.js';
import { publishScheduleChange } from './schedule-records.js';
import { type ScheduleRow, schedules } from './tables.js';

/** Runs that share one commit. Frames, and so alarms, are handled between two batches. */
const BATCH_SIZE = 200;
/** After a server start, gateways get this long to reconnect before they count as offline. */
const RECONNECT_TIMEOUT_MS = MINUTE_MS;
/** How long past its time a run waits for the end of its station's backfill. */
const BACKFILL_TIMEOUT_MS = MINUTE_MS;
const RETRY_INTERVAL_MS = 2 * SECOND_MS;

interface DueSchedule extends Pick<ScheduleRow, 'id' | 'stationId' | 'unitId'> {
  dueAt: number;
}

const getQueries = definePreparedQuery(database => {
  const { id, stationId, unitId, nextRunAt, time } = schedules;
  const dueAt = sql<number>`${nextRunAt}`;
  const isDue = lte(nextRunAt, sql.placeholder('now'));
  return {
    selectDueSchedules: database
      .select({ id, stationId, unitId, dueAt })
      .from(schedules)
      .where(isDue)
      .orderBy(asc(nextRunAt), asc(time))
      .prepare(),
    selectDueRun: database
      .select({
        schedule: schedules,
        dueAt,
        unit: units,
        station: { mode: stations.mode, levelMin: stations.levelMin },
      })
      .from(schedules)
      .innerJoin(units, eq(units.id, unitId))
      .innerJoin(stations, eq(stations.id, stationId))
      .where(and(eq(id, sql.placeholder('id')), isDue))
      .prepare(),
  };
});

/** Makes one indexed query at the start of each minute, and runs what is due in batches. */
export function startScheduleRunner(context: ServerContext): () => void {
  const { clock, database, logger } = context;
  const reconnectEndsAt = clock.now() + RECONNECT_TIMEOUT_MS;
  let queue: DueSchedule[] = [];
  let cancelTimer = clock.setTimeout(runNextStep, 0);

  function runNextStep(): void {
    let delayMs = 0;
    try {
      if (queue.length === 0) delayMs = fillQueue(clock.now());
      else executeRuns(context, queue.splice(0, BATCH_SIZE));
    } catch (error) {
      logger.error({ err: error }, 'Schedule batch failed');
      // The failed runs are still due, and must stay ahead of their units' later runs.
      queue = [];
      delayMs = RETRY_INTERVAL_MS;
    }
    cancelTimer = clock.setTimeout(runNextStep, delayMs);
  }

  /** Returns the delay before the next step. */
  function fillQueue(now: number): number {
    const dueSchedules = getQueries(database).selectDueSchedules.all({ now });
    if (dueSchedules.length === 0) return MINUTE_MS - (now % MINUTE_MS);
    // Missed runs come first: the next run of their schedule may precede others that are due.
    queue = dueSchedules.filter(({ dueAt }) => dueAt < now - MAX_RUN_DELAY_MS);
    if (queue.length > 0) return 0;
    queue = dueSchedules.filter(due => isReadyToRun(due, now));
    return queue.length > 0 ? 0 : RETRY_INTERVAL_MS;
  }

  function isReadyToRun(due: DueSchedule, now: number): boolean {
    if (context.gatewayConnections.isBackfilling(due.stationId)) {
      return now >= Math.max(reconnectEndsAt, due.dueAt + BACKFILL_TIMEOUT_MS);
    }
    return now >= reconnectEndsAt || isUnitReporting(context, due);
  }

  return () => cancelTimer();
}

/** Records every run that is due as missed, however recent it is. */
export function skipDueRuns(context: ServerContext): void {
  const now = context.clock.now();
  const { selectDueSchedules, selectDueRun } = getQueries(context.database);
  runTransaction(context.database, () => {
    for (const { id } of selectDueSchedules.all({ now })) {
      const run = selectDueRun.get({ id, now });
      if (run) storeRun(context, run, now + 1);
    }
  });
}

/** The connection is checked first, because `liveStations.get` may load a snapshot from the database. */
function isUnitReporting(context: ServerContext, { stationId, unitId }: DueSchedule): boolean {
  if (!context.gatewayConnections.getByStation(stationId)) return false;
  const liveUnit = context.liveStations.get(stationId)?.units.find(({ id }) => id === unitId);
  return liveUnit !== undefined && liveUnit.state !== 'offline';
}

/** Nothing is sent before the commit, so a crash can lose a command but never repeat one. */
function executeRuns(context: ServerContext, dueSchedules: DueSchedule[]): void {
  const { selectDueRun } = getQueries(context.database);
  const results = runTransaction(context.database, () =>
    dueSchedules.flatMap(({ id, stationId }) => {
      // The schedule may have been edited or deleted since it was queued.
      const run = selectDueRun.get({ id, now: context.clock.now() });
      return run ? [{ ...storeRun(context, run), stationId }] : [];
    }),
  );
  sendCommands(
    context,
    results.flatMap(result => (result.status === 'sent' ? [result.command] : [])),
  );
  for (const { status, stationId } of results) {
    if (status === 'returned_to_mode') context.domainEvents.emit('station.changed', { stationId });
    publishScheduleChange(context, stationId);
  }
}
