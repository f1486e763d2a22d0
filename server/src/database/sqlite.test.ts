import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createTemporaryDirectory } from '../../test/temporary-directory.js';
import { openSqlite } from './sqlite.js';

const INITIAL_MIGRATION = [
  'CREATE TABLE parents (id integer PRIMARY KEY)',
  'CREATE TABLE children (parent_id integer REFERENCES parents (id) ON DELETE CASCADE)',
  'INSERT INTO parents VALUES (1)',
  'INSERT INTO children VALUES (1)',
];

// The statements that drizzle-kit generates for a column change.
const REBUILD_MIGRATION = [
  'PRAGMA foreign_keys=OFF',
  "CREATE TABLE __new_parents (id integer PRIMARY KEY, name text NOT NULL DEFAULT '')",
  'INSERT INTO __new_parents (id) SELECT id FROM parents',
  'DROP TABLE parents',
  'ALTER TABLE __new_parents RENAME TO parents',
  'PRAGMA foreign_keys=ON',
];

function openWithMigrations(directory, migrations) {
  mkdirSync(join(directory, 'meta'), { recursive: true });
  const entries = migrations.map((statements, idx) => {
    writeFileSync(join(directory, `${idx}.sql`), statements.join(';--> statement-breakpoint\n'));
    return { idx, when: idx + 1, tag: String(idx), breakpoints: true };
  });
  writeFileSync(join(directory, 'meta/_journal.json'), JSON.stringify({ entries }));
  const connection = openSqlite(join(directory, 'test.sqlite'), directory);
  onTestFinished(() => void connection.close());
  return connection;
}

function openUpgradedDatabase() {
  const directory = createTemporaryDirectory();
  openWithMigrations(directory, [INITIAL_MIGRATION]).close();
  return openWithMigrations(directory, [INITIAL_MIGRATION, REBUILD_MIGRATION]);
}

test('a migration that rebuilds a table keeps its ON DELETE CASCADE children', () => {
  const connection = openUpgradedDatabase();

  expect(connection.prepare('SELECT * FROM parents').all()).toEqual([{ id: 1, name: '' }]);
  expect(connection.prepare('SELECT * FROM children').all()).toEqual([{ parent_id: 1 }]);
});

test('a reopened database enforces foreign keys and syncs every commit', () => {
  const connection = openUpgradedDatabase();

  expect(connection.pragma('foreign_keys', { simple: true })).toBe(1);
  expect(connection.pragma('synchronous', { simple: true })).toBe(2);
});
