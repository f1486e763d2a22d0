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
        z.object({ status: z.enum(['ok', 'disk_space_low']) }),
        'Both databases can be written. With `disk_space_low`, no frames or photos are stored.',
      ),
      ...problemResponses,
    },
  }),
  c => {
    if (!areDatabasesWritable(c.var.context)) {
      throw new ProblemError('database_unavailable', 'A database cannot be written');
    }
    // Not a 503, for which a load balancer would cut off the commands and alarms that still work.
    const status = c.var.context.diskSpace.isLow ? 'disk_space_low' : 'ok';
    return c.json({ status } as const, 200);
  },
);
