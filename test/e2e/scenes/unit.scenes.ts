import { goOffline, goOnline } from '../harness/network';
import { defineScene } from '../harness/scenes';
import { getButton, openUnitDetail } from '../harness/unitDetail';
import { LONG_STATION_NAME, LONG_UNIT_NAME } from '../longNames';

const UNIT = { unit: 'Unit 1' };

async function openUnit({ backend, operator, openPhone }, running) {
  const plant = { units: [{ name: UNIT.unit, running }] };
  const station = await backend.createStation(operator, { plant });
  const page = await openPhone({ account: operator });
  await openUnitDetail(page, station.name, UNIT.unit);
  return { page, setSwitches: switches => backend.setSwitches(station.gatewaySerial, switches) };
}

defineScene('unit commands', async context => {
  const { t, capture } = context;
  const { page, setSwitches } = await openUnit(context, false);
  const pressButton = (key, values?) => getButton(page, t(key, values)).last().click();
  const waitForText = (key, values?) =>
    page.getByText(t(key, values)).last().waitFor({ timeout: 40_000 });

  await capture(page, 'stopped');
  await pressButton('unit.actions.start');
  await capture(page, 'confirm-start', { largeText: true });
  await pressButton('unit.confirmation.buttons.start');
  await capture(page, 'progress');
  await waitForText('unit.progress.results.start', UNIT);
  await capture(page, 'done', { largeText: true });
  await pressButton('common.close');

  await setSwitches({ commandResponse: 'silent' });
  await pressButton('unit.actions.set_output');
  await page.getByLabel(t('unit.confirmation.outputLabel')).fill('80');
  await capture(page, 'set-output', { largeText: true });
  await pressButton('unit.confirmation.buttons.set_output', { percent: '80 %' });
  await pressButton('unit.progress.background');
  await capture(page, 'running', { largeText: true });
  await pressButton('unit.actions.stop');
  await capture(page, 'stop-anyway');
  await pressButton('unit.confirmation.stopAnyway');
  await waitForText('unit.progress.timeoutTitle', UNIT);
  await capture(page, 'timeout');
  await pressButton('common.close');

  await setSwitches({ commandResponse: 'fail' });
  await pressButton('unit.actions.stop');
  await pressButton('unit.confirmation.buttons.stop');
  await waitForText('unit.progress.failedTitle', UNIT);
  await capture(page, 'failed');
  await pressButton('common.close');
  await page.setViewportSize({ ...page.viewportSize(), height: 1400 });
  await capture(page, 'history', { largeText: true });
});

defineScene('unit restrictions', async context => {
  const { t, capture } = context;
  const { page, setSwitches } = await openUnit(context, true);
  const captureRestriction = async restriction => {
    const title = page.getByText(t(`unit.restrictions.${restriction}.title`), { exact: true });
    await title.last().waitFor({ timeout: 70_000 });
    await capture(page, restriction);
  };

  await goOffline(page);
  await captureRestriction('phoneOffline');
  await goOnline(page);
  await setSwitches({ units: { u1: { controlMode: 'local' } } });
  await captureRestriction('local');
  await setSwitches({ units: { u1: { controlMode: 'remote', tripped: true } } });
  await captureRestriction('fault');
  await setSwitches({ units: { u1: { reporting: false } } });
  await captureRestriction('unitOffline');
  await setSwitches({ linkUp: false });
  await captureRestriction('stationOffline');
});

defineScene('long unit name', async ({ backend, operator, openPhone, t, capture }) => {
  const station = await backend.createStation(operator, {
    plant: { units: [{ name: LONG_UNIT_NAME, ratedKw: 12_500, running: true }, {}] },
    settings: { name: LONG_STATION_NAME },
  });
  const page = await openPhone({ account: operator });
  await page.getByRole('button', { name: station.name }).click();
  await capture(page, 'long-name-tile');
  await page.getByRole('button', { name: LONG_UNIT_NAME }).click();
  await capture(page, 'long-name', { largeText: true });
  await getButton(page, t('unit.actions.stop')).click();
  await capture(page, 'long-name-stop', { largeText: true });
});
