import { goOffline } from '../harness/network';
import { defineScene } from '../harness/scenes';
import { getButton } from '../harness/unitDetail';
import { LONG_STATION_NAME } from '../longNames';

defineScene('generation modes', async ({ backend, operator, openPhone, t, capture }) => {
  const plant = { units: [{ running: true }, {}], storage: true };
  const station = await backend.createStation(operator, { plant });
  const page = await openPhone({ account: operator });
  const selectMode = mode => page.getByRole('radio', { name: t(`mode.names.${mode}`) }).click();
  const target = page.getByRole('textbox', { name: t('mode.target.coordinated') });

  await page.getByRole('button', { name: station.name }).click();
  await getButton(page, t('shortcuts.mode')).click();
  await capture(page, 'manual');
  await selectMode('auto_level');
  await capture(page, 'level', { largeText: true });
  await selectMode('storage_priority');
  await capture(page, 'storage');
  await selectMode('coordinated');
  await target.fill('1200');
  await capture(page, 'above-maximum');
  await target.fill('800');
  await target.blur();
  await page.getByText(t('mode.order.full'), { exact: true }).waitFor();
  await capture(page, 'coordinated', { largeText: true });
  await getButton(page, t('mode.apply')).click();
  await capture(page, 'confirmation', { largeText: true });
  await getButton(page, t('mode.confirmation.confirm')).click();

  await backend.setSwitches(station.gatewaySerial, { units: { u2: { tripped: true } } });
  const exclusionBadge = page.getByText(t('mode.exclusion.badges.other'), { exact: true });
  await exclusionBadge.waitFor();
  await backend.setSwitches(station.gatewaySerial, { units: { u2: { tripped: false } } });
  await page.getByText(t('common.unitStates.fault'), { exact: true }).waitFor({ state: 'hidden' });
  await capture(page, 'dashboard');
  await exclusionBadge.click();
  await capture(page, 'exclusion');
  await getButton(page, t('mode.exclusion.resume')).click();
  await capture(page, 'resume');
});

defineScene('sixteen units in a mode', async ({ backend, operator, openPhone, t, capture }) => {
  const station = await backend.createStation(operator, {
    plant: { units: Array(16).fill({}) },
    settings: { name: LONG_STATION_NAME },
  });
  const page = await openPhone({ account: operator });
  await page.getByRole('button', { name: station.name }).click();
  await getButton(page, t('shortcuts.mode')).click();
  await page.getByRole('radio', { name: t('mode.names.coordinated') }).click();
  await page.getByRole('textbox', { name: t('mode.target.coordinated') }).fill('1800');
  await page.getByText(t('mode.order.full'), { exact: true }).first().waitFor();
  await getButton(page, t('mode.apply')).click();
  await capture(page, '16-units-confirmation');
  await getButton(page, t('common.cancel')).click();

  await goOffline(page);
  await capture(page, 'offline', { largeText: true });
});
