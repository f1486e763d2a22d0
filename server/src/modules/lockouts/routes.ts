import { createRoute } from '@hono/zod-openapi';
import {
  describeJsonBody,
  describeJsonResponse,
  idParametersSchema,
  problemResponses,
} from '../../http/openapi.js';
import { pageQuerySchema } from '../../http/pagination.js';
import { createRouter } from '../../http/router.js';
import {
  lockoutCreationSchema,
  lockoutOverrideSchema,
  lockoutPageSchema,
  lockoutSchema,
} from './schemas.js';
import {
  createLockout,
  listOwnLockouts,
  overrideLockout,
  releaseLockout,
} from './user-lockouts.js';

export const lockoutRoutes = createRouter();

lockoutRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/units/{id}/lockouts',
    operationId: 'createLockout',
    request: { params: idParametersSchema, body: describeJsonBody(lockoutCreationSchema) },
    responses: {
      201: describeJsonResponse(lockoutSchema, "The user's lock, also when it existed already"),
      ...problemResponses,
    },
  }),
  c =>
    c.json(
      createLockout(c.var.context, c.var.user, c.req.valid('param').id, c.req.valid('json')),
      201,
    ),
);

lockoutRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/me/lockouts',
    operationId: 'listOwnLockouts',
    request: { query: pageQuerySchema },
    responses: {
      200: describeJsonResponse(lockoutPageSchema, "The user's own locks, oldest first"),
      ...problemResponses,
    },
  }),
  c => c.json(listOwnLockouts(c.var.context, c.var.user, c.req.valid('query')), 200),
);

lockoutRoutes.openapi(
  createRoute({
    method: 'delete',
    path: '/lockouts/{id}',
    operationId: 'releaseLockout',
    request: { params: idParametersSchema },
    responses: { 204: { description: 'Released by its lock owner' }, ...problemResponses },
  }),
  c => {
    releaseLockout(c.var.context, c.var.user, c.req.valid('param').id);
    return c.body(null, 204);
  },
);

lockoutRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/lockouts/{id}/override',
    operationId: 'overrideLockout',
    request: { params: idParametersSchema, body: describeJsonBody(lockoutOverrideSchema) },
    responses: { 204: { description: "Removed by the station's owner" }, ...problemResponses },
  }),
  c => {
    overrideLockout(c.var.context, c.var.user, c.req.valid('param').id, c.req.valid('json').reason);
    return c.body(null, 204);
  },
);
