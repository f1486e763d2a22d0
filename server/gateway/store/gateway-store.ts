import { drizzle } from 'drizzle-orm/better-sqlite3';
import { runTransaction } from '../../src/database/database.js';
import { getMigrationsDirectory, openSqlite } from '../../src/database/sqlite.js';
import { createCommandLog } from './command-log.js';
import { createFrameBuffer } from './frame-buffer.js';
import { createOutbox } from './outbox.js';
import { createStateStore } from './state-store.js';

export type GatewayStore = ReturnType<typeof openGatewayStore>;

/** Everything that the gateway must still know after a restart or a power loss. */
export function openGatewayStore(filePath: string) {
  const connection = openSqlite(filePath, getMigrationsDirectory('gateway'));
  const database = drizzle(connection, { casing: 'snake_case' });
  return {
    state: createStateStore(database),
    frames: createFrameBuffer(database),
    outbox: createOutbox(database),
    commands: createCommandLog(database),
    runTransaction: <Result>(work: () => Result) => runTransaction(database, work),
    close: () => void connection.close(),
  };
}
