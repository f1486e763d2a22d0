import { z } from '@hono/zod-openapi';
import { chatMessageSchema } from '../chat/schemas.js';
import { commandSchema } from '../commands/schemas.js';
import { eventSchema } from '../events/schemas.js';
import { notificationSchema } from '../notifications/schemas.js';
import { liveStationSchema } from '../stations/live-schemas.js';

export const MAX_SUBSCRIPTIONS = 500;

export const clientMessageSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('authenticate'), token: z.string() }),
    z.object({
      type: z.literal('subscribe'),
      stationIds: z
        .array(z.string())
        .max(MAX_SUBSCRIPTIONS)
        .describe('Replaces the previous set. Stations that the user cannot read are left out.'),
    }),
    z.object({ type: z.literal('ping') }),
    z
      .object({ type: z.literal('notifications.start'), pushClientId: z.string().min(1).max(100) })
      .describe('Registers this phone, and asks for every notification that it has not confirmed.'),
    z.object({
      type: z.literal('notification.confirm'),
      id: z.string(),
      displayed: z.boolean().describe('False when the system blocks it, so escalation goes ahead.'),
    }),
  ])
  .openapi('RealtimeClientMessage');

const unitUpdateSchema = liveStationSchema
  .extend({ type: z.literal('unit.update'), stationId: z.string() })
  .openapi('UnitUpdateMessage');

const resourceChangedSchema = z
  .object({
    type: z.literal('resource.changed'),
    resource: z.enum(['station', 'schedule', 'repair-request', 'work-order', 'chat', 'news']),
    stationId: z.string().optional(),
    id: z.string().optional(),
  })
  .describe('Asks the client to refetch.')
  .openapi('ResourceChangedMessage');

export const serverMessageSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('authenticated'), serverTime: z.iso.datetime() }),
    z.object({ type: z.literal('pong'), serverTime: z.iso.datetime() }),
    z.object({ type: z.literal('subscribed'), stationIds: z.array(z.string()) }),
    z.object({ type: z.literal('error'), message: z.string() }),
    z.object({ type: z.literal('event.new'), event: eventSchema }),
    z.object({ type: z.literal('event.changed'), event: eventSchema }),
    z.object({ type: z.literal('command.status'), command: commandSchema }),
    z.object({ type: z.literal('notification.new'), notification: notificationSchema }),
    z.object({ type: z.literal('chat.message'), message: chatMessageSchema }),
    unitUpdateSchema,
    resourceChangedSchema,
  ])
  .openapi('RealtimeServerMessage');

export type ClientMessage = z.infer<typeof clientMessageSchema>;
export type ServerMessage = z.infer<typeof serverMessageSchema>;
