import { defineScene } from '../harness/scenes';

defineScene('technician landing and settings', async ({ backend, openPhone, t, capture }) => {
  const page = await openPhone({ account: await backend.createAccount({ role: 'technician' }) });
  await page.getByText(t('orders.emptyTitle')).waitFor();
  await capture(page, 'orders');
  await page.getByRole('tab', { name: t('common.tabs.Settings') }).click();
  await capture(page, 'main');
  await page.getByRole('button', { name: t('common.signOut') }).click();
  await capture(page, 'sign-out');
});
