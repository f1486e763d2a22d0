import { act, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createPage, createStation, createUnitUpdate } from '../../test/factories';
import { createProblem } from '../../test/fakeServer';
import { renderScreen } from '../../test/testApp';
import { useAuthenticationStore } from '../store/authentication';
import { useStation, useStations } from './stations';

function StationProbe() {
  const station = useStation('station-1').data;
  return <Text>{station && `${station.name}: ${station.totalKw}`}</Text>;
}

function ListProbe() {
  return <Text>{useStations().data?.map(station => station.totalKw)}</Text>;
}

const createStationAt = (second, overrides) =>
  createStation({ serverTime: `2026-06-01T00:00:0${second}.000Z`, ...overrides });

async function renderStation() {
  const routes = { 'GET /stations/station-1': createStationAt(1, { totalKw: 100 }) };
  const app = await renderScreen(StationProbe, { routes });
  await screen.findByText('Stone Creek: 100');
  return app;
}

test('an older response does not overwrite a newer live value', async () => {
  const { server } = await renderStation();
  server.publishMessage(createUnitUpdate(createStationAt(5, { totalKw: 500 })));
  await screen.findByText('Stone Creek: 500');
  server.routes['GET /stations/station-1'] = createStationAt(3, { name: 'Renamed', totalKw: 300 });
  server.publishMessage({ type: 'resource.changed', resource: 'station', stationId: 'station-1' });
  expect(await screen.findByText('Renamed: 500')).toBeOnTheScreen();
});

test('a live update changes the list', async () => {
  const routes = { 'GET /stations': createPage([createStationAt(1, { totalKw: 100 })]) };
  const { server } = await renderScreen(ListProbe, { routes });
  await screen.findByText('100');
  server.publishMessage(createUnitUpdate(createStationAt(2, { totalKw: 200 })));
  expect(await screen.findByText('200')).toBeOnTheScreen();
});

test('subscribes again and refetches after a reconnect', async () => {
  const { server } = await renderStation();
  server.routes['GET /stations/station-1'] = createStationAt(2, { totalKw: 200 });
  server.closeSockets(1001);
  await screen.findByText('Stone Creek: 200');
  const isRelevant = ({ type }) => type === 'authenticate' || type === 'subscribe';
  await waitFor(() =>
    expect(server.messages.filter(isRelevant).slice(-2)).toEqual([
      { type: 'authenticate', token: 'test-token' },
      { type: 'subscribe', stationIds: ['station-1'] },
    ]),
  );
});

test('signs out when the server closes the socket of a revoked token', async () => {
  const { server } = await renderStation();
  server.routes['GET /me'] = createProblem(401, 'unauthorized');
  await act(() => server.closeSockets(4401));
  await waitFor(() => expect(useAuthenticationStore.getState().session).toBeNull());
});
