import { createRoute } from '@hono/zod-openapi';
import {
  describeJsonBody,
  describeJsonResponse,
  idParametersSchema,
  problemResponses,
} from '../../http/openapi.js';
import { createRouter } from '../../http/router.js';
import { cancelOrder, changeOrder, createOrder } from './manage-orders.js';
import { findOrderReadings, getOrder, listOrders } from './order-queries.js';
import { submitOrderUpdate } from './order-updates.js';
import { orderUpdateSchema } from './report-schemas.js';
import {
  orderCancellationSchema,
  orderChangeSchema,
  orderCreationSchema,
  orderPageSchema,
  orderQuerySchema,
  orderReadingsSchema,
  orderSchema,
  updateReceiptSchema,
} from './schemas.js';

export const workOrderRoutes = createRouter();

const orderResponse = describeJsonResponse(orderSchema, 'The order');

workOrderRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/work-orders',
    operationId: 'listWorkOrders',
    request: { query: orderQuerySchema },
    responses: {
      200: describeJsonResponse(
        orderPageSchema,
        'Open orders by due date, then the latest closed ones',
      ),
      ...problemResponses,
    },
  }),
  c => c.json(listOrders(c.var.context, c.var.user, c.req.valid('query')), 200),
);

workOrderRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/work-orders',
    operationId: 'createWorkOrder',
    request: { body: describeJsonBody(orderCreationSchema) },
    responses: { 201: orderResponse, ...problemResponses },
  }),
  c => c.json(createOrder(c.var.context, c.var.user, c.req.valid('json')), 201),
);

workOrderRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/work-orders/{id}',
    operationId: 'getWorkOrder',
    request: { params: idParametersSchema },
    responses: { 200: orderResponse, ...problemResponses },
  }),
  c => c.json(getOrder(c.var.context, c.var.user, c.req.valid('param').id), 200),
);

workOrderRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/work-orders/{id}/readings',
    operationId: 'getWorkOrderReadings',
    request: { params: idParametersSchema },
    responses: {
      200: describeJsonResponse(orderReadingsSchema, "The readings that the order's request keeps"),
      ...problemResponses,
    },
  }),
  c => {
    const { id } = c.req.valid('param');
    return c.json({ readings: findOrderReadings(c.var.context, c.var.user, id) }, 200);
  },
);

workOrderRoutes.openapi(
  createRoute({
    method: 'patch',
    path: '/work-orders/{id}',
    operationId: 'changeWorkOrder',
    request: { params: idParametersSchema, body: describeJsonBody(orderChangeSchema) },
    responses: { 200: orderResponse, ...problemResponses },
  }),
  c => {
    const { id } = c.req.valid('param');
    return c.json(changeOrder(c.var.context, c.var.user, id, c.req.valid('json')), 200);
  },
);

workOrderRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/work-orders/{id}/cancel',
    operationId: 'cancelWorkOrder',
    request: { params: idParametersSchema, body: describeJsonBody(orderCancellationSchema) },
    responses: { 200: orderResponse, ...problemResponses },
  }),
  c => {
    const { id } = c.req.valid('param');
    return c.json(cancelOrder(c.var.context, c.var.user, id, c.req.valid('json').note), 200);
  },
);

workOrderRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/work-orders/{id}/updates',
    operationId: 'submitWorkOrderUpdate',
    description: 'An update to an order that was cancelled or reassigned is kept and flagged.',
    request: { params: idParametersSchema, body: describeJsonBody(orderUpdateSchema) },
    responses: {
      201: describeJsonResponse(updateReceiptSchema, 'Stored, also when the request is repeated'),
      ...problemResponses,
    },
  }),
  c => {
    const { id } = c.req.valid('param');
    return c.json(submitOrderUpdate(c.var.context, c.var.user, id, c.req.valid('json')), 201);
  },
);
