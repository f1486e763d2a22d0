import { defineScene } from '../harness/scenes';
import { getButton } from '../harness/unitDetail';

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
  await page.getByText(t('mode.exclusion.badge'), { exact: true }).waitFor();
  await backend.setSwitches(station.gatewaySerial, { units: { u2: { tripped: false } } });
  await capture(page, 'dashboard');
  await page.getByText(t('mode.exclusion.badge'), { exact: true }).click();
  await capture(page, 'exclusion');
});
