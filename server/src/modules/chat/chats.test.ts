import { describe, expect, it } from 'vitest';
import { connectRealtimeClient } from '../../../test/realtime-client.js';
import {
  getChatId,
  insertStation,
  listChats,
  listMessages,
  postMessage,
  startSupportFixture,
} from '../../../test/support-fixture.js';
import type { Page } from '../../http/pagination.js';
import type { Chat } from './schemas.js';

describe('opening a chat', () => {
  it.each(['operator', 'technician'])('lets a dispatcher write first to the %s', async role => {
    const fixture = await startSupportFixture();
    const { dispatcher, [role]: peer } = fixture;
    const { body: chat } = await dispatcher.post<Chat>('/chats', { userId: peer.user.id });
    await postMessage(dispatcher, chat.id, 'Is the gate open?');
    expect(await listChats(peer)).toMatchObject([{ id: chat.id, unreadCount: 1 }]);
  });

  it('refuses an owner whom the organization does not serve', async () => {
    const { server, dispatcher } = await startSupportFixture();
    const owner = server.signInOperator();
    insertStation(server, owner, null);
    expect((await dispatcher.post('/chats', { userId: owner.user.id })).status).toBe(404);
  });
});

describe("a user's chats", () => {
  it('has one chat per organization that serves a station', async () => {
    const { server, organization, operator } = await startSupportFixture();
    insertStation(server, operator, organization.id);
    insertStation(server, operator, server.addOrganization({ name: 'Hill' }).id, 'North Weir');
    insertStation(server, operator, null);
    const chats = await listChats(operator);
    expect(chats.toSorted((left, right) => left.stationCount - right.stationCount)).toMatchObject([
      { organizationName: 'Hill', stationCount: 1, firstStationName: 'North Weir', isOpen: true },
      { organizationName: 'Valley Service', stationCount: 2, lastMessage: null },
    ]);
  });

  it('gives an operator without stations the default organization', async () => {
    const { server } = await startSupportFixture();
    const { id } = server.addOrganization({ isDefault: true });
    expect(await listChats(server.signInOperator())).toMatchObject([
      { organizationId: id, isOpen: true },
    ]);
  });

  it('has none without an organization', async () => {
    const { server } = await startSupportFixture();
    server.addOrganization({ isDefault: true });
    const operator = server.signInOperator();
    insertStation(server, operator, null);
    expect(await listChats(operator)).toEqual([]);
    expect(await listChats(server.signInTechnician())).toEqual([]);
  });

  it('hides an empty chat after the organization changes', async () => {
    const { server, operator, stationId } = await startSupportFixture();
    await listChats(operator);
    const { id, serviceCode } = server.addOrganization();
    await operator.put(`/stations/${stationId}/service-organization`, { serviceCode });
    expect(await listChats(operator)).toMatchObject([{ organizationId: id }]);
  });
});

describe('the inbox', () => {
  it('pages the chats that have messages, newest first', async () => {
    const { server, operator, technician, dispatcher } = await startSupportFixture();
    const [operatorChatId, technicianChatId] = [
      await getChatId(operator),
      await getChatId(technician),
    ];
    expect(await listChats(dispatcher)).toEqual([]);
    await postMessage(operator, operatorChatId, 'First');
    server.clock.advance(1);
    await postMessage(technician, technicianChatId, 'Second');
    const { body } = await dispatcher.get<Page<Chat>>('/chats?limit=1');
    expect([
      ...body.items,
      ...(await listChats(dispatcher, `?cursor=${body.nextCursor}`)),
    ]).toMatchObject([
      { userRole: 'technician', unreadCount: 1, lastMessage: { excerpt: 'Second' } },
      { userRole: 'operator', firstStationName: 'Stone Creek', lastMessage: { excerpt: 'First' } },
    ]);
  });

  it('filters unread chats', async () => {
    const { operator, technician, dispatcher } = await startSupportFixture();
    await postMessage(operator, await getChatId(operator), 'Unread');
    const { chatId } = (await postMessage(technician, await getChatId(technician), 'Read')).body;
    await dispatcher.put(`/chats/${chatId}/read-position`, { sequence: 1 });
    expect(await listChats(dispatcher, '?filter=unread')).toMatchObject([{ userRole: 'operator' }]);
  });
});

describe('ended relationships', () => {
  it("keeps a former customer's chat read-only for both sides", async () => {
    const { server, operator, dispatcher, stationId } = await startSupportFixture();
    const chatId = await getChatId(operator);
    await postMessage(operator, chatId, 'Hello');
    const { serviceCode } = server.addOrganization();
    await operator.put(`/stations/${stationId}/service-organization`, { serviceCode });
    for (const client of [operator, dispatcher]) {
      expect((await listMessages(client, chatId)).items).toHaveLength(1);
      expect((await postMessage(client, chatId, 'Again')).body).toMatchObject({
        code: 'chat_closed',
      });
    }
  });

  it('takes the chat and its live updates from a removed technician', async () => {
    const { server, technician, dispatcher } = await startSupportFixture();
    const chatId = await getChatId(technician);
    await postMessage(technician, chatId, 'Hello');
    await dispatcher.delete(`/organization/members/${technician.user.id}`);
    const socket = await connectRealtimeClient(server, technician);
    await dispatcher.put(`/chats/${chatId}/read-position`, { sequence: 1 });
    expect(await socket.readMessages()).toEqual([]);
    expect((await technician.get(`/chats/${chatId}/messages`)).status).toBe(404);
    expect(await listChats(dispatcher)).toMatchObject([{ id: chatId, isOpen: false }]);
  });

  it("ends a removed dispatcher's access and live updates", async () => {
    const { server, organization, operator, dispatcher } = await startSupportFixture();
    const colleague = server.signInDispatcher(organization.id);
    const socket = await connectRealtimeClient(server, colleague);
    await dispatcher.delete(`/organization/members/${colleague.user.id}`);
    await socket.readMessages();
    await postMessage(operator, await getChatId(operator), 'Hello');
    expect(await socket.readMessages()).toEqual([]);
    expect(await listChats(colleague)).toEqual([]);
    expect(server.sentPushes).toMatchObject([{ userId: dispatcher.user.id }]);
  });

  it("deletes a deleted user's chat", async () => {
    const { technician, dispatcher } = await startSupportFixture();
    await postMessage(technician, await getChatId(technician), 'Hello');
    await technician.delete('/me');
    expect(await listChats(dispatcher)).toEqual([]);
    expect((await dispatcher.get('/unread-message-count')).body).toEqual({ count: 0 });
  });

  it("keeps a deleted dispatcher's replies without the name", async () => {
    const { operator, dispatcher } = await startSupportFixture();
    const chatId = await getChatId(operator);
    await postMessage(dispatcher, chatId, 'Answer');
    await dispatcher.delete('/me');
    expect((await listMessages(operator, chatId)).items).toMatchObject([
      { text: 'Answer', senderId: null, senderName: null },
    ]);
  });
});
