import { integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { stations } from '../stations/tables.js';
import type { WeatherReport } from './weather-source.js';

/** Each station's last good forecast. */
export const weatherForecasts = sqliteTable('weather_forecasts', {
  stationId: text()
    .primaryKey()
    .references(() => stations.id, { onDelete: 'cascade' }),
  /** The grid cell that the forecast is for. It differs from the station's cell after a move. */
  cellKey: text().notNull(),
  fetchedAt: integer().notNull(),
  report: text({ mode: 'json' }).$type<WeatherReport>().notNull(),
});

/** The weather of the days that have ended, by the station's local date. */
export const weatherArchive = sqliteTable(
  'weather_archive',
  {
    stationId: text()
      .notNull()
      .references(() => stations.id, { onDelete: 'cascade' }),
    date: text().notNull(),
    precipMm: real(),
    meanTempC: real(),
  },
  table => [primaryKey({ columns: [table.stationId, table.date] })],
);

export type WeatherForecastRow = typeof weatherForecasts.$inferSelect;
