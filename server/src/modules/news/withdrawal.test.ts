import { expect, test } from 'vitest';
import { createServiceFixture } from '../../../test/field-service.js';
import { connectPhone } from '../../../test/test-notifications.js';
import { SECOND_MS } from '../../time/durations.js';
import type { NewsItem } from './schemas.js';

test("a phone that reconnects receives no withdrawn item's notification", async () => {
  const { server, operator, dispatcher } = await createServiceFixture({ pushSender: undefined });
  const postNews = (title: string) => dispatcher.post<NewsItem>('/news', { title, body: 'Text' });
  await postNews('Published');
  const { id } = (await postNews('Withdrawn')).body;
  server.clock.advance(SECOND_MS);

  await dispatcher.delete(`/news/${id}`);
  server.clock.advance(SECOND_MS);

  const phone = await connectPhone(server, operator);
  expect(await phone.listNotifications()).toMatchObject([{ title: 'Published' }]);
});
