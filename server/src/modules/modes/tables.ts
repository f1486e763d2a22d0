import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { stations } from '../stations/tables.js';

/** Each controller's `DurableState` as JSON. It is written when it changes, not for each frame. */
export const modeStates = sqliteTable('mode_states', {
  stationId: text()
    .primaryKey()
    .references(() => stations.id, { onDelete: 'cascade' }),
  stateJson: text().notNull(),
});
