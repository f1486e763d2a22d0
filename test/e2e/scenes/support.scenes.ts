import { goOffline } from '../harness/network';
import { defineScene } from '../harness/scenes';
import { findChatId, postMessage } from '../supportSteps';

defineScene('operator chat', async ({ backend, operator, openPhone, t, capture }) => {
  const { organization } = await backend.getState();
  const dispatcher = await backend.createAccount({
    role: 'dispatcher',
    displayName: 'Service Desk',
  });
  await backend.createStation(operator);
  const chatId = await findChatId(operator, organization.id);
  await postMessage(operator, chatId, 'Unit 2 sounds rough above 80 %. Should I stop it?');
  await postMessage(dispatcher, chatId, 'Its temperature looks normal from here.');
  await postMessage(dispatcher, chatId, 'Hold it at 70 % and check the trash rack first.');

  const page = await openPhone({ account: operator });
  await page.getByRole('tab', { name: t('common.tabs.Support') }).click();
  const card = page.getByRole('button', { name: `${organization.name}, Stone Creek` });
  await card.waitFor();
  await page.getByTestId('notification').waitFor({ state: 'detached' });
  await capture(page, 'tab');

  await page.getByRole('button', { name: t('chat.companies.title') }).click();
  await page.getByRole('button', { name: 'Stone Creek' }).click();
  await capture(page, 'service-code');
  await page.getByRole('button', { name: t('common.close') }).click();
  await page.getByRole('button', { name: t('common.back') }).click();

  await card.click();
  const input = page.getByRole('textbox', { name: t('chat.message') });
  await page.getByText('Service Desk', { exact: true }).waitFor();
  await goOffline(page);
  await input.fill('The rack is clear.');
  await page.getByRole('button', { name: t('chat.send'), exact: true }).click();
  await page.getByRole('button', { name: t('chat.sendAgain') }).waitFor();
  await input.fill('It is quieter at 70 %, but I can still feel it in the floor.');
  await capture(page, 'chat-offline');
});

defineScene('technician chat', async ({ backend, openPhone, t, capture }) => {
  const account = await backend.createAccount({ role: 'technician' });
  const page = await openPhone({ account, width: 360 });
  await page.getByRole('tab', { name: t('common.tabs.Support') }).click();
  await page.getByText(t('chat.empty.title')).waitFor();
  await capture(page, 'chat-empty');
});

defineScene('inbox and news', async ({ backend, openPhone, t, capture }) => {
  const page = await openPhone({ account: await backend.createAccount({ role: 'dispatcher' }) });
  const goBack = () => page.getByRole('button', { name: t('common.back') }).click();
  await page.getByRole('tab', { name: t('common.tabs.Chats') }).click();
  const card = page.getByRole('button', { name: /^Demo Operator/ });
  await card.waitFor();
  await capture(page, 'inbox');
  await card.click();
  await page.getByText('wet season').waitFor();
  await capture(page, 'chat');
  await goBack();

  await page.getByRole('tab', { name: t('common.tabs.News') }).click();
  const article = page.getByRole('button', { name: 'heavy rain' });
  await article.waitFor();
  await capture(page, 'news');
  await article.click();
  await capture(page, 'article');
  await page.getByRole('button', { name: t('common.edit') }).click();
  await capture(page, 'editor');
});
