import { expect } from '../harness/fixtures';
import { defineScene, waitForDemoHistory } from '../harness/scenes';
import { getButton } from '../harness/unitDetail';
import { chooseOption, openHistory } from '../historySteps';
import { LONG_STATION_NAME } from '../longNames';

/** A finished period fills the chart. A change of range keeps the date that a step reached. */
const VIEWS = [
  { metric: 'temp', range: 'week', stepsBack: true },
  { metric: 'kw', range: 'day' },
  { metric: 'kwh', range: 'month', stepsBack: true },
  { metric: 'level', range: 'month' },
  { metric: 'rain_mm', range: 'month' },
  { metric: 'kwh', range: 'year' },
  { metric: 'flow', range: 'year' },
];

defineScene('demo history', async ({ backend, openPhone, t, capture, captureStates }) => {
  await waitForDemoHistory(backend);
  const account = await backend.createAccount({ role: 'dispatcher' });
  const page = await openPhone({ account, height: 1000 });
  await page.getByRole('tab', { name: t('common.tabs.Stations') }).click();
  await captureStates(page, 'default', {
    path: /history$/,
    open: () => openHistory(page, 'Bamboo Creek', t('shortcuts.history')),
    largeText: true,
  });
  for (const { metric, range, stepsBack } of VIEWS) {
    await chooseOption(page, t(`history.metrics.${metric}`));
    await chooseOption(page, t(`history.ranges.${range}`));
    if (stepsBack) await getButton(page, t('history.previous')).click();
    await page.getByRole('progressbar').waitFor({ state: 'hidden' });
    const chart = page.getByRole('img', { name: /\d/ }).last();
    await chart.click({ position: { x: 80, y: 100 } });
    await capture(page, `${metric}-${range}`);
  }
});

defineScene('new station', async ({ backend, operator, openPhone, t, capture }) => {
  const plant = { units: Array.from({ length: 16 }, () => ({ running: true })) };
  const settings = { name: LONG_STATION_NAME };
  const station = await backend.createStation(operator, { plant, settings });
  const getTodayKwh = async () => (await operator.api.get(`/stations/${station.id}`)).todayKwh;
  await expect
    .poll(async () => Number(await getTodayKwh()), { timeout: 20_000 })
    .toBeGreaterThan(0);
  const page = await openPhone({ account: operator, height: 1900 });
  await openHistory(page, station.name, t('shortcuts.history'));
  await page.getByText(t('history.missingHead.title')).waitFor();
  await capture(page, '16-units', { largeText: true });
  await chooseOption(page, t('history.metrics.temp'));
  await page.getByText(t('history.stats.lowest'), { exact: true }).waitFor();
  await capture(page, 'first-reading');
  await page.setViewportSize({ ...page.viewportSize()!, height: 844 });
  await getButton(page, t('history.previous')).click();
  await page.getByText(t('history.empty.title')).waitFor();
  await capture(page, 'empty');
});
