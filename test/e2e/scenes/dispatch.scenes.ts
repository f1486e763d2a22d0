import { randomUUID } from 'node:crypto';
import { createOrganization, raiseAlarm } from '../dispatchSteps';
import { goOffline } from '../harness/network';
import { reloadWithoutCache } from '../harness/queryStates';
import { defineScene } from '../harness/scenes';
import { LONG_CREW_NAME, LONG_STATION_NAME } from '../longNames';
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

defineScene('board', async ({ backend, operator, openPhone, t, capture, captureStates }) => {
  const { dispatcher, addStation, addTechnician, createRequest, createOrder } =
    await createOrganization(backend, operator);
  const page = await openPhone({ account: dispatcher });
  await page.getByText(t('board.empty.title')).waitFor();
  await capture(page, 'board-empty');

  const [creek, weir] = await Promise.all([addStation(), addStation(LONG_STATION_NAME)]);
  const northCrew = await addTechnician('North crew');
  const southCrew = await addTechnician(LONG_CREW_NAME);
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
  await captureStates(page, 'board', {
    path: /board$/,
    open: () => reloadWithoutCache(page),
    largeText: true,
  });

  await captureStates(page, 'request', {
    path: /^\/repair-requests\/[^/]+$/,
    open: () => openCard(page, /Stone Creek/),
    largeText: true,
  });
  await page.getByText(t('requests.timeline.title')).scrollIntoViewIfNeeded();
  await capture(page, 'request-live');
  await pressButton(page, t('requests.diagnosis.add'));
  await page.getByLabel(t('requests.diagnosis.label'), { exact: true }).fill(DIAGNOSIS);
  await capture(page, 'diagnosis');
  await pressButton(page, t('requests.diagnosis.save'));
  await pressButton(page, t('board.createOrder'));
  await pressButton(page, t('board.form.technician'));
  await capture(page, 'technicians');
  await page.getByRole('radio', { name: LONG_CREW_NAME }).click();
  await capture(page, 'order-form', { largeText: true });

  await page.reload();
  await openCard(page, /North crew/);
  await capture(page, 'order', { largeText: true });
  await pressButton(page, t('common.back'));
  await pressButton(page, t('board.newOrder'));
  await capture(page, 'station-choice');
  await pressButton(page, t('common.back'));
  await captureStates(page, 'team', {
    path: '/organization/members',
    open: () => pressButton(page, t('team.title')),
    largeText: true,
  });
  await pressButton(page, t('team.invite'));
  await capture(page, 'team-codes', { largeText: true });
});

defineScene(
  'owner requests',
  async ({ backend, operator, openPhone, t, capture, captureStates }) => {
    const { addStation, addTechnician, createRequest, createOrder } = await createOrganization(
      backend,
      operator,
    );
    const station = await addStation(LONG_STATION_NAME);
    const technician = await addTechnician(LONG_CREW_NAME);
    const request = await createRequest(station, { note: NOTE, unitId: station.units[0].id });
    const order = await createOrder(station, technician, {
      requestId: request.id,
      diagnosis: DIAGNOSIS,
    });
    await sendUpdate(technician, order, { type: 'start_trip' });
    await raiseAlarm(backend, operator, station);

    const page = await openPhone({ account: operator });
    await page.getByRole('tab', { name: t('common.tabs.Alarms') }).click();
    await openCard(page, /Unit 2/);
    await pressButton(page, t('requests.actions.repair'));
    await capture(page, 'request-form', { largeText: true });
    await captureStates(page, 'request-list', {
      path: '/repair-requests',
      open: () => pressButton(page, t('requests.title')),
      largeText: true,
    });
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
    await capture(page, 'request-queued');
  },
);

defineScene('no requests', async ({ backend, operator, openPhone, t, capture }) => {
  const plant = { units: Array.from({ length: 16 }, () => ({})) };
  const station = await backend.createStation(operator, { plant });
  const page = await openPhone({ account: operator });
  await openCard(page, station.name);
  await pressButton(page, t('shortcuts.repair'));
  await page.getByText(t('requests.form.unit')).waitFor();
  await capture(page, 'request-form-16-units');
  await pressButton(page, t('requests.title'));
  await page.getByText(t('requests.empty.all')).waitFor();
  await capture(page, 'request-list-empty');
});

defineScene(
  'order changes',
  async ({ backend, operator, openPhone, t, captureStates, capture }) => {
    const organization = await createOrganization(backend, operator);
    const technician = await organization.addTechnician('North crew');
    const order = await organization.createOrder(await organization.addStation(), technician);
    const page = await openPhone({ account: organization.dispatcher });
    await captureStates(page, 'new-order', {
      path: `/work-orders/${order.id}`,
      open: () => openCard(page, /North crew/),
      largeText: true,
    });
    await pressButton(page, t('board.order.cancel'));
    await capture(page, 'order-cancel');
    await pressButton(page, t('board.order.keep'));
    await pressButton(page, t('board.order.change'));
    await capture(page, 'order-change');
  },
);
