import { screen } from '@testing-library/react-native';
import { createPage, createStation } from '../../../test/factories';
import { createProblem } from '../../../test/fakeServer';
import { createRequest } from '../../../test/requestFactories';
import { renderScreen } from '../../../test/testApp';
import { enqueueRepairRequest } from '../../offline/offlineQueue';
import { OperatorSupport } from './OperatorSupport';

const renderSupport = routes =>
  renderScreen(OperatorSupport, {
    routes: {
      'GET /chats': createPage([]),
      'GET /stations': createPage([createStation()]),
      'GET /repair-requests': createPage([]),
      ...routes,
    },
  });

test('lists the requests that are in progress', async () => {
  await renderSupport({
    'GET /repair-requests': createPage([createRequest({ note: 'The gate sticks' })]),
  });
  expect(await screen.findByText('The gate sticks')).toBeOnTheScreen();
});

test('shows that a queued request was refused', async () => {
  await renderSupport({
    'POST /repair-requests': createProblem(409, 'service_organization_required'),
  });
  enqueueRepairRequest({ id: 'request-1', stationId: 'station-1' }, 'Stone Creek');
  expect(await screen.findByText(/1 update wasn’t accepted/)).toBeOnTheScreen();
});
