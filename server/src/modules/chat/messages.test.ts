import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { connectRealtimeClient } from '../../../test/realtime-client.js';
import {
  getChatId,
  listChats,
  listMessages,
  postMessage,
  startSupportFixture,
} from '../../../test/support-fixture.js';
import type { SignedInClient } from '../../../test/test-server.js';
import { MINUTE_MS } from '../../time/durations.js';

async function startChat() {
  const fixture = await startSupportFixture();
  return { ...fixture, chatId: await getChatId(fixture.operator) };
}

async function getUnreadCount(client: SignedInClient) {
  return (await client.get<{ count: number }>('/unread-message-count')).body.count;
}

describe('sending a message', () => {
  it('publishes it to the user and the dispatchers only', async () => {
    const { server, operator, dispatcher, technician, chatId } = await startChat();
    const outsiders = [technician, server.signInOperator(), server.signInDispatcher()];
    const sockets = await Promise.all(
      [operator, dispatcher, ...outsiders].map(client => connectRealtimeClient(server, client)),
    );
    const { body: message } = await postMessage(operator, chatId, 'Unit 2 is noisy');
    const expected = [{ type: 'chat.message', message }];
    expect(await Promise.all(sockets.map(socket => socket.readMessages()))).toEqual([
      expected,
      expected,
      [],
      [],
      [],
    ]);
  });

  it('notifies the other side', async () => {
    const { server, operator, dispatcher, chatId } = await startChat();
    await postMessage(operator, chatId, 'Question');
    await postMessage(dispatcher, chatId, 'Answer');
    const target = { screen: 'chat', chatId };
    expect(server.sentPushes).toMatchObject([
      { userId: dispatcher.user.id, category: 'chat', title: 'operator', body: 'Question', target },
      {
        userId: operator.user.id,
        category: 'chat',
        title: 'Valley Service',
        body: 'Answer',
        target,
      },
    ]);
  });

  it('stores, counts and notifies once for a repeated id', async () => {
    const { server, operator, dispatcher, chatId } = await startChat();
    const id = randomUUID();
    const first = await postMessage(operator, chatId, 'Hello', id);
    expect((await postMessage(operator, chatId, 'Hello', id)).body).toEqual(first.body);
    expect((await listMessages(operator, chatId)).items).toEqual([first.body]);
    expect(await getUnreadCount(dispatcher)).toBe(1);
    expect(server.sentPushes).toHaveLength(1);
  });

  it("refuses the id of another sender's message", async () => {
    const { operator, technician, chatId } = await startChat();
    const id = randomUUID();
    await postMessage(operator, chatId, 'Private', id);
    const response = await postMessage(technician, await getChatId(technician), 'Hello', id);
    expect(response.body).toMatchObject({ status: 409, code: 'client_id_in_use' });
  });

  it.each([
    [' a\r\nb ', 'a\nb'],
    ["<b>'; DROP TABLE chats; --", "<b>'; DROP TABLE chats; --"],
    ['🌊'.repeat(4000), '🌊'.repeat(4000)],
  ])('stores plain text (%#)', async (text, expected) => {
    const { operator, chatId } = await startChat();
    await postMessage(operator, chatId, text);
    expect((await listMessages(operator, chatId)).items).toMatchObject([{ text: expected }]);
  });

  it.each([' \n ', 'x'.repeat(4001)])('refuses empty or oversized text (%#)', async text => {
    const { operator, chatId } = await startChat();
    expect((await postMessage(operator, chatId, text)).status).toBe(422);
  });

  it('limits a sender to 60 messages a minute', async () => {
    const { server, operator, chatId } = await startChat();
    for (let index = 0; index < 60; index++) await postMessage(operator, chatId, 'Hello');
    expect((await postMessage(operator, chatId, 'Hello')).status).toBe(429);
    server.clock.advance(MINUTE_MS + 1);
    expect((await postMessage(operator, chatId, 'Hello')).status).toBe(201);
  });
});

describe('history', () => {
  it('pages without gaps or repeats while messages arrive', async () => {
    const { operator, chatId } = await startChat();
    for (const text of ['1', '2', '3']) await postMessage(operator, chatId, text);
    const first = await listMessages(operator, chatId, '?limit=2');
    await postMessage(operator, chatId, '4');
    const second = await listMessages(operator, chatId, `?limit=2&cursor=${first.nextCursor}`);
    expect([...first.items, ...second.items].map(message => message.text)).toEqual(['3', '2', '1']);
    expect(second.nextCursor).toBeNull();
  });
});

describe('read position', () => {
  it('leaves later messages unread and never moves back', async () => {
    const { operator, dispatcher, chatId } = await startChat();
    for (const text of ['1', '2', '3']) await postMessage(dispatcher, chatId, text);
    await operator.put(`/chats/${chatId}/read-position`, { sequence: 2 });
    await operator.put(`/chats/${chatId}/read-position`, { sequence: 1 });
    expect(await getUnreadCount(operator)).toBe(1);
    expect(await listChats(dispatcher)).toMatchObject([{ unreadCount: 0, peerReadSequence: 2 }]);
  });

  it('does not cover messages that have not been sent yet', async () => {
    const { operator, dispatcher, chatId } = await startChat();
    await operator.put(`/chats/${chatId}/read-position`, { sequence: 99 });
    await postMessage(dispatcher, chatId, 'Hello');
    expect(await listChats(dispatcher)).toMatchObject([{ peerReadSequence: 0 }]);
  });

  it('is shared by the dispatchers of an organization', async () => {
    const { server, organization, operator, dispatcher, chatId } = await startChat();
    const colleague = server.signInDispatcher(organization.id);
    await postMessage(operator, chatId, 'Hello');
    const socket = await connectRealtimeClient(server, colleague);
    await dispatcher.put(`/chats/${chatId}/read-position`, { sequence: 1 });
    expect(await socket.readMessages()).toEqual([
      { type: 'resource.changed', resource: 'chat', id: chatId },
    ]);
    expect(await getUnreadCount(colleague)).toBe(0);
  });
});
