import { randomUUID } from 'node:crypto';
import { openCard, tapNotification } from '../dispatchSteps';
import { goOffline, goOnline } from '../harness/network';
import { reloadWithoutCache } from '../harness/queryStates';
import { defineScene } from '../harness/scenes';
import { LONG_STATION_NAME } from '../longNames';
import {
  answerChecks,
  choosePhotos,
  createPhoto,
  createServiceTeam,
  getStationDate,
  pressButton,
  uploadPhoto,
} from '../orderSteps';

defineScene('repair', async ({ backend, operator, openPhone, t, capture, captureStates }) => {
  const { station, technician, createOrder } = await createServiceTeam(backend, operator, {
    name: LONG_STATION_NAME,
  });
  const request = await operator.api.post('/repair-requests', {
    id: randomUUID(),
    stationId: station.id,
    unitId: station.units[1].id,
    note: 'Oil on the floor below the bearing since this morning.',
    photoKeys: [await uploadPhoto(operator, 30), await uploadPhoto(operator, 210)],
  });
  const order = await createOrder({
    type: 'repair',
    requestId: request.id,
    diagnosis: 'Bearing is 11 °C above normal for this load. Check oil level and cooling water.',
  });
  await createOrder({ type: 'patrol', dueDate: getStationDate(-2) });
  await createOrder({ dueDate: getStationDate(5) });
  const page = await openPhone({ account: technician, position: { lat: 27.99, lon: 119.64 } });
  await captureStates(page, 'list', {
    path: /work-orders$/,
    open: () => reloadWithoutCache(page),
    largeText: true,
  });

  await page.getByText(request.note).click();
  await capture(page, 'assigned', { largeText: true });

  await goOffline(page);
  await pressButton(page, t('orders.arrive'));
  await capture(page, 'arrived', { largeText: true });
  await answerChecks(page, order.checklist.slice(0, 3), { failedItem: 'bearing_oil', t });
  await pressButton(page, t('orders.addReadings'));
  await page.getByRole('textbox').nth(0).fill('72.5');
  await page.getByRole('textbox').nth(2).fill('1.8');
  await capture(page, 'readings');
  await pressButton(page, t('common.save'));
  await pressButton(page, t('photos.add'));
  await choosePhotos(page, [await createPhoto(140)], t);
  await page.getByText(t('orders.checks.vibration')).scrollIntoViewIfNeeded();
  await capture(page, 'on-site', { largeText: true });

  await pressButton(page, t('photos.position', { position: 1, total: 1 }));
  await capture(page, 'photo');
  await page.keyboard.press('Escape');
  await answerChecks(page, order.checklist.slice(3), { t });
  await pressButton(page, t('orders.complete'));
  await page.getByRole('textbox').fill('Replaced the seal and topped up the oil.');
  await capture(page, 'complete');
  await pressButton(page, t('orders.completeConfirm'));
  await pressButton(page, t('common.back'));
  await capture(page, 'list-unsent');
  await page.getByRole('button', { name: t('orders.unsent') }).click();
  await goOnline(page);
  await page.getByText(t('orders.followUpOpened')).waitFor();
  await capture(page, 'done');
});

defineScene('outbox', async ({ backend, operator, openPhone, t, capture }) => {
  const { technician, createOrder } = await createServiceTeam(backend, operator);
  const page = await openPhone({ account: technician });
  await page.getByText(t('orders.emptyTitle')).waitFor();
  await capture(page, 'list-empty');
  await createOrder();
  await page.locator('#root').getByText('Stone Creek').click();
  await pressButton(page, t('orders.arrive'));
  await pressButton(page, t('photos.add'));
  await choosePhotos(page, [Buffer.from('not an image'), await createPhoto()], t);
  await page.getByRole('alert').getByRole('button').click();
  await capture(page, 'outbox');
});

defineScene('order detail', async ({ backend, operator, openPhone, t, capture, captureStates }) => {
  const { dispatcher, technician, createOrder } = await createServiceTeam(backend, operator, {
    name: LONG_STATION_NAME,
  });
  const page = await openPhone({ account: technician, keepsNotifications: true });
  await page.getByText(t('orders.emptyTitle')).waitFor();
  let order;
  // A notification is the only way to an order that is not saved on the phone yet.
  await captureStates(page, 'detail', {
    path: /^\/work-orders/,
    open: async () => {
      order = await createOrder({ type: 'patrol' });
      await tapNotification(page);
    },
  });

  const { userId: technicianId } = await backend.createAccount({ role: 'technician' });
  await dispatcher.api.patch(`/work-orders/${order.id}`, { technicianId });
  await tapNotification(page);
  await page.getByText(t('orders.unavailable.title')).waitFor();
  await capture(page, 'detail-reassigned');
});

defineScene('cancelled order', async ({ backend, operator, openPhone, t, capture }) => {
  const { dispatcher, technician, createOrder } = await createServiceTeam(backend, operator);
  const order = await createOrder({ type: 'patrol' });
  const page = await openPhone({ account: technician });
  await openCard(page, 'Stone Creek');
  await goOffline(page);
  await pressButton(page, t('orders.arrive'));
  await answerChecks(page, order.checklist.slice(0, 2), { t });
  await dispatcher.api.post(`/work-orders/${order.id}/cancel`, { note: 'The road is closed.' });
  await goOnline(page);
  await page
    .getByRole('status')
    .getByText(t('queue.summary.flagged', { count: 3 }))
    .waitFor();
  await page.getByText(t('orders.flaggedWork.cancelled')).waitFor();
  await capture(page, 'cancelled');
});

defineScene('no organization', async ({ backend, openPhone, t, capture }) => {
  const account = await backend.createAccount({ role: null });
  await account.api.post('/me/registration', { role: 'technician', displayName: 'North crew' });
  const page = await openPhone({ account });
  await page.getByText(t('orders.join.title')).waitFor();
  await capture(page, 'join', { largeText: true });
});
