import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPage, createUser } from '../../test/factories';
import { createProblem } from '../../test/fakeServer';
import { createOrder } from '../../test/orderFactories';
import { createRequest } from '../../test/requestFactories';
import { renderScreen, startTestApp } from '../../test/testApp';
import { useDeleteAccount } from '../api/account';
import { refetchOrders } from '../api/orders';
import { Button } from '../components/Button';
import { problems as englishProblems } from '../i18n/en/problems';
import { problems as chineseProblems } from '../i18n/zh/problems';
import { RequestListScreen } from '../screens/requests/RequestListScreen';
import { endSession, startSession } from '../store/authentication';
import { updatePreferences } from '../store/preferences';
import { saveChatDraft } from './chatOutbox';
import { enqueueRepairRequest, getQueueItems } from './offlineQueue';
import { getDraft, saveDraft, submitDraft, submitReadingDrafts } from './orderDrafts';
import { pickPhotos } from './photoFiles';

const technician = createUser({ role: 'technician', orgId: 'organization-1' });

const startTechnician = (order, routes = {}) =>
  startTestApp({
    user: technician,
    routes: { 'GET /work-orders': createPage([order]), ...routes },
  });

function DeletionButton() {
  const deletion = useDeleteAccount();
  return <Button label="Delete" onPress={() => deletion.mutate()} />;
}

test('account deletion erases unsent work, also when the closed socket ends the session first', async () => {
  const { platform } = await renderScreen(DeletionButton, {
    routes: { 'DELETE /me': () => (void endSession(), {}) },
  });
  const { keys } = await pickPhotos('library', 1);
  enqueueRepairRequest({ id: 'request-1', stationId: 's', note: 'Private', photoKeys: keys }, '');
  saveChatDraft('chat-1', 'Private');

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  await waitFor(() => expect(platform.photos.files.size).toBe(0));
  expect([...platform.items.values()].join()).not.toContain('Private');
});

test('a half-typed note is sent when its order was cancelled while the token was expired', async () => {
  const route = 'POST /work-orders/order-1/updates';
  const { server } = await startTechnician(createOrder(), {
    [route]: { flag: 'cancelled', order: null },
  });
  await refetchOrders();
  saveDraft('order-1', { notes: 'Half a sente' });

  await endSession();
  server.routes['GET /work-orders'] = createPage([]);
  await startSession({ token: 'new-token', user: technician });

  await waitFor(() =>
    expect(server.listRequests(route)).toMatchObject([{ body: { notes: 'Half a sente' } }]),
  );
});

test('a half-typed reading does not remove the recorded one', async () => {
  const order = createOrder({ readings: [{ code: 'bearing_temperature_c', value: 61 }] });
  await startTechnician(order);
  saveDraft(order.id, { bearing_temperature_c: '-' });

  submitDraft(order);

  expect(getQueueItems()).toEqual([]);
});

test('saving readings does not queue a note that is still too long', async () => {
  const order = createOrder();
  const { platform } = await startTechnician(order);
  platform.setOnline(false);
  const notes = 'x'.repeat(4001);
  saveDraft(order.id, { notes, bearing_temperature_c: '61' });

  submitReadingDrafts(order);

  expect(getQueueItems()).toMatchObject([{ body: { type: 'reading', value: 61 } }]);
  expect(getDraft(order.id)).toEqual({ notes });
});

test("an order's readings are fetched before the order is opened", async () => {
  const route = 'GET /work-orders/order-1/readings';
  const { server } = await startTechnician(createOrder({ request: createRequest() }), {
    [route]: { readings: null },
  });
  await waitFor(() => expect(server.listRequests(route)).toHaveLength(1));
});

test("a refusal's reason follows a change of language", async () => {
  await renderScreen(RequestListScreen, {
    routes: {
      'GET /repair-requests': createPage([]),
      'POST /repair-requests': createProblem(409, 'service_organization_required'),
    },
  });
  enqueueRepairRequest({ id: 'request-1', stationId: 'station-1' }, 'Stone Creek');
  await screen.findByText(englishProblems.service_organization_required);

  updatePreferences({ language: 'zh' });

  expect(await screen.findByText(chineseProblems.service_organization_required)).toBeOnTheScreen();
});
