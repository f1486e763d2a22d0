import { reloadWithoutCache } from '../harness/queryStates';
import { defineScene, waitForDemoHistory } from '../harness/scenes';
import { LONG_STATION_NAME } from '../longNames';

const FLEET_SIZE = 200;

defineScene('demo stations', async ({ backend, openPhone, t, capture }) => {
  await waitForDemoHistory(backend);
  const { logins } = await backend.getState();
  const { identifier } = logins.find(login => login.role === 'operator');
  const page = await openPhone({ account: await backend.signIn(identifier) });
  await page.getByText(t('stations.outputNow')).first().waitFor();
  await capture(page, 'list', { largeText: true, otherWidth: true });

  await page.getByText(t('stations.storage')).first().click();
  const chart = page.getByRole('img', { name: t('dashboard.week.label') });
  await chart.waitFor();
  await capture(page, 'dashboard', { otherWidth: true });
  await page.setViewportSize({ ...page.viewportSize(), height: 1400 });
  await chart.click();
  await capture(page, 'dashboard-full', { largeText: true });
});

defineScene('list states', async ({ backend, operator, openPhone, t, capture, captureStates }) => {
  const page = await openPhone({ account: operator });
  await page.getByText(t('stations.empty.title')).waitFor();
  await capture(page, 'empty', { largeText: true });

  await backend.createStation(operator, {
    plant: { units: [{ running: true }], storage: true },
    settings: { name: LONG_STATION_NAME },
  });
  await captureStates(page, 'long-name', {
    path: '/stations',
    open: () => reloadWithoutCache(page),
    largeText: true,
  });
});

defineScene('200 stations', async ({ backend, operator, openPhone, t, capture }) => {
  const station = await backend.createStation(operator, { plant: { units: [{ running: true }] } });
  // 200 simulated gateways would slow every other scene, so the response repeats one station.
  const items = Array.from({ length: FLEET_SIZE }, (_, index) => ({
    ...station,
    id: index === 0 ? station.id : crypto.randomUUID(),
    name: `Cascade ${index + 1}`,
    todayKwh: 38_688,
    levelM: index % 2 === 0 ? station.levelM : 1288.64,
  }));
  const isUnfilteredList = url =>
    url.pathname === '/api/stations' && !url.searchParams.has('search');
  const page = await openPhone({
    account: operator,
    beforeLoad: page =>
      page.route(isUnfilteredList, route => route.fulfill({ json: { items, nextCursor: null } })),
  });
  await page.getByText(t('stations.outputNow')).first().waitFor();
  await capture(page, 'fleet', { largeText: true });
  await page.getByPlaceholder(t('stations.search')).fill('Maple');
  await page.getByText(t('components.noMatches', { search: 'Maple' })).waitFor();
  await capture(page, 'no-matches');
});
