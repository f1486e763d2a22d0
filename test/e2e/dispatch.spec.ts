import { createOrganization, openCard, raiseAlarm, tapNotification } from './dispatchSteps';
import { expect, test } from './harness/fixtures';
import { failRequests, goOffline, goOnline } from './harness/network';
import { answerChecks, choosePhotos, createPhoto, pressButton } from './orderSteps';

const position = { lat: 27.9901, lon: 119.6402 };

const getVisibleText = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });
const chooseTechnician = (page, name) => page.getByRole('radio', { name }).click();

test('acceptance 9 and 10: an alarm becomes a request, an order and a report', async ({
  backend,
  operator,
  openPhone,
}) => {
  test.slow();
  const { dispatcher, addStation, addTechnician } = await createOrganization(backend, operator);
  const technician = await addTechnician('North crew');
  const event = await raiseAlarm(backend, operator, await addStation());
  const ownerPage = await openPhone({ account: operator });
  const dispatcherPage = await openPhone({ account: dispatcher });
  const technicianPage = await openPhone({ account: technician, position });
  await expect(dispatcherPage.getByText('All clear')).toBeVisible();
  await expect(technicianPage.getByText('No orders assigned')).toBeVisible();

  await test.step('the owner reports the alarm with no further input', async () => {
    await ownerPage.getByRole('tab', { name: /Alarms/ }).click();
    await openCard(ownerPage, /^Critical, .*Unit 2/);
    await pressButton(ownerPage, 'Report for repair');
    await pressButton(ownerPage, 'Send request');
    await expect(ownerPage.getByRole('button', { name: /Unit 2.*Open/ })).toBeVisible();
    await pressButton(ownerPage, 'Back');
    await expect(ownerPage.getByRole('button', { name: 'Report for repair' })).toBeHidden();
    await openCard(ownerPage, /Already reported/);
    await expect(ownerPage.getByText('Waiting for a dispatcher')).toBeVisible();
  });
  const [request] = (await operator.api.get('/repair-requests')).items;
  expect(request).toMatchObject({ status: 'open', eventId: event.id, unitId: event.unitId });

  await test.step('the dispatcher sees it live and creates an order', async () => {
    await openCard(dispatcherPage, /Unit 2/);
    await expect(dispatcherPage.getByText('Readings around the alarm')).toBeVisible();
    await expect(dispatcherPage.getByText(/kW\s· .*\s· 75\s°C/)).toBeVisible();
    await pressButton(dispatcherPage, 'Create order');
    await chooseTechnician(dispatcherPage, /North crew.*No open orders/);
    await dispatcherPage.getByLabel('Diagnosis (optional)').fill('Check the cooling water.');
    await pressButton(dispatcherPage, 'Create order');
    await expect(dispatcherPage.getByText('Assigned to North crew')).toBeVisible();
    await expect(ownerPage.getByText('Check the cooling water.')).toBeVisible();
  });
  const { status, orders } = await operator.api.get(`/repair-requests/${request.id}`);
  expect({ status, orderCount: orders.length }).toEqual({ status: 'assigned', orderCount: 1 });

  await test.step('the technician sees the order and completes it', async () => {
    await openCard(technicianPage, /Stone Creek/);
    await expect(technicianPage.getByText('Check the cooling water.')).toBeVisible();
    await pressButton(technicianPage, 'Arrive');
    await expect(ownerPage.getByText('Technician arrived')).toBeVisible();
    await answerChecks(technicianPage, orders[0].checklist);
    await pressButton(technicianPage, 'Complete');
    await technicianPage.getByLabel('Note', { exact: true }).fill('Cleaned the cooler.');
    await pressButton(technicianPage, 'Complete order');
  });

  await expect(ownerPage.getByText('Cleaned the cooler.')).toBeVisible();
  await expect(getVisibleText(ownerPage, 'Request closed')).toBeVisible();
  expect(await dispatcher.api.get(`/work-orders/${orders[0].id}`)).toMatchObject({
    status: 'completed',
    arriveLat: position.lat,
    arriveLon: position.lon,
  });
  await pressButton(dispatcherPage, 'Back');
  await expect(dispatcherPage.getByText('All clear')).toBeVisible();
});

