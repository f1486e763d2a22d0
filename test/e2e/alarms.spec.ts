import { chooseFromSheet, openRules, waitForAlarmCounts } from './alarmSteps';
import { raiseAlarm } from './dispatchSteps';
import { expect, test } from './harness/fixtures';
import { getButton } from './harness/unitDetail';

const PLANT = { units: [{ running: true }, { running: true }] };

test('check 8: a rule of temp > 70 for 10 s lists and pushes a critical event', async ({
  backend,
  operator,
  openPhone,
}) => {
  const station = await backend.createStation(operator, { plant: PLANT });
  const page = await openPhone({ account: operator, keepsNotifications: true });
  await openRules(page, station.name);
  await getButton(page, 'Add rule').click();
  await page.getByRole('textbox', { name: 'Limit' }).fill('70');
  await page.getByRole('radio', { name: 'Critical' }).click();
  await getButton(page, 'Save').click();
  await expect(
    page.getByRole('button', { name: 'the temperature of any unit stays above 70 °C for 10 s' }),
  ).toBeVisible();
  await getButton(page, 'Back').click();

  await backend.setSwitches(station.gatewaySerial, { units: { u2: { tempC: 75 } } });
  await expect(page.getByTestId('notification')).toContainText('75', { timeout: 25_000 });
  const card = page.getByRole('button', {
    name: 'Critical, Unit 2 is running hot, 75 °C for 10 s, limit 70 °C',
  });
  await card.click();
  await expect(page.getByRole('heading', { name: 'Likely cause' })).toBeVisible();
  await getButton(page, 'Acknowledge').click();
  await expect(page.getByText(/^Acknowledged by/)).toBeVisible();

  await backend.setSwitches(station.gatewaySerial, { units: { u2: { tempC: 60 } } });
  await expect(page.getByText(/^Cleared after/)).toBeVisible({ timeout: 15_000 });
});

test('the Alarms tab counts, filters and acknowledges', async ({
  backend,
  operator,
  openPhone,
}) => {
  const station = await backend.createStation(operator, { plant: PLANT });
  const rule = { metric: 'temp', op: 'gt', threshold: 0, durationS: 0, level: 'info' };
  await operator.api.post(`/stations/${station.id}/alarm-rules`, rule);
  await backend.setSwitches(station.gatewaySerial, { levelM: station.levelMax - 0.2 });
  const page = await openPhone({ account: operator });
  await page.getByRole('tab', { name: 'Alarms, 1 warning, 2 info' }).click();
  await getButton(page, 'Acknowledge: Water is close to the maximum').click();
  await expect(page.getByText('Acknowledged')).toBeVisible();

  await getButton(page, 'Filter').click();
  await page.getByRole('radio', { name: 'Unit 2' }).click();
  await getButton(page, 'Done').click();
  await expect(page.getByRole('button', { name: /^(Info|Warning),/ })).toHaveText([
    /Unit 2 is running hot/,
  ]);
});

test('a rule from a template is edited and deleted', async ({ backend, operator, openPhone }) => {
  const station = await backend.createStation(operator);
  const page = await openPhone({ account: operator });
  await openRules(page, station.name);
  await page.getByRole('button', { name: 'Unit running hot' }).click();
  await getButton(page, 'Save').click();

  await page.getByRole('button', { name: 'above 70 °C' }).click();
  await page.getByRole('textbox', { name: 'Limit' }).fill('1,2.3');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Enter a number, such as 102.5.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Limit' }).fill('72,5');
  await getButton(page, 'Save').click();

  await page.getByRole('button', { name: 'above 72.5 °C' }).click();
  await getButton(page, 'Delete rule').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete rule' }).click();
  await expect(page.getByRole('heading', { name: 'No rules yet' })).toBeVisible();
});

test("saves a rule on one unit's energy", async ({ backend, operator, openPhone }) => {
  const station = await backend.createStation(operator);
  const page = await openPhone({ account: operator });
  await openRules(page, station.name);
  await getButton(page, 'Add rule').click();
  await chooseFromSheet(page, 'Reading', 'Energy in 24 h');
  await chooseFromSheet(page, 'Applies to', 'Unit 2');
  await page.getByRole('radio', { name: 'Below' }).click();
  await page.getByRole('textbox', { name: 'Limit' }).fill('1,250');
  await getButton(page, 'Save').click();

  await expect(
    page.getByRole('button', { name: 'from Unit 2 in the last 24 hours falls below 1,250 kWh' }),
  ).toBeVisible();
  expect((await operator.api.get(`/stations/${station.id}/alarm-rules`)).items).toMatchObject([
    { metric: 'kwh', op: 'lt', threshold: 1250, durationS: 0, unitId: station.units[1].id },
  ]);
});

test('lists a critical alarm above a newer warning', async ({ backend, operator, openPhone }) => {
  const station = await backend.createStation(operator, { plant: PLANT });
  await raiseAlarm(backend, operator, station);
  await backend.setSwitches(station.gatewaySerial, { levelM: station.levelMax - 0.2 });
  await waitForAlarmCounts(operator, { warningCount: 1 });
  const page = await openPhone({ account: operator });
  await page.getByRole('tab', { name: 'Alarms' }).click();
  await expect(page.getByRole('button', { name: /^(Critical|Warning),/ })).toHaveText([
    /is running hot/,
    /close to the maximum/,
  ]);
});

test('an alarm links to its unit, station, weather and rules', async ({
  backend,
  operator,
  openPhone,
}) => {
  const station = await backend.createStation(operator, { plant: PLANT });
  await raiseAlarm(backend, operator, station);
  await backend.setSwitches(station.gatewaySerial, { levelM: station.levelMax - 0.2 });
  const page = await openPhone({ account: operator });
  const goBack = () => getButton(page, 'Back').click();
  async function followLink(name, expectedHeading) {
    await getButton(page, name).click();
    await expect(page.getByRole('heading', { name: expectedHeading, exact: true })).toBeVisible();
    await goBack();
  }

  await page.getByRole('tab', { name: 'Alarms' }).click();
  await page.getByRole('button', { name: 'Critical, Unit 2 is running hot' }).click();
  await followLink('Open Unit 2', 'Unit 2');
  await followLink('Open station', station.name);
  await followLink('Alarm rules', 'Alarm rules');
  await goBack();
  await page.getByRole('button', { name: 'Warning, Water is close to the maximum' }).click();
  await followLink('Weather & water', 'Weather & water');
});
