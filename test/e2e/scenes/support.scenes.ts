import { createOrganization, openCard, tapNotification } from '../dispatchSteps';
import { goOffline } from '../harness/network';
import { defineScene } from '../harness/scenes';
import { LONG_CREW_NAME, LONG_STATION_NAME } from '../longNames';
import { createSupportTeam, findChatId, postMessage } from '../supportSteps';

const ARTICLE = {
  title: 'Prepare the powerhouse for the first frost',
  body: [
    'Standing water splits pipes within one cold night. Do these before the forecast drops below 0 °C.',
    '1. Drain the cooling circuit of every unit that will stand still.',
    '2. Test the heating of the trash rack and the gate seals.',
    '3. Check the level sensor, which reads high under ice.',
  ].join('\n'),
};

const openTab = (page, name) => page.getByRole('tab', { name }).click();

defineScene(
  'operator chat',
  async ({ backend, operator, openPhone, t, capture, captureStates }) => {
    const { dispatcher, organizationId, addStation, createRequest } = await createOrganization(
      backend,
      operator,
    );
    await createRequest(await addStation(LONG_STATION_NAME), { note: 'The intake gate sticks.' });
    const chatId = await findChatId(operator, organizationId);
    await postMessage(operator, chatId, 'Unit 2 sounds rough above 80 %. Should I stop it?');
    await postMessage(dispatcher, chatId, 'Its temperature looks normal from here.');
    await postMessage(dispatcher, chatId, 'Hold it at 70 % and check the trash rack first.');

    const page = await openPhone({ account: operator });
    await captureStates(page, 'tab', {
      path: '/chats',
      open: () => openTab(page, t('common.tabs.Support')),
      largeText: true,
    });

    await page.getByRole('button', { name: t('chat.companies.title') }).click();
    await capture(page, 'companies');
    await page.getByRole('button', { name: LONG_STATION_NAME }).click();
    await capture(page, 'service-code');
    await page.getByRole('button', { name: t('common.close') }).click();
    await page.getByRole('button', { name: t('common.back') }).click();

    await openCard(page, /^Valley Hydro Service/);
    const input = page.getByRole('textbox', { name: t('chat.message') });
    await page.getByText('Day dispatcher', { exact: true }).waitFor();
    await goOffline(page);
    await input.fill('The rack is clear.');
    await page.getByRole('button', { name: t('chat.send'), exact: true }).click();
    await page.getByRole('button', { name: t('chat.sendAgain') }).waitFor();
    await input.fill('It is quieter at 70 %, but I can still feel it in the floor.');
    await capture(page, 'chat-unsent', { largeText: true });
  },
);

defineScene('new organization', async ({ backend, openPhone, t, capture }) => {
  const { dispatcher, organization } = await createSupportTeam(backend);
  const page = await openPhone({ account: dispatcher });
  // The demo's articles reach every organization.
  await page.route('**/api/news?*', route =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await openTab(page, t('common.tabs.News'));
  await page.getByText(t('news.empty.title')).waitFor();
  await capture(page, 'news-empty');
  await openTab(page, t('common.tabs.Chats'));
  await page.getByText(t('chat.inbox.all.emptyTitle')).waitFor();
  await capture(page, 'inbox-empty');

  const technician = await backend.createAccount({
    role: 'technician',
    displayName: LONG_CREW_NAME,
    organizationId: organization.id,
  });
  const chatId = await findChatId(technician, organization.id);
  await postMessage(technician, chatId, 'The gate to the intake is locked. Who has the key?');
  await page.getByRole('button', { name: LONG_CREW_NAME }).waitFor();
  await capture(page, 'inbox-long-name', { largeText: true });
});

defineScene('technician chat', async ({ backend, openPhone, t, capture }) => {
  const account = await backend.createAccount({ role: 'technician' });
  const page = await openPhone({ account });
  await openTab(page, t('common.tabs.Support'));
  await page.getByText(t('chat.empty.title')).waitFor();
  await capture(page, 'chat-empty');
});

defineScene('inbox and news', async ({ backend, openPhone, t, capture, captureStates }) => {
  const page = await openPhone({ account: await backend.createAccount({ role: 'dispatcher' }) });
  const goBack = () => page.getByRole('button', { name: t('common.back') }).click();
  await captureStates(page, 'inbox', {
    path: '/chats',
    open: () => openTab(page, t('common.tabs.Chats')),
  });
  await captureStates(page, 'chat', {
    path: /messages$/,
    open: () => page.getByRole('button', { name: /^Demo Operator/ }).click(),
  });
  await goBack();

  await captureStates(page, 'news', {
    path: '/news',
    open: () => openTab(page, t('common.tabs.News')),
    largeText: true,
  });
  await page.getByRole('button', { name: 'heavy rain' }).click();
  await page.getByRole('button', { name: t('common.edit') }).click();
  await capture(page, 'editor');
});

defineScene('article', async ({ backend, openPhone, t, capture, captureStates }) => {
  const { dispatcher, technician } = await createSupportTeam(backend);
  const page = await openPhone({ account: technician, keepsNotifications: true });
  await page.getByText(t('orders.emptyTitle')).waitFor();
  let article;
  // A notification is the only way to an article that the list has not loaded.
  await captureStates(page, 'article', {
    path: /^\/news\/[^/]+$/,
    open: async () => {
      article = await dispatcher.api.post('/news', ARTICLE);
      await tapNotification(page);
    },
    largeText: true,
  });
  await dispatcher.api.delete(`/news/${article.id}`);
  await page.getByText(t('news.unavailable.title')).waitFor();
  await capture(page, 'article-withdrawn');
});
