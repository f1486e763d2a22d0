import { expect } from '../harness/fixtures';
import { failRequests, goOffline, holdRequests } from '../harness/network';
import { defineScene } from '../harness/scenes';

defineScene('demo stations', async ({ backend, openPhone, t, capture }) => {
  await expect
    .poll(async () => (await backend.getState()).historyLoaded, { timeout: 90_000 })
    .toBe(true);
  const page = await openPhone({ account: await backend.createAccount({ role: 'dispatcher' }) });
  await page.getByRole('tab', { name: t('common.tabs.Stations') }).click();
  await page.getByText(t('stations.outputNow')).first().waitFor();
  await capture(page, 'list');

  await page.getByText(t('stations.storage')).first().click();
  const chart = page.getByRole('img', { name: t('dashboard.week.label') });
  await chart.waitFor();
  await capture(page, 'dashboard');
  await chart.click();
  await capture(page, 'dashboard-tooltip');

  await goOffline(page);
  await page.getByRole('status').last().waitFor();
  await capture(page, 'dashboard-phone-offline');
  await page.getByRole('button', { name: t('common.back') }).click();
  await capture(page, 'list-phone-offline');
});

defineScene('list without data', async ({ operator, openPhone, t, capture }) => {
  const loadingPage = await openPhone({
    account: operator,
    beforeLoad: page => holdRequests(page, '/stations'),
  });
  await loadingPage.getByRole('heading', { name: t('stations.title') }).waitFor();
  await capture(loadingPage, 'list-loading');

  const failingPage = await openPhone({
    account: operator,
    beforeLoad: page => failRequests(page, '/stations'),
  });
  await failingPage.getByText(t('components.loadFailed')).waitFor();
  await capture(failingPage, 'list-error');

  const emptyPage = await openPhone({ account: operator });
  await emptyPage.getByText(t('stations.empty.title')).waitFor();
  await capture(emptyPage, 'list-empty');
});

defineScene(
  'sixteen units on a small phone',
  async ({ backend, operator, openPhone, t, capture }) => {
    const units = Array.from({ length: 16 }, (_, index) => ({ running: index % 5 !== 4 }));
    const name = 'Upper Whitewater Gorge Cascade Station 2';
    const station = await backend.createStation(operator, {
      plant: { units, storage: true },
      settings: { name },
    });
    await backend.setSwitches(station.gatewaySerial, {
      units: { u2: { tripped: true }, u3: { controlMode: 'local' } },
    });
    const page = await openPhone({ account: operator, width: 360, height: 740 });
    await page.getByText(name).waitFor();
    await capture(page, 'list-long-name');
    await page.getByText(name).click();
    await page.getByText(t('dashboard.localControl')).waitFor();
    await capture(page, 'dashboard-16-units');
    await page.getByText(t('dashboard.storage.title')).last().scrollIntoViewIfNeeded();
    await capture(page, 'diagram-16-units');
  },
);

defineScene('offline station', async ({ backend, operator, openPhone, t, capture }) => {
  const station = await backend.createStation(operator, { plant: { units: [{ running: true }] } });
  await backend.setSwitches(station.gatewaySerial, { linkUp: false });
  const page = await openPhone({ account: operator });
  await page.getByText(station.name).click();
  await page.getByText(t('dashboard.stationOffline.title')).waitFor({ timeout: 80_000 });
  await capture(page, 'dashboard-station-offline');
});
