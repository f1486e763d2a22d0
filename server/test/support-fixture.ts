import { randomUUID } from 'node:crypto';
import type { Page } from '../src/http/pagination.js';
import type { Chat, ChatMessage } from '../src/modules/chat/schemas.js';
import { stations } from '../src/modules/stations/tables.js';
import { type SignedInClient, startTestServer, type TestServer } from './test-server.js';

/** Inserts a station without a gateway, which is enough to make `owner` a customer. */
export function insertStation(
  server: TestServer,
  owner: SignedInClient,
  serviceOrganizationId: string | null,
  name = 'Stone Creek',
): string {
  const id = randomUUID();
  const site = { lat: 28, lon: 119, timeZone: 'UTC', ratedKw: 500, levelMin: 100, levelMax: 104 };
  server.context.database
    .insert(stations)
    .values({ ...site, id, name, ownerId: owner.user.id, serviceOrganizationId, createdAt: 0 })
    .run();
  return id;
}

/** An organization with a dispatcher, a technician and one customer. */
export async function startSupportFixture() {
  const server = await startTestServer();
  const organization = server.addOrganization({ name: 'Valley Service' });
  const operator = server.signInOperator();
  return {
    server,
    organization,
    operator,
    stationId: insertStation(server, operator, organization.id),
    dispatcher: server.signInDispatcher(organization.id),
    technician: server.signInTechnician(organization.id),
  };
}

export async function listChats(client: SignedInClient, query = ''): Promise<Chat[]> {
  return (await client.get<Page<Chat>>(`/chats${query}`)).body.items;
}

export async function getChatId(client: SignedInClient): Promise<string> {
  return (await listChats(client))[0]!.id;
}

export function postMessage(
  client: SignedInClient,
  chatId: string,
  text: string,
  id = randomUUID(),
) {
  return client.post<ChatMessage>(`/chats/${chatId}/messages`, { id, text });
}

export async function listMessages(client: SignedInClient, chatId: string, query = '') {
  return (await client.get<Page<ChatMessage>>(`/chats/${chatId}/messages${query}`)).body;
}
