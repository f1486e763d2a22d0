import { createRoute } from '@hono/zod-openapi';
import { describeJsonBody, describeJsonResponse, problemResponses } from '../../http/openapi.js';
import { createRouter } from '../../http/router.js';
import { getPreferencesResponse, updatePreferences } from './preferences.js';
import { preferencesSchema, preferencesUpdateSchema } from './schemas.js';
import { sendTestNotification } from './test-notification.js';

export const notificationRoutes = createRouter();

const preferencesResponses = {
  200: describeJsonResponse(preferencesSchema, "The user's notification preferences"),
  ...problemResponses,
};

notificationRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/me/notification-preferences',
    operationId: 'getNotificationPreferences',
    responses: preferencesResponses,
  }),
  c => c.json(getPreferencesResponse(c.var.context, c.var.user), 200),
);

notificationRoutes.openapi(
  createRoute({
    method: 'patch',
    path: '/me/notification-preferences',
    operationId: 'updateNotificationPreferences',
    request: { body: describeJsonBody(preferencesUpdateSchema) },
    responses: preferencesResponses,
  }),
  c => c.json(updatePreferences(c.var.context, c.var.user, c.req.valid('json')), 200),
);

notificationRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/me/test-notification',
    operationId: 'sendTestNotification',
    responses: { 204: { description: "Sent to the user's phones" }, ...problemResponses },
  }),
  c => {
    sendTestNotification(c.var.context, c.var.user);
    return c.body(null, 204);
  },
);
