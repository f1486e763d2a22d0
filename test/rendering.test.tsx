// The counts of the app's benchmark that do not depend on timing.
import '@shopify/flash-list/jestSetup';
import { focusManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AlarmsScreen } from '../src/screens/alarms/AlarmsScreen';
import { DashboardScreen } from '../src/screens/dashboard/DashboardScreen';
import { StationListScreen } from '../src/screens/stations/StationListScreen';
import { createArray, createFleetStation, getSubscribedIds } from './benchmark/fleet';
import { createEvent } from './eventFactory';
import { createPage, createUnitUpdate } from './factories';
import { renderScreen } from './testApp';

const MAX_MOUNTED_ROW_COUNT = 30;

/** A render gives the host element a new props object. */
const getHostProps = label => screen.getByLabelText(label).props;

async function renderStationList(stationCount) {
  const routes = {
    'GET /stations': createPage(createArray(stationCount, index => createFleetStation(index))),
  };
  const app = await renderScreen(StationListScreen, { routes });
  await screen.findByText('Station 1');
  return app;
}

test('an update of one unit does not re-render the tile of another', async () => {
  const routes = { 'GET /stations/station-0': createFleetStation(0) };
  const params = { stationId: 'station-0' };
  const { server } = await renderScreen(DashboardScreen, { routes, params });
  await screen.findByText('Unit 1');
  const [changedProps, otherProps] = [/^Unit 0/, /^Unit 1/].map(getHostProps);

  const station = createFleetStation(0);
  station.units[0].kw = 455;
  station.units[1].todayKwh += 1;
  server.publishMessage(createUnitUpdate(station));
  await screen.findByText('455');

  expect(getHostProps(/^Unit 0/) === changedProps).toBe(false);
  expect(getHostProps(/^Unit 1/) === otherProps).toBe(true);
});

test('an update of one station does not re-render the card of another', async () => {
  const { server } = await renderStationList(2);
  const [changedProps, otherProps] = [/^Station 0\./, /^Station 1\./].map(getHostProps);

  server.publishMessage(createUnitUpdate({ ...createFleetStation(0), totalKw: 455 }));
  await screen.findByText('455');

  expect(getHostProps(/^Station 0\./) === changedProps).toBe(false);
  expect(getHostProps(/^Station 1\./) === otherProps).toBe(true);
});

test('200 stations mount a bounded number of rows', async () => {
  await renderStationList(200);
  expect(screen.getAllByText(/^Station \d+$/).length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('a long list subscribes to its visible stations, also after a search', async () => {
  const { server } = await renderStationList(200);
  await waitFor(() => expect(getSubscribedIds(server)).toContain('station-0'));
  expect(getSubscribedIds(server).length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);

  const matches = createArray(100, index => createFleetStation(100 + index));
  server.routes['GET /stations'] = createPage(matches);
  fireEvent.changeText(screen.getByLabelText('Search stations'), 'Station 1');

  await waitFor(() => expect(getSubscribedIds(server)).toContain('station-100'));
});

test('10,000 events mount a bounded number of rows', async () => {
  const events = createArray(10_000, index => createEvent({ id: `event-${index}` }));
  await renderScreen(AlarmsScreen, { routes: { 'GET /events': createPage(events) } });
  const rows = await screen.findAllByLabelText(/^Critical, /);
  expect(rows.length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('a cold start shows the cached stations while every request is pending', async () => {
  const { server, platform, stopServices } = await renderStationList(2);
  focusManager.setFocused(false);
  screen.unmount();
  stopServices();
  focusManager.setFocused(true);
  server.routes['GET /me'] = server.routes['GET /stations'] = () => new Promise(() => {});

  await renderScreen(StationListScreen, { user: null, services: platform });

  expect(await screen.findByText('Station 1')).toBeOnTheScreen();
});
