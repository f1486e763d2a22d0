import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { stations } from '../stations/tables.js';
import type { PlantHydraulics } from './water/plant-hydraulics.js';
import type { ValidatedModel } from './water/validated-model.js';

/** Each station's last calibration, also when it gave no model. */
export const inflowCalibrations = sqliteTable('inflow_calibrations', {
  stationId: text()
    .primaryKey()
    .references(() => stations.id, { onDelete: 'cascade' }),
  /** The station settings that the calibration depends on. */
  settingsKey: text().notNull(),
  calibratedAt: integer().notNull(),
  usableDayCount: integer().notNull(),
  validatedModel: text({ mode: 'json' }).$type<ValidatedModel>(),
  hydraulics: text({ mode: 'json' }).$type<PlantHydraulics>().notNull(),
});

export type CalibrationRow = typeof inflowCalibrations.$inferSelect;
