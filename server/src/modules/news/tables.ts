import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { users } from '../auth/tables.js';
import { organizations } from '../organizations/tables.js';

export const newsItems = sqliteTable(
  'news_items',
  {
    id: text().primaryKey(),
    organizationId: text()
      .notNull()
      .references(() => organizations.id, { onDelete: 'cascade' }),
    authorId: text().references(() => users.id, { onDelete: 'set null' }),
    publishedAt: integer().notNull(),
    editedAt: integer(),
    /** The row stays, so that a late retry of its creation does not publish it again. */
    withdrawnAt: integer(),
    title: text().notNull(),
    body: text().notNull(),
  },
  table => [
    index('news_by_organization').on(table.organizationId, table.publishedAt, table.id),
    index('news_by_author').on(table.authorId),
  ],
);

/** A change that has not yet been announced to every reader. */
export const newsDeliveries = sqliteTable('news_deliveries', {
  sequence: integer().primaryKey(),
  newsId: text()
    .notNull()
    .references(() => newsItems.id, { onDelete: 'cascade' }),
  /** False for an edit or a withdrawal, which only refreshes open screens. */
  shouldNotify: integer({ mode: 'boolean' }).notNull(),
  /** Readers are processed in the order of their ids. */
  lastUserId: text().notNull().default(''),
});

export type NewsRow = typeof newsItems.$inferSelect;
