import { waitForNextFrame } from './diagnosisSteps';
import { createOrganization, raiseAlarm } from './dispatchSteps';
import { expect, test } from './harness/fixtures';

test('the dispatcher goes from a request to its causes and synchronized charts', async ({
  backend,
  operator,
  openPhone,
}) => {
  const { dispatcher, addStation, createRequest } = await createOrganization(backend, operator);
  const station = await addStation();
  await waitForNextFrame(operator, station);
  const event = await raiseAlarm(backend, operator, station);
  await createRequest(station, { eventId: event.id, kind: 'diagnosis' });
  const page = await openPhone({ account: dispatcher });
  await page.getByRole('button', { name: station.name }).first().click();
  await page.getByRole('button', { name: 'Find the cause' }).click();

  await expect(page.getByText('Faulty temperature sensor or wiring')).toBeVisible();
  await expect(page.getByText('A cooling or bearing problem of this unit')).toBeVisible();
  await expect(page.getByText(/^It was at 75\s°C; Unit 1 was at \d+\s°C/)).toBeVisible();
  await expect(page.getByText('This alarm', { exact: true })).toBeVisible();

  const charts = page.getByRole('img', { name: 'Temperature, Unit 2' });
  await expect(charts).toContainText('Unit 275 °C');
  await page.getByRole('radio', { name: 'Week' }).click();
  await expect(page.getByText('Hourly averages.')).toBeVisible();
  await page.getByRole('radio', { name: 'Close-up' }).click();
  await charts.click({ position: { x: 50, y: 560 } });
  // A touch on the third chart moves the cursor of the first to before the jump.
  await expect(charts).not.toContainText('Unit 275 °C');
});

test('the owner sees the alarm on the unit tile, and that the unit is still learning', async ({
  backend,
  operator,
  openPhone,
}) => {
  const { addStation } = await createOrganization(backend, operator);
  const station = await addStation();
  await raiseAlarm(backend, operator, station, 'info');
  const page = await openPhone({ account: operator });
  await page.getByRole('button', { name: station.name }).click();
  const tile = page.getByRole('button', { name: 'Temperature alarm.' });
  await expect(tile).toContainText('Unit 2');
  await tile.click();
  await expect(page.getByText('0 of 168 running hours')).toBeVisible();
});
