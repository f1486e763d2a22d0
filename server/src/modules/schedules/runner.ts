import { asc, eq, lte, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/database.js';
import { definePreparedQuery } from '../../database/prepared-query.js';
import { MINUTE_MS, SECOND_MS } from '../../time/durations.js';
import { sendCommands } from '../commands/send-commands.js';
import { stations, units } from '../stations/tables.js';
import { type DueRun, storeRun } from './run-schedule.js';
import { publishScheduleChange } from './schedule-records.js';
import { schedules } from './tables.js';

/** Runs that share one commit. Between batches, the gateways' replies delay the remaining runs. */
const BATCH_SIZE = 2500;
/** After a server start, gateways get this long to reconnect before they count as offline. */
const RECONNECT_TIMEOUT_MS = MINUTE_MS;
const RETRY_INTERVAL_MS = 2 * SECOND_MS;

const getDueRunsQuery = definePreparedQuery(database =>
  database
    .select({
      schedule: schedules,
      dueAt: sql<number>`${schedules.nextRunAt}`,
      unit: units,
      station: { mode: stations.mode, levelMin: stations.levelMin },
    })
    .from(schedules)
    .innerJoin(units, eq(units.id, schedules.unitId))
    .innerJoin(stations, eq(stations.id, schedules.stationId))
    .where(lte(schedules.nextRunAt, sql.placeholder('now')))
    .orderBy(asc(schedules.nextRunAt), asc(schedules.time))
    .limit(BATCH_SIZE)
    .offset(sql.placeholder('offset'))
    .prepare(),
);

/** Makes one indexed query at the start of each minute, and runs what is due. */
export function startScheduleRunner(context: ServerContext): () => void {
  const { clock, database, logger } = context;
  const reconnectEndsAt = clock.now() + RECONNECT_TIMEOUT_MS;
  let cancelTimer = clock.setTimeout(() => runNextBatch(0), 0);

  /** Deferred runs stay due and sort first, so `deferredCount` is the query's offset. */
  function runNextBatch(deferredCount: number): void {
    try {
      const now = clock.now();
      const dueRuns = getDueRunsQuery(database).all({ now, offset: deferredCount });
      if (dueRuns.length === 0) {
        return scheduleBatch(deferredCount > 0 ? RETRY_INTERVAL_MS : MINUTE_MS - (now % MINUTE_MS));
      }
      const runs = dueRuns.filter(run => now >= reconnectEndsAt || isUnitReporting(context, run));
      executeRuns(context, runs);
      scheduleBatch(0, deferredCount + dueRuns.length - runs.length);
    } catch (error) {
      logger.error({ err: error }, 'Schedule batch failed');
      scheduleBatch(RETRY_INTERVAL_MS);
    }
  }

  function scheduleBatch(delayMs: number, deferredCount = 0): void {
    cancelTimer = clock.setTimeout(() => runNextBatch(deferredCount), delayMs);
  }

  return () => cancelTimer();
}

/** Records every run that is due as missed, however recent it is. */
export function skipDueRuns(context: ServerContext): void {
  const now = context.clock.now();
  const listDueRuns = () => getDueRunsQuery(context.database).all({ now, offset: 0 });
  for (let runs = listDueRuns(); runs.length > 0; runs = listDueRuns()) {
    runTransaction(context.database, () => runs.forEach(run => storeRun(context, run, now + 1)));
  }
}

function isUnitReporting({ liveStations }: ServerContext, { unit }: DueRun): boolean {
  const liveUnit = liveStations.get(unit.stationId)?.units.find(({ id }) => id === unit.id);
  return liveUnit !== undefined && liveUnit.state !== 'offline';
}

/** Nothing is sent before the commit, so a crash can lose a command but never repeat one. */
function executeRuns(context: ServerContext, runs: DueRun[]): void {
  const results = runTransaction(context.database, () =>
    runs.map(run => ({ ...storeRun(context, run), stationId: run.schedule.stationId })),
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
