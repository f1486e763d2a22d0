import { expect, test } from 'vitest';
import { setUpAlarms } from '../../../test/alarm-fixture.js';
import { createUnitFrame } from '../../../test/test-gateway.js';
import { MINUTE_MS } from '../../time/durations.js';

async function setUpOutages() {
  const fixture = await setUpAlarms();
  const { server, operator, listEvents, sendTemperature } = fixture;
  await sendTemperature(60);
  return {
    ...fixture,
    advanceToAlarm: () => server.clock.advance(6 * MINUTE_MS),
    async fetchLatestCauses() {
      const event = (await listEvents()).find(({ code }) => code === 'station_offline');
      return (await operator.get(`/events/${event.id}/diagnosis`)).body.causes;
    },
  };
}

test('readings backfilled from the outage show that only the link failed', async () => {
  const { advanceToAlarm, reconnect, sendPastTemperatures, fetchLatestCauses } =
    await setUpOutages();
  advanceToAlarm();
  await reconnect();
  await sendPastTemperatures([300, 240, 180, 120].map(secondsAgo => [secondsAgo, 60]));
  expect(await fetchLatestCauses()).toMatchObject([{ code: 'link_failure', confidence: 'likely' }]);
});

test('a trip just before the outage points to a power cut', async () => {
  const { sendFrame, advanceToAlarm, fetchLatestCauses } = await setUpOutages();
  await sendFrame({ units: [createUnitFrame('u1', { state: 'fault' }), createUnitFrame('u2')] });
  advanceToAlarm();
  expect(await fetchLatestCauses()).toMatchObject([
    { code: 'site_power_loss', evidence: [{ values: { fromKw: 400, toKw: 0 } }] },
  ]);
});

test('a third outage in a week points to an unreliable connection', async () => {
  const { advanceToAlarm, reconnect, sendTemperature, fetchLatestCauses } = await setUpOutages();
  for (let outageCount = 0; outageCount < 2; outageCount++) {
    advanceToAlarm();
    await reconnect();
    await sendTemperature(60);
  }
  advanceToAlarm();
  expect(await fetchLatestCauses()).toMatchObject([
    { code: 'unstable_link', evidence: [{ values: { outageCount: 2 } }] },
  ]);
});
