import { createRoute } from '@hono/zod-openapi';
import {
  describeJsonBody,
  describeJsonResponse,
  idParametersSchema,
  problemResponses,
} from '../../http/openapi.js';
import { pageQuerySchema } from '../../http/pagination.js';
import { createRouter } from '../../http/router.js';
import { getNewsItem, listNews } from './news-queries.js';
import { editNews, publishNews, withdrawNews } from './publishing.js';
import {
  newsContentSchema,
  newsCreationSchema,
  newsItemSchema,
  newsPageSchema,
} from './schemas.js';

export const newsRoutes = createRouter();

const itemResponse = describeJsonResponse(newsItemSchema, 'The news item');

newsRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/news',
    operationId: 'listNews',
    request: { query: pageQuerySchema },
    responses: {
      200: describeJsonResponse(newsPageSchema, 'The news that reaches the user, newest first'),
      ...problemResponses,
    },
  }),
  c => c.json(listNews(c.var.context, c.var.user, c.req.valid('query')), 200),
);

newsRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/news',
    operationId: 'publishNews',
    request: { body: describeJsonBody(newsCreationSchema) },
    responses: { 201: itemResponse, ...problemResponses },
  }),
  c => c.json(publishNews(c.var.context, c.var.user, c.req.valid('json')), 201),
);

newsRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/news/{id}',
    operationId: 'getNewsItem',
    request: { params: idParametersSchema },
    responses: { 200: itemResponse, ...problemResponses },
  }),
  c => c.json(getNewsItem(c.var.context, c.var.user, c.req.valid('param').id), 200),
);

newsRoutes.openapi(
  createRoute({
    method: 'put',
    path: '/news/{id}',
    operationId: 'editNews',
    request: { params: idParametersSchema, body: describeJsonBody(newsContentSchema) },
    responses: { 200: itemResponse, ...problemResponses },
  }),
  c => {
    const { id } = c.req.valid('param');
    return c.json(editNews(c.var.context, c.var.user, id, c.req.valid('json')), 200);
  },
);

newsRoutes.openapi(
  createRoute({
    method: 'delete',
    path: '/news/{id}',
    operationId: 'withdrawNews',
    request: { params: idParametersSchema },
    responses: { 204: { description: 'The news item is withdrawn' }, ...problemResponses },
  }),
  c => {
    withdrawNews(c.var.context, c.var.user, c.req.valid('param').id);
    return c.body(null, 204);
  },
);
