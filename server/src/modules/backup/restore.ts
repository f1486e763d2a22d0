import { existsSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import type { ServerContext } from '../../context.js';
import { skipDueRuns } from '../schedules/runner.js';
import { COMPLETE_MARKER_NAME, INCOMPLETE_MARKER_NAME } from './backup-markers.js';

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
  rmSync(markerPath);
  context.logger.warn({ createdAt }, 'Restored from a backup');
}
