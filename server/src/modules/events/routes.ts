import { createRoute } from '@hono/zod-openapi';
import { describeJsonResponse, idParametersSchema, problemResponses } from '../../http/openapi.js';
import { createRouter } from '../../http/router.js';
import { listStationEvents } from './event-queries.js';
import { eventPageSchema, eventQuerySchema } from './schemas.js';

export const eventRoutes = createRouter();

eventRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/stations/{id}/events',
    operationId: 'listStationEvents',
    request: { params: idParametersSchema, query: eventQuerySchema },
    responses: {
      200: describeJsonResponse(eventPageSchema, 'Events, newest first'),
      ...problemResponses,
    },
  }),
  c => {
    const { id } = c.req.valid('param');
    return c.json(listStationEvents(c.var.context, c.var.user, id, c.req.valid('query')), 200);
  },
);
