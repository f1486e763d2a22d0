import { randomInt, randomUUID } from 'node:crypto';
import { createJsonClient } from '../../../dev/jsonClient';
import { createOrganization, openCard, raiseAlarm } from '../dispatchSteps';
import { goOffline } from '../harness/network';
import { reloadWithoutCache } from '../harness/queryStates';
import { defineScene } from '../harness/scenes';
import { LONG_CREW_NAME, LONG_STATION_NAME } from '../longNames';
import { getStationDate, pressButton, uploadPhoto } from '../orderSteps';

const NOTE = 'The bearing housing is too hot to touch, and there is oil on the floor.';
const DIAGNOSIS = 'Bearing is 11 °C above normal for this load. Check oil level and cooling water.';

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
  await page.getByRole('heading', { name: t('requests.timeline.title') }).scrollIntoViewIfNeeded();
  await capture(page, 'request-live');
  await pressButton(page, t('requests.diagnosis.add'));
  await page.getByLabel(t('requests.diagnosis.label'), { exact: true }).fill(DIAGNOSIS);
  await capture(page, 'diagnosis');
  await pressButton(page, t('requests.diagnosis.save'));
  await page.getByRole('button', { name: t('requests.diagnosis.edit') }).waitFor();
  await pressButton(page, t('common.back'));
  await page.getByRole('radio', { name: t('board.filters.overdue') }).click();
  await openCard(page, /North crew/);
  await page.getByRole('heading', { name: t('orders.checklist') }).waitFor();
  await page.getByText(t('requests.diagnosis.saved')).waitFor({ state: 'hidden' });
  await capture(page, 'order-overdue');
});

defineScene('order form', async ({ backend, operator, openPhone, t, capture, captureStates }) => {
  const { dispatcher, addStation, addTechnician, createRequest, createOrder } =
    await createOrganization(backend, operator);
  const station = await addStation(LONG_STATION_NAME);
  await createRequest(station, { note: NOTE, unitId: station.units[0].id });
  const page = await openPhone({ account: dispatcher });
  await captureStates(page, 'station-choice', {
    path: '/stations',
    open: () => pressButton(page, t('board.newOrder')),
  });
  await openCard(page, LONG_STATION_NAME);
  await page.getByText(t('board.form.noTechnicians')).waitFor();
  await capture(page, 'order-form-empty');
  await pressButton(page, t('common.back'));

  const northCrew = await addTechnician('North crew');
  await Promise.all(['West crew', 'Valley crew', LONG_CREW_NAME].map(addTechnician));
  await createOrder(station, northCrew, { dueDate: getStationDate(-1) });
  await captureStates(page, 'order-form', {
    path: /^\/repair-requests\/[^/]+$/,
    open: () => pressButton(page, `${t('board.assign')}, ${LONG_STATION_NAME}`),
    largeText: true,
  });
  await pressButton(page, t('board.form.allTechnicians', { total: 4 }));
  await capture(page, 'technicians');
  await page.getByRole('radio', { name: 'North crew' }).click();
  await page.getByLabel(t('board.form.diagnosis')).fill(DIAGNOSIS);
  await capture(page, 'order-form-filled');
});

defineScene('team', async ({ backend, openPhone, t, capture, captureStates }) => {
  const { dispatcher, addTechnician } = await createOrganization(backend);
  await addTechnician(LONG_CREW_NAME);
  const { technicianInvitationCode: invitationCode } = await dispatcher.api.get('/organization');
  const { token } = await backend.signIn(`+86138${randomInt(10_000_000, 100_000_000)}`);
  await createJsonClient(process.env.E2E_SERVER_URL!, token).post('/me/registration', {
    role: 'technician',
    displayName: 'North crew',
    invitationCode,
  });
  const page = await openPhone({ account: dispatcher });
  await captureStates(page, 'team', {
    path: '/organization/members',
    open: () => pressButton(page, t('team.title')),
    largeText: true,
  });
  await pressButton(page, t('team.removal.action', { name: LONG_CREW_NAME }));
  await capture(page, 'team-removal');
  await pressButton(page, t('common.cancel'));
  await captureStates(page, 'team-codes', {
    path: '/organization',
    open: () => pressButton(page, t('team.invite')),
    largeText: true,
  });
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
    await page.getByText(t('requests.report')).waitFor();
    await capture(page, 'report');

    await pressButton(page, t('common.back'));
    await pressButton(page, t('common.back'));
    await goOffline(page);
    await pressButton(page, t('requests.form.submit'));
    await capture(page, 'request-queued');
  },
);

defineScene('closed requests', async ({ backend, operator, openPhone, t, capture }) => {
  const organization = await createOrganization(backend, operator);
  const { dispatcher, addStation, createRequest } = organization;
  const station = await addStation('Stone Creek');
  const createRequestPath = async (fields = {}) =>
    `/repair-requests/${(await createRequest(station, fields)).id}`;
  await operator.api.post(`${await createRequestPath()}/close`);
  await dispatcher.api.post(`${await createRequestPath()}/close`);
  await dispatcher.api.put(`${await createRequestPath({ kind: 'diagnosis' })}/diagnosis`, {
    diagnosis: DIAGNOSIS,
    close: true,
  });
  const page = await openPhone({ account: operator });
  await page.getByRole('tab', { name: t('common.tabs.Support') }).click();
  await page.getByText(t('chat.support.requestsDetail')).click();
  await page.getByText(t('requests.statuses.withdrawn')).waitFor();
  await capture(page, 'request-list-closed', { largeText: true });
});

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
    const technician = await organization.addTechnician(LONG_CREW_NAME);
    const station = await organization.addStation(LONG_STATION_NAME);
    const order = await organization.createOrder(station, technician, { diagnosis: DIAGNOSIS });
    const page = await openPhone({ account: organization.dispatcher });
    await captureStates(page, 'order', {
      path: `/work-orders/${order.id}`,
      open: () => openCard(page, LONG_CREW_NAME),
      largeText: true,
    });
    await pressButton(page, t('board.order.cancel'));
    await capture(page, 'order-cancel');
    await pressButton(page, t('board.order.keep'));
    await pressButton(page, t('board.order.change'));
    await capture(page, 'order-change');
  },
);
