import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import type { ServerMessage } from '../src/modules/realtime/messages.js';

type MessageOf<Type extends ServerMessage['type']> = Extract<ServerMessage, { type: Type }>;

type RealtimeTestClient = Awaited<ReturnType<typeof openRealtimeSocket>>;

/** Opens `/realtime` without authenticating, until the current test finishes. */
export async function openRealtimeSocket(server: { url: string }) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/realtime`);
  onTestFinished(() => socket.terminate());
  const unreadMessages: ServerMessage[] = [];
  socket.on('message', (data: Buffer) => {
    unreadMessages.push(JSON.parse(data.toString()) as ServerMessage);
  });
  const closeCode = new Promise<number>(resolve => socket.on('close', resolve));
  await once(socket, 'open');

  const sendMessage = (message: unknown) => socket.send(JSON.stringify(message));

  /** Removes and returns the oldest unread message that matches. */
  async function waitForMessage<Type extends ServerMessage['type']>(
    type: Type,
    isMatch: (message: MessageOf<Type>) => boolean = () => true,
  ): Promise<MessageOf<Type>> {
    for (;;) {
      const index = unreadMessages.findIndex(
        message => message.type === type && isMatch(message as MessageOf<Type>),
      );
      if (index >= 0) return unreadMessages.splice(index, 1)[0] as MessageOf<Type>;
      await once(socket, 'message');
    }
  }

  /** Removes and returns everything that the server has sent so far. A ping marks the end. */
  async function readMessages(): Promise<ServerMessage[]> {
    sendMessage({ type: 'ping' });
    await waitForMessage('pong');
    return unreadMessages.splice(0);
  }

  /** Returns the ids that the server accepted. */
  async function subscribeTo(stationIds: string[]): Promise<string[]> {
    sendMessage({ type: 'subscribe', stationIds });
    return (await waitForMessage('subscribed')).stationIds;
  }

  return { socket, closeCode, sendMessage, waitForMessage, readMessages, subscribeTo };
}

/** An authenticated, subscribed client with no unread messages. */
export async function connectRealtimeClient(
  server: { url: string },
  { token }: { token: string },
  stationIds: string[] = [],
): Promise<RealtimeTestClient> {
  const client = await openRealtimeSocket(server);
  client.sendMessage({ type: 'authenticate', token });
  await client.subscribeTo(stationIds);
  await client.readMessages();
  return client;
}
