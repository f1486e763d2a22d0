import { act, fireEvent, screen } from '@testing-library/react-native';
import { createPage, createUser } from '../../../test/factories';
import { createOrder } from '../../../test/orderFactories';
import { renderScreen } from '../../../test/testApp';
import { enqueueOrderUpdate } from '../../offline/offlineQueue';
import { useConnectionStore } from '../../store/connection';
import { OrderListScreen } from './OrderListScreen';

test('shows the orders once a technician without an organization has joined one', async () => {
  const user = createUser({ role: 'technician', orgId: null });
  const { server } = await renderScreen(OrderListScreen, {
    user: { ...user },
    routes: {
      // The app reloads the user when its socket connects, which can overlap with the join.
      'GET /me': () => user,
      'POST /me/organization': () => Object.assign(user, { orgId: 'organization-1' }),
      'GET /work-orders': ({ query }) =>
        createPage(query.get('state') === 'open' ? [createOrder()] : []),
    },
  });

  fireEvent.changeText(screen.getByLabelText('Invitation code'), ' ABCDE ');
  fireEvent.press(screen.getByRole('button', { name: 'Join' }));

  expect(await screen.findByText('Stone Creek')).toBeOnTheScreen();
  expect(server.listRequests('POST /me/organization')[0].body).toEqual({ invitationCode: 'ABCDE' });
});

async function renderOfflineList(order) {
  await renderScreen(OrderListScreen, {
    user: createUser({ role: 'technician', orgId: 'organization-1' }),
    routes: {
      'GET /work-orders': ({ query }) => createPage(query.get('state') === 'open' ? [order] : []),
      'POST /work-orders/order-1/updates': () => new Promise(() => {}),
    },
  });
  await screen.findByText('Stone Creek');
  act(() => useConnectionStore.setState({ status: 'disconnected' }));
}

test('an offline list gives the time of its data', async () => {
  await renderOfflineList(createOrder());
  expect(screen.getByText(/^No connection\. Showing data from/)).toBeOnTheScreen();
});

test('an offline list with unsent work has one notice for both', async () => {
  const order = createOrder();
  await renderOfflineList(order);

  act(() => enqueueOrderUpdate(order, { type: 'start_trip' }));

  expect(screen.getByText(/^1 update will send .+ Showing data from/)).toBeOnTheScreen();
  expect(screen.queryByText(/^No connection/)).not.toBeOnTheScreen();
});
