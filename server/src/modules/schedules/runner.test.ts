import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { DUE_AT, startScheduleStation } from '../../../test/schedule-station.js';
import { DAY_MS, MINUTE_MS } from '../../time/durations.js';
import { excludeUnit } from '../exclusions/exclusions.js';
import { stations } from '../stations/tables.js';

const RUNNING = { state: 'running', kw: 400 };
const toFailure = reason => ({ level: 'warning', code: 'schedule_failed', parameters: { reason } });

it("runs Monday 06:00 in the station's time zone and records the result", async () => {
  const { addSchedule, runUntil, listSentCommands, listSchedules, gateway, operator } =
    await startScheduleStation();
  expect((await addSchedule()).body.nextRunAt).toBe('2026-05-31T22:00:00.000Z');
  await runUntil(DUE_AT - 1);
  expect(await listSentCommands()).toEqual([]);

  await runUntil(DUE_AT);
  const [{ commandId }] = await listSentCommands();
  await gateway.send({ type: 'command.result', commandId, status: 'done' });
  const command = (await operator.get(`/commands/${commandId}`)).body;
  expect(command).toMatchObject({ action: 'start', origin: 'schedule' });
  expect(await listSchedules()).toMatchObject([
    {
      lastRunAt: '2026-05-31T22:00:00.000Z',
      nextRunAt: '2026-06-07T22:00:00.000Z',
      lastResult: { status: 'done', commandId },
    },
  ]);
});

it('does not run a disabled schedule', async () => {
  const { addSchedule, runUntil, listSentCommands } = await startScheduleStation();
  await addSchedule({ enabled: false });
  await runUntil(DUE_AT + MINUTE_MS);
  expect(await listSentCommands()).toEqual([]);
});

it('follows a changed time zone', async () => {
  const { addSchedule, operator, station, runUntil, listSentCommands, listSchedules } =
    await startScheduleStation();
  await addSchedule();
  await operator.patch(`/stations/${station.id}`, { timeZone: 'Asia/Kathmandu' });
  await runUntil(DUE_AT + MINUTE_MS);
  expect(await listSentCommands()).toEqual([]);
  expect(await listSchedules()).toMatchObject([{ nextRunAt: '2026-06-01T00:15:00.000Z' }]);
});

it('holds a Start until the backfill has ended', async () => {
  const { addSchedule, runUntil, listSentCommands } = await startScheduleStation();
  await addSchedule();
  await runUntil(DUE_AT + 20_000, {}, { sequence: null });
  expect(await listSentCommands()).toEqual([]);
  await runUntil(DUE_AT + 40_000);
  expect(await listSentCommands()).toMatchObject([{ action: 'start' }]);
});

describe('failures', () => {
  it('logs a Start whose station is still backfilling a minute later', async () => {
    const { addSchedule, runUntil, listRunEvents } = await startScheduleStation();
    await addSchedule();
    await runUntil(DUE_AT + 80_000, {}, { sequence: null });
    expect(await listRunEvents()).toMatchObject([toFailure('station_offline')]);
  });

  it('logs a run while the station is offline and never sends it', async () => {
    const fixture = await startScheduleStation();
    await fixture.addSchedule();
    await fixture.gateway.close();
    fixture.server.clock.advance(DUE_AT - fixture.server.clock.now());
    await fixture.reconnectGateway();
    await fixture.runUntil(DUE_AT + 2 * MINUTE_MS);
    expect(await fixture.listSentCommands()).toEqual([]);
    expect(await fixture.listRunEvents()).toMatchObject([toFailure('station_offline')]);
  });

  it('refuses a Start at levelMin and notifies the owner', async () => {
    const { server, addSchedule, runUntil, listSentCommands, listRunEvents } =
      await startScheduleStation();
    await addSchedule();
    await runUntil(DUE_AT, {}, { levelM: 100 });
    expect(await listSentCommands()).toEqual([]);
    expect(await listRunEvents()).toMatchObject([toFailure('level_low')]);
    expect(server.sentPushes.map(({ body }) => body)).toContain(
      'The 06:00 start failed. The water is at its minimum level.',
    );
  });

  it('refuses a Start for a unit that awaits Resume, and runs the rest of the batch', async () => {
    const fixture = await startScheduleStation();
    await fixture.addSchedule();
    await fixture.addSchedule({}, fixture.unitIds[1]);
    await fixture.sendFrame({ state: 'fault' });
    await fixture.runUntil(DUE_AT);
    expect(await fixture.listSentCommands()).toMatchObject([{ unitKey: 'u2' }]);
    expect(await fixture.listRunEvents()).toMatchObject([toFailure('unit_awaits_resume')]);
  });

  it('logs a command that times out', async () => {
    const { addSchedule, runUntil, listRunEvents } = await startScheduleStation();
    await addSchedule();
    await runUntil(DUE_AT + MINUTE_MS);
    expect(await listRunEvents()).toMatchObject([toFailure('command_timeout')]);
  });
});

