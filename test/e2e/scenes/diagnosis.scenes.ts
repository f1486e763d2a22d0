import { expect } from '@playwright/test';
import { waitForNextFrame } from '../diagnosisSteps';
import { createOrganization, raiseAlarm } from '../dispatchSteps';
import { test } from '../harness/fixtures';
import { defineScene, waitForDemoHistory } from '../harness/scenes';
import { getButton } from '../harness/unitDetail';
import { LONG_STATION_NAME } from '../longNames';

const MIN_HISTORY_DAYS = 14;

async function waitForWarning(backend, dispatcher) {
  test.skip(
    Number(process.env.DEMO_HISTORY_DAYS ?? 0) < MIN_HISTORY_DAYS,
    `The demo unit learns its normal only with a DEMO_HISTORY_DAYS of ${MIN_HISTORY_DAYS} or more`,
  );
  await waitForDemoHistory(backend);
  const findWarning = async () =>
    (await dispatcher.api.get('/events?state=active')).items.find(
      event => event.code === 'temperature_above_normal',
    );
  await expect.poll(findWarning, { timeout: 60_000 }).toBeTruthy();
  return findWarning();
}

defineScene('early warning', async ({ backend, openPhone, t, capture }) => {
  const dispatcher = await backend.createAccount({ role: 'dispatcher' });
  const { stationName, unitName } = await waitForWarning(backend, dispatcher);
  const page = await openPhone({ account: dispatcher, height: 2200 });
  await page.getByRole('tab', { name: t('common.tabs.Stations') }).click();
  await page.getByRole('button', { name: stationName }).click();
  const tile = page.getByRole('button', { name: t('temperature.spokenAlarm') }).first();
  await tile.waitFor();
  await capture(page, 'dashboard');
  await tile.click();
  await capture(page, 'unit');
  await getButton(page, t('common.back')).click();
  await getButton(page, t('shortcuts.alarms')).click();
  await page
    .getByLabel(t('temperature.aboveNormal.title', { unit: unitName }))
    .first()
    .click();
  await capture(page, 'alarm');
  await page.getByRole('button', { name: t('diagnosis.link.title') }).click();
  await page.getByText(t('diagnosis.charts.title')).waitFor();
  await capture(page, 'overheating', { largeText: true });
});

defineScene('demo repair', async ({ backend, openPhone, t, capture }) => {
  const dispatcher = await backend.createAccount({ role: 'dispatcher' });
  const { unitName } = await waitForWarning(backend, dispatcher);
  const page = await openPhone({ account: dispatcher, height: 1900 });
  const title = t('temperature.aboveNormal.title', { unit: unitName });
  const card = page.getByRole('button', { name: title }).first();
  await card.waitFor();
  await capture(page, 'demo-board');
  await card.click();
  await getButton(page, t('board.order.request')).click();
  await page.getByText(t('requests.liveValues')).waitFor();
  await capture(page, 'demo-request');
});

defineScene('trip', async ({ backend, operator, openPhone, t, captureStates }) => {
  const station = await (await createOrganization(backend, operator)).addStation(LONG_STATION_NAME);
  await waitForNextFrame(operator, station);
  const command = { id: crypto.randomUUID(), action: 'set_output', valuePct: 95 };
  await operator.api.post(`/units/${station.units[0].id}/commands`, command);
  await expect
    .poll(() => operator.api.get(`/units/${station.units[0].id}/commands`), { timeout: 20_000 })
    .toMatchObject({ items: [{ status: 'done' }] });
  await backend.setSwitches(station.gatewaySerial, { units: { u1: { tripped: true } } });
  const page = await openPhone({ account: operator, height: 2250 });
  await page.getByRole('tab', { name: t('common.tabs.Alarms') }).click();
  await page.getByLabel(new RegExp(`^${t('components.alarmLevels.critical')}.+Unit 1`)).click();
  await captureStates(page, 'trip', {
    path: /diagnosis$/,
    open: () => page.getByRole('button', { name: t('diagnosis.link.title') }).click(),
  });
});

defineScene('16 units', async ({ backend, operator, openPhone, t, capture }) => {
  const plant = { units: Array.from({ length: 16 }, (_, index) => ({ running: index < 12 })) };
  const station = await backend.createStation(operator, { plant });
  await waitForNextFrame(operator, station);
  await raiseAlarm(backend, operator, station);
  const page = await openPhone({ account: operator, height: 3100 });
  await page.getByRole('tab', { name: t('common.tabs.Alarms') }).click();
  await page.getByLabel(new RegExp(`^${t('components.alarmLevels.critical')}.+Unit 2`)).click();
  await page.getByRole('button', { name: t('diagnosis.link.title') }).click();
  await page.getByText(t('diagnosis.comparison.title')).waitFor();
  await capture(page, '16-units');
});
