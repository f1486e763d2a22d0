import { createRoute } from '@hono/zod-openapi';
import { describeJsonResponse, idParametersSchema, problemResponses } from '../../http/openapi.js';
import { createRouter } from '../../http/router.js';
import { stationSchema } from '../stations/schemas.js';
import { resumeUnitAsOwner } from './user-resume.js';

export const exclusionRoutes = createRouter();

exclusionRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/units/{id}/resume',
    operationId: 'resumeUnit',
    request: { params: idParametersSchema },
    responses: {
      200: describeJsonResponse(stationSchema, "The unit's station, without the exclusion"),
      ...problemResponses,
    },
  }),
  c => c.json(resumeUnitAsOwner(c.var.context, c.var.user, c.req.valid('param').id), 200),
);
