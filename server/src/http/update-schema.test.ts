import { describe, expect, test } from 'vitest';
import { createServiceFixture } from '../../test/field-service.js';
import { startScheduleStation } from '../../test/schedule-station.js';

async function setUpStation() {
  const { operator, station } = await startScheduleStation();
  return { resource: station, sendUpdate: body => operator.patch(`/stations/${station.id}`, body) };
}

async function setUpMode() {
  const { operator, station } = await startScheduleStation();
  const sendUpdate = body =>
    operator.put(`/stations/${station.id}/mode`, { mode: 'manual', ...body });
  return { resource: station, sendUpdate };
}

async function setUpSchedule() {
  const { operator, addSchedule } = await startScheduleStation();
  const schedule = (await addSchedule()).body;
  const sendUpdate = body => operator.patch(`/schedules/${schedule.id}`, body);
  return { resource: schedule, sendUpdate };
}

async function setUpOrder() {
  const { dispatcher, createOrder } = await createServiceFixture();
  const order = await createOrder({ type: 'patrol', diagnosis: 'Check the oil' });
  return {
    resource: order,
    sendUpdate: body => dispatcher.patch(`/work-orders/${order.id}`, body),
  };
}

describe.each([
  ['PATCH /stations/{id}', setUpStation, { levelMin: 101 }, 'mode'],
  ['PUT /stations/{id}/mode', setUpMode, { targetKw: 300 }, 'name'],
  ['PATCH /schedules/{id}', setUpSchedule, { time: '07:00' }, 'nextRunAt'],
  ['PATCH /work-orders/{id}', setUpOrder, { dueDate: '2026-07-01' }, 'status'],
])('%s', (_route, setUp, changes, readOnlyField) => {
  const createRefusal = (field, message) => ({
    status: 422,
    body: {
      code: 'validation_failed',
      errors: [{ field, message: expect.stringContaining(message) }],
    },
  });

  test('names a misspelled field', async () => {
    const { sendUpdate } = await setUp();
    expect(await sendUpdate({ ...changes, levlMin: 1 })).toMatchObject(
      createRefusal('levlMin', 'Unknown field'),
    );
  });

  test('names a field that it cannot change', async () => {
    const { resource, sendUpdate } = await setUp();
    expect(await sendUpdate({ [readOnlyField]: resource[readOnlyField] })).toMatchObject(
      createRefusal(readOnlyField, 'cannot change'),
    );
  });

  test('accepts a whole fetched object', async () => {
    const { resource, sendUpdate } = await setUp();
    expect(await sendUpdate({ ...resource, ...changes })).toMatchObject({
      status: 200,
      body: changes,
    });
  });

  test('names a misspelled field in a whole fetched object', async () => {
    const { resource, sendUpdate } = await setUp();
    expect(await sendUpdate({ ...resource, levlMin: 1 })).toMatchObject(
      createRefusal('levlMin', 'Unknown field'),
    );
  });
});
