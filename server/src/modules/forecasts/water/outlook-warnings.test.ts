import { expect, test } from 'vitest';
import { createTestStation } from '../../../../test/test-gateway.js';
import { startTestServer } from '../../../../test/test-server.js';
import { DAY_MS } from '../../../time/durations.js';
import { findStation } from '../../stations/station-queries.js';
import { updateOutlookWarnings } from './outlook-warnings.js';

const NO_FORECAST = { inflows: [], level: null, turbineCapacityM3s: null };

const createFloodOutlook = date => ({
  inflows: [{ date, flowM3s: 40, isFloodLikely: true }],
  level: { levelLimit: { limit: 'maximum', ts: Date.parse(date) } },
  turbineCapacityM3s: 10,
});

/** Both warnings are active for 2 June, which is tomorrow. */
async function startWarnedStation() {
  const server = await startTestServer();
  const { operator, station } = await createTestStation(server);

  async function applyOutlook(outlook) {
    const { context } = server;
    updateOutlookWarnings(context, findStation(context.database, station.id), outlook);
    const { items } = (await operator.get(`/stations/${station.id}/events?state=active`)).body;
    return items.filter(({ source }) => source === 'forecast').map(event => event.parameters.date);
  }

  await applyOutlook(createFloodOutlook('2026-06-02'));
  return { server, applyOutlook };
}

test('a flood warning stays while there is no forecast, as for an offline station', async () => {
  const { applyOutlook } = await startWarnedStation();

  expect(await applyOutlook(NO_FORECAST)).toEqual(['2026-06-02', '2026-06-02']);
});

test('without a forecast, a flood warning ends after its date', async () => {
  const { server, applyOutlook } = await startWarnedStation();
  await server.restart(2 * DAY_MS);

  expect(await applyOutlook(NO_FORECAST)).toEqual([]);
});

test('a warning whose date has passed gives way to that of a later flood', async () => {
  const { server, applyOutlook } = await startWarnedStation();
  await server.restart(2 * DAY_MS);

  expect(await applyOutlook(createFloodOutlook('2026-06-04'))).toEqual([
    '2026-06-04',
    '2026-06-04',
  ]);
});
