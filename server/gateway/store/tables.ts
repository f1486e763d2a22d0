import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { GatewayMessageOf, ServerMessageOf } from '../../src/modules/gateways/protocol.js';

export type OutboxMessage = GatewayMessageOf<'device.event' | 'command.result'>;

export const stateEntries = sqliteTable('state_entries', {
  name: text().primaryKey(),
  valueJson: text().notNull(),
});

/** Frames that the server has not acknowledged. AUTOINCREMENT never reuses a sequence. */
export const frames = sqliteTable(
  'frames',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    ts: integer().notNull(),
    valuesJson: text().notNull(),
  },
  table => [index('frames_ts').on(table.ts)],
);

/** Frames that the server refused, kept for diagnosis. */
export const rejectedFrames = sqliteTable('rejected_frames', {
  sequence: integer().primaryKey(),
  ts: integer().notNull(),
  valuesJson: text().notNull(),
});

/** Events and command results that the server has not acknowledged. */
export const outboxMessages = sqliteTable('outbox_messages', {
  position: integer().primaryKey({ autoIncrement: true }),
  messageId: text().notNull().unique(),
  message: text({ mode: 'json' }).$type<OutboxMessage>().notNull(),
});

/** Received commands. `result` is null while a command is open. */
export const commands = sqliteTable('commands', {
  position: integer().primaryKey({ autoIncrement: true }),
  commandId: text().notNull().unique(),
  command: text({ mode: 'json' }).$type<ServerMessageOf<'command'>>().notNull(),
  result: text({ mode: 'json' }).$type<GatewayMessageOf<'command.result'>>(),
});
