import { fireEvent, screen } from '@testing-library/react-native';
import { createPage, createUser } from '../../../test/factories';
import { createOrder } from '../../../test/orderFactories';
import { renderScreen } from '../../../test/testApp';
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
