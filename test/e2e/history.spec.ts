import { readFile } from 'node:fs/promises';
import { test as baseTest, expect } from './harness/fixtures';
import { failRequests, goOffline } from './harness/network';
import { getButton } from './harness/unitDetail';
import { chooseOption, openHistory } from './historySteps';

const test = baseTest.extend({
  page: async ({ backend, operator, openPhone }, use) => {
    const units = ['1号机组', '=1+1'].map(name => ({ name, running: true }));
    const station = await backend.createStation(operator, { plant: { units } });
    const getTodayKwh = async () => (await operator.api.get(`/stations/${station.id}`)).todayKwh;
    await expect
      .poll(async () => Number(await getTodayKwh()), { timeout: 20_000 })
      .toBeGreaterThan(0);
    const page = await openPhone({ account: operator });
    await openHistory(page, station.name);
    await use(page);
  },
});

const getChart = (page, label) => page.getByRole('img', { name: `${label}. Lowest` });

async function downloadCsv(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Share as CSV').click(),
  ]);
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

test('exports the chosen units as CSV with one byte-order mark', async ({ page }) => {
  const { name, text } = await downloadCsv(page);
  expect(name).toMatch(/^Stone-Creek_Energy_Month_\d{4}-\d\d-01\.csv$/);
  expect(text.split('\r\n')[0]).toBe("\uFEFFTime,1号机组 (kWh),'=1+1 (kWh),Day complete");

  await page.getByRole('checkbox', { name: '1号机组' }).click();
  await chooseOption(page, 'Output');
  expect((await downloadCsv(page)).text).toContain('Time,1号机组 (kW),Day complete');

  await failRequests(page, /history\.csv$/);
  await getButton(page, 'Share as CSV').click();
  await expect(page.getByText('Couldn’t share the file.')).toBeVisible();
});

test('moves between periods, and keeps viewed history offline', async ({ page }) => {
  await expect(getChart(page, 'Energy')).toBeVisible();
  await expect(getButton(page, 'Next period')).toBeDisabled();
  await getButton(page, 'Previous period').click();
  await expect(page.getByText('No readings in this period')).toBeVisible();
  await getButton(page, 'Next period').click();
  await chooseOption(page, 'Level');
  await expect(page.getByText('max 104.00 m').last()).toBeVisible();

  await goOffline(page);
  await chooseOption(page, 'Energy');
  await expect(getChart(page, 'Energy')).toBeVisible();
  await expect(page.getByText('No connection. Showing data from').last()).toBeVisible();
  await chooseOption(page, 'Year');
  await expect(page.getByText('Couldn’t load this')).toBeVisible();
});

test('shows water use until the owner adds the head', async ({ page }) => {
  await expect(page.getByText('Water use', { exact: true })).toBeVisible();
  await page.getByText('Add the net head to see efficiency').click();
  await page.getByRole('textbox', { name: 'Net head' }).fill('28');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText(/\d+\s%\sefficiency/).first()).toBeVisible();
});
