import { expect, test as baseTest } from './harness/fixtures';
import { getButton } from './harness/unitDetail';
import { openSchedules } from './scheduleSteps';

const MONDAY_START = { action: 'start', time: '06:00', days: [1], enabled: true };
const OTHER_DAYS = ['Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

const test = baseTest.extend({
  openList: ({ backend, operator, openPhone }, use) =>
    use(async schedules => {
      const plant = { units: [{ name: 'Unit 1' }] };
      const station = await backend.createStation(operator, { plant });
      for (const schedule of schedules) {
        await operator.api.post(`/units/${station.units[0].id}/schedules`, schedule);
      }
      const page = await openPhone({ account: operator });
      await openSchedules(page, station.name);
      const listSchedules = async () =>
        (await operator.api.get(`/stations/${station.id}/schedules`)).items;
      return { page, listSchedules };
    }),
});

test('acceptance 7: a second schedule at 06:00 on Monday is rejected', async ({ openList }) => {
  const { page, listSchedules } = await openList([]);
  const fillMonday = async () => {
    await getButton(page, 'Add schedule').click();
    for (const name of OTHER_DAYS) await page.getByRole('checkbox', { name }).click();
  };
  await fillMonday();
  await getButton(page, 'Save').click();
  // The phone is in America/Los_Angeles, where this run is on Sunday afternoon.
  await expect(getButton(page, 'Start Unit 1, 06:00, Monday')).toBeVisible();
  await expect(page.getByText(/^Next: (Today|Tomorrow|Mon .+) 06:00$/)).toBeVisible();

  await fillMonday();
  await page.getByRole('radio', { name: 'Stop' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('clashes with “Start Unit 1” at 06:00 (Monday)')).toBeVisible();
  expect(await listSchedules()).toHaveLength(1);

  await getButton(page, 'Time, 06:00').click();
  await page.locator('input[type=time]').fill('22:15');
  await getButton(page, 'Done').click();
  await expect(page.getByText('clashes with')).toBeHidden();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Stop Unit 1, 22:15, Monday')).toBeVisible();
});

test('a switch that would cause a conflict stays off and says why', async ({ openList }) => {
  const { page } = await openList([
    MONDAY_START,
    { ...MONDAY_START, action: 'stop', enabled: false },
  ]);
  const stopSwitch = page.getByRole('switch', { name: 'Stop Unit 1' });
  await stopSwitch.click();
  await expect(page.getByText('clashes with “Start Unit 1”')).toBeVisible();
  await expect(stopSwitch).not.toBeChecked();
});

test('edits and deletes a schedule', async ({ openList }) => {
  const { page, listSchedules } = await openList([MONDAY_START]);
  await getButton(page, 'Start Unit 1, 06:00, Monday').click();
  await page.getByRole('radio', { name: 'Set output' }).click();
  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await page.getByRole('textbox').fill('120');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Choose at least one day.')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Enter 100 or less.')).toBeVisible();
  await page.getByRole('textbox').fill('８０');
  await getButton(page, 'Save').click();

  await getButton(page, 'Set Unit 1 to 80 %, 06:00, Friday').click();
  await getButton(page, 'Delete schedule').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('No schedules yet')).toBeVisible();
  expect(await listSchedules()).toEqual([]);
});
