import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { stations, units } from '../stations/tables.js';

/** In rising order of precedence: a reason never replaces a later one in this list. */
export const EXCLUSION_REASONS = [
  'schedule',
  'user_command',
  'server_restored',
  'command_failures',
  'local_control',
  'fault',
  'lockout',
] as const;

export type ExclusionReason = (typeof EXCLUSION_REASONS)[number];

/** A row keeps the generation modes, and scheduled starts, from using its unit. */
export const unitExclusions = sqliteTable(
  'unit_exclusions',
  {
    unitId: text()
      .primaryKey()
      .references(() => units.id, { onDelete: 'cascade' }),
    stationId: text()
      .notNull()
      .references(() => stations.id, { onDelete: 'cascade' }),
    reason: text({ enum: EXCLUSION_REASONS }).notNull(),
    excludedAt: integer().notNull(),
  },
  table => [index('unit_exclusions_by_station').on(table.stationId)],
);

export type ExclusionRow = typeof unitExclusions.$inferSelect;
