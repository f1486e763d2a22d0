import { describe, expect, it } from 'vitest';
import { startScheduleStation } from '../../../test/schedule-station.js';
import { createTestStation } from '../../../test/test-gateway.js';
import { createSchedule, MAX_SCHEDULES_PER_STATION } from './user-schedules.js';

describe('conflicts', () => {
  it('refuses the later schedule and names the earlier one', async () => {
    const { addSchedule, listSchedules } = await startScheduleStation();
    const first = (await addSchedule({ days: [1, 3] })).body;
    expect(await addSchedule({ action: 'stop', days: [1, 2] })).toMatchObject({
      status: 409,
      body: { code: 'schedule_conflict', scheduleId: first.id, schedule: first, sharedDays: [1] },
    });
    expect(await listSchedules()).toEqual([first]);
  });

  it('accepts another day, minute or unit', async () => {
    const { addSchedule, unitIds } = await startScheduleStation();
    await addSchedule();
    expect((await addSchedule({ days: [2] })).status).toBe(201);
    expect((await addSchedule({ time: '06:01' })).status).toBe(201);
    expect((await addSchedule({}, unitIds[1])).status).toBe(201);
  });

  it.each([
    ['an edited time', { time: '07:00' }, { time: '06:00' }],
    ['edited days', { days: [2] }, { days: [1, 2] }],
    ['enabling', { enabled: false }, { enabled: true }],
  ])('is checked on %s', async (_, input, changes) => {
    const { addSchedule, listSchedules, operator } = await startScheduleStation();
    await addSchedule();
    const second = (await addSchedule(input)).body;
    const response = await operator.patch(`/schedules/${second.id}`, changes);
    expect(response.body.code).toBe('schedule_conflict');
    expect(await listSchedules()).toContainEqual(second);
  });
});

describe('input', () => {
  it('normalizes the time and the days', async () => {
    const { addSchedule } = await startScheduleStation();
    const { body } = await addSchedule({ time: ' 6:05 ', days: [3, 1, 3] });
    expect(body).toMatchObject({ time: '06:05', days: [1, 3] });
  });

  it.each([{ time: '24:00' }, { days: [] }, { days: [0] }, { action: 'set_output' }])(
    'refuses %j',
    async input => {
      const { addSchedule } = await startScheduleStation();
      expect((await addSchedule(input)).body.code).toBe('validation_failed');
    },
  );

  it("names the unit's minimum output", async () => {
    const units = [{ key: 'u1', name: 'Unit 1', ratedKw: 500, minKw: 200 }];
    const { addSchedule } = await startScheduleStation({ units });
    const { body } = await addSchedule({ action: 'set_output', valuePct: 10 });
    expect(body).toMatchObject({ code: 'output_below_minimum', minKw: 200 });
  });

  it('drops the output when the action changes', async () => {
    const { addSchedule, operator } = await startScheduleStation();
    const { id } = (await addSchedule({ action: 'set_output', valuePct: 10 })).body;
    const { body } = await operator.patch(`/schedules/${id}`, { action: 'start' });
    expect(body).toMatchObject({ action: 'start', valuePct: null, enabled: true });
  });

  it('refuses a move to a unit of another station', async () => {
    const { server, addSchedule, operator } = await startScheduleStation();
    const { station } = await createTestStation(server, { operator });
    const { id } = (await addSchedule()).body;
    const response = await operator.patch(`/schedules/${id}`, { unitId: station.units[0].id });
    expect(response.body.errors).toMatchObject([{ field: 'unitId' }]);
  });
});

it('pages the maximum of schedules and refuses one more', async () => {
  const { server, operator, station, unitIds, addSchedule } = await startScheduleStation();
  for (let index = 0; index < MAX_SCHEDULES_PER_STATION; index++) {
    const input = { action: 'stop', time: '07:00', days: [1], enabled: false };
    createSchedule(server.context, operator.user, unitIds[0], input);
  }
  const path = `/stations/${station.id}/schedules`;
  const firstPage = (await operator.get(path)).body;
  const secondPage = (await operator.get(`${path}?cursor=${firstPage.nextCursor}`)).body;
  expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(200);
  expect((await addSchedule()).body.code).toBe('schedule_limit_reached');
});

it('lets only the owner delete a schedule', async () => {
  const { server, operator, addSchedule, listSchedules } = await startScheduleStation();
  const path = `/schedules/${(await addSchedule()).body.id}`;
  expect((await server.signInOperator().delete(path)).status).toBe(404);
  expect((await operator.delete(path)).status).toBe(204);
  expect(await listSchedules()).toEqual([]);
});
