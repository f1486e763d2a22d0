import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/database.js';
import { ProblemError } from '../../http/problem.js';
import { MINUTE_MS } from '../../time/durations.js';
import { authorizeChat } from '../auth/support-authorization.js';
import type { User } from '../auth/tables.js';
import { notifyUser } from '../notifications/notify-user.js';
import { listDispatcherIds } from '../organizations/dispatchers.js';
import { assertWithinLimit, type RateLimit, recordAttempt } from '../rate-limits/rate-limits.js';
import { getChat } from './chat-queries.js';
import { publishToChat, serializeMessage } from './message-history.js';
import type { Chat, ChatMessage, ChatMessageCreation } from './schemas.js';
import { getChatSide, getOppositeSide } from './sides.js';
import { type ChatMessageRow, chatMessages, type ChatRow, chats } from './tables.js';

const MESSAGE_LIMIT: RateLimit = { name: 'chat_message', maxAttempts: 60, windowMs: MINUTE_MS };

export function sendMessage(
  context: ServerContext,
  user: User,
  chatId: string,
  input: ChatMessageCreation,
): ChatMessage {
  const row = authorizeChat(context, user, chatId);
  const storedMessage = findRepeatedMessage(context, user, chatId, input.id);
  if (storedMessage) return serializeMessage(storedMessage, user.displayName);

  const chat = getChat(context, user, chatId);
  if (!chat.isOpen) {
    throw new ProblemError(
      'chat_closed',
      `Organization ${chat.organizationId} no longer serves or employs user ${chat.userId}`,
    );
  }
  assertWithinLimit(context, MESSAGE_LIMIT, user.id);
  const message = runTransaction(context.database, () => {
    recordAttempt(context, MESSAGE_LIMIT, user.id);
    const inserted = insertMessage(context, user, row, input);
    notifyRecipients(context, chat, inserted);
    return serializeMessage(inserted, user.displayName);
  });
  publishToChat(context, chat, { type: 'chat.message', message });
  return message;
}

function findRepeatedMessage({ database }: ServerContext, user: User, chatId: string, id: string) {
  const message = database.select().from(chatMessages).where(eq(chatMessages.id, id)).get();
  if (message && (message.chatId !== chatId || message.senderId !== user.id)) {
    throw new ProblemError('client_id_in_use', `id ${id} belongs to another message`);
  }
  return message;
}

function insertMessage(
  { database, clock }: ServerContext,
  user: User,
  chat: ChatRow,
  { id, text }: ChatMessageCreation,
): ChatMessageRow {
  const side = getChatSide(user);
  const sequence = chat.lastSequence + 1;
  const createdAt = clock.now();
  const unreadField = `${getOppositeSide(side)}UnreadCount` as const;
  database
    .update(chats)
    .set({ lastSequence: sequence, lastMessageAt: createdAt, [unreadField]: chat[unreadField] + 1 })
    .where(eq(chats.id, chat.id))
    .run();
  return database
    .insert(chatMessages)
    .values({ id, chatId: chat.id, sequence, side, senderId: user.id, text, createdAt })
    .returning()
    .get();
}

function notifyRecipients(context: ServerContext, chat: Chat, message: ChatMessageRow): void {
  const isReply = message.side === 'organization';
  for (const userId of isReply ? [chat.userId] : listDispatcherIds(context, chat.organizationId)) {
    notifyUser(context, {
      userId,
      id: `chat:${message.id}`,
      groupId: `chat:${chat.id}`,
      authorId: isReply ? undefined : chat.userId,
      level: 'info',
      category: 'chat',
      target: { screen: 'chat', chatId: chat.id },
      title: isReply ? chat.organizationName : chat.userName,
      body: message.text,
    });
  }
}
