import { goOffline } from '../harness/network';
import { defineScene } from '../harness/scenes';
import { getButton } from '../harness/unitDetail';
import { createServiceTeam } from '../orderSteps';

defineScene('lockout', async ({ backend, operator, openPhone, t, capture }) => {
  const { station, technician, createOrder } = await createServiceTeam(backend, operator);
  const [unit] = station.units;
  await createOrder();
  await technician.api.post(`/units/${unit.id}/lockouts`, { note: 'Changing the guide bearing' });
  const page = await openPhone({ account: operator, height: 1100 });
  const getText = key => page.getByText(t(key), { exact: true }).filter({ visible: true });
  await page.getByRole('button', { name: station.name }).first().click();
  await getText('lockout.badges.active').waitFor();
  await capture(page, 'dashboard');
  await getText('lockout.badges.active').click();
  await getText('lockout.active').waitFor();
  await capture(page, 'active', { largeText: true });

  await getText('lockout.override.action').click();
  await capture(page, 'override');
  await getButton(page, t('common.cancel')).click();
  await getButton(page, t('lockout.lock.addOwn')).click();
  await capture(page, 'confirm', { largeText: true });
  await getButton(page, t('lockout.lock.confirm')).click();
  await getText('lockout.ownLock').waitFor();
  await goOffline(page);
  await getText('lockout.inactive').waitFor();
  await capture(page, 'not-active');
});
