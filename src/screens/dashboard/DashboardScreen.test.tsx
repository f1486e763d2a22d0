import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createPage,
  createStation,
  createUnit,
  createUnitUpdate,
  createUser,
} from '../../../test/factories';
import { createProblem } from '../../../test/fakeServer';
import { renderScreen } from '../../../test/testApp';
import { invalidateStation } from '../../api/stationCache';
import { useConnectionStore } from '../../store/connection';
import { DashboardScreen } from './DashboardScreen';

const createOldStation = overrides =>
  createStation({ createdAt: '2020-01-01T00:00:00Z', ...overrides });

const createRoutes = station => ({
  'GET /stations/station-1': station,
  'GET /stations/station-1/daily-generation': createPage([]),
});

async function renderDashboard(station = createOldStation(), options = {}) {
  const app = await renderScreen(DashboardScreen, {
    params: { stationId: station.id },
    routes: createRoutes(station),
    ...options,
  });
  await screen.findByLabelText(/^Generation in the last 7 days/);
  fireEvent(screen.getByTestId('plant-schematic'), 'layout', {
    nativeEvent: { layout: { width: 300 } },
  });
  return app;
}

test('an offline station stops the flow animation and says so', async () => {
  const { server } = await renderDashboard();
  expect(screen.getAllByTestId('flow-line')).toHaveLength(2);
  server.publishMessage(createUnitUpdate(createStation({ online: false })));
  await screen.findByText('This station is offline');
  expect(screen.queryByTestId('flow-line')).toBeNull();
});

test('an offline phone keeps the values and does not report the station as offline', async () => {
  await renderDashboard();
  act(() => useConnectionStore.setState({ status: 'disconnected' }));
  expect(screen.getByText(/^No connection\. Showing data from/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Last known output: 310 kilowatts')).toBeOnTheScreen();
  expect(screen.queryByText('This station is offline')).toBeNull();
  expect(screen.queryByTestId('flow-line')).toBeNull();
});

test('a missing reading is not reported as zero', async () => {
  await renderDashboard(createOldStation({ units: [createUnit({ tempC: null })] }));
  expect(
    screen.getByRole('button', { name: /^Unit 1, Running.*temperature no value/ }),
  ).toBeOnTheScreen();
});

test.each([
  [createUser(), 1],
  [createUser({ id: 'user-2', role: 'dispatcher' }), 0],
])('only the owner can edit (%#)', async (user, expectedCount) => {
  await renderDashboard(createOldStation(), { user });
  expect(screen.queryAllByRole('button', { name: 'Edit station' })).toHaveLength(expectedCount);
});

test('cached values disappear once the station is no longer readable', async () => {
  const { server } = await renderDashboard();
  server.routes['GET /stations/station-1'] = createProblem(404, 'not_found');
  await act(() => invalidateStation('station-1'));
  await screen.findByText('Couldn’t load this');
  expect(screen.queryByText('Unit 1')).toBeNull();
});

test('a station on its first day explains the missing chart', async () => {
  await renderScreen(DashboardScreen, {
    params: { stationId: 'station-1' },
    routes: createRoutes(
      createStation({ createdAt: '2026-06-01T04:00:00Z', localDate: '2026-06-01' }),
    ),
  });
  expect(await screen.findByText('Your daily chart starts tomorrow')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Generation in the last 7 days/)).toBeNull();
});
