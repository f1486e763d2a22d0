import { blob, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { organizations } from '../organizations/tables.js';

export const ROLES = ['operator', 'technician', 'dispatcher'] as const;
export const LANGUAGES = ['en', 'zh'] as const;

export type Role = (typeof ROLES)[number];
export type Language = (typeof LANGUAGES)[number];

export const users = sqliteTable(
  'users',
  {
    id: text().primaryKey(),
    /** Null until registration. */
    role: text({ enum: ROLES }),
    displayName: text().notNull().default(''),
    phone: text().unique(),
    email: text().unique(),
    orgId: text().references(() => organizations.id),
    language: text({ enum: LANGUAGES }).notNull().default('en'),
    timeZone: text().notNull().default('UTC'),
    pushClientId: text(),
    createdAt: integer().notNull(),
  },
  table => [index('users_organization').on(table.orgId, table.displayName, table.id)],
);

export type User = typeof users.$inferSelect;

export const tokens = sqliteTable(
  'tokens',
  {
    tokenHash: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    lastUsedAt: integer().notNull(),
  },
  table => [index('tokens_user').on(table.userId), index('tokens_last_used').on(table.lastUsedAt)],
);

export const signInCodes = sqliteTable(
  'sign_in_codes',
  {
    /** An E.164 phone number or a lower-case e-mail address. */
    identifier: text().primaryKey(),
    /** Null once used. The row stays, because `sentAt` enforces the resend interval. */
    codeHash: blob({ mode: 'buffer' }),
    failedAttemptCount: integer().notNull(),
    language: text({ enum: LANGUAGES }).notNull(),
    sentAt: integer().notNull(),
  },
  table => [index('sign_in_codes_sent').on(table.sentAt)],
);

export const serverKeys = sqliteTable('server_keys', {
  name: text().primaryKey(),
  value: blob({ mode: 'buffer' }).notNull(),
});
