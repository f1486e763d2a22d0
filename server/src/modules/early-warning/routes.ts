import { createRoute } from '@hono/zod-openapi';
import { describeJsonResponse, idParametersSchema, problemResponses } from '../../http/openapi.js';
import { createRouter } from '../../http/router.js';
import { temperatureStatusSchema } from './schemas.js';
import { getTemperatureStatus } from './temperature-status.js';

export const earlyWarningRoutes = createRouter();

earlyWarningRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/units/{id}/temperature',
    operationId: 'getTemperatureStatus',
    request: { params: idParametersSchema },
    responses: {
      200: describeJsonResponse(
        temperatureStatusSchema,
        "The unit's temperature against its normal",
      ),
      ...problemResponses,
    },
  }),
  c => c.json(getTemperatureStatus(c.var.context, c.var.user, c.req.valid('param').id), 200),
);
