import { randomUUID } from 'node:crypto';
import type { components } from '../../src/api/schema';
import type { Account, Backend } from './harness/backend';

type Schemas = components['schemas'];

/** A new organization, so that its news and inbox belong to one test. */
export async function createServiceTeam(backend: Backend, organizationName = 'Valley Service') {
  const dispatcher = await backend.createAccount({ role: null });
  await dispatcher.api.post('/me/registration', {
    role: 'dispatcher',
    displayName: 'Service Desk',
    organizationName,
  });
  const organization = await dispatcher.api.get<Schemas['Organization']>('/organization');
  const technician = await backend.createAccount({
    role: 'technician',
    displayName: 'Field Crew',
    organizationId: organization.id,
  });
  return { dispatcher, technician, organization };
}

export async function findChatId(account: Account, organizationId: string) {
  const { items } = await account.api.get<Schemas['ChatPage']>('/chats');
  return items.find(chat => chat.organizationId === organizationId)!.id;
}

export const postMessage = (account: Account, chatId: string, text: string) =>
  account.api.post(`/chats/${chatId}/messages`, { id: randomUUID(), text });
