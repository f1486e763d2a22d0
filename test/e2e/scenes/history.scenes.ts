import { expect } from '../harness/fixtures';
import { defineScene } from '../harness/scenes';
import { getButton } from '../harness/unitDetail';
import { chooseOption, openHistory } from '../historySteps';

const VIEWS = [
  ['kwh', 'month'],
  ['kwh', 'year'],
  ['kw', 'day'],
  ['temp', 'week'],
  ['level', 'month'],
];

defineScene('demo history', async ({ backend, openPhone, t, capture }) => {
  await expect
    .poll(async () => (await backend.getState()).historyLoaded, { timeout: 90_000 })
    .toBe(true);
  const account = await backend.createAccount({ role: 'dispatcher' });
  const page = await openPhone({ account, height: 1000 });
  await page.getByRole('tab', { name: t('common.tabs.Stations') }).click();
  await openHistory(page, 'Bamboo Creek', t('shortcuts.history'));
  for (const [metric, range] of VIEWS) {
    await chooseOption(page, t(`history.metrics.${metric}`));
    await chooseOption(page, t(`history.ranges.${range}`));
    await page.getByRole('progressbar').waitFor({ state: 'hidden' });
    const chart = page.getByRole('img', { name: /\d/ }).last();
    await chart.click({ position: { x: 80, y: 100 } });
    await capture(page, `${metric}-${range}`);
  }
});

defineScene('new station', async ({ backend, operator, openPhone, t, capture }) => {
  const plant = { units: [{ running: true }, { running: true }] };
  const station = await backend.createStation(operator, { plant });
  const getTodayKwh = async () => (await operator.api.get(`/stations/${station.id}`)).todayKwh;
  await expect
    .poll(async () => Number(await getTodayKwh()), { timeout: 20_000 })
    .toBeGreaterThan(0);
  const page = await openPhone({ account: operator, width: 360, height: 1080 });
  await openHistory(page, station.name, t('shortcuts.history'));
  await page.getByText(t('history.missingHead.title')).waitFor();
  await capture(page, 'missing-head');
  await getButton(page, t('history.previous')).click();
  await page.getByText(t('history.empty.title')).waitFor();
  await capture(page, 'empty');
});
