import { createRoute } from '@hono/zod-openapi';
import {
  describeJsonResponse,
  idParametersSchema,
  problemResponses,
} from '../../../http/openapi.js';
import { createRouter } from '../../../http/router.js';
import { waterForecastSchema } from './schemas.js';
import { getWaterForecast } from './water-forecast.js';

export const waterForecastRoutes = createRouter();

waterForecastRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/stations/{id}/water-forecast',
    operationId: 'getWaterForecast',
    request: { params: idParametersSchema },
    responses: {
      200: describeJsonResponse(waterForecastSchema, 'Level trend, inflow, level and generation'),
      ...problemResponses,
    },
  }),
  c => c.json(getWaterForecast(c.var.context, c.var.user, c.req.valid('param').id), 200),
);
