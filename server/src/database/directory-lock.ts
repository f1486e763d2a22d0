import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';

/**
 * Two processes on one directory would each send or execute the same commands. SQLite's file lock
 * ends with its process, so a crash leaves no stale lock. Returns the unlock function.
 */
export function lockDataDirectory(
  dataDirectory: string,
  program: 'server' | 'gateway',
): () => void {
  mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
  const connection = new Sqlite(join(dataDirectory, `${program}.lock`), { timeout: 0 });
  try {
    connection.pragma('journal_mode = MEMORY');
    connection.exec('BEGIN EXCLUSIVE');
  } catch (error) {
    connection.close();
    if (!(error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY')) throw error;
    throw new Error(`Another ${program} is already running on ${dataDirectory}`, {
      cause: error,
    });
  }
  return () => void connection.close();
}
