import { expect, test } from 'vitest';
import { CLOSE_CODES } from '../../src/modules/realtime/connection.js';
import type { ServerMessage } from '../../src/modules/realtime/messages.js';
import { connectRealtimeClient, openRealtimeSocket } from '../realtime-client.js';
import type { SignedInClient } from '../test-server.js';
import {
  type AccessFixture,
  createAccessFixture,
  findLeaks,
  listOutsiders,
} from './access-fixture.js';
import {
  clientMessageExpectations,
  listDocumentedMessages,
  serverMessageExpectations,
} from './load-expectations.js';

/** Asks for everything that a socket can ask for. */
async function connectListener({ server, station }: AccessFixture, client: SignedInClient) {
  const socket = await connectRealtimeClient(server, client, [station.id]);
  socket.sendMessage({ type: 'notifications.start', pushClientId: client.user.id });
  await socket.readMessages();
  return socket;
}

function getMessageName(message: ServerMessage): string {
  return message.type === 'resource.changed' ? `${message.type} ${message.resource}` : message.type;
}

test('every realtime message in the OpenAPI file has an access expectation', () => {
  const replyNames = clientMessageExpectations.flatMap(([, { replies }]) => replies);
  const serverNames = [...serverMessageExpectations.map(([name]) => name), ...replyNames];

  expect(clientMessageExpectations.map(([name]) => name).sort()).toEqual(
    listDocumentedMessages('RealtimeClientMessage').sort(),
  );
  expect([...new Set(serverNames)].sort()).toEqual(
    listDocumentedMessages('RealtimeServerMessage').sort(),
  );
});

test.each(serverMessageExpectations)(
  '%s reaches its recipient and no outsider',
  async (name, expectation) => {
    const fixture = await createAccessFixture();
    const anonymousSocket = await openRealtimeSocket(fixture.server);
    const anonymousMessages: unknown[] = [];
    anonymousSocket.socket.on('message', data => anonymousMessages.push(data));
    const recipientSocket = await connectListener(fixture, fixture[expectation.recipient]);
    const outsiders = await Promise.all(
      listOutsiders(fixture)
        .filter(({ role }) => !expectation.sharedWith?.includes(role))
        .map(async ({ role, client }) => ({
          role,
          socket: await connectListener(fixture, client),
        })),
    );

    await expectation.trigger(fixture);

    expect((await recipientSocket.readMessages()).map(getMessageName)).toContain(name);
    for (const { role, socket } of outsiders) expect(await socket.readMessages(), role).toEqual([]);
    anonymousSocket.sendMessage({ type: 'ping' });
    await anonymousSocket.closeCode;
    expect(anonymousMessages).toEqual([]);
  },
);

test.each(clientMessageExpectations)(
  '%s from an outsider reveals nothing',
  async (_name, expectation) => {
    const fixture = await createAccessFixture();
    const message = await expectation.prepare(fixture);

    const anonymousSocket = await openRealtimeSocket(fixture.server);
    anonymousSocket.sendMessage(message);
    expect(await anonymousSocket.closeCode).toBe(CLOSE_CODES.unauthorized);

    for (const { role, client } of listOutsiders(fixture)) {
      const socket = await openRealtimeSocket(fixture.server);
      socket.sendMessage({ type: 'authenticate', token: client.token });
      socket.sendMessage(message);
      const replies = [];
      for (const type of expectation.replies) replies.push(await socket.waitForMessage(type));
      expect(await socket.readMessages(), role).toEqual([]);
      expect(findLeaks(fixture.listSecrets(role), replies), role).toEqual([]);
    }
  },
);
