import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';
import { tokens, users } from '../auth/tables.js';
import { EVENT_LEVELS, events } from '../events/tables.js';
import { stations } from '../stations/tables.js';
import type { NotificationCategory, NotificationTarget } from './schemas.js';

const defineUserId = () =>
  text()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** A user without a row has the default preferences. */
export const notificationPreferences = sqliteTable('notification_preferences', {
  userId: defineUserId().primaryKey(),
  warningsEnabled: integer({ mode: 'boolean' }).notNull(),
  ordersEnabled: integer({ mode: 'boolean' }).notNull(),
  chatEnabled: integer({ mode: 'boolean' }).notNull(),
  newsEnabled: integer({ mode: 'boolean' }).notNull(),
  quietHoursEnabled: integer({ mode: 'boolean' }).notNull(),
  quietHoursStart: text().notNull(),
  quietHoursEnd: text().notNull(),
  escalationEnabled: integer({ mode: 'boolean' }).notNull(),
});

/** One row per signed-in installation. Sign-out deletes it with the token. */
export const pushClients = sqliteTable(
  'push_clients',
  {
    tokenHash: text()
      .primaryKey()
      .references(() => tokens.tokenHash, { onDelete: 'cascade' }),
    userId: defineUserId(),
    pushClientId: text().notNull(),
    createdAt: integer().notNull(),
  },
  table => [index('push_clients_by_user').on(table.userId)],
);

export const notifications = sqliteTable(
  'notifications',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    userId: defineUserId(),
    id: text().notNull(),
    groupId: text(),
    stationId: text().references(() => stations.id, { onDelete: 'cascade' }),
    authorId: text().references(() => users.id, { onDelete: 'cascade' }),
    level: text({ enum: EVENT_LEVELS }).notNull(),
    category: text().$type<NotificationCategory>().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    target: text({ mode: 'json' }).$type<NotificationTarget>(),
    createdAt: integer().notNull(),
  },
  table => [
    uniqueIndex('notifications_by_user').on(table.userId, table.id),
    index('notifications_by_group')
      .on(table.userId, table.groupId)
      .where(sql`${table.groupId} is not null`),
    index('notifications_by_station').on(table.stationId),
    index('notifications_by_author')
      .on(table.authorId)
      .where(sql`${table.authorId} is not null`),
    index('notifications_by_age').on(table.createdAt),
  ],
);

export const notificationReceipts = sqliteTable(
  'notification_receipts',
  {
    sequence: integer()
      .notNull()
      .references(() => notifications.sequence, { onDelete: 'cascade' }),
    /** No foreign key: a receipt outlives sign-out, so that the next sign-in repeats nothing. */
    tokenHash: text().notNull(),
  },
  table => [primaryKey({ columns: [table.sequence, table.tokenHash] })],
);

/** A critical alarm that may still need an SMS or e-mail. */
export const escalations = sqliteTable(
  'escalations',
  {
    eventId: text()
      .primaryKey()
      .references(() => events.id, { onDelete: 'cascade' }),
    userId: defineUserId(),
    createdAt: integer().notNull(),
    dueAt: integer().notNull(),
    sentCount: integer().notNull().default(0),
    /** Consecutive failures of the sender. */
    failureCount: integer().notNull().default(0),
  },
  table => [
    index('escalations_by_due_time').on(table.dueAt),
    index('escalations_by_user').on(table.userId, table.dueAt),
  ],
);

export type NotificationRow = typeof notifications.$inferSelect;
export type PushClientRow = typeof pushClients.$inferSelect;
export type EscalationRow = typeof escalations.$inferSelect;
