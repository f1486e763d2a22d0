import { defineScene } from '../harness/scenes';

defineScene('crash', async ({ backend, operator, openPhone, t, capture }) => {
  const station = await backend.createStation(operator);
  // The list throws while it renders a station without `units`. No live update matches this id.
  const items = [{ ...station, id: crypto.randomUUID(), units: null }];
  const isStationList = url => url.pathname === '/api/stations';
  const page = await openPhone({
    account: operator,
    expectedError: /TypeError: Cannot read properties of null/,
    beforeLoad: page =>
      page.route(isStationList, route => route.fulfill({ json: { items, nextCursor: null } })),
  });
  await page.getByText(t('common.crash.title')).waitFor();
  await capture(page, 'crash', { largeText: true });

  await page.unroute(isStationList);
  await page.getByRole('button', { name: t('common.crash.reload') }).click();
  await page.getByText(station.name).waitFor();
});
