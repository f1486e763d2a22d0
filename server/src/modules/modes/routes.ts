import { createRoute } from '@hono/zod-openapi';
import {
  describeJsonBody,
  describeJsonResponse,
  idParametersSchema,
  problemResponses,
} from '../../http/openapi.js';
import { createRouter } from '../../http/router.js';
import { stationSchema } from '../stations/schemas.js';
import { previewMode, setMode } from './mode-settings.js';
import { modePreviewSchema, modeRequestSchema } from './schemas.js';

export const modeRoutes = createRouter();

modeRoutes.openapi(
  createRoute({
    method: 'put',
    path: '/stations/{id}/mode',
    operationId: 'setMode',
    request: { params: idParametersSchema, body: describeJsonBody(modeRequestSchema) },
    responses: { 200: describeJsonResponse(stationSchema, 'The station'), ...problemResponses },
  }),
  c =>
    c.json(setMode(c.var.context, c.var.user, c.req.valid('param').id, c.req.valid('json')), 200),
);

modeRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/stations/{id}/mode/preview',
    operationId: 'previewMode',
    request: { params: idParametersSchema, body: describeJsonBody(modeRequestSchema) },
    responses: {
      200: describeJsonResponse(modePreviewSchema, 'What the request would do. Nothing is saved'),
      ...problemResponses,
    },
  }),
  c =>
    c.json(
      previewMode(c.var.context, c.var.user, c.req.valid('param').id, c.req.valid('json')),
      200,
    ),
);
