import { createRoute } from '@hono/zod-openapi';
import { describeJsonResponse, idParametersSchema, problemResponses } from '../../http/openapi.js';
import { createRouter } from '../../http/router.js';
import { weatherSchema } from './schemas.js';
import { getStationWeather } from './station-weather.js';

export const weatherRoutes = createRouter();

weatherRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/stations/{id}/weather',
    operationId: 'getWeather',
    request: { params: idParametersSchema },
    responses: {
      200: describeJsonResponse(weatherSchema, 'The last forecast that was fetched'),
      ...problemResponses,
    },
  }),
  async c =>
    c.json(await getStationWeather(c.var.context, c.var.user, c.req.valid('param').id), 200),
);