test('a diagnosis request with a photo waits for signal and is answered without an order', async ({
  backend,
  operator,
  openPhone,
}) => {
  const { dispatcher, addStation } = await createOrganization(backend, operator);
  await addStation();
  const ownerPage = await openPhone({ account: operator });
  await openCard(ownerPage, /Stone Creek/);
  await pressButton(ownerPage, 'Repair');
  await goOffline(ownerPage);
  await ownerPage.getByRole('radio', { name: 'Diagnosis' }).click();
  await ownerPage.getByRole('radio', { name: 'Unit 1' }).click();
  await ownerPage.getByLabel('Note (optional)').fill('It hums at low load.');
  await pressButton(ownerPage, 'Add photo');
  await choosePhotos(ownerPage, [await createPhoto()]);
  await pressButton(ownerPage, 'Send request');
  await expect(ownerPage.getByRole('heading', { name: 'Not sent yet' })).toBeVisible();
  await expect(getVisibleText(ownerPage, 'It hums at low load.')).toBeVisible();
  expect((await operator.api.get('/repair-requests')).items).toEqual([]);

  await goOnline(ownerPage);
  await openCard(ownerPage, /Diagnosis request · Unit 1/);
  const dispatcherPage = await openPhone({ account: dispatcher });
  await pressButton(dispatcherPage, 'Answer, Stone Creek');
  await expect(dispatcherPage.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
  await pressButton(dispatcherPage, 'Add diagnosis');
  await dispatcherPage.getByLabel('Diagnosis', { exact: true }).fill('Stay above 30 % load.');
  const restoreRequests = await failRequests(dispatcherPage, /diagnosis$/);
  await pressButton(dispatcherPage, 'Answer and close');
  await expect(dispatcherPage.getByRole('alert')).toBeVisible();
  await restoreRequests();
  await pressButton(dispatcherPage, 'Retry');

  await expect(ownerPage.getByText('Stay above 30 % load.')).toBeVisible();
  await expect(getVisibleText(ownerPage, 'Answered')).toBeVisible();
  await pressButton(dispatcherPage, 'Back');
  await expect(dispatcherPage.getByText('All clear')).toBeVisible();
});

test('a dispatcher plans an inspection, reassigns it and cancels it', async ({
  backend,
  operator,
  openPhone,
}) => {
  const { dispatcher, addStation, addTechnician } = await createOrganization(backend, operator);
  await addStation();
  await addTechnician('North crew');
  const secondTechnician = await addTechnician('South crew');
  const page = await openPhone({ account: dispatcher });
  await pressButton(page, 'New order');
  await openCard(page, /Stone Creek/);
  await page.getByRole('radio', { name: 'Inspection' }).click();
  await pressButton(page, 'Create order');
  await expect(page.getByRole('alert')).toHaveText('Choose a technician');
  await chooseTechnician(page, /North crew/);
  await openCard(page, /^Due date/);
  await page.locator('input[type=date]').fill('2099-03-01');
  await pressButton(page, 'Done');
  await pressButton(page, 'Create order');

  await openCard(page, /Inspection.*North crew.*Due 1 Mar/);
  await pressButton(page, 'Reassign or reschedule');
  await chooseTechnician(page, /South crew/);
  await pressButton(page, 'Save');
  await expect(page.getByText('Order updated')).toBeVisible();
  const [order] = (await secondTechnician.api.get('/work-orders')).items;
  expect(order).toMatchObject({ type: 'inspection', dueDate: '2099-03-01', requestId: null });

  await pressButton(page, 'Cancel order');
  await page.getByLabel('Reason (optional)').fill('The road is closed.');
  await page.getByRole('button', { name: 'Cancel order' }).last().click();
  await expect(page.getByText('This order was cancelled')).toBeVisible();
  expect((await dispatcher.api.get(`/work-orders/${order.id}`)).cancellation.note).toBe(
    'The road is closed.',
  );
});

test('a refused order keeps what was typed', async ({ backend, operator, openPhone }) => {
  const { dispatcher, addStation, addTechnician, createRequest } = await createOrganization(
    backend,
    operator,
  );
  await createRequest(await addStation());
  const technician = await addTechnician('North crew');
  await addTechnician('South crew');
  const page = await openPhone({ account: dispatcher });
  await pressButton(page, 'Assign, Stone Creek');
  await chooseTechnician(page, /North crew/);
  await page.getByLabel('Diagnosis (optional)').fill('Bring a spare seal.');
  await dispatcher.api.delete(`/organization/members/${technician.userId}`);

  await pressButton(page, 'Create order');
  await expect(page.getByRole('alert')).toContainText(/technician/i);
  await expect(page.getByLabel('Diagnosis (optional)')).toHaveValue('Bring a spare seal.');
  await chooseTechnician(page, /South crew/);
  await pressButton(page, 'Create order');
  await expect(page.getByText('Assigned to South crew')).toBeVisible();
});

test('removing a technician leaves the order unassigned and replaces the invitation code', async ({
  backend,
  operator,
  openPhone,
}) => {
  const { dispatcher, addStation, addTechnician, createOrder } = await createOrganization(
    backend,
    operator,
  );
  await createOrder(await addStation(), await addTechnician('North crew'));
  const before = await dispatcher.api.get('/organization');
  const page = await openPhone({ account: dispatcher });
  await pressButton(page, 'Team');
  await pressButton(page, 'Remove North crew');
  await pressButton(page, 'Remove from team');
  await expect(page.getByText('North crew was removed')).toBeVisible();

  await page.getByRole('radio', { name: 'Codes' }).click();
  const after = await dispatcher.api.get('/organization');
  expect(after.technicianInvitationCode).not.toBe(before.technicianInvitationCode);
  await expect(page.getByText(after.technicianInvitationCode)).toBeVisible();
  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'Unassigned 1' }).click();
  await expect(page.getByText('Nobody assigned')).toBeVisible();
});

