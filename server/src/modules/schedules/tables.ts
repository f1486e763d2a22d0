import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { commands, UNIT_ACTIONS } from '../commands/tables.js';
import { stations, units } from '../stations/tables.js';

/** Why a run failed. `command_failed` and `command_timeout` follow a command that was sent. */
export const RUN_FAILURE_REASONS = [
  'missed',
  'level_low',
  'station_offline',
  'unit_offline',
  'unit_in_fault',
  'unit_in_local_control',
  'unit_locked_out',
  'unit_not_running',
  'unit_awaits_resume',
  'output_below_minimum',
  'command_open',
  'command_failed',
  'command_timeout',
  'superseded',
  'internal_error',
] as const;
export const RUN_STATUSES = ['sent', 'done', 'returned_to_mode', 'skipped', 'failed'] as const;

export type RunFailureReason = (typeof RUN_FAILURE_REASONS)[number];

export const schedules = sqliteTable(
  'schedules',
  {
    id: text().primaryKey(),
    stationId: text()
      .notNull()
      .references(() => stations.id, { onDelete: 'cascade' }),
    unitId: text()
      .notNull()
      .references(() => units.id, { onDelete: 'cascade' }),
    action: text({ enum: UNIT_ACTIONS }).notNull(),
    valuePct: real(),
    time: text().notNull(),
    days: text({ mode: 'json' }).$type<number[]>().notNull(),
    enabled: integer({ mode: 'boolean' }).notNull(),
    /** The station's time zone when `nextRunAt` was computed. */
    timeZone: text().notNull(),
    /** Null while disabled. It advances in the transaction that stores the run's command. */
    nextRunAt: integer(),
    /** When the last run was due. */
    lastRunAt: integer(),
    lastStatus: text({ enum: RUN_STATUSES }),
    lastFailureReason: text({ enum: RUN_FAILURE_REASONS }),
    lastCommandId: text().references(() => commands.id, { onDelete: 'set null' }),
  },
  table => [
    index('schedules_by_station').on(table.stationId, table.time, table.id),
    index('schedules_by_unit').on(table.unitId, table.time),
    index('schedules_by_next_run').on(table.nextRunAt, table.time),
    index('schedules_by_last_command').on(table.lastCommandId),
  ],
);

export type ScheduleRow = typeof schedules.$inferSelect;
