import { randomUUID } from 'node:crypto';
import { tapNotification } from './dispatchSteps';
import { expect, test } from './harness/fixtures';
import { goOffline, goOnline } from './harness/network';
import {
  answerChecks,
  choosePhotos,
  createPhoto,
  createServiceTeam,
  pressButton,
  uploadPhoto,
} from './orderSteps';

const position = { lat: 27.9901, lon: 119.6402 };

const openOrder = page => page.locator('#root').getByText('Stone Creek').click();

/** A phone has the app installed, so its files load while everything else stays offline. */
async function restartOffline(page) {
  await page.route(
    url => url.protocol === 'http:' && !url.pathname.startsWith('/api/'),
    async route => {
      const response = await fetch(route.request().url());
      const body = Buffer.from(await response.arrayBuffer());
      await route.fulfill({ contentType: response.headers.get('Content-Type'), body });
    },
  );
  await page.reload();
}

test('acceptance 10: a completed inspection stores its status and GPS', async ({
  backend,
  operator,
  openPhone,
}) => {
  const { dispatcher, technician, createOrder } = await createServiceTeam(backend, operator);
  const page = await openPhone({ account: technician, position });
  await expect(page.getByText('No orders assigned')).toBeVisible();
  const order = await createOrder();

  await openOrder(page);
  await pressButton(page, 'Arrive');
  await expect(page.getByRole('button', { name: '8 checks left' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Complete', exact: true })).toBeHidden();
  await answerChecks(page, order.checklist);
  await pressButton(page, 'Complete');
  await pressButton(page, 'Complete order');

  await expect
    .poll(() => dispatcher.api.get(`/work-orders/${order.id}`))
    .toMatchObject({
      status: 'completed',
      arriveLat: position.lat,
      arriveLon: position.lon,
      arriveAccuracyM: 8,
    });
  await expect(page.getByRole('img', { name: 'Progress: Completed' })).toBeVisible();
});

test('the count of open checks scrolls to the checklist', async ({
  backend,
  operator,
  openPhone,
}) => {
  const { technician, createOrder } = await createServiceTeam(backend, operator);
  await createOrder();
  const page = await openPhone({ account: technician, position, height: 640 });
  await openOrder(page);
  await pressButton(page, 'Arrive');
  const countButton = page.getByRole('button', { name: '8 checks left' });
  const checklistHeader = page.getByText('0 of 8', { exact: true });
  await countButton.waitFor();
  // The lockout card loads late, and moves the checklist.
  await page.getByRole('radiogroup', { name: 'Unit to lock out' }).waitFor();
  await page.getByRole('button', { name: 'Live values' }).scrollIntoViewIfNeeded();
  await expect(checklistHeader).not.toBeInViewport();

  await countButton.click();

  await expect(checklistHeader).toBeInViewport();
});

test('a whole order done offline reaches the server exactly once', async ({
  backend,
  operator,
  openPhone,
}) => {
  test.slow();
  const { station, dispatcher, technician, createOrder } = await createServiceTeam(
    backend,
    operator,
  );
  const request = await operator.api.post('/repair-requests', {
    id: randomUUID(),
    stationId: station.id,
    note: 'Oil on the floor',
    photoKeys: [await uploadPhoto(operator, 30)],
  });
  const order = await createOrder({ type: 'repair', requestId: request.id });
  let photoDownload;
  const page = await openPhone({
    account: technician,
    position,
    beforeLoad: async page => void (photoDownload = page.waitForResponse(/\/photos\//)),
  });
  await (await photoDownload).finished();
  await goOffline(page);

  await openOrder(page);
  await pressButton(page, 'Start trip');
  await pressButton(page, 'Arrive');
  await answerChecks(page, order.checklist, { failedItem: 'cooling_water' });
  await pressButton(page, 'Add readings');
  await page.getByRole('textbox', { name: 'Bearing' }).fill('72,5');
  await pressButton(page, 'Save');
  await pressButton(page, 'Add photo');
  await pressButton(page, 'Take a photo');
  await expect(page.getByText('The camera isn’t available')).toBeVisible();
  await choosePhotos(page, [await createPhoto(100), await createPhoto(200)]);
  await pressButton(page, 'Complete');
  await page.getByRole('textbox', { name: 'Note' }).fill('Replaced the seal');

  await restartOffline(page);
  await openOrder(page);
  await expect(page.getByRole('button', { name: 'Photo 1 of 1' }).locator('img')).toBeAttached();
  await expect(page.getByRole('button', { name: 'Photo 2 of 2' }).locator('img')).toBeAttached();
  await pressButton(page, 'Complete');
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Replaced the seal');
  await pressButton(page, 'Complete order');

  await restartOffline(page);
  await expect(page.getByText('13 updates will send when you reconnect.')).toBeVisible();
  expect(await dispatcher.api.get(`/work-orders/${order.id}`)).toMatchObject({
    status: 'assigned',
  });

  // The server receives the first upload and the completion twice, because their responses are lost.
  const lossPatterns = [/^PUT/, /"complete"/];
  await page.route(/\/api\/(photos\/|work-orders\/.*\/updates)/, async route => {
    const summary = `${route.request().method()} ${route.request().postData()}`;
    if (!lossPatterns[0]?.test(summary)) return route.fallback();
    lossPatterns.shift();
    await route.fetch();
    await route.abort();
  });
  await goOnline(page);

  await expect(page.getByText('Not sent yet')).toBeHidden({ timeout: 30_000 });
  expect(lossPatterns).toEqual([]);
  const saved = await dispatcher.api.get(`/work-orders/${order.id}`);
  expect(saved).toMatchObject({
    status: 'completed',
    arriveLat: position.lat,
    notes: 'Replaced the seal',
    readings: [{ code: 'bearing_temperature_c', value: 72.5 }],
    checklist: order.checklist.map(({ item }) => ({ item, ok: item !== 'cooling_water' })),
    photoKeys: [expect.any(String), expect.any(String)],
  });
  const { timeline } = await operator.api.get(`/repair-requests/${request.id}`);
  const steps = ['en_route', 'on_site', 'completed'];
  expect(timeline.map(entry => entry.type).filter(type => steps.includes(type))).toEqual(steps);
  const { items } = await operator.api.get('/repair-requests');
  expect(items.map(item => item.id).sort()).toEqual([request.id, saved.followUpRequestId].sort());
});

test('work on an order that was cancelled meanwhile is kept and flagged', async ({
  backend,
  operator,
  openPhone,
}) => {
  const { dispatcher, technician, createOrder } = await createServiceTeam(backend, operator);
  const order = await createOrder();
  const page = await openPhone({ account: technician });
  await openOrder(page);
  await goOffline(page);
  await pressButton(page, 'Arrive');
  await expect(page.getByText('Recorded without GPS')).toBeVisible();
  await answerChecks(page, order.checklist.slice(0, 1));

  await dispatcher.api.post(`/work-orders/${order.id}/cancel`, {});
  await goOnline(page);

  await expect(page.getByText('Work received after the cancellation')).toBeVisible();
  await expect(page.getByLabel('Unit isolated and locked: OK')).toBeVisible();
  expect((await dispatcher.api.get(`/work-orders/${order.id}`)).flaggedWork).toMatchObject([
    { flag: 'cancelled', arrivedAt: expect.any(String), arriveLat: null },
  ]);
});

test('a file that is no image is refused with a reason, and can be discarded', async ({
  backend,
  operator,
  openPhone,
}) => {
  const { dispatcher, technician, createOrder } = await createServiceTeam(backend, operator);
  const order = await createOrder();
  const page = await openPhone({ account: technician });
  await openOrder(page);
  await pressButton(page, 'Arrive');
  await pressButton(page, 'Add photo');
  await choosePhotos(page, [Buffer.from('not an image'), await createPhoto()]);

  await page.getByRole('alert').getByRole('button', { name: 'View' }).click();
  await expect(page.getByText(/JPEG/)).toBeVisible();
  await expect(page.getByText('On hold')).toBeVisible();
  await pressButton(page, 'Discard');
  await pressButton(page, 'Discard for good');

  await expect(page.getByText('Everything has been sent.')).toBeVisible();
  expect((await dispatcher.api.get(`/work-orders/${order.id}`)).photoKeys).toHaveLength(1);
});

test('a lock placed from an order can be released after the order is complete', async ({
  backend,
  operator,
  openPhone,
}) => {
  const { station, technician, createOrder } = await createServiceTeam(backend, operator);
  const order = await createOrder({ type: 'patrol' });
  const page = await openPhone({ account: technician });
  const countLocks = async () =>
    (await operator.api.get(`/stations/${station.id}`)).units.map(unit => unit.lockouts.length);
  await openOrder(page);
  await pressButton(page, 'Arrive');

  await page.getByRole('radio', { name: 'Unit 2' }).click();
  await pressButton(page, 'Lock out');
  await pressButton(page, 'Lock out unit');
  await expect(page.getByText('Active', { exact: true })).toBeVisible();
  expect(await countLocks()).toEqual([0, 1]);

  await answerChecks(page, order.checklist);
  await pressButton(page, 'Complete');
  await expect(page.getByText('You still have a lock at this station.')).toBeVisible();
  await pressButton(page, 'Complete order');
  await page.getByRole('button', { name: /^Release/ }).click();
  await pressButton(page, 'Release lock');
  await expect.poll(countLocks).toEqual([0, 0]);
});

test("a new order's notification opens it", async ({ backend, operator, openPhone }) => {
  const { technician, createOrder } = await createServiceTeam(backend, operator);
  const page = await openPhone({ account: technician, keepsNotifications: true });
  await page.getByText('No orders assigned').waitFor();

  await createOrder();
  await tapNotification(page, 'New inspection order');

  await expect(page.getByRole('button', { name: 'Start trip' })).toBeVisible();
});

test("a reassignment's notification leads back to the order list", async ({
  backend,
  operator,
  openPhone,
}) => {
  const { dispatcher, technician, createOrder } = await createServiceTeam(backend, operator);
  const { userId: technicianId } = await backend.createAccount({ role: 'technician' });
  const order = await createOrder();
  const page = await openPhone({ account: technician, keepsNotifications: true });
  await page.getByText('Due today', { exact: true }).waitFor();

  await dispatcher.api.patch(`/work-orders/${order.id}`, { technicianId });
  await tapNotification(page, 'went to another technician');
  await pressButton(page, 'Show my orders');

  await expect(page.getByText('No orders assigned')).toBeVisible();
});
