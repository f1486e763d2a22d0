import { createRoute } from '@hono/zod-openapi';
import { describeJsonResponse, idParametersSchema, problemResponses } from '../../http/openapi.js';
import { createRouter } from '../../http/router.js';
import { readingsAroundSchema } from './readings-schemas.js';
import {
  alarmSummaryQuerySchema,
  alarmSummarySchema,
  eventPageSchema,
  eventQuerySchema,
  eventSchema,
} from './schemas.js';
import {
  acknowledgeUserEvent,
  getAlarmSummary,
  getEventReadings,
  getUserEvent,
  listUserEvents,
} from './user-events.js';

export const eventRoutes = createRouter();

const pageResponses = {
  200: describeJsonResponse(eventPageSchema, 'Events, newest first by default'),
  ...problemResponses,
};
const eventResponses = { 200: describeJsonResponse(eventSchema, 'The event'), ...problemResponses };

eventRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/stations/{id}/events',
    operationId: 'listStationEvents',
    request: { params: idParametersSchema, query: eventQuerySchema },
    responses: pageResponses,
  }),
  c => {
    const { id } = c.req.valid('param');
    return c.json(listUserEvents(c.var.context, c.var.user, id, c.req.valid('query')), 200);
  },
);

eventRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/events',
    operationId: 'listEvents',
    request: { query: eventQuerySchema },
    responses: pageResponses,
  }),
  c => c.json(listUserEvents(c.var.context, c.var.user, undefined, c.req.valid('query')), 200),
);

eventRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/alarm-summary',
    operationId: 'getAlarmSummary',
    request: { query: alarmSummaryQuerySchema },
    responses: {
      200: describeJsonResponse(alarmSummarySchema, 'The counts of active events'),
      ...problemResponses,
    },
  }),
  c => c.json(getAlarmSummary(c.var.context, c.var.user, c.req.valid('query').stationId), 200),
);

eventRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/events/{id}',
    operationId: 'getEvent',
    request: { params: idParametersSchema },
    responses: eventResponses,
  }),
  c => c.json(getUserEvent(c.var.context, c.var.user, c.req.valid('param').id), 200),
);

eventRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/events/{id}/readings',
    operationId: 'getEventReadings',
    request: { params: idParametersSchema },
    responses: {
      200: describeJsonResponse(readingsAroundSchema, 'The readings around the event'),
      ...problemResponses,
    },
  }),
  c => c.json(getEventReadings(c.var.context, c.var.user, c.req.valid('param').id), 200),
);

eventRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/events/{id}/acknowledgement',
    operationId: 'acknowledgeEvent',
    request: { params: idParametersSchema },
    responses: eventResponses,
  }),
  c => c.json(acknowledgeUserEvent(c.var.context, c.var.user, c.req.valid('param').id), 200),
);
