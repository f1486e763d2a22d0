import { existsSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { gt } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/database.js';
import { SECOND_MS } from '../../time/durations.js';
import { recordEvent } from '../events/event-log.js';
import { excludeAllUnits } from '../exclusions/exclusions.js';
import { skipDueRuns } from '../schedules/runner.js';
import { stations } from '../stations/tables.js';
import { COMPLETE_MARKER_NAME, INCOMPLETE_MARKER_NAME } from './backup-markers.js';

export const BATCH_STATION_COUNT = 20;
const BATCH_INTERVAL_MS = 200;

declare module '../events/event-codes.js' {
  interface EventParametersByCode {
    server_restored: { backupAgeS: number };
  }
}

export function assertNotIncompleteBackup(dataDirectory: string): void {
  if (existsSync(join(dataDirectory, INCOMPLETE_MARKER_NAME))) {
    throw new Error(`DATA_DIRECTORY ${dataDirectory} is a backup that did not finish`);
  }
}

/** Does nothing unless this is the first start on a backup. Every step can be repeated after a crash. */
export function startRestore(context: ServerContext): () => void {
  const { config, clock, logger } = context;
  const markerPath = join(config.dataDirectory, COMPLETE_MARKER_NAME);
  if (!existsSync(markerPath)) return () => {};
  const { createdAt } = JSON.parse(readFileSync(markerPath, 'utf8')) as { createdAt: string };
  logger.warn({ createdAt }, 'Restored from a backup');
  // The original server may have made these runs.
  skipDueRuns(context);
  // A lockout or a Stop after the backup is lost, so no mode or schedule may start a unit unasked.
  excludeAllUnits(context, 'server_restored');

  let lastStationId = '';
  const cancelTimer = clock.setInterval(runBatch, BATCH_INTERVAL_MS);

  function runBatch(): void {
    const stationIds = warnOwners(context, createdAt, lastStationId);
    lastStationId = stationIds.at(-1) ?? lastStationId;
    if (stationIds.length === BATCH_STATION_COUNT) return;
    rmSync(markerPath, { force: true });
    cancelTimer();
  }

  runBatch();
  return cancelTimer;
}

/** Only the people at a station know which lockouts and settings came after the backup. */
function warnOwners(context: ServerContext, createdAt: string, afterStationId: string): string[] {
  const { database, clock } = context;
  const backupAgeS = Math.max(0, Math.ceil((clock.now() - Date.parse(createdAt)) / SECOND_MS));
  const stationIds = database
    .select({ id: stations.id })
    .from(stations)
    .where(gt(stations.id, afterStationId))
    .orderBy(stations.id)
    .limit(BATCH_STATION_COUNT)
    .all()
    .map(({ id }) => id);
  runTransaction(database, () => {
    for (const stationId of stationIds) {
      recordEvent(context, {
        stationId,
        level: 'warning',
        source: 'system',
        code: 'server_restored',
        parameters: { backupAgeS },
        text: `The server was restored from a backup of ${createdAt}`,
        deduplicationKey: `server_restored:${createdAt}`,
      });
    }
  });
  return stationIds;
}
