import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const rateLimitAttempts = sqliteTable(
  'rate_limit_attempts',
  {
    limitName: text().notNull(),
    key: text().notNull(),
    expiresAt: integer().notNull(),
  },
  table => [
    index('rate_limit_attempts_key').on(table.limitName, table.key, table.expiresAt),
    index('rate_limit_attempts_expiry').on(table.expiresAt),
  ],
);
