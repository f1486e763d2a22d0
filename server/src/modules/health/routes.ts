import { createRoute, z } from '@hono/zod-openapi';
import { describeJsonResponse, problemResponses } from '../../http/openapi.js';
import { ProblemError } from '../../http/problem.js';
import { createRouter } from '../../http/router.js';
import { areDatabasesWritable } from './health-check.js';

export const healthRoutes = createRouter();

healthRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    security: [],
    responses: {
      200: describeJsonResponse(
        z.object({ status: z.literal('ok') }),
        'Both databases can be written',
      ),
      ...problemResponses,
    },
  }),
  c => {
    if (!areDatabasesWritable(c.var.context)) {
      throw new ProblemError('database_unavailable', 'A database cannot be written');
    }
    return c.json({ status: 'ok' as const }, 200);
  },
);
