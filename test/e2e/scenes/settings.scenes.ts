import { setNotificationStatus } from '../harness/notificationStatus';
import { defineScene } from '../harness/scenes';
import { LONG_CREW_NAME } from '../longNames';
import { openPhoneWithUnsentWork } from '../settingsSteps';

const pressRow = (page, text) => page.getByRole('button').filter({ hasText: text }).click();
const openSettings = (page, t) =>
  page.getByRole('tab', { name: t('common.tabs.Settings') }).click();

defineScene('operator', async ({ backend, operator, openPhone, t, capture, captureStates }) => {
  await backend.createStation(operator);
  await operator.api.patch('/me/notification-preferences', { quietHoursEnabled: true });
  const beforeLoad = setNotificationStatus({ backgroundConnection: 'available' });
  const page = await openPhone({ account: operator, height: 1240, beforeLoad });
  const goBack = () => page.getByRole('button', { name: t('common.back') }).click();
  await captureStates(page, 'notifications', {
    path: '/me/notification-preferences',
    open: async () => {
      await openSettings(page, t);
      await pressRow(page, t('settings.notificationsHint'));
    },
    largeText: true,
  });
  await goBack();
  await capture(page, 'main', { largeText: true });
  await pressRow(page, t('privacy.title'));
  await capture(page, 'privacy');
  await goBack();
  await page.setViewportSize({ ...page.viewportSize(), height: 844 });
  await pressRow(page, t('settings.credits.title'));
  await capture(page, 'credits');
  await goBack();
  await pressRow(page, t('settings.organization.operatorHint'));
  await capture(page, 'service-organizations');
  await goBack();
  await pressRow(page, t('settings.deletion.action'));
  await pressRow(page, t('settings.deletion.confirm'));
  await page.getByRole('alert').waitFor();
  await capture(page, 'deletion');
});

defineScene('technician', async ({ backend, openPhone, t, capture }) => {
  const page = await openPhone({
    keepsNotifications: true,
    account: await backend.createAccount({ role: 'technician' }),
    beforeLoad: setNotificationStatus({ permission: 'undetermined' }),
  });
  await page.getByText(t('notifications.prompt.title')).waitFor();
  await capture(page, 'permission', { largeText: true });
  await pressRow(page, t('notifications.prompt.later'));
  await openSettings(page, t);
  await capture(page, 'not-allowed');
  await pressRow(page, t('notifications.reachability.undetermined.action'));
  await pressRow(page, t('settings.notificationsHint'));
  await pressRow(page, t('notifications.test'));
  await page.getByTestId('notification').waitFor();
  await capture(page, 'test-notification');
});

defineScene('without a company', async ({ backend, openPhone, t, capture }) => {
  const account = await backend.createAccount({ role: null });
  await account.api.post('/me/registration', { role: 'technician', displayName: LONG_CREW_NAME });
  const page = await openPhone({ account });
  await openSettings(page, t);
  await capture(page, 'long-name', { largeText: true });
  await pressRow(page, t('settings.organization.joinHint'));
  await page.getByRole('button', { name: t('settings.organization.join'), exact: true }).click();
  await page.getByRole('alert').waitFor();
  await capture(page, 'join');
});

defineScene('unsent work', async context => {
  const { t, capture } = context;
  const page = await openPhoneWithUnsentWork(context);
  await openSettings(page, t);
  await pressRow(page, t('common.signOut'));
  await page.getByText(t('queue.signOutWarning', { count: 1 })).waitFor();
  await capture(page, 'sign-out', { largeText: true });
});
