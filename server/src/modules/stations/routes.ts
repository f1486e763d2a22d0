import { createRoute } from '@hono/zod-openapi';
import {
  describeJsonBody,
  describeJsonResponse,
  idParametersSchema,
  problemResponses,
} from '../../http/openapi.js';
import { createRouter } from '../../http/router.js';
import { listDailyGeneration } from './daily-generation.js';
import { discoverGateway } from './discovery.js';
import {
  coordinatesQuerySchema,
  dateRangeSchema,
  discoveryRequestSchema,
  serviceCodeSchema,
  stationCreationSchema,
  stationDeletionSchema,
  stationQuerySchema,
  stationUpdateSchema,
} from './input-schemas.js';
import {
  dailyGenerationPageSchema,
  discoverySchema,
  stationPageSchema,
  stationSchema,
  timeZoneLookupSchema,
} from './schemas.js';
import { deleteStation } from './station-deletion.js';
import { getStation, listStations } from './station-queries.js';
import {
  changeServiceOrganization,
  createStation,
  getDefaultTimeZone,
  updateStation,
} from './station-settings.js';

export const stationRoutes = createRouter();

const stationResponse = describeJsonResponse(stationSchema, 'The station, with its live values');

stationRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/stations',
    operationId: 'listStations',
    request: { query: stationQuerySchema },
    responses: {
      200: describeJsonResponse(
        stationPageSchema,
        'The stations that the user may read: worst alarm first for a dispatcher, otherwise by name',
      ),
      ...problemResponses,
    },
  }),
  c => c.json(listStations(c.var.context, c.var.user, c.req.valid('query')), 200),
);

stationRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/stations/discovery',
    operationId: 'discoverGateway',
    request: { body: describeJsonBody(discoveryRequestSchema) },
    responses: {
      200: describeJsonResponse(discoverySchema, 'What a claim would add. Nothing is saved'),
      ...problemResponses,
    },
  }),
  c => c.json(discoverGateway(c.var.context, c.var.user, c.req.valid('json').gatewaySerial), 200),
);

stationRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/stations',
    operationId: 'createStation',
    request: { body: describeJsonBody(stationCreationSchema) },
    responses: { 201: stationResponse, ...problemResponses },
  }),
  c => c.json(createStation(c.var.context, c.var.user, c.req.valid('json')), 201),
);

stationRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/stations/{id}',
    operationId: 'getStation',
    request: { params: idParametersSchema },
    responses: { 200: stationResponse, ...problemResponses },
  }),
  c => c.json(getStation(c.var.context, c.var.user, c.req.valid('param').id), 200),
);

stationRoutes.openapi(
  createRoute({
    method: 'patch',
    path: '/stations/{id}',
    operationId: 'updateStation',
    request: { params: idParametersSchema, body: describeJsonBody(stationUpdateSchema) },
    responses: { 200: stationResponse, ...problemResponses },
  }),
  c => {
    const { id } = c.req.valid('param');
    return c.json(updateStation(c.var.context, c.var.user, id, c.req.valid('json')), 200);
  },
);

stationRoutes.openapi(
  createRoute({
    method: 'delete',
    path: '/stations/{id}',
    operationId: 'deleteStation',
    request: { params: idParametersSchema, query: stationDeletionSchema },
    responses: { 204: { description: 'Deleted. The units keep running' }, ...problemResponses },
  }),
  c => {
    deleteStation(c.var.context, c.var.user, c.req.valid('param').id, c.req.valid('query').name);
    return c.body(null, 204);
  },
);

stationRoutes.openapi(
  createRoute({
    method: 'put',
    path: '/stations/{id}/service-organization',
    operationId: 'changeServiceOrganization',
    request: { params: idParametersSchema, body: describeJsonBody(serviceCodeSchema) },
    responses: { 200: stationResponse, ...problemResponses },
  }),
  c => {
    const { id } = c.req.valid('param');
    const { serviceCode } = c.req.valid('json');
    return c.json(changeServiceOrganization(c.var.context, c.var.user, id, serviceCode), 200);
  },
);

stationRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/stations/{id}/daily-generation',
    operationId: 'listDailyGeneration',
    request: { params: idParametersSchema, query: dateRangeSchema },
    responses: {
      200: describeJsonResponse(dailyGenerationPageSchema, 'One item per local day, oldest first'),
      ...problemResponses,
    },
  }),
  c => {
    const { id } = c.req.valid('param');
    return c.json(listDailyGeneration(c.var.context, c.var.user, id, c.req.valid('query')), 200);
  },
);

stationRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/time-zone',
    operationId: 'getDefaultTimeZone',
    request: { query: coordinatesQuerySchema },
    responses: {
      200: describeJsonResponse(timeZoneLookupSchema, 'The approximate zone at the coordinates'),
      ...problemResponses,
    },
  }),
  c => c.json({ timeZone: getDefaultTimeZone(c.req.valid('query')) }, 200),
);
