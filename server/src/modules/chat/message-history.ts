import { and, count, desc, eq, gt, lt } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../context.js';
import { createPage, type Page, type PageQuery, parseCursor } from '../../http/pagination.js';
import { toIsoTime } from '../../time/iso-time.js';
import { authorizeChat } from '../auth/support-authorization.js';
import { type User, users } from '../auth/tables.js';
import type { ServerMessage } from '../realtime/messages.js';
import { getChat } from './chat-queries.js';
import type { Chat, ChatMessage } from './schemas.js';
import { getChatSide, getOppositeSide } from './sides.js';
import { type ChatMessageRow, chatMessages, chats } from './tables.js';

export function listMessages(
  context: ServerContext,
  user: User,
  chatId: string,
  { cursor, limit }: PageQuery,
): Page<ChatMessage> {
  authorizeChat(context, user, chatId);
  const lastSequence = parseCursor(cursor, z.int());
  const rows = context.database
    .select({ message: chatMessages, senderName: users.displayName })
    .from(chatMessages)
    .leftJoin(users, eq(users.id, chatMessages.senderId))
    .where(
      and(
        eq(chatMessages.chatId, chatId),
        lastSequence === undefined ? undefined : lt(chatMessages.sequence, lastSequence),
      ),
    )
    .orderBy(desc(chatMessages.sequence))
    .limit(limit + 1)
    .all();
  const messages = rows.map(({ message, senderName }) => serializeMessage(message, senderName));
  return createPage(messages, limit, message => message.sequence);
}

/** The position never moves back, and a message that arrived after `sequence` stays unread. */
export function markChatRead(
  context: ServerContext,
  user: User,
  chatId: string,
  sequence: number,
): Chat {
  const { database } = context;
  const row = authorizeChat(context, user, chatId);
  const side = getChatSide(user);
  const readSequence = Math.min(sequence, row.lastSequence);
  if (readSequence <= row[`${side}ReadSequence`]) return getChat(context, user, chatId);

  const unread = database
    .select({ count: count() })
    .from(chatMessages)
    .where(
      and(
        eq(chatMessages.chatId, chatId),
        gt(chatMessages.sequence, readSequence),
        eq(chatMessages.side, getOppositeSide(side)),
      ),
    )
    .get();
  database
    .update(chats)
    .set({ [`${side}ReadSequence`]: readSequence, [`${side}UnreadCount`]: unread?.count })
    .where(eq(chats.id, chatId))
    .run();
  const chat = getChat(context, user, chatId);
  publishToChat(context, chat, { type: 'resource.changed', resource: 'chat', id: chatId });
  return chat;
}

export function publishToChat(context: ServerContext, chat: Chat, message: ServerMessage): void {
  const isRemovedTechnician = chat.userRole === 'technician' && !chat.isOpen;
  const userId = isRemovedTechnician ? undefined : chat.userId;
  context.realtime.publish({ userId, organizationId: chat.organizationId }, message);
}

export function serializeMessage(row: ChatMessageRow, senderName: string | null): ChatMessage {
  return { ...row, senderName, createdAt: toIsoTime(row.createdAt) };
}
