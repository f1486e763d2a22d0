import { fireEvent, screen } from '@testing-library/react-native';
import { createPage, createStation, createUnitUpdate, createUser } from '../../../test/factories';
import { createProblem } from '../../../test/fakeServer';
import { renderScreen } from '../../../test/testApp';
import { StationListScreen } from './StationListScreen';

const createStations = count =>
  Array.from({ length: count }, (_, index) =>
    createStation({ id: `station-${index}`, name: `Weir ${index}` }),
  );

const renderList = (response, options) =>
  renderScreen(StationListScreen, { routes: { 'GET /stations': response }, ...options });

test('an operator without stations is offered Add', async () => {
  await renderList(createPage([]));
  await screen.findByText('Add your first station');
  expect(screen.getByRole('button', { name: 'Add station' })).toBeEnabled();
});

test('a dispatcher has no Add button', async () => {
  await renderList(createPage(createStations(1)), { user: createUser({ role: 'dispatcher' }) });
  await screen.findByText('Weir 0');
  expect(screen.queryByRole('button', { name: 'Add station' })).toBeNull();
});

test('eight stations have no search field', async () => {
  await renderList(createPage(createStations(8)));
  await screen.findByText('Weir 0');
  expect(screen.queryByLabelText('Search stations')).toBeNull();
});

test('a search without matches keeps the field and its text', async () => {
  await renderList(({ query }) => createPage(query.has('search') ? [] : createStations(9)));
  fireEvent.changeText(await screen.findByLabelText('Search stations'), 'lake ');
  await screen.findByText('Nothing matches “lake”');
  expect(screen.getByLabelText('Search stations')).toHaveDisplayValue('lake ');
});

test('Retry loads the list after a refusal', async () => {
  const { server } = await renderList(createProblem(403, 'forbidden'));
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  server.routes['GET /stations'] = createPage(createStations(1));
  fireEvent.press(retryButton);
  expect(await screen.findByText('Weir 0')).toBeOnTheScreen();
});

test('a live update changes the output on the card', async () => {
  const { server } = await renderList(createPage([createStation()]));
  await screen.findByText('310');
  server.publishMessage(createUnitUpdate(createStation({ totalKw: 455 })));
  expect(await screen.findByText('455')).toBeOnTheScreen();
});
