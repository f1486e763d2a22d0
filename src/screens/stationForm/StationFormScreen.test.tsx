import { fireEvent, screen } from '@testing-library/react-native';
import { createStation } from '../../../test/factories';
import { createProblem } from '../../../test/fakeServer';
import { renderScreen } from '../../../test/testApp';
import { StationFormScreen } from './StationFormScreen';

const DISCOVERY = {
  gatewaySerial: 'HR12AB34CD56',
  units: [{ key: 'u1', name: 'Francis A', ratedKw: 400 }],
  storage: null,
};

const typeSerial = serial => fireEvent.changeText(screen.getByLabelText('Gateway serial'), serial);

test('hides the discovered units when the serial changes', async () => {
  await renderScreen(StationFormScreen, { routes: { 'POST /stations/discovery': DISCOVERY } });
  typeSerial('hr12ab34cd56');
  expect(await screen.findByText('Francis A')).toBeTruthy();
  expect(screen.getByLabelText('Rated capacity').props.value).toBe('400');

  typeSerial('HR12AB34CD5');
  expect(screen.queryByText('Francis A')).toBeNull();
});

test('suggests the map when no position is available', async () => {
  const location = { getCurrentPosition: async () => ({ status: 'unavailable' }) };
  await renderScreen(StationFormScreen, { services: { location } });
  fireEvent.press(screen.getByText('Use my location'));
  expect(await screen.findByText(/Couldn’t find your location/)).toBeTruthy();
});

test('shows an error instead of the form for a deleted station', async () => {
  const { id } = createStation();
  await renderScreen(StationFormScreen, {
    params: { stationId: id },
    routes: { [`GET /stations/${id}`]: createProblem(404, 'not_found') },
  });
  expect(await screen.findByText(/This no longer exists/)).toBeTruthy();
  expect(screen.queryByLabelText('Station name')).toBeNull();
});

test('accepts the name for deletion with the apostrophe that iOS types', async () => {
  const station = createStation({ name: "Miller's Weir" });
  await renderScreen(StationFormScreen, {
    params: { stationId: station.id },
    routes: { [`GET /stations/${station.id}`]: station },
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Delete station' }));
  fireEvent.changeText(await screen.findByLabelText(/Type .*Miller/), 'Miller’s  Weir');
  expect(screen.queryAllByRole('button', { name: /^Delete/, disabled: true })).toEqual([]);
});
