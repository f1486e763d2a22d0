import { join } from 'node:path';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import { definePreparedQuery } from './prepared-query.js';
import { getMigrationsDirectory, openSqlite } from './sqlite.js';

export const DATABASE_FILE_NAME = 'headrace.sqlite';
/** 16 MB. */
const CHECKPOINT_PAGE_COUNT = 4000;

/** The business data. Telemetry has a file of its own. */
export type Database = ReturnType<typeof openDatabase>;

/** Those of the innermost open transaction. */
const commitCallbacksByDatabase = new WeakMap<Database, (() => void)[] | undefined>();

const getTransaction = definePreparedQuery(database =>
  database.$client.transaction((work: () => unknown) => work()),
);

export function openDatabase(dataDirectory: string) {
  const connection = openSqlite(
    join(dataDirectory, DATABASE_FILE_NAME),
    getMigrationsDirectory('main'),
  );
  // Commands rewrite the same few index pages, so a longer WAL saves most of the checkpoints' writes.
  connection.pragma(`wal_autocheckpoint = ${CHECKPOINT_PAGE_COUNT}`);
  return drizzle(connection, { casing: 'snake_case' });
}

/**
 * Runs every query that `work` makes on `database` in one transaction; a nested call is a savepoint.
 * The write lock is taken first, because admin commands write from another process.
 */
export function runTransaction<Result>(database: Database, work: () => Result): Result {
  const outerCallbacks = commitCallbacksByDatabase.get(database);
  const callbacks: (() => void)[] = [];
  commitCallbacksByDatabase.set(database, callbacks);
  let result: Result;
  try {
    result = getTransaction(database).immediate(work) as Result;
  } finally {
    commitCallbacksByDatabase.set(database, outerCallbacks);
  }
  for (const callback of callbacks) runAfterCommit(database, callback);
  return result;
}

/** Runs `callback` after the outermost commit, at once outside a transaction, and never after a rollback. */
export function runAfterCommit(database: Database, callback: () => void): void {
  const callbacks = commitCallbacksByDatabase.get(database);
  if (callbacks) callbacks.push(callback);
  else callback();
}

/**
 * Commits `work` without an fsync. It survives a crash of the process, and a power loss only after
 * the next ordinary commit. Inside a transaction, `work` shares that transaction's commit.
 */
export function runWithoutSync(database: Database, work: () => void): void {
  if (database.$client.inTransaction) return work();
  database.$client.exec('PRAGMA synchronous = NORMAL');
  try {
    work();
  } finally {
    database.$client.exec('PRAGMA synchronous = FULL');
  }
}
