import { expect } from '@playwright/test';
import { defineScene } from '../harness/scenes';
import { getButton } from '../harness/unitDetail';

const PLANT = { units: [{ running: true }, { running: true }], storage: true };

defineScene('alarms', async ({ backend, operator, openPhone, t, capture, captureStates }) => {
  const station = await backend.createStation(operator, { plant: PLANT });
  const rule = { metric: 'temp', op: 'gt', threshold: 70, durationS: 5, level: 'critical' };
  await operator.api.post(`/stations/${station.id}/alarm-rules`, rule);
  await backend.setSwitches(station.gatewaySerial, {
    units: { u2: { tempC: 75 } },
    levelM: station.levelMax - 0.2,
    socPct: 8,
  });
  await expect
    .poll(() => operator.api.get('/alarm-summary'), { timeout: 25_000 })
    .toMatchObject({ criticalCount: 1 });
  const page = await openPhone({ account: operator });
  const alarmTab = page.getByRole('tab', { name: t('common.tabs.Alarms') });
  const acknowledgeButtons = page.getByRole('button', { name: t('alarms.acknowledge') });

  await captureStates(page, 'active', { path: '/events', open: () => alarmTab.click() });
  await acknowledgeButtons.last().click();
  await page.getByText(t('alarms.acknowledged')).waitFor();
  await capture(page, 'list', { largeText: true });
  await getButton(page, t('alarms.filter.title')).click();
  await capture(page, 'filter', { largeText: true });
  await getButton(page, t('common.done')).click();
  await page
    .getByLabel(/^.+75 °C/)
    .filter({ hasText: station.name })
    .last()
    .click();
  await page.getByRole('radio', { name: t('events.metrics.temp') }).waitFor();
  await capture(page, 'detail');
  await page.setViewportSize({ ...page.viewportSize(), height: 1500 });
  await capture(page, 'detail-full', { largeText: true });
  await page.getByRole('button', { name: t('alarms.detail.openStation') }).click();
  await capture(page, 'dashboard');
});

defineScene('alarm rules', async ({ backend, operator, openPhone, t, capture, captureStates }) => {
  const station = await backend.createStation(operator, { plant: PLANT });
  const page = await openPhone({ account: operator });
  await page.getByRole('button', { name: station.name }).click();
  await getButton(page, t('shortcuts.alarms')).click();
  await page.getByText(t('alarms.empty.activeTitle')).waitFor();
  await capture(page, 'empty');
  await captureStates(page, 'templates', {
    path: /alarm-rules$/,
    open: () => getButton(page, t('alarms.rules')).click(),
  });
  await page.getByRole('button', { name: t('alarmRules.templates.hotUnit') }).click();
  await capture(page, 'rule-editor', { largeText: true });
  await getButton(page, t('common.save')).click();
  await page.getByText(t('alarmRules.saved')).waitFor();
  await capture(page, 'rules', { largeText: true });
});
