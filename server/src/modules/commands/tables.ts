import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { users } from '../auth/tables.js';
import { GENERATION_MODES, stations, units } from '../stations/tables.js';

export const UNIT_ACTIONS = ['start', 'stop', 'set_output'] as const;
export const COMMAND_ACTIONS = [...UNIT_ACTIONS, 'set_mode', 'set_storage_power'] as const;
export const COMMAND_STATUSES = ['pending', 'sent', 'acked', 'done', 'failed', 'timeout'] as const;
export const COMMAND_ORIGINS = ['user', 'schedule', 'mode'] as const;
export const COMMAND_FAILURE_CODES = ['superseded', 'gateway_failure', 'locked_out'] as const;

export const commands = sqliteTable(
  'commands',
  {
    /** The order of creation, which `createdAt` does not give within one millisecond. */
    sequence: integer().primaryKey(),
    id: text().notNull().unique(),
    stationId: text()
      .notNull()
      .references(() => stations.id, { onDelete: 'cascade' }),
    unitId: text().references(() => units.id, { onDelete: 'cascade' }),
    userId: text().references(() => users.id, { onDelete: 'set null' }),
    origin: text({ enum: COMMAND_ORIGINS }).notNull(),
    action: text({ enum: COMMAND_ACTIONS }).notNull(),
    valuePct: real(),
    powerKw: real(),
    mode: text({ enum: GENERATION_MODES }),
    status: text({ enum: COMMAND_STATUSES }).notNull(),
    failureCode: text({ enum: COMMAND_FAILURE_CODES }),
    resultCode: text(),
    resultText: text(),
    createdAt: integer().notNull(),
    sentAt: integer(),
    ackedAt: integer(),
    /** Null while the command is open. */
    finishedAt: integer(),
  },
  table => [
    index('commands_by_station').on(table.stationId, table.createdAt),
    index('commands_by_unit').on(table.unitId),
    index('commands_by_user')
      .on(table.userId)
      .where(sql`${table.userId} is not null`),
    index('mode_commands_by_age')
      .on(table.createdAt)
      .where(sql`${table.origin} = 'mode'`),
    uniqueIndex('open_commands_by_unit')
      .on(table.stationId, table.unitId)
      .where(sql`${table.finishedAt} is null`),
  ],
);

export type CommandRow = typeof commands.$inferSelect;
