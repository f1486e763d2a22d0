import { createRoute } from '@hono/zod-openapi';
import { describeJsonResponse, problemResponses } from '../../http/openapi.js';
import { pageQuerySchema } from '../../http/pagination.js';
import { createRouter } from '../../http/router.js';
import { getBoard } from './board.js';
import { boardQuerySchema, boardSchema, workloadPageSchema } from './schemas.js';
import { listWorkloads } from './workload.js';

export const dispatchRoutes = createRouter();

dispatchRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/dispatch-board',
    operationId: 'getDispatchBoard',
    request: { query: boardQuerySchema },
    responses: {
      200: describeJsonResponse(boardSchema, 'Waiting requests and open orders, by age'),
      ...problemResponses,
    },
  }),
  c => c.json(getBoard(c.var.context, c.var.user, c.req.valid('query')), 200),
);

dispatchRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/technicians',
    operationId: 'listTechnicians',
    request: { query: pageQuerySchema },
    responses: {
      200: describeJsonResponse(workloadPageSchema, "The organization's technicians, by name"),
      ...problemResponses,
    },
  }),
  c => c.json(listWorkloads(c.var.context, c.var.user, c.req.valid('query')), 200),
);
