import { chooseFromSheet, waitForAlarmCounts } from '../alarmSteps';
import { waitForNextFrame } from '../diagnosisSteps';
import { failRequests, goOffline, goOnline, holdRequests } from '../harness/network';
import { defineScene } from '../harness/scenes';
import { getButton } from '../harness/unitDetail';
import { LONG_STATION_NAME } from '../longNames';

const PLANT = { units: [{ running: true }, { running: true }], storage: true };
const LARGE_PLANT = { units: Array.from({ length: 16 }, () => ({ running: true })), storage: true };
/** One more than the filter offers without a search field. */
const SEARCHABLE_STATION_COUNT = 9;

const getCard = (page, t, level) =>
  page.getByRole('button', { name: new RegExp(`^${t(`components.alarmLevels.${level}`)}, `) });

defineScene('alarms', async ({ backend, operator, openPhone, t, capture, captureStates }) => {
  const station = await backend.createStation(operator, { plant: PLANT });
  const rule = { metric: 'temp', op: 'gt', threshold: 70, durationS: 5, level: 'critical' };
  await operator.api.post(`/stations/${station.id}/alarm-rules`, rule);
  await waitForNextFrame(operator, station);
  await backend.setSwitches(station.gatewaySerial, {
    units: { u2: { tempC: 75 } },
    levelM: station.levelMax - 0.2,
    socPct: 8,
  });
  await waitForAlarmCounts(operator, { criticalCount: 1, warningCount: 2 });
  const page = await openPhone({ account: operator });
  const alarmTab = page.getByRole('tab', { name: t('common.tabs.Alarms') });

  await captureStates(page, 'active', { path: '/events', open: () => alarmTab.click() });
  await page
    .getByRole('button', { name: t('alarms.acknowledge') })
    .nth(1)
    .click();
  await page.getByText(t('alarms.acknowledged')).waitFor();
  await capture(page, 'list', { largeText: true });

  await page.setViewportSize({ ...page.viewportSize(), height: 1400 });
  const restoreRequests = await failRequests(page, /readings$/);
  const releaseRequests = await holdRequests(page, /readings$/);
  await getCard(page, t, 'critical').click();
  await capture(page, 'detail-loading');
  releaseRequests();
  await getButton(page, t('common.retry')).waitFor();
  await capture(page, 'detail-error');
  await restoreRequests();
  await getButton(page, t('common.retry')).click();
  await page.getByRole('radio', { name: t('events.metrics.temp') }).waitFor();
  await capture(page, 'detail', { largeText: true });

  await getButton(page, t('alarms.acknowledge')).click();
  await backend.setSwitches(station.gatewaySerial, { units: { u2: { tempC: 60 } } });
  await page.getByText(t('alarms.cleared'), { exact: true }).waitFor({ timeout: 30_000 });
  await goOffline(page);
  await capture(page, 'detail-cleared-offline');
  await goOnline(page);

  await page.setViewportSize({ ...page.viewportSize(), height: 844 });
  await getButton(page, t('common.back')).click();
  await page.getByRole('radio', { name: t('alarms.presets.all'), exact: true }).click();
  await getCard(page, t, 'critical').waitFor();
  await capture(page, 'log', { largeText: true });
});

defineScene('large fleet', async ({ backend, operator, openPhone, t, capture }) => {
  // Below the spillway, so that the level stays over it.
  const settings = { name: LONG_STATION_NAME, levelMax: 102.5 };
  const station = await backend.createStation(operator, { plant: LARGE_PLANT, settings });
  await Promise.all(
    Array.from({ length: SEARCHABLE_STATION_COUNT - 1 }, (_, index) =>
      backend.createStation(operator, { settings: { name: `Weir ${index + 1}` } }),
    ),
  );
  const flood = { levelM: station.levelMax + 0.1, inflowM3s: 200 };
  await backend.setSwitches(station.gatewaySerial, flood);
  await waitForAlarmCounts(operator, { criticalCount: 1 });
  const page = await openPhone({ account: operator });
  await page.getByRole('tab', { name: t('common.tabs.Alarms') }).click();
  await getCard(page, t, 'critical').waitFor();
  await capture(page, 'long-name', { largeText: true });

  await getCard(page, t, 'critical').click();
  await page.setViewportSize({ ...page.viewportSize(), height: 1400 });
  await page.getByRole('radio', { name: t('events.metrics.temp') }).click();
  await capture(page, 'flood-16-units');
  await page.setViewportSize({ ...page.viewportSize(), height: 844 });
  await getButton(page, t('common.back')).click();

  await getButton(page, t('alarms.filter.title')).click();
  await capture(page, 'filter', { largeText: true });
  await page.getByRole('searchbox').fill('gorge');
  await page.getByRole('radio', { name: station.name }).click();
  await page.getByRole('radio', { name: 'Unit 16' }).click();
  await capture(page, 'filter-16-units');
  await getButton(page, t('common.done')).click();
  await page.getByText(t('alarms.empty.filteredTitle')).waitFor();
  await capture(page, 'no-match');
});

defineScene('alarm rules', async ({ backend, operator, openPhone, t, capture, captureStates }) => {
  const settings = { name: LONG_STATION_NAME };
  const station = await backend.createStation(operator, { plant: LARGE_PLANT, settings });
  const page = await openPhone({ account: operator });
  await page.getByRole('button', { name: station.name }).click();
  await getButton(page, t('shortcuts.alarms')).click();
  await page.getByText(t('alarms.empty.activeTitle')).waitFor();
  await capture(page, 'empty', { largeText: true });
  await captureStates(page, 'templates', {
    path: /alarm-rules$/,
    open: () => getButton(page, t('alarms.rules')).click(),
  });
  await page.getByRole('button', { name: t('alarmRules.templates.hotUnit') }).click();
  await capture(page, 'rule-editor', { largeText: true });
  await getButton(page, t('common.save')).click();

  await getButton(page, t('alarmRules.add')).click();
  await chooseFromSheet(page, t('alarmRules.form.metric'), t('events.metrics.kwh'));
  await chooseFromSheet(page, t('alarmRules.form.unit'), 'Unit 2');
  await getButton(page, t('common.save')).click();
  await page.getByRole('alert').first().waitFor();
  await capture(page, 'rule-invalid');
  await page.getByRole('textbox', { name: t('alarmRules.form.threshold') }).fill('12500');
  await getButton(page, t('common.save')).click();
  const energyRule = page.getByRole('button', { name: '12,500 kWh' });
  await energyRule.waitFor();
  await capture(page, 'rules', { largeText: true });

  await energyRule.click();
  await getButton(page, t('alarmRules.delete.button')).click();
  await capture(page, 'rule-deletion');
});
