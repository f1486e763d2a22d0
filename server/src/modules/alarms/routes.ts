import { createRoute } from '@hono/zod-openapi';
import {
  describeJsonBody,
  describeJsonResponse,
  idParametersSchema,
  problemResponses,
} from '../../http/openapi.js';
import { pageQuerySchema } from '../../http/pagination.js';
import { createRouter } from '../../http/router.js';
import {
  createAlarmRule,
  deleteAlarmRule,
  listAlarmRules,
  updateAlarmRule,
} from './alarm-rules.js';
import { alarmRuleInputSchema, alarmRulePageSchema, alarmRuleSchema } from './schemas.js';

export const alarmRuleRoutes = createRouter();

alarmRuleRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/stations/{id}/alarm-rules',
    operationId: 'listAlarmRules',
    request: { params: idParametersSchema, query: pageQuerySchema },
    responses: {
      200: describeJsonResponse(alarmRulePageSchema, 'Rules, oldest first'),
      ...problemResponses,
    },
  }),
  c => {
    const { id } = c.req.valid('param');
    return c.json(listAlarmRules(c.var.context, c.var.user, id, c.req.valid('query')), 200);
  },
);

alarmRuleRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/stations/{id}/alarm-rules',
    operationId: 'createAlarmRule',
    request: { params: idParametersSchema, body: describeJsonBody(alarmRuleInputSchema) },
    responses: { 201: describeJsonResponse(alarmRuleSchema, 'The rule'), ...problemResponses },
  }),
  c => {
    const { id } = c.req.valid('param');
    return c.json(createAlarmRule(c.var.context, c.var.user, id, c.req.valid('json')), 201);
  },
);

alarmRuleRoutes.openapi(
  createRoute({
    method: 'put',
    path: '/alarm-rules/{id}',
    operationId: 'updateAlarmRule',
    description: "A change clears the rule's active alarms, and the duration starts again.",
    request: { params: idParametersSchema, body: describeJsonBody(alarmRuleInputSchema) },
    responses: { 200: describeJsonResponse(alarmRuleSchema, 'The rule'), ...problemResponses },
  }),
  c => {
    const { id } = c.req.valid('param');
    return c.json(updateAlarmRule(c.var.context, c.var.user, id, c.req.valid('json')), 200);
  },
);

alarmRuleRoutes.openapi(
  createRoute({
    method: 'delete',
    path: '/alarm-rules/{id}',
    operationId: 'deleteAlarmRule',
    request: { params: idParametersSchema },
    responses: { 204: { description: 'Deleted, and its alarms cleared' }, ...problemResponses },
  }),
  c => {
    deleteAlarmRule(c.var.context, c.var.user, c.req.valid('param').id);
    return c.body(null, 204);
  },
);
