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
  scheduleCreationSchema,
  schedulePageSchema,
  scheduleSchema,
  scheduleUpdateSchema,
} from './schemas.js';
import { createSchedule, deleteSchedule, listSchedules, updateSchedule } from './user-schedules.js';

export const scheduleRoutes = createRouter();

scheduleRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/stations/{id}/schedules',
    operationId: 'listSchedules',
    request: { params: idParametersSchema, query: pageQuerySchema },
    responses: {
      200: describeJsonResponse(schedulePageSchema, "The station's schedules, by time of day"),
      ...problemResponses,
    },
  }),
  c =>
    c.json(
      listSchedules(c.var.context, c.var.user, c.req.valid('param').id, c.req.valid('query')),
      200,
    ),
);

scheduleRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/units/{id}/schedules',
    operationId: 'createSchedule',
    request: { params: idParametersSchema, body: describeJsonBody(scheduleCreationSchema) },
    responses: { 201: describeJsonResponse(scheduleSchema, 'The schedule'), ...problemResponses },
  }),
  c =>
    c.json(
      createSchedule(c.var.context, c.var.user, c.req.valid('param').id, c.req.valid('json')),
      201,
    ),
);

scheduleRoutes.openapi(
  createRoute({
    method: 'patch',
    path: '/schedules/{id}',
    operationId: 'updateSchedule',
    request: { params: idParametersSchema, body: describeJsonBody(scheduleUpdateSchema) },
    responses: { 200: describeJsonResponse(scheduleSchema, 'The schedule'), ...problemResponses },
  }),
  c =>
    c.json(
      updateSchedule(c.var.context, c.var.user, c.req.valid('param').id, c.req.valid('json')),
      200,
    ),
);

scheduleRoutes.openapi(
  createRoute({
    method: 'delete',
    path: '/schedules/{id}',
    operationId: 'deleteSchedule',
    request: { params: idParametersSchema },
    responses: { 204: { description: 'Deleted' }, ...problemResponses },
  }),
  c => {
    deleteSchedule(c.var.context, c.var.user, c.req.valid('param').id);
    return c.body(null, 204);
  },
);
