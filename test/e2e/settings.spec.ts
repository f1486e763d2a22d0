import { expect, test } from './harness/fixtures';
import { failRequests } from './harness/network';
import { setNotificationStatus } from './harness/notificationStatus';
import { openPhoneWithUnsentWork } from './settingsSteps';

const PREFERENCES_PATH = '/me/notification-preferences';

async function openSettings(page, rowName?: RegExp) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  if (rowName) await page.getByRole('button', { name: rowName }).click();
  return page;
}

test('shows an alarm that came while the app was closed once, and opens it', async ({
  backend,
  operator,
  openPhone,
}) => {
  const station = await backend.createStation(operator);
  await backend.setSwitches(station.gatewaySerial, { levelM: station.levelMax + 0.2 });
  await expect
    .poll(async () => (await operator.api.get(`/stations/${station.id}`)).worstAlarmLevel, {
      timeout: 20_000,
    })
    .toBe('critical');

  const page = await openPhone({ account: operator, keepsNotifications: true });
  await page.getByTestId('notification').filter({ hasText: 'Stone Creek' }).click();
  await expect(page.getByRole('button', { name: 'Acknowledge' })).toBeVisible();

  await page.reload();
  await openSettings(page, /Notifications/);
  await expect(page.getByRole('switch', { name: 'Warnings' })).toBeVisible();
  await expect(page.getByTestId('notification')).toBeHidden();
});

test("sends a test notification in the phone's language", async ({ operator, openPhone }) => {
  const page = await openSettings(await openPhone({ account: operator, keepsNotifications: true }));
  await page.getByText('简体中文').click();
  await expect
    .poll(() => operator.api.get('/me'))
    .toMatchObject({
      language: 'zh',
      timeZone: 'America/Los_Angeles',
      pushClientId: expect.any(String),
    });
  await page.getByRole('button', { name: /接收内容/ }).click();
  await page.getByRole('button', { name: '发送测试通知' }).click();
  await expect(page.getByTestId('notification')).toContainText('测试通知');
});

test('saves switches and quiet hours', async ({ operator, openPhone }) => {
  const page = await openSettings(await openPhone({ account: operator }), /Notifications/);
  await page.getByRole('switch', { name: 'News' }).click();
  await page.getByRole('switch', { name: 'Silence at set times' }).click();
  await page.getByRole('button', { name: /From/ }).click();
  await page.locator('input[type=time]').fill('23:30');
  await page.getByRole('button', { name: 'Done' }).click();
  await expect
    .poll(() => operator.api.get(PREFERENCES_PATH))
    .toMatchObject({ newsEnabled: false, quietHoursEnabled: true, quietHoursStart: '23:30' });
});

test('restores a switch whose save failed', async ({ operator, openPhone }) => {
  const page = await openSettings(await openPhone({ account: operator }), /Notifications/);
  const warningsSwitch = page.getByRole('switch', { name: 'Warnings' });
  await warningsSwitch.waitFor();
  await failRequests(page, PREFERENCES_PATH);
  await warningsSwitch.click();
  await expect(page.getByText('Can’t reach the server')).toBeVisible();
  await expect(warningsSwitch).toBeChecked();
});

test('explains the permission once, and offers it again in Settings', async ({
  operator,
  openPhone,
}) => {
  const beforeLoad = setNotificationStatus({ permission: 'undetermined' });
  const page = await openPhone({ account: operator, beforeLoad });
  await page.getByRole('button', { name: 'Not now' }).click();
  await page.reload();
  await openSettings(page, /Allow notifications/);
  await expect(page.getByText('This phone can’t be reached in the background')).toBeVisible();
});

test("changes the name and a station's service organization", async ({
  backend,
  operator,
  openPhone,
}) => {
  await backend.createStation(operator);
  const dispatcher = await backend.createAccount({ role: null });
  const registration = { role: 'dispatcher', displayName: 'Desk', organizationName: 'Ridge Hydro' };
  await dispatcher.api.post('/me/registration', registration);
  const { serviceCode } = await dispatcher.api.get('/organization');

  const page = await openSettings(await openPhone({ account: operator }), /Change your name/);
  await page.getByRole('textbox', { name: 'Your name' }).fill(' Night Shift ');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Night Shift')).toBeVisible();

  await page.getByRole('button', { name: /Service company/ }).click();
  await page.getByRole('button', { name: /Stone Creek/ }).click();
  await page.getByRole('textbox', { name: 'Service code' }).fill(serviceCode);
  await page.getByRole('button', { name: 'Connect' }).click();
  await expect(page.getByRole('button', { name: /Stone Creek.*Ridge Hydro/ })).toBeVisible();
});

test('a technician joins an organization, then deletes the account', async ({
  backend,
  openPhone,
}) => {
  const dispatcher = await backend.createAccount({ role: 'dispatcher' });
  const organization = await dispatcher.api.get('/organization');
  const account = await backend.createAccount({ role: null });
  await account.api.post('/me/registration', { role: 'technician', displayName: 'Field' });

  const page = await openSettings(await openPhone({ account }), /Service company/);
  await page
    .getByRole('textbox', { name: 'Invitation code' })
    .fill(organization.technicianInvitationCode);
  await page.getByRole('button', { name: 'Join', exact: true }).click();
  await expect(page.getByText(organization.name)).toBeVisible();

  await page.getByRole('button', { name: /Delete account/ }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expect(page.getByRole('tab', { name: 'Settings' })).toBeHidden();
  await expect(account.api.get('/me')).rejects.toThrow();
});

test('refuses to delete the account of an operator with a station', async ({
  backend,
  operator,
  openPhone,
}) => {
  await backend.createStation(operator);
  const page = await openSettings(await openPhone({ account: operator }), /Delete account/);
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expect(page.getByText('Delete your stations first. You still have 1.')).toBeVisible();
});

test('warns of unsent work before signing out', async ({ backend, operator, openPhone }) => {
  const page = await openPhoneWithUnsentWork({ backend, operator, openPhone });
  await openSettings(page, /Sign out/);
  await expect(page.getByText('1 update hasn’t been sent.')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('tab', { name: 'Settings' })).toBeHidden();
});