test('a dispatcher writes first to the owner of a request', async ({
  backend,
  operator,
  openPhone,
}) => {
  const { dispatcher, addStation, createRequest } = await createOrganization(backend, operator);
  await createRequest(await addStation());
  const page = await openPhone({ account: dispatcher });
  await openCard(page, /Stone Creek/);
  await openCard(page, /^Chat with/);
  await expect(page.getByText('No messages yet')).toBeVisible();
  await page.getByRole('textbox', { name: 'Message' }).fill('Is the gate open?');
  await pressButton(page, 'Send');
  await expect.poll(() => operator.api.get('/unread-message-count')).toEqual({ count: 1 });
});

test('a dispatcher writes to a technician from the team', async ({ backend, openPhone }) => {
  const { dispatcher, addTechnician } = await createOrganization(backend);
  const technician = await addTechnician('North crew');
  const page = await openPhone({ account: dispatcher });
  await pressButton(page, 'Team');
  await pressButton(page, 'Chat with North crew');
  await page.getByRole('textbox', { name: 'Message' }).fill('Are you free today?');
  await pressButton(page, 'Send');
  await expect.poll(() => technician.api.get('/unread-message-count')).toEqual({ count: 1 });
});

test("a new request's notification names its severity and opens it", async ({
  backend,
  operator,
  openPhone,
}) => {
  const { dispatcher, addStation, createRequest } = await createOrganization(backend, operator);
  const station = await addStation();
  const event = await raiseAlarm(backend, operator, station);
  const page = await openPhone({ account: dispatcher, keepsNotifications: true });
  await page.getByText('All clear').waitFor();

  await createRequest(station, { eventId: event.id });
  await tapNotification(page, 'Critical: new repair request.');

  await expect(page.getByRole('button', { name: 'Create order' })).toBeVisible();
});
