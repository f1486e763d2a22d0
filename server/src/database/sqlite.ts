import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import Sqlite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';

/** A backup's snapshot makes the WAL grow, and without a limit the file keeps that size. */
const MAX_IDLE_WAL_BYTES = 256 * 1024 * 1024;

export function getMigrationsDirectory(databaseName: string): string {
  return fileURLToPath(new URL(`../../migrations/${databaseName}`, import.meta.url));
}

/** Opens or creates a durable SQLite file and applies its pending migrations. */
export function openSqlite(filePath: string, migrationsDirectory: string): Sqlite.Database {
  mkdirSync(dirname(filePath), { recursive: true, mode: 0o700 });
  const connection = new Sqlite(filePath);
  connection.pragma('journal_mode = WAL');
  // A reopened WAL database defaults to NORMAL, which can lose acknowledged commits on power loss.
  connection.pragma('synchronous = FULL');
  connection.pragma(`journal_size_limit = ${MAX_IDLE_WAL_BYTES}`);
  applyMigrations(connection, migrationsDirectory);
  return connection;
}

/** Rewrites the header page with an unchanged value. Throws when the file cannot be written. */
export function commitProbe(connection: Sqlite.Database): void {
  connection.pragma('user_version = 0');
}

function applyMigrations(connection: Sqlite.Database, migrationsDirectory: string): void {
  // With foreign keys on, a migration that rebuilds a table deletes its ON DELETE CASCADE children.
  // The pragma has no effect inside the migrator's transaction, so it is set here.
  connection.pragma('foreign_keys = OFF');
  const schemaVersion = connection.pragma('schema_version', { simple: true });
  migrate(drizzle(connection), { migrationsFolder: migrationsDirectory });
  if (connection.pragma('schema_version', { simple: true }) !== schemaVersion) {
    assertForeignKeys(connection);
  }
  connection.pragma('foreign_keys = ON');
}

function assertForeignKeys(connection: Sqlite.Database): void {
  const violation = connection.prepare('PRAGMA foreign_key_check').get();
  if (violation) {
    throw new Error(
      `Migration of ${connection.name} left a foreign key violation: ${JSON.stringify(violation)}`,
    );
  }
}
