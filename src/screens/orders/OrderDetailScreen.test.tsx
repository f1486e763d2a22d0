import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createPage, createUser } from '../../../test/factories';
import { createProblem } from '../../../test/fakeServer';
import { createOrder } from '../../../test/orderFactories';
import { renderScreen } from '../../../test/testApp';
import { OrderDetailScreen } from './OrderDetailScreen';

const renderOrder = order =>
  renderScreen(OrderDetailScreen, {
    user: createUser({ role: 'technician', orgId: 'organization-1' }),
    params: { orderId: 'order-1' },
    routes: {
      'GET /work-orders': createPage(order ? [order] : []),
      'GET /work-orders/order-1': order ?? createProblem(404, 'not_found'),
    },
  });

test("the phone button dials the owner's number", async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(undefined);
  await renderOrder(createOrder());
  fireEvent.press(await screen.findByRole('button', { name: 'Call Owner' }));
  expect(openURL).toHaveBeenLastCalledWith('tel:+8613800138000');
});

test('a phone without a dialer shows an error', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No activity found'));
  await renderOrder(createOrder());
  fireEvent.press(await screen.findByRole('button', { name: 'Call Owner' }));
  expect(await screen.findByText('No app on this phone can open that.')).toBeOnTheScreen();
});

test('a reassigned order is explained, without Retry', async () => {
  await renderOrder(undefined);
  expect(await screen.findByText('This order is no longer yours')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
});
