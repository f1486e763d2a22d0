import { createRoute, z } from '@hono/zod-openapi';
import { describeJsonResponse, problemResponses } from '../../http/openapi.js';
import { createRouter } from '../../http/router.js';

export const healthRoutes = createRouter();

healthRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    security: [],
    responses: {
      200: describeJsonResponse(z.object({ status: z.literal('ok') }), 'The server is running'),
      ...problemResponses,
    },
  }),
  c => c.json({ status: 'ok' as const }, 200),
);
