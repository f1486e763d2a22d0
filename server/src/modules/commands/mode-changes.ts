import type { Database } from '../../database/database.js';
import { deleteCommandExclusions } from '../exclusions/exclusions.js';
import { type CommandRow, commands } from './tables.js';

type ModeChange = Pick<CommandRow, 'id' | 'stationId' | 'origin' | 'userId' | 'mode'>;

/**
 * Stores the `set_mode` command, which is done at once because modes run on the server. Call it in
 * the transaction that changes the station's `mode`.
 */
export function storeModeChange(database: Database, change: ModeChange, now: number): void {
  if (change.mode === 'manual') deleteCommandExclusions(database, change.stationId);
  database
    .insert(commands)
    .values({ ...change, action: 'set_mode', status: 'done', createdAt: now, finishedAt: now })
    .run();
}
