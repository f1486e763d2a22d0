import { randomUUID } from 'node:crypto';
import type { components } from '../../src/api/schema';
import { createOrganization } from './dispatchSteps';
import type { Account, Backend } from './harness/backend';

type Schemas = components['schemas'];

/** A new organization, so that its news and inbox belong to one test. */
export async function createSupportTeam(backend: Backend) {
  const { dispatcher, addTechnician } = await createOrganization(backend);
  const organization = await dispatcher.api.get('/organization');
  return { dispatcher, technician: await addTechnician('Field Crew'), organization };
}

export async function findChatId(account: Account, organizationId: string) {
  const { items } = await account.api.get<Schemas['ChatPage']>('/chats');
  return items.find(chat => chat.organizationId === organizationId)!.id;
}

export const postMessage = (account: Account, chatId: string, text: string) =>
  account.api.post(`/chats/${chatId}/messages`, { id: randomUUID(), text });
