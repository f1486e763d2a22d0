import { z } from '@hono/zod-openapi';
import { timeOfDaySchema } from '../../http/text-schemas.js';
import { eventLevelSchema } from '../events/schemas.js';

export const NOTIFICATION_CATEGORIES = ['alarm', 'order', 'chat', 'news'] as const;

const notificationTargetSchema = z
  .discriminatedUnion('screen', [
    z.object({ screen: z.literal('alarm'), stationId: z.string(), eventId: z.string() }),
    z.object({ screen: z.literal('station'), stationId: z.string() }),
    z.object({ screen: z.literal('unit'), stationId: z.string(), unitId: z.string() }),
    z.object({ screen: z.literal('request'), requestId: z.string() }),
    z.object({ screen: z.literal('order'), orderId: z.string() }),
    z.object({ screen: z.literal('chat'), chatId: z.string() }),
    z.object({ screen: z.literal('news'), newsId: z.string() }),
    z.object({ screen: z.literal('settings') }),
  ])
  .describe('The screen that a tap opens.')
  .openapi('NotificationTarget');

export const notificationSchema = z
  .object({
    id: z.string(),
    groupId: z.string().nullable().describe('Replaces the earlier notification of this group.'),
    level: eventLevelSchema,
    category: z.enum(NOTIFICATION_CATEGORIES),
    title: z.string(),
    body: z.string(),
    target: z.union([notificationTargetSchema, z.null()]),
    createdAt: z.iso.datetime(),
  })
  .openapi('Notification');

const preferencesShape = {
  warningsEnabled: z.boolean().describe('Critical alarms have no switch.'),
  ordersEnabled: z.boolean(),
  chatEnabled: z.boolean(),
  newsEnabled: z.boolean(),
  quietHoursEnabled: z.boolean(),
  quietHoursStart: timeOfDaySchema.describe("In the user's time zone."),
  quietHoursEnd: timeOfDaySchema.describe('Exclusive. Earlier than the start to wrap midnight.'),
  escalationEnabled: z.boolean(),
};

export const preferencesSchema = z
  .object({
    ...preferencesShape,
    escalationChannel: z
      .enum(['sms', 'email'])
      .nullable()
      .describe("Null when the server has no sender for the user's phone number or address."),
  })
  .openapi('NotificationPreferences');

export const preferencesUpdateSchema = z
  .strictObject(preferencesShape)
  .partial()
  .openapi('NotificationPreferencesUpdate');

export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;
export type Notification = z.infer<typeof notificationSchema>;
export type Preferences = Required<z.infer<typeof preferencesUpdateSchema>>;
export type PreferencesResponse = z.infer<typeof preferencesSchema>;
