import { z } from '@hono/zod-openapi';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { clientIdSchema, requiredNoteSchema } from '../../http/text-schemas.js';
import { CHAT_SIDES } from './tables.js';

const chatSideSchema = z.enum(CHAT_SIDES).openapi('ChatSide');

export const chatMessageSchema = z
  .object({
    id: z.string(),
    chatId: z.string(),
    sequence: z.int().describe('Counts from 1 within the chat, without gaps.'),
    side: chatSideSchema,
    senderId: z.string().nullable().describe('Null once the sender has deleted their account.'),
    senderName: z.string().nullable(),
    text: z.string(),
    createdAt: z.iso.datetime(),
  })
  .openapi('ChatMessage');

export const chatSchema = z
  .object({
    id: z.string(),
    organizationId: z.string(),
    organizationName: z.string(),
    userId: z.string(),
    userName: z.string(),
    userRole: z.enum(['operator', 'technician']),
    stationCount: z
      .int()
      .describe("The number of the user's stations that the organization serves."),
    firstStationName: z.string().nullable(),
    isOpen: z
      .boolean()
      .describe('False once the organization no longer serves or employs the user.'),
    unreadCount: z.int().describe("The messages that the caller's side has not read."),
    peerReadSequence: z.int().describe('The last message that the other side has read.'),
    lastMessage: z
      .object({ side: chatSideSchema, excerpt: z.string(), createdAt: z.iso.datetime() })
      .nullable(),
  })
  .openapi('Chat');

export const chatPageSchema = createPageSchema(chatSchema).openapi('ChatPage');
export const chatMessagePageSchema = createPageSchema(chatMessageSchema).openapi('ChatMessagePage');

export const chatQuerySchema = pageQuerySchema.extend({
  filter: z.enum(['all', 'unread']).default('all'),
});

export const chatOpeningSchema = z.object({
  userId: z.string().describe("A customer or technician of the dispatcher's organization."),
});

export const chatMessageCreationSchema = z
  .object({
    id: clientIdSchema.describe('Chosen by the client. A repeated id returns the stored message.'),
    text: requiredNoteSchema,
  })
  .openapi('ChatMessageCreation');

export const readPositionSchema = z.object({
  sequence: z.int().min(0).describe('The last message that was displayed.'),
});

export const unreadCountSchema = z.object({ count: z.int() });

export type Chat = z.infer<typeof chatSchema>;
export type ChatMessage = z.infer<typeof chatMessageSchema>;
export type ChatMessageCreation = z.infer<typeof chatMessageCreationSchema>;
export type ChatQuery = z.infer<typeof chatQuerySchema>;
