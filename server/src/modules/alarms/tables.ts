import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { ALARM_METRICS, ALARM_OPERATORS } from '../events/event-codes.js';
import { EVENT_LEVELS } from '../events/tables.js';
import { stations, units } from '../stations/tables.js';

export const alarmRules = sqliteTable(
  'alarm_rules',
  {
    id: text().primaryKey(),
    stationId: text()
      .notNull()
      .references(() => stations.id, { onDelete: 'cascade' }),
    unitId: text().references(() => units.id, { onDelete: 'cascade' }),
    metric: text({ enum: ALARM_METRICS }).notNull(),
    op: text({ enum: ALARM_OPERATORS }).notNull(),
    threshold: real().notNull(),
    durationS: integer().notNull(),
    level: text({ enum: EVENT_LEVELS }).notNull(),
    /** Null uses the metric's default. */
    deadband: real(),
    /** Rises with each edit. It is part of the condition key, so an edit ends the rule's alarms. */
    revision: integer().notNull().default(1),
    createdAt: integer().notNull(),
  },
  table => [
    index('alarm_rules_by_station').on(table.stationId, table.createdAt, table.id),
    index('alarm_rules_by_unit').on(table.unitId),
  ],
);

export type AlarmRuleRow = typeof alarmRules.$inferSelect;
