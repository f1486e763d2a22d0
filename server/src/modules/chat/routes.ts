import { createRoute } from '@hono/zod-openapi';
import {
  describeJsonBody,
  describeJsonResponse,
  idParametersSchema,
  problemResponses,
} from '../../http/openapi.js';
import { pageQuerySchema } from '../../http/pagination.js';
import { createRouter } from '../../http/router.js';
import { countUnreadMessages, getChat, listChats, openChat } from './chat-queries.js';
import { listMessages, markChatRead } from './message-history.js';
import {
  chatMessageCreationSchema,
  chatMessagePageSchema,
  chatMessageSchema,
  chatOpeningSchema,
  chatPageSchema,
  chatQuerySchema,
  chatSchema,
  readPositionSchema,
  unreadCountSchema,
} from './schemas.js';
import { sendMessage } from './send-message.js';

export const chatRoutes = createRouter();

const chatResponses = { 200: describeJsonResponse(chatSchema, 'The chat'), ...problemResponses };

chatRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/chats',
    operationId: 'listChats',
    request: { query: chatQuerySchema },
    responses: {
      200: describeJsonResponse(chatPageSchema, "The user's chats or the inbox, newest first"),
      ...problemResponses,
    },
  }),
  c => c.json(listChats(c.var.context, c.var.user, c.req.valid('query')), 200),
);

chatRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/chats',
    operationId: 'openChat',
    request: { body: describeJsonBody(chatOpeningSchema) },
    responses: chatResponses,
  }),
  c => c.json(openChat(c.var.context, c.var.user, c.req.valid('json').userId), 200),
);

chatRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/unread-message-count',
    operationId: 'countUnreadMessages',
    responses: {
      200: describeJsonResponse(unreadCountSchema, 'The unread messages of all readable chats'),
      ...problemResponses,
    },
  }),
  c => c.json({ count: countUnreadMessages(c.var.context, c.var.user) }, 200),
);

chatRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/chats/{id}',
    operationId: 'getChat',
    request: { params: idParametersSchema },
    responses: chatResponses,
  }),
  c => c.json(getChat(c.var.context, c.var.user, c.req.valid('param').id), 200),
);

chatRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/chats/{id}/messages',
    operationId: 'listChatMessages',
    request: { params: idParametersSchema, query: pageQuerySchema },
    responses: {
      200: describeJsonResponse(chatMessagePageSchema, 'The messages, newest first'),
      ...problemResponses,
    },
  }),
  c => {
    const { id } = c.req.valid('param');
    return c.json(listMessages(c.var.context, c.var.user, id, c.req.valid('query')), 200);
  },
);

chatRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/chats/{id}/messages',
    operationId: 'sendChatMessage',
    request: { params: idParametersSchema, body: describeJsonBody(chatMessageCreationSchema) },
    responses: {
      201: describeJsonResponse(chatMessageSchema, 'The stored message'),
      ...problemResponses,
    },
  }),
  c => {
    const { id } = c.req.valid('param');
    return c.json(sendMessage(c.var.context, c.var.user, id, c.req.valid('json')), 201);
  },
);

chatRoutes.openapi(
  createRoute({
    method: 'put',
    path: '/chats/{id}/read-position',
    operationId: 'markChatRead',
    request: { params: idParametersSchema, body: describeJsonBody(readPositionSchema) },
    responses: chatResponses,
  }),
  c => {
    const { id } = c.req.valid('param');
    return c.json(markChatRead(c.var.context, c.var.user, id, c.req.valid('json').sequence), 200);
  },
);
