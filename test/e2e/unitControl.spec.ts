import type { Page } from '@playwright/test';
import { expect, test as baseTest } from './harness/fixtures';
import { goOffline, goOnline } from './harness/network';
import { getButton, openUnitDetail } from './harness/unitDetail';

const test = baseTest.extend({
  openUnit: ({ backend, operator, openPhone }, use) =>
    use(async ({ running, beforeLoad }) => {
      const plant = { units: [{ name: 'Unit 1', running }] };
      const station = await backend.createStation(operator, { plant });
      const page = await openPhone({ account: operator, beforeLoad });
      await openUnitDetail(page, station.name, 'Unit 1');
      const listCommands = async () =>
        (await operator.api.get(`/units/${station.units[0].id}/commands`)).items;
      return { page, serial: station.gatewaySerial, listCommands };
    }),
});

const getVisibleText = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

async function expectControlsDisabled(page: Page) {
  for (const name of ['Start', 'Stop', 'Set output']) {
    await expect(getButton(page, name)).toBeDisabled();
  }
}

test('acceptance 4: Start finishes within 30 s and the unit runs', async ({ openUnit }) => {
  const { page, listCommands } = await openUnit({ running: false });
  await getButton(page, 'Start').click();
  await getButton(page, 'Start unit').click();

  await expect(page.getByText('Command submitted')).toBeVisible();
  await expect(page.getByText('Unit 1 is running')).toBeVisible({ timeout: 30_000 });
  await getButton(page, 'Close').last().click();
  await expect(getVisibleText(page, 'Running')).toBeVisible();
  expect(await listCommands()).toMatchObject([{ action: 'start', status: 'done' }]);
});

test('acceptance 5: a station silent for 60 s disables the controls', async ({
  backend,
  openUnit,
}) => {
  const { page, serial } = await openUnit({ running: true });
  await expect(getButton(page, 'Stop')).toBeEnabled();
  await backend.setSwitches(serial, { linkUp: false });

  await expect(getVisibleText(page, 'Station offline')).toBeVisible({ timeout: 70_000 });
  await expect(getVisibleText(page, /^Last seen .*\d\d:\d\d/)).toBeVisible();
  await expectControlsDisabled(page);
});

test('acceptance 6: Stop without an ack times out after 30 s', async ({ backend, openUnit }) => {
  const { page, serial, listCommands } = await openUnit({ running: true });
  await backend.setSwitches(serial, { commandResponse: 'silent' });
  await getButton(page, 'Stop').click();
  await getButton(page, 'Stop unit').click();

  await expect(page.getByText('Waiting for the station')).toBeVisible();
  await expect(page.getByText('Unit 1: outcome unknown')).toBeVisible({ timeout: 40_000 });
  const [{ status, createdAt, finishedAt }] = await listCommands();
  expect(status).toBe('timeout');
  expect(Date.parse(finishedAt) - Date.parse(createdAt)).toBeGreaterThanOrEqual(30_000);
});

test('a silently dead socket disables the controls until it reconnects', async ({ openUnit }) => {
  let isForwarding = true;
  const beforeLoad = (page: Page) =>
    page.routeWebSocket(/realtime$/, socket =>
      socket.connectToServer().onMessage(message => isForwarding && socket.send(message)),
    );
  const { page } = await openUnit({ running: true, beforeLoad });
  await expect(getButton(page, 'Stop')).toBeEnabled();

  isForwarding = false;
  await expect(getVisibleText(page, 'This phone is offline')).toBeVisible({ timeout: 25_000 });
  await expectControlsDisabled(page);

  isForwarding = true;
  await expect(getButton(page, 'Stop')).toBeEnabled({ timeout: 25_000 });
});

test('a Start confirmed without a connection is never sent later', async ({ openUnit }) => {
  const { page, listCommands } = await openUnit({ running: false });
  await getButton(page, 'Start').click();
  // The phone has not noticed the outage yet when the user confirms.
  await page.route('**/commands', route => route.abort('internetdisconnected'), { times: 1 });
  await getButton(page, 'Start unit').click();
  await expect(page.getByText(/It won’t be sent again/)).toBeVisible();

  await goOffline(page);
  await expect(getButton(page, 'Start unit')).toBeDisabled();
  await goOnline(page);
  await expect(getButton(page, 'Start unit')).toBeEnabled();
  expect(await listCommands()).toEqual([]);
});
