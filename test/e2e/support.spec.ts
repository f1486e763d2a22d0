import type { Page } from '@playwright/test';
import { tapNotification } from './dispatchSteps';
import { expect, test } from './harness/fixtures';
import { failRequests, goOffline, goOnline } from './harness/network';
import { getButton } from './harness/unitDetail';
import { createSupportTeam, findChatId, postMessage } from './supportSteps';

const getTab = (page: Page, name: string) => page.getByRole('tab', { name });
const getText = (page: Page, text: string) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

async function sendMessage(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await getButton(page, 'Send').click();
}

test('an operator connects a service company and chats with its dispatcher', async ({
  backend,
  operator,
  openPhone,
}) => {
  const { dispatcher, organization } = await createSupportTeam(backend);
  await backend.createStation(operator);
  const operatorPage = await openPhone({ account: operator, keepsNotifications: true });
  const dispatcherPage = await openPhone({ account: dispatcher, keepsNotifications: true });

  await getTab(operatorPage, 'Support').click();
  await operatorPage.getByRole('button', { name: 'Service companies' }).click();
  await operatorPage.getByRole('button', { name: 'Stone Creek' }).click();
  await operatorPage.getByRole('textbox', { name: 'Service code' }).fill('WRONG');
  await getButton(operatorPage, 'Connect').click();
  await expect(operatorPage.getByText('This service code isn’t valid')).toBeVisible();
  await operatorPage
    .getByRole('textbox', { name: 'Service code' })
    .fill(organization.serviceCode.toLowerCase());
  await getButton(operatorPage, 'Connect').click();
  await getButton(operatorPage, 'Back').click();
  await operatorPage.getByRole('button', { name: organization.name }).click();
  await sendMessage(operatorPage, 'Unit 2 is <b>noisy</b>');
  await expect(getText(operatorPage, 'Sent')).toBeVisible();

  await expect(getTab(dispatcherPage, 'Chats')).toHaveAccessibleName(/1/);
  await tapNotification(dispatcherPage);
  await expect(getText(dispatcherPage, 'Unit 2 is <b>noisy</b>')).toBeVisible();
  await expect(getText(operatorPage, 'Read')).toBeVisible();
  await sendMessage(dispatcherPage, 'Check the oil level');
  await expect(getText(operatorPage, 'Check the oil level')).toBeVisible();
  await expect(getText(dispatcherPage, 'Read')).toBeVisible();
  expect(await operatorPage.getByTestId('notification').count()).toBe(0);

  await getButton(dispatcherPage, 'Back').click();
  await expect(getTab(dispatcherPage, 'Chats')).toHaveAccessibleName('Chats');
});

test('unsent messages and the draft survive a reload, and arrive once and in order', async ({
  backend,
  openPhone,
}) => {
  const { technician, organization } = await createSupportTeam(backend);
  const path = `/chats/${await findChatId(technician, organization.id)}/messages`;
  const page = await openPhone({ account: technician });
  await getTab(page, 'Support').click();
  await page.getByText('How can we help?').waitFor();

  await goOffline(page);
  await sendMessage(page, 'First');
  await sendMessage(page, 'Second');
  await sendMessage(page, 'Mistake');
  await expect(getButton(page, 'Send again')).toHaveCount(3);
  // The list is inverted, so the newest message is first.
  await getButton(page, 'Delete').first().click();
  await getButton(page, 'Delete message').click();
  await expect(getButton(page, 'Send again')).toHaveCount(2);
  await page.getByRole('textbox', { name: 'Message' }).fill('Third');
  const restoreRequests = await failRequests(page, path);
  await goOnline(page);
  await page.reload();
  await getTab(page, 'Support').click();
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('Third');
  await expect(getButton(page, 'Send again')).toHaveCount(2);

  await restoreRequests();
  await getButton(page, 'Send').click();
  await expect(getText(page, 'Sent')).toBeVisible();
  await expect
    .poll(() => technician.api.get(path))
    .toMatchObject({ items: [{ text: 'Third' }, { text: 'Second' }, { text: 'First' }] });
});

test('scrolling up loads older messages', async ({ backend, openPhone }) => {
  const { technician, dispatcher, organization } = await createSupportTeam(backend);
  const chatId = await findChatId(technician, organization.id);
  for (let index = 1; index <= 55; index++) await postMessage(dispatcher, chatId, `Note ${index}`);
  const page = await openPhone({ account: technician });
  await getTab(page, 'Support').click();
  await expect(getText(page, 'Note 54')).toBeInViewport();
  await getText(page, 'Note 54').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(getText(page, 'Note 1')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 20_000 });
});

test('a dispatcher publishes, edits and withdraws an article', async ({ backend, openPhone }) => {
  const { technician, dispatcher } = await createSupportTeam(backend);
  const readerPage = await openPhone({ account: technician, keepsNotifications: true });
  const page = await openPhone({ account: dispatcher });
  await getTab(page, 'News').click();
  await getButton(page, 'Write an article').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Winter checks');
  await getButton(page, 'Publish').click();
  await expect(page.getByText('Fill in this field.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Text' }).fill('Drain the pipes.');
  await getButton(page, 'Publish').click();

  await tapNotification(readerPage);
  await expect(getText(readerPage, 'Drain the pipes.')).toBeVisible();
  await expect(getButton(readerPage, 'Edit')).toBeHidden();

  await page.getByRole('button', { name: 'Winter checks' }).click();
  await getButton(page, 'Edit').click();
  await page.getByRole('textbox', { name: 'Text' }).fill('Drain the cooling pipes.');
  await getButton(page, 'Save changes').click();
  await expect(getText(readerPage, 'Drain the cooling pipes.')).toBeVisible();

  await getButton(page, 'Withdraw article').click();
  await getButton(page, 'Withdraw').click();
  await expect(readerPage.getByText('This article is no longer available')).toBeVisible();
  await expect(getButton(page, 'Write an article')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Winter checks' })).toBeHidden();
});
