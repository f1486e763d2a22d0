import { randomInt } from 'node:crypto';
import { failRequests } from '../harness/network';
import { defineScene } from '../harness/scenes';
import { getButton } from '../harness/unitDetail';
import { getField } from '../stationFormSteps';

defineScene('sign-in and registration', async ({ backend, openPhone, t, capture }) => {
  const page = await openPhone();
  const phone = `+86138${randomInt(10_000_000, 100_000_000)}`;

  await getButton(page, t('signIn.sendCode')).waitFor();
  await capture(page, 'phone', { largeText: true });

  await page.getByRole('radio', { name: t('signIn.email.tab') }).click();
  await capture(page, 'email');
  await page.getByRole('radio', { name: t('signIn.phone.tab') }).click();

  await page.getByRole('button', { name: /\+\d+/ }).click();
  await capture(page, 'countries');
  await getButton(page, t('common.close')).click();

  await getButton(page, t('signIn.server.title')).click();
  await capture(page, 'server');
  await getButton(page, t('common.close')).click();

  await getField(page, t('signIn.phone.label')).fill('138');
  await getButton(page, t('signIn.sendCode')).click();
  await page.getByText(t('problems.invalid_phone')).waitFor();
  await capture(page, 'invalid');

  const restoreRequests = await failRequests(page, '/auth/request');
  await getField(page, t('signIn.phone.label')).fill(phone);
  await getButton(page, t('signIn.sendCode')).click();
  await getButton(page, t('common.retry')).waitFor();
  await capture(page, 'unreachable');

  await restoreRequests();
  await getButton(page, t('common.retry')).click();
  const code = await backend.getSignInCode(phone);
  await getField(page, t('signIn.code.label')).fill(code.slice(0, 4));
  await capture(page, 'code', { largeText: true });

  await getField(page, t('signIn.code.label')).fill(code === '000000' ? '000001' : '000000');
  await page.getByRole('alert').waitFor();
  await capture(page, 'code-incorrect');

  await getField(page, t('signIn.code.label')).fill(code);
  await page.getByRole('radio', { name: t('common.roles.operator') }).waitFor();
  await capture(page, 'role', { largeText: true });

  await page.getByRole('radio', { name: t('common.roles.dispatcher') }).click();
  await getField(page, t('registration.displayName')).fill('Dispatcher');
  await getField(page, t('registration.invitationCode')).fill('7K2M9');
  await getButton(page, t('common.continue')).click();
  await page.getByText(t('problems.invalid_invitation_code')).waitFor();
  await capture(page, 'role-dispatcher');
});

defineScene('account unavailable', async ({ operator, openPhone, t, capture }) => {
  const page = await openPhone({
    account: operator,
    beforeLoad: page => failRequests(page, '/me'),
  });
  await page.getByText(t('common.accountUnavailable')).waitFor();
  await capture(page, 'account-unavailable');
});
