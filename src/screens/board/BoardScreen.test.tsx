import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPage, createUser } from '../../../test/factories';
import { createBoardCounts, createBoardItem } from '../../../test/requestFactories';
import { renderScreen } from '../../../test/testApp';
import { BoardScreen } from './BoardScreen';

const ROUTE = 'GET /dispatch-board';

const workload = { id: 'technician-1', displayName: 'Technician 1', openOrderCount: 0 };

const createBoard = items => ({
  ...createPage(items),
  counts: createBoardCounts({ requests: items.length }),
});

const renderBoard = items =>
  renderScreen(BoardScreen, {
    user: createUser({ role: 'dispatcher', orgId: 'organization-1' }),
    routes: { [ROUTE]: createBoard(items), 'GET /technicians': createPage([workload]) },
  });

test.each(['repair-request', 'work-order'])('refetches when a %s changes', async resource => {
  const { server } = await renderBoard([]);
  await screen.findByText('All clear');
  server.routes[ROUTE] = createBoard([createBoardItem()]);
  server.publishMessage({ type: 'resource.changed', resource, stationId: 'station-1' });
  expect(await screen.findByText('Repair request')).toBeOnTheScreen();
});

test('sends the selected filter and sort order', async () => {
  const { server } = await renderBoard([createBoardItem()]);
  fireEvent.press(await screen.findByRole('radio', { name: 'Overdue' }));
  fireEvent.press(screen.getByRole('button', { name: /^Oldest first/ }));
  await waitFor(() =>
    expect(Object.fromEntries(server.listRequests(ROUTE).at(-1).query)).toMatchObject({
      filter: 'overdue',
      sort: 'newest',
    }),
  );
});

test('filters by technician', async () => {
  const { server } = await renderBoard([createBoardItem()]);
  fireEvent.press(await screen.findByRole('radio', { name: 'By technician' }));
  fireEvent.press(await screen.findByText('Technician 1'));
  await waitFor(() =>
    expect(server.listRequests(ROUTE).at(-1).query.get('technicianId')).toBe('technician-1'),
  );
});

test('a dispatcher without an organization is asked for an invitation code', async () => {
  await renderScreen(BoardScreen, { user: createUser({ role: 'dispatcher', orgId: null }) });
  expect(await screen.findByLabelText('Invitation code')).toBeOnTheScreen();
});
