import { existsSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/database.js';
import { SECOND_MS } from '../../time/durations.js';
import { recordEvent } from '../events/event-log.js';
import { skipDueRuns } from '../schedules/runner.js';
import { stations } from '../stations/tables.js';
import { COMPLETE_MARKER_NAME, INCOMPLETE_MARKER_NAME } from './backup-markers.js';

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

/** On the first start on a backup: the original server may have made the runs that are due in it. */
export function finishRestore(context: ServerContext): void {
  const markerPath = join(context.config.dataDirectory, COMPLETE_MARKER_NAME);
  if (!existsSync(markerPath)) return;
  const { createdAt } = JSON.parse(readFileSync(markerPath, 'utf8')) as { createdAt: string };
  skipDueRuns(context);
  warnOwners(context, createdAt);
  rmSync(markerPath);
  context.logger.warn({ createdAt }, 'Restored from a backup');
}

/** Only the people at a station know which lockouts and settings came after the backup. */
function warnOwners(context: ServerContext, createdAt: string): void {
  const { database, clock } = context;
  const backupAgeS = Math.max(0, Math.ceil((clock.now() - Date.parse(createdAt)) / SECOND_MS));
  runTransaction(database, () => {
    for (const { id } of database.select({ id: stations.id }).from(stations).all()) {
      recordEvent(context, {
        stationId: id,
        level: 'warning',
        source: 'system',
        code: 'server_restored',
        parameters: { backupAgeS },
        text: `The server was restored from a backup of ${createdAt}`,
        deduplicationKey: `server_restored:${createdAt}`,
      });
    }
  });
}
