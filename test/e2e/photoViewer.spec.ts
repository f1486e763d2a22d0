import type { Page } from '@playwright/test';
import { expect, test } from './harness/fixtures';
import { choosePhotos, createPhoto, createServiceTeam, pressButton } from './orderSteps';

/** Opens a new photo of an order in the viewer. */
async function openViewer({ backend, operator, openPhone }) {
  const { station, technician, createOrder } = await createServiceTeam(backend, operator);
  await createOrder();
  const page: Page = await openPhone({ account: technician, contextOptions: { hasTouch: true } });
  await page.getByText(station.name).click();
  await pressButton(page, 'Arrive');
  await pressButton(page, 'Add photo');
  await choosePhotos(page, [await createPhoto()]);
  await pressButton(page, 'Photo 1 of 1');
  const photo = page.getByRole('dialog').getByLabel('Photo 1 of 1');
  await photo.locator('img').waitFor({ state: 'attached' });
  await expect.poll(async () => (await photo.boundingBox()).width).toBeCloseTo(390);
  return { page, getBox: () => photo.boundingBox() };
}

/** Moves one finger for each x coordinate of `from` to that of `to`. */
async function moveFingers(page: Page, from: number[], to: number[]) {
  const STEP_COUNT = 10;
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: from.map((x, id) => ({ id, x: x + ((to[id] - x) * step) / STEP_COUNT, y: 400 })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a pinch magnifies the photo, and the button fits it again', async ({
  backend,
  operator,
  openPhone,
}) => {
  const { page, getBox } = await openViewer({ backend, operator, openPhone });
  await moveFingers(page, [170, 220], [70, 320]);
  await expect.poll(async () => (await getBox()).width).toBeGreaterThan(780);

  await pressButton(page, 'Zoom out');
  await expect.poll(async () => (await getBox()).width).toBeCloseTo(390);
});

test('a drag moves a magnified photo', async ({ backend, operator, openPhone }) => {
  const { page, getBox } = await openViewer({ backend, operator, openPhone });
  await pressButton(page, 'Zoom in');
  await expect.poll(async () => (await getBox()).x).toBeCloseTo(-390);

  await moveFingers(page, [100], [300]);
  await expect.poll(async () => (await getBox()).x).toBeGreaterThan(-290);
});
