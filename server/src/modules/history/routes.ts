import { createRoute, z } from '@hono/zod-openapi';
import { describeJsonResponse, idParametersSchema, problemResponses } from '../../http/openapi.js';
import { createRouter } from '../../http/router.js';
import { exportHistoryCsv } from './history-csv.js';
import { getHistory } from './history.js';
import { historyQuerySchema, historySchema } from './schemas.js';

export const historyRoutes = createRouter();

historyRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/stations/{id}/history',
    operationId: 'getHistory',
    request: { params: idParametersSchema, query: historyQuerySchema },
    responses: {
      200: describeJsonResponse(historySchema, 'The series and totals of one period'),
      ...problemResponses,
    },
  }),
  c =>
    c.json(
      getHistory(c.var.context, c.var.user, c.req.valid('param').id, c.req.valid('query')),
      200,
    ),
);

historyRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/stations/{id}/history.csv',
    operationId: 'exportHistoryCsv',
    request: { params: idParametersSchema, query: historyQuerySchema },
    responses: {
      200: {
        description: 'The series as UTF-8 with a byte-order mark',
        content: { 'text/csv': { schema: z.string() } },
      },
      ...problemResponses,
    },
  }),
  c => {
    const { id } = c.req.valid('param');
    const { fileName, text } = exportHistoryCsv(
      c.var.context,
      c.var.user,
      id,
      c.req.valid('query'),
    );
    return c.body(text, 200, {
      'Content-Type': 'text/csv; charset=utf-8',
      'Content-Disposition': `attachment; filename="${fileName}"`,
    });
  },
);
