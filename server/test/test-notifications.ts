import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { type EventInput, recordEvent } from '../src/modules/events/event-log.js';
import type { Notification } from '../src/modules/notifications/schemas.js';
import { connectRealtimeClient } from './realtime-client.js';
import { createTestStation } from './test-gateway.js';
import { startTestServer, type TestServer, type TestServerOptions } from './test-server.js';

/** A server with one station, whose events the test records itself. */
export async function setUpNotifications(options: TestServerOptions = {}) {
  const server = await startTestServer(options);
  const { operator, station } = await createTestStation(server, {
    settings: { name: 'Stone Creek' },
  });
  let eventCount = 0;

  /** The default is a critical device alarm with the text "Alarm 1", "Alarm 2" and so on. */
  function addEvent(input: Partial<EventInput> = {}) {
    const name = `Alarm ${++eventCount}`;
    const defaults = { level: 'critical', source: 'device', code: 'trip', conditionKey: name };
    const event = { stationId: station.id, text: name, ...defaults, ...input };
    return recordEvent(server.context, event as EventInput)!;
  }

  /** Lets the senders' promises settle after every second. */
  async function advanceSeconds(secondCount: number): Promise<void> {
    for (let second = 0; second < secondCount; second++) {
      server.clock.advance(1000);
      await yieldToEventLoop();
    }
  }

  return { server, operator, station, addEvent, advanceSeconds };
}

export async function connectPhone(
  server: TestServer,
  account: { token: string },
  pushClientId = 'phone',
) {
  const client = await connectRealtimeClient(server, account);
  client.sendMessage({ type: 'notifications.start', pushClientId });
  const received: Notification[] = [];

  /** Everything that this socket has received so far. */
  async function listNotifications(): Promise<Notification[]> {
    for (const message of await client.readMessages()) {
      if (message.type === 'notification.new') received.push(message.notification);
    }
    return [...received];
  }

  await listNotifications();
  return {
    listNotifications,
    async confirmNotification(id: string, displayed = true): Promise<void> {
      client.sendMessage({ type: 'notification.confirm', id, displayed });
      await listNotifications();
    },
    disconnect: () => client.socket.terminate(),
  };
}
