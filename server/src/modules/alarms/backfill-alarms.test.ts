import { describe, expect, it } from 'vitest';
import { createTemperatureValues, setUpAlarms } from '../../../test/alarm-fixture.js';

async function setUpRule() {
  const fixture = await setUpAlarms();
  await fixture.postRule({ durationS: 10 });
  const getIsoTime = secondsAgo =>
    new Date(fixture.server.clock.now() - secondsAgo * 1000).toISOString();
  return { ...fixture, getIsoTime };
}

describe('backfilled readings', () => {
  it('logs an excursion as cleared, without a push', async () => {
    const { server, sendPastTemperatures, listEvents, getIsoTime } = await setUpRule();
    await sendPastTemperatures([
      [900, 60],
      [840, 75],
      [780, 75],
      [720, 75],
      [660, 60],
    ]);
    expect(await listEvents()).toMatchObject([
      { ts: getIsoTime(780), clearedAt: getIsoTime(660), parameters: { backfilled: true } },
    ]);
    expect(server.sentPushes).toEqual([]);
  });

  it('logs two separate excursions', async () => {
    const { sendPastTemperatures, listEvents } = await setUpRule();
    await sendPastTemperatures([
      [90, 75],
      [80, 75],
      [70, 60],
      [60, 75],
      [50, 75],
      [40, 60],
    ]);
    expect(await listEvents()).toHaveLength(2);
  });

  it('logs one event for an excursion that spans two messages', async () => {
    const { sendPastTemperatures, listEvents, getIsoTime } = await setUpRule();
    await sendPastTemperatures([
      [900, 75],
      [840, 75],
    ]);
    await sendPastTemperatures([
      [780, 75],
      [720, 60],
    ]);
    expect(await listEvents()).toMatchObject([{ clearedAt: getIsoTime(720) }]);
  });

  it('logs one event for an excursion whose backfill a restart interrupts', async () => {
    const { sendPastTemperatures, restartServer, listEvents, getIsoTime } = await setUpRule();
    await sendPastTemperatures([
      [900, 75],
      [840, 75],
    ]);
    await restartServer();
    await sendPastTemperatures([
      [780, 75],
      [720, 75],
      [660, 60],
    ]);
    expect(await listEvents()).toMatchObject([{ clearedAt: getIsoTime(660) }]);
  });

  it('neither repeats nor clears an alarm that was active before the outage', async () => {
    const { server, sendTemperature, sendPastTemperatures, reconnect, listEvents } =
      await setUpRule();
    for (let index = 0; index < 3; index++) await sendTemperature(75);
    server.clock.advance(200_000);
    await reconnect();
    await sendPastTemperatures([
      [180, 75],
      [120, 75],
      [60, 60],
    ]);
    expect(await listEvents()).toMatchObject([{ active: true }]);
  });

  it('still pushes an excursion that lasts after the reconnect', async () => {
    const { server, sendTemperature, sendPastTemperatures } = await setUpRule();
    await sendPastTemperatures([
      [120, 75],
      [60, 75],
      [5, 75],
    ]);
    for (let index = 0; index < 3; index++) await sendTemperature(75);
    expect(server.sentPushes).toHaveLength(1);
  });
});

describe('an excursion that begins in an outage and lasts after it', () => {
  const EARLIER_READINGS = [
    [600, 75],
    [540, 75],
    [480, 75],
  ];
  const LATER_READINGS = [420, 360, 300, 240, 180, 120, 60].map(secondsAgo => [secondsAgo, 75]);

  it('is one alarm from its start, when the backfill arrives first', async () => {
    const { server, sendTemperature, sendPastTemperatures, listEvents, getIsoTime } =
      await setUpRule();
    const raisedAt = getIsoTime(540);
    await sendPastTemperatures([...EARLIER_READINGS, ...LATER_READINGS]);
    for (let index = 0; index < 3; index++) await sendTemperature(75);
    expect(await listEvents()).toMatchObject([{ ts: raisedAt, active: true }]);
    expect(server.sentPushes).toHaveLength(1);
  });

  it('is one alarm from its start, when the live frames arrive first', async () => {
    const { server, sendFrame, sendPastTemperatures, listEvents, getIsoTime } = await setUpRule();
    // A live frame has no sequence while the gateway still has frames to backfill.
    const values = { ...createTemperatureValues(75), sequence: null };
    for (let index = 0; index < 3; index++) await sendFrame(values);
    await sendPastTemperatures(EARLIER_READINGS);
    await sendPastTemperatures(LATER_READINGS);
    expect(await listEvents()).toMatchObject([{ ts: getIsoTime(540), active: true }]);
    expect(server.sentPushes).toHaveLength(1);
  });

  it('stays apart from an excursion that had ended', async () => {
    const { sendTemperature, sendPastTemperatures, listEvents } = await setUpRule();
    await sendPastTemperatures([
      [60, 75],
      [40, 75],
    ]);
    await sendPastTemperatures([[10, 60]]);
    for (let index = 0; index < 3; index++) await sendTemperature(75);
    expect(await listEvents()).toMatchObject([{ active: true }, { active: false }]);
  });
});
