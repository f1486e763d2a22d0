import { reloadWithoutCache } from '../harness/queryStates';
import { defineScene, waitForDemoHistory } from '../harness/scenes';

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
    settings: { name: 'Upper Whitewater Gorge Cascade Station 2' },
  });
  await captureStates(page, 'long-name', {
    path: '/stations',
    open: () => reloadWithoutCache(page),
    largeText: true,
  });
});

defineScene('200 stations', async ({ backend, operator, openPhone, t, capture }) => {
  const names = Array.from({ length: FLEET_SIZE }, (_, index) => `Cascade ${index + 1}`);
  const plant = { units: [{ running: true }] };
  await Promise.all(
    names.map(name => backend.createStation(operator, { plant, settings: { name } })),
  );
  const page = await openPhone({ account: operator });
  await page.getByText(t('stations.outputNow')).first().waitFor();
  await capture(page, 'fleet');
  await page.getByPlaceholder(t('stations.search')).fill('Maple');
  await page.getByText(t('components.noMatches', { search: 'Maple' })).waitFor();
  await capture(page, 'no-matches');
});
