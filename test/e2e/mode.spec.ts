import { expect, test as baseTest } from './harness/fixtures';
import { getButton } from './harness/unitDetail';

const COMMAND_TIMEOUT = { timeout: 45_000 };

const test = baseTest.extend({
  openMode: ({ backend, operator, openPhone }, use) =>
    use(async (switches = {}, plant = {}) => {
      const station = await backend.createStation(operator, { plant });
      await backend.setSwitches(station.gatewaySerial, switches);
      const page = await openPhone({ account: operator });
      await page.getByRole('button', { name: station.name }).click();
      await getButton(page, 'Mode').click();
      const getStation = () => operator.api.get(`/stations/${station.id}`);
      const listOutputs = async () => (await getStation()).units.map(({ kw }) => kw);
      return { page, station, getStation, listOutputs };
    }),
});

async function enterTarget(page, targetKw) {
  await page.getByRole('radio', { name: 'Coordinated' }).click();
  await page.getByRole('textbox', { name: 'Station target' }).fill(targetKw);
}

async function applyMode(page) {
  await getButton(page, 'Apply').click();
  await getButton(page, 'Apply now').click();
}

/** Presses a unit's handle until its row grows, because an earlier move would cancel the drag. */
async function startDrag(page, unitKey) {
  const handle = page.getByTestId(`drag-handle-${unitKey}`);
  await handle.hover();
  const box = await handle.boundingBox();
  await page.mouse.down();
  await expect.poll(async () => (await handle.boundingBox()).width).toBeGreaterThan(box.width);
  return box;
}

test('acceptance 12: a target of 800 kW is rejected with a 500 kW maximum', async ({
  openMode,
}) => {
  const { page, getStation } = await openMode({ units: { u2: { tripped: true } } });
  await enterTarget(page, '800');
  await expect(page.getByText('up to 500 kW')).toBeVisible();
  await getButton(page, 'Apply').click();

  await expect(page.getByText('The most these units can deliver now is 500 kW.')).toBeVisible();
  await expect(getButton(page, 'Apply now')).toBeHidden();
  await expect(page.getByRole('textbox', { name: 'Station target' })).toHaveValue('800');
  expect(await getStation()).toMatchObject({ mode: 'manual' });
});

test('a dragged order is previewed, saved and carried out', async ({ openMode }) => {
  const { page, listOutputs } = await openMode();
  await enterTarget(page, '800');
  await expect(page.getByLabel('2. Unit 2, 60 % of rated')).toBeVisible();

  const firstHandle = page.getByTestId('drag-handle-u1');
  const { x, y, width, height } = await startDrag(page, 'u2');
  const { y: firstY } = await firstHandle.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2 - 80, { steps: 12 });
  await expect
    .poll(async () => (await firstHandle.boundingBox()).y)
    .toBeGreaterThan(firstY + height);
  await page.mouse.up();
  await expect(page.getByLabel('1. Unit 2, Full output')).toBeVisible();

  await applyMode(page);
  await expect(page.getByRole('button', { name: 'Holding the 800 kW target' })).toBeVisible();
  await expect.poll(listOutputs, COMMAND_TIMEOUT).toEqual([300, 500]);
});

test('the list of 16 units scrolls while a unit is held at its edge', async ({ openMode }) => {
  const { page } = await openMode({}, { units: Array(16).fill({}) });
  await enterTarget(page, '400');
  const handle = await startDrag(page, 'u1');
  const footer = await getButton(page, 'Apply').boundingBox();
  await page.mouse.move(handle.x + handle.width / 2, footer.y, { steps: 12 });
  await expect(page.getByTestId('drag-handle-u16')).toBeInViewport();
  await page.mouse.up();
  await expect(page.getByLabel(/^1\d\. Unit 1,/)).toBeVisible();
});

test('the order changes without dragging, and an unavailable mode says why', async ({
  openMode,
}) => {
  const { page } = await openMode();
  await expect(page.getByRole('radio', { name: 'Needs storage' })).toBeDisabled();
  await enterTarget(page, '400');
  await getButton(page, 'Move Unit 2 up').click();
  await expect(page.getByLabel('1. Unit 2, 80 % of rated')).toBeVisible();
  await expect(page.getByLabel('2. Unit 1, Stays stopped')).toBeVisible();
});

test('a command takes the unit out of the mode until Resume', async ({ openMode }) => {
  const { page, listOutputs } = await openMode();
  await enterTarget(page, '400');
  await applyMode(page);
  await expect.poll(listOutputs, COMMAND_TIMEOUT).toEqual([400, 0]);

  await page.getByRole('button', { name: 'Unit 1, ' }).click();
  await getButton(page, 'Stop').click();
  await expect(page.getByText('This takes the unit out of “Coordinated”')).toBeVisible();
  await getButton(page, 'Stop unit').click();
  await expect.poll(listOutputs, COMMAND_TIMEOUT).toEqual([0, 400]);
  await getButton(page, 'Close').last().click();

  await expect(page.getByText('Left out of the mode')).toBeVisible();
  await getButton(page, 'Resume').click();
  await getButton(page, 'Resume unit').click();
  await expect(page.getByText('Left out of the mode')).toBeHidden();
  await expect.poll(listOutputs, COMMAND_TIMEOUT).toEqual([400, 0]);
});
