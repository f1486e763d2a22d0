import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { stations } from '../stations/tables.js';
import type { LiveStation } from './live-station.js';

/** Each station's last live values, which are shown as offline after a restart. */
export const liveSnapshots = sqliteTable('live_snapshots', {
  stationId: text()
    .primaryKey()
    .references(() => stations.id, { onDelete: 'cascade' }),
  values: text({ mode: 'json' }).$type<LiveStation>().notNull(),
});
