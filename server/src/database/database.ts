import { join } from 'node:path';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import { getMigrationsDirectory, openSqlite } from './sqlite.js';

export const DATABASE_FILE_NAME = 'headrace.sqlite';

/** The business data. Telemetry has a file of its own. */
export type Database = ReturnType<typeof openDatabase>;

export function openDatabase(dataDirectory: string) {
  const connection = openSqlite(
    join(dataDirectory, DATABASE_FILE_NAME),
    getMigrationsDirectory('main'),
  );
  return drizzle(connection, { casing: 'snake_case' });
}

/**
 * Runs every query that `work` makes on `database` in one transaction; a nested call is a savepoint.
 * The write lock is taken first, because admin commands write from another process.
 */
export function runTransaction<Result>(database: Database, work: () => Result): Result {
  return database.$client.transaction(work).immediate();
}

/**
 * Commits `work` without an fsync. It survives a crash of the process, and a power loss only after
 * the next ordinary commit. SQLite refuses the change of `synchronous` inside a transaction.
 */
export function runWithoutSync(database: Database, work: () => void): void {
  database.$client.pragma('synchronous = NORMAL');
  try {
    work();
  } finally {
    database.$client.pragma('synchronous = FULL');
  }
}
