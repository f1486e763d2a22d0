import { createRoute } from '@hono/zod-openapi';
import {
  describeJsonBody,
  describeJsonResponse,
  idParametersSchema,
  problemResponses,
} from '../../http/openapi.js';
import { pageQuerySchema } from '../../http/pagination.js';
import { createRouter } from '../../http/router.js';
import { commandPageSchema, commandRequestSchema, commandSchema } from './schemas.js';
import { createUserCommand, getCommand, listUnitCommands } from './user-commands.js';

export const commandRoutes = createRouter();

commandRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/units/{id}/commands',
    operationId: 'createCommand',
    request: { params: idParametersSchema, body: describeJsonBody(commandRequestSchema) },
    responses: {
      201: describeJsonResponse(commandSchema, 'The command, also when the request is repeated'),
      ...problemResponses,
    },
  }),
  c =>
    c.json(
      createUserCommand(c.var.context, c.var.user, c.req.valid('param').id, c.req.valid('json')),
      201,
    ),
);

commandRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/units/{id}/commands',
    operationId: 'listUnitCommands',
    request: { params: idParametersSchema, query: pageQuerySchema },
    responses: {
      200: describeJsonResponse(commandPageSchema, "The unit's commands, newest first"),
      ...problemResponses,
    },
  }),
  c =>
    c.json(
      listUnitCommands(c.var.context, c.var.user, c.req.valid('param').id, c.req.valid('query')),
      200,
    ),
);

commandRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/commands/{id}',
    operationId: 'getCommand',
    request: { params: idParametersSchema },
    responses: { 200: describeJsonResponse(commandSchema, 'The command'), ...problemResponses },
  }),
  c => c.json(getCommand(c.var.context, c.var.user, c.req.valid('param').id), 200),
);