describe('restarts', () => {
  it('logs one failed event for a run during an outage from 05:59 to 06:20', async () => {
    const fixture = await startScheduleStation();
    await fixture.addSchedule();
    await fixture.runUntil(DUE_AT - MINUTE_MS);
    await fixture.server.restart(21 * MINUTE_MS);
    await fixture.reconnectGateway();
    await fixture.runUntil(DUE_AT + 22 * MINUTE_MS);
    expect(await fixture.listSentCommands()).toEqual([]);
    expect(await fixture.listRunEvents()).toMatchObject([toFailure('missed')]);
  });

  it('does not repeat a run after a restart in its minute', async () => {
    const fixture = await startScheduleStation();
    await fixture.addSchedule();
    await fixture.runUntil(DUE_AT + 5000);
    expect(await fixture.listSentCommands()).toHaveLength(1);
    await fixture.server.restart(5000);
    await fixture.reconnectGateway();
    await fixture.runUntil(DUE_AT + 3 * MINUTE_MS);
    expect(await fixture.listSentCommands()).toEqual([]);
  });

  it('makes a run that fell into a restart once the gateway has reconnected', async () => {
    const fixture = await startScheduleStation();
    await fixture.addSchedule();
    await fixture.runUntil(DUE_AT - 5000);
    await fixture.server.restart(30_000);
    fixture.server.clock.advance(20_000);
    await fixture.reconnectGateway();
    await fixture.runUntil(DUE_AT + MINUTE_MS);
    expect(await fixture.listSentCommands()).toMatchObject([{ action: 'start' }]);
    expect(await fixture.listRunEvents()).toEqual([]);
  });

  it('logs an outage of days once, and makes the run that is still in time', async () => {
    const fixture = await startScheduleStation();
    await fixture.addSchedule({ days: [1, 2, 3, 4] });
    await fixture.server.restart(3 * DAY_MS + 6 * MINUTE_MS);
    await fixture.reconnectGateway();
    fixture.server.clock.advance(5000);
    expect(await fixture.listSentCommands()).toHaveLength(1);
    expect(await fixture.listRunEvents()).toMatchObject([toFailure('missed')]);
  });

  it('keeps a Start before its later Stop when an outage has lasted days', async () => {
    const fixture = await startScheduleStation();
    await fixture.addSchedule({ days: [1, 2] });
    await fixture.addSchedule({ action: 'stop', time: '06:01', days: [2] });
    await fixture.server.restart(DAY_MS + 6.5 * MINUTE_MS);
    await fixture.reconnectGateway();
    fixture.server.clock.advance(5000);
    expect(await fixture.listSentCommands()).toMatchObject([{ action: 'stop' }]);
    expect(await fixture.listRunEvents()).toMatchObject([toFailure('missed')]);
  });

  it('sends only the Stop when a late Start and a later Stop are due together', async () => {
    const fixture = await startScheduleStation();
    await fixture.addSchedule({ action: 'stop', time: '06:01' });
    await fixture.addSchedule();
    await fixture.server.restart(6.5 * MINUTE_MS);
    await fixture.reconnectGateway();
    fixture.server.clock.advance(5000);
    expect(await fixture.listSentCommands()).toMatchObject([{ action: 'stop' }]);
  });
});

describe('in an automatic mode', () => {
  /** Runs one schedule. The mode is set just before, so that it sends no command of its own first. */
  async function runInMode(input, exclusionReason?) {
    const fixture = await startScheduleStation();
    const { context, clock } = fixture.server;
    await fixture.addSchedule(input);
    await fixture.runUntil(DUE_AT - 1, RUNNING);
    if (exclusionReason) excludeUnit(context, fixture.station.units[0], exclusionReason);
    context.database
      .update(stations)
      .set({ mode: 'coordinated', targetKw: 400 })
      .where(eq(stations.id, fixture.station.id))
      .run();
    clock.advance(1);
    return {
      commands: await fixture.listSentCommands(),
      events: await fixture.listRunEvents(),
      exclusion: (await fixture.fetchStation()).units[0].exclusion,
    };
  }

  it('sends a Stop and excludes the unit', async () => {
    expect(await runInMode({ action: 'stop' })).toMatchObject({
      commands: [{ action: 'stop' }],
      exclusion: { reason: 'schedule' },
    });
  });

  it('ends a scheduled exclusion on Start, without a command', async () => {
    expect(await runInMode({}, 'schedule')).toEqual({ commands: [], events: [], exclusion: null });
  });

  it("keeps the exclusion of a user's command on Start", async () => {
    expect(await runInMode({}, 'user_command')).toMatchObject({
      events: [toFailure('unit_awaits_resume')],
      exclusion: { reason: 'user_command' },
    });
  });

  it('skips Set Output with an event', async () => {
    expect(await runInMode({ action: 'set_output', valuePct: 50 })).toMatchObject({
      commands: [],
      events: [{ code: 'schedule_skipped', level: 'info' }],
    });
  });
});
