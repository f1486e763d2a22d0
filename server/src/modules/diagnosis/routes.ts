import { createRoute } from '@hono/zod-openapi';
import { describeJsonResponse, idParametersSchema, problemResponses } from '../../http/openapi.js';
import { createRouter } from '../../http/router.js';
import { getDiagnosis } from './diagnosis.js';
import { diagnosisQuerySchema, diagnosisSchema } from './schemas.js';

export const diagnosisRoutes = createRouter();

diagnosisRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/events/{id}/diagnosis',
    operationId: 'getDiagnosis',
    request: { params: idParametersSchema, query: diagnosisQuerySchema },
    responses: {
      200: describeJsonResponse(diagnosisSchema, 'The evidence and likely causes of the event'),
      ...problemResponses,
    },
  }),
  c => {
    const { id } = c.req.valid('param');
    return c.json(getDiagnosis(c.var.context, c.var.user, id, c.req.valid('query').span), 200);
  },
);
