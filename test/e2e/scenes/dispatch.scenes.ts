import { randomUUID } from 'node:crypto';
import { createOrganization, raiseAlarm } from '../dispatchSteps';
import { expect } from '../harness/fixtures';
import { goOffline } from '../harness/network';
import { defineScene } from '../harness/scenes';
import { getStationDate, pressButton, uploadPhoto } from '../orderSteps';

const NOTE = 'The bearing housing is too hot to touch, and there is oil on the floor.';
const DIAGNOSIS = 'Bearing is 11 °C above normal for this load. Check oil level and cooling water.';

const openCard = (page, name) => page.getByRole('button', { name }).first().click();
const sendUpdate = (technician, order, update) =>
  technician.api.post(`/work-orders/${order.id}/updates`, {
    id: randomUUID(),
    occurredAt: new Date().toISOString(),
    ...update,
  });

defineScene('board', async ({ backend, operator, openPhone, t, capture }) => {
  const { dispatcher, addStation, addTechnician, createRequest, createOrder } =
    await createOrganization(backend, operator);
  const page = await openPhone({ account: dispatcher });
  await page.getByText(t('board.empty.title')).waitFor();
  await capture(page, 'board-empty');

  const [creek, weir] = await Promise.all([addStation(), addStation('North Weir')]);
  const northCrew = await addTechnician('North crew');
  const southCrew = await addTechnician('South crew');
  const event = await raiseAlarm(backend, operator, creek);
  const photoKeys = [await uploadPhoto(operator, 200), await uploadPhoto(operator, 30)];
  await createRequest(creek, { eventId: event.id, note: NOTE, photoKeys });
  const patrol = await createOrder(weir, northCrew, {
    type: 'patrol',
    dueDate: getStationDate(-1),
  });
  await sendUpdate(northCrew, patrol, { type: 'start_trip' });
  await createRequest(weir, { kind: 'diagnosis', note: 'Output is lower than last week.' });
  await createOrder(creek, southCrew, { type: 'inspection', dueDate: getStationDate(5) });
  await page.getByText('South crew').waitFor();
  await expect(page.getByTestId('notification')).toHaveCount(0, { timeout: 20_000 });
  await capture(page, 'board');

  await openCard(page, /Stone Creek/);
  await page.getByText(t('requests.liveValues')).waitFor();
  await capture(page, 'request');
  await page.getByText(t('requests.timeline.title')).scrollIntoViewIfNeeded();
  await capture(page, 'request-live');
  await pressButton(page, t('requests.diagnosis.add'));
  await page.getByLabel(t('requests.diagnosis.label'), { exact: true }).fill(DIAGNOSIS);
  await capture(page, 'diagnosis');
  await pressButton(page, t('requests.diagnosis.save'));
  await pressButton(page, t('board.createOrder'));
  await pressButton(page, t('board.form.technician'));
  await capture(page, 'technicians');
  await page.getByRole('radio', { name: 'South crew' }).click();
  await capture(page, 'order-form');

  await page.reload();
  await openCard(page, /North crew/);
  await capture(page, 'order');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('board.newOrder'));
  await capture(page, 'station-choice');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('team.title'));
  await capture(page, 'team');
  await pressButton(page, t('team.invite'));
  await capture(page, 'team-codes');
});

defineScene('owner requests', async ({ backend, operator, openPhone, t, capture }) => {
  const { addStation, addTechnician, createRequest, createOrder } = await createOrganization(
    backend,
    operator,
  );
  const station = await addStation();
  const technician = await addTechnician('North crew');
  const request = await createRequest(station, { note: NOTE, unitId: station.units[0].id });
  const order = await createOrder(station, technician, {
    requestId: request.id,
    diagnosis: DIAGNOSIS,
  });
  await sendUpdate(technician, order, { type: 'start_trip' });
  await raiseAlarm(backend, operator, station);

  const page = await openPhone({ account: operator, width: 360 });
  await page.getByRole('tab', { name: t('common.tabs.Alarms') }).click();
  await openCard(page, /Unit 2/);
  await capture(page, 'alarm');
  await pressButton(page, t('requests.actions.repair'));
  await capture(page, 'request-form');
  await pressButton(page, t('requests.title'));
  await openCard(page, /Unit 1/);
  await capture(page, 'timeline');

  await sendUpdate(technician, order, { type: 'arrive', location: { lat: 27.99, lon: 119.64 } });
  for (const { item } of order.checklist) {
    await sendUpdate(technician, order, { type: 'checklist', item, ok: true });
  }
  await sendUpdate(technician, order, { type: 'complete', notes: 'Replaced the oil seal.' });
  await page.getByText(t('orders.checks.test_run')).scrollIntoViewIfNeeded();
  await capture(page, 'report');

  await pressButton(page, t('common.back'));
  await pressButton(page, t('common.back'));
  await goOffline(page);
  await pressButton(page, t('requests.form.submit'));
  await capture(page, 'request-list');
});
