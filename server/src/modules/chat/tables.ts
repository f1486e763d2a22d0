import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { users } from '../auth/tables.js';
import { organizations } from '../organizations/tables.js';

export const CHAT_SIDES = ['user', 'organization'] as const;

export type ChatSide = (typeof CHAT_SIDES)[number];

/** The dispatchers of an organization share one read position. */
export const chats = sqliteTable(
  'chats',
  {
    id: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    organizationId: text()
      .notNull()
      .references(() => organizations.id, { onDelete: 'cascade' }),
    /** This and `lastMessageAt` are 0 while the chat is empty. */
    lastSequence: integer().notNull().default(0),
    lastMessageAt: integer().notNull().default(0),
    userReadSequence: integer().notNull().default(0),
    userUnreadCount: integer().notNull().default(0),
    organizationReadSequence: integer().notNull().default(0),
    organizationUnreadCount: integer().notNull().default(0),
  },
  table => [
    uniqueIndex('chats_by_user').on(table.userId, table.organizationId),
    index('chats_by_organization').on(table.organizationId, table.lastMessageAt, table.id),
    index('chats_unread_by_organization')
      .on(table.organizationId, table.lastMessageAt, table.id, table.organizationUnreadCount)
      .where(sql`organization_unread_count > 0`),
  ],
);

export const chatMessages = sqliteTable(
  'chat_messages',
  {
    /** Supplied by the client. */
    id: text().primaryKey(),
    chatId: text()
      .notNull()
      .references(() => chats.id, { onDelete: 'cascade' }),
    /** Counts from 1 within the chat, without gaps. */
    sequence: integer().notNull(),
    side: text({ enum: CHAT_SIDES }).notNull(),
    senderId: text().references(() => users.id, { onDelete: 'set null' }),
    text: text().notNull(),
    createdAt: integer().notNull(),
  },
  table => [
    uniqueIndex('chat_messages_by_chat').on(table.chatId, table.sequence),
    index('chat_messages_by_sender').on(table.senderId),
  ],
);

export type ChatRow = typeof chats.$inferSelect;
export type ChatMessageRow = typeof chatMessages.$inferSelect;
