import { randomUUID } from 'node:crypto';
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
  await answerChecks(page, order.checklist.slice(0, 3), { failedItem: 'bearing_oil', t });
  await pressButton(page, t('orders.addReadings'));
  await page.getByRole('textbox').nth(0).fill('72.5');
  await page.getByRole('textbox').nth(2).fill('1.8');
  await capture(page, 'readings');
  await pressButton(page, t('common.save'));
  await pressButton(page, t('photos.add'));
  await choosePhotos(page, [await createPhoto(140)], t);
  const viewport = page.viewportSize()!;
  await page.setViewportSize({ ...viewport, height: 1700 });
  await capture(page, 'on-site', { largeText: true });
  await page.setViewportSize(viewport);

  await pressButton(page, t('photos.position', { position: 1, total: 1 }));
  await capture(page, 'photo');
  await page.keyboard.press('Escape');
  await answerChecks(page, order.checklist.slice(3), { t });
  await pressButton(page, t('orders.complete'));
  await page.getByRole('textbox').fill('Replaced the seal and topped up the oil.');
  await capture(page, 'complete');
  await pressButton(page, t('orders.completeConfirm'));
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
