import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { connectRealtimeClient } from '../../../test/realtime-client.js';
import { insertStation, startSupportFixture } from '../../../test/support-fixture.js';
import type { SignedInClient } from '../../../test/test-server.js';
import type { Page } from '../../http/pagination.js';
import { SECOND_MS } from '../../time/durations.js';
import { NOTIFICATION_BATCH_SIZE } from './news-delivery.js';
import type { NewsItem } from './schemas.js';

const CONTENT = { title: 'Flood checks', body: 'Clear the rack.\n\nTest the gates.' };

const postNews = (client: SignedInClient, values = {}) =>
  client.post<NewsItem>('/news', { ...CONTENT, ...values });
const listNews = async (client: SignedInClient, query = '') =>
  (await client.get<Page<NewsItem>>(`/news${query}`)).body;
const countNews = (clients: SignedInClient[]) =>
  Promise.all(clients.map(async client => (await listNews(client)).items.length));
const getSortedIds = (clients: SignedInClient[]) => clients.map(({ user }) => user.id).sort();

describe('audience', () => {
  it("is the organization's staff and customers", async () => {
    const { server, operator, technician, dispatcher } = await startSupportFixture();
    const outsiders = [
      server.signInOperator(),
      server.signInDispatcher(),
      server.signInTechnician(),
    ];
    const { id } = (await postNews(dispatcher)).body;
    server.clock.advance(SECOND_MS);
    expect(await countNews([operator, technician, dispatcher, ...outsiders])).toEqual([
      1, 1, 1, 0, 0, 0,
    ]);
    expect(server.sentPushes.map(push => push.userId)).toEqual(
      getSortedIds([operator, technician]),
    );
    expect(server.sentPushes[0]).toMatchObject({
      ...CONTENT,
      category: 'news',
      target: { screen: 'news', newsId: id },
    });
  });

  it('is every registered user for the default organization', async () => {
    const { server, operator, technician, dispatcher } = await startSupportFixture();
    const readers = [operator, technician, dispatcher, server.signInTechnician()];
    server.signIn();
    await postNews(server.signInDispatcher(server.addOrganization({ isDefault: true }).id));
    server.clock.advance(SECOND_MS);
    expect(await countNews(readers)).toEqual([1, 1, 1, 1]);
    expect(server.sentPushes.map(push => push.userId)).toEqual(getSortedIds(readers));
  });
});

describe('delivery', () => {
  async function startLargeDelivery() {
    const { server, organization, operator, technician, dispatcher } = await startSupportFixture();
    const customers = Array.from({ length: NOTIFICATION_BATCH_SIZE }, server.signInOperator);
    for (const customer of [...customers, operator])
      insertStation(server, customer, organization.id);
    const { id } = (await postNews(dispatcher)).body;
    server.clock.advance(0);
    return { server, dispatcher, id, readers: [...customers, operator, technician] };
  }

  it('runs in batches, and resumes after a restart without repeating one', async () => {
    const { server, readers } = await startLargeDelivery();
    expect(server.sentPushes.length).toBeLessThanOrEqual(NOTIFICATION_BATCH_SIZE);
    await server.restart();
    server.clock.advance(SECOND_MS);
    expect(server.sentPushes.map(push => push.userId)).toEqual(getSortedIds(readers));
  });

  it('stops when the item is withdrawn', async () => {
    const { server, dispatcher, id } = await startLargeDelivery();
    const sentCount = server.sentPushes.length;
    await dispatcher.delete(`/news/${id}`);
    server.clock.advance(SECOND_MS);
    expect(server.sentPushes).toHaveLength(sentCount);
  });
});

describe('publishing', () => {
  it('pages the list newest first', async () => {
    const { server, operator, dispatcher } = await startSupportFixture();
    for (const title of ['Old', 'New']) {
      await postNews(dispatcher, { title });
      server.clock.advance(1);
    }
    const first = await listNews(operator, '?limit=1');
    const second = await listNews(operator, `?cursor=${first.nextCursor}`);
    expect([...first.items, ...second.items].map(item => item.title)).toEqual(['New', 'Old']);
  });

  it('keeps one item, with the latest text, for a repeated id', async () => {
    const { server, operator, dispatcher } = await startSupportFixture();
    const id = randomUUID();
    await postNews(dispatcher, { id });
    await postNews(dispatcher, { id, title: 'Corrected' });
    server.clock.advance(SECOND_MS);
    expect((await listNews(operator)).items).toMatchObject([{ id, title: 'Corrected' }]);
    expect(server.sentPushes).toHaveLength(2);
  });

  it("refuses the id of another organization's item", async () => {
    const { server, dispatcher } = await startSupportFixture();
    const { id } = (await postNews(dispatcher)).body;
    expect((await postNews(server.signInDispatcher(), { id })).status).toBe(409);
  });

  it.each([
    { title: ' ' },
    { title: 'x'.repeat(121) },
    { body: '\n' },
    { body: 'x'.repeat(10_001) },
  ])('refuses empty or oversized content (%#)', async values => {
    const { dispatcher } = await startSupportFixture();
    expect((await postNews(dispatcher, values)).status).toBe(422);
  });

  it('refreshes readers after an edit without notifying them again', async () => {
    const { server, operator, dispatcher } = await startSupportFixture();
    const { id, publishedAt } = (await postNews(dispatcher)).body;
    server.clock.advance(SECOND_MS);
    const socket = await connectRealtimeClient(server, operator);
    await dispatcher.put(`/news/${id}`, { ...CONTENT, body: 'Corrected' });
    const editedAt = new Date(server.clock.now()).toISOString();
    server.clock.advance(SECOND_MS);
    expect(await socket.readMessages()).toEqual([
      { type: 'resource.changed', resource: 'news', id },
    ]);
    expect((await operator.get(`/news/${id}`)).body).toMatchObject({
      body: 'Corrected',
      publishedAt,
      editedAt,
      canEdit: false,
    });
    expect(server.sentPushes).toHaveLength(2);
  });

  it('keeps a withdrawn item hidden, also after a late retry of its creation', async () => {
    const { operator, dispatcher } = await startSupportFixture();
    const { id } = (await postNews(dispatcher)).body;
    await dispatcher.delete(`/news/${id}`);
    await postNews(dispatcher, { id });
    expect(await countNews([operator, dispatcher])).toEqual([0, 0]);
    expect((await operator.get(`/news/${id}`)).status).toBe(404);
  });

  it("lets only the publisher's dispatchers change an item", async () => {
    const { server, operator, technician, dispatcher } = await startSupportFixture();
    const publisher = server.signInDispatcher(server.addOrganization({ isDefault: true }).id);
    const { id } = (await postNews(publisher)).body;
    for (const reader of [operator, technician, dispatcher]) {
      expect((await reader.put(`/news/${id}`, CONTENT)).status).toBe(403);
      expect((await reader.delete(`/news/${id}`)).status).toBe(403);
    }
  });

  it("keeps an item after its author's account is deleted", async () => {
    const { operator, dispatcher } = await startSupportFixture();
    await postNews(dispatcher);
    expect((await dispatcher.delete('/me')).status).toBe(204);
    expect(await countNews([operator])).toEqual([1]);
  });
});
