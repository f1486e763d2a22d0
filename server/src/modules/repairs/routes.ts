import { createRoute } from '@hono/zod-openapi';
import {
  describeJsonBody,
  describeJsonResponse,
  idParametersSchema,
  problemResponses,
} from '../../http/openapi.js';
import { createRouter } from '../../http/router.js';
import { closeRequest, diagnoseRequest } from './answer-request.js';
import { createRequest } from './create-request.js';
import { getRequest, listRequests } from './request-queries.js';
import {
  diagnosisSchema,
  requestCreationSchema,
  requestDetailSchema,
  requestPageSchema,
  requestQuerySchema,
} from './schemas.js';

export const repairRoutes = createRouter();

const requestResponse = describeJsonResponse(requestDetailSchema, 'The request');

repairRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/repair-requests',
    operationId: 'listRepairRequests',
    request: { query: requestQuerySchema },
    responses: {
      200: describeJsonResponse(
        requestPageSchema,
        'The requests that the user may read, newest first',
      ),
      ...problemResponses,
    },
  }),
  c => c.json(listRequests(c.var.context, c.var.user, c.req.valid('query')), 200),
);

repairRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/repair-requests',
    operationId: 'createRepairRequest',
    description:
      'When the alarm has an open request, the note and photos join it, and the response has its id.',
    request: { body: describeJsonBody(requestCreationSchema) },
    responses: { 201: requestResponse, ...problemResponses },
  }),
  c => c.json(createRequest(c.var.context, c.var.user, c.req.valid('json')), 201),
);

repairRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/repair-requests/{id}',
    operationId: 'getRepairRequest',
    request: { params: idParametersSchema },
    responses: { 200: requestResponse, ...problemResponses },
  }),
  c => c.json(getRequest(c.var.context, c.var.user, c.req.valid('param').id), 200),
);

repairRoutes.openapi(
  createRoute({
    method: 'put',
    path: '/repair-requests/{id}/diagnosis',
    operationId: 'diagnoseRepairRequest',
    request: { params: idParametersSchema, body: describeJsonBody(diagnosisSchema) },
    responses: { 200: requestResponse, ...problemResponses },
  }),
  c => {
    const { id } = c.req.valid('param');
    return c.json(diagnoseRequest(c.var.context, c.var.user, id, c.req.valid('json')), 200);
  },
);

repairRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/repair-requests/{id}/close',
    operationId: 'closeRepairRequest',
    description: 'For the owner or a dispatcher, while the request has no open order.',
    request: { params: idParametersSchema },
    responses: { 200: requestResponse, ...problemResponses },
  }),
  c => c.json(closeRequest(c.var.context, c.var.user, c.req.valid('param').id), 200),
);
