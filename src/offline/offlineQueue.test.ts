import { waitFor } from '@testing-library/react-native';
import { createPage, createUser } from '../../test/factories';
import { createProblem } from '../../test/fakeServer';
import { createOrder } from '../../test/orderFactories';
import { startServices, startTestApp } from '../../test/testApp';
import { orderKeys } from '../api/orderCache';
import { refetchOrders } from '../api/orders';
import { queryClient } from '../api/queryClient';
import { signOut } from '../api/session';
import { startSession, useAuthenticationStore } from '../store/authentication';
import {
  enqueueOrderUpdate,
  enqueueRepairRequest,
  getQueueItems,
  removeItem,
  retryItem,
  retryWithoutRefusedPhoto,
} from './offlineQueue';
import { saveDraft } from './orderDrafts';
import { pickPhotos } from './photoFiles';
import { getItemState } from './queueItems';
import { getRetryDelayMs } from './queueSender';
import { recordArrival } from './recordArrival';

const UPDATES = 'POST /work-orders/order-1/updates';
const REQUESTS = 'POST /repair-requests';
const technician = createUser({ role: 'technician', orgId: 'organization-1' });
const order = createOrder();
const receipt = { flag: null, order };

const startTechnician = (routes = {}) =>
  startTestApp({
    user: technician,
    routes: { 'GET /work-orders': createPage([order]), [UPDATES]: receipt, ...routes },
  });
const listStates = () => getQueueItems().map(item => getItemState(item, getQueueItems(), []));
const waitForStates = states => waitFor(() => expect(listStates()).toEqual(states));
const listSentTypes = server => server.listRequests(UPDATES).map(({ body }) => body.type);

async function queueRequestWithPhotos(server, uploadResults = [{}, {}]) {
  const { keys } = await pickPhotos('library', 4);
  keys.forEach((key, index) => (server.routes[`PUT /photos/${key}`] = uploadResults[index]));
  enqueueRepairRequest({ id: 'request-1', stationId: 's', note: 'Leak', photoKeys: keys }, 'Creek');
  return keys;
}

test('makes one request with two photos when three responses are lost', async () => {
  const { server, platform } = await startTestApp();
  server.routes[REQUESTS] = ({ incoming }) =>
    server.listRequests(REQUESTS).length <= 3 ? void incoming.socket.destroy() : {};
  const photoKeys = await queueRequestWithPhotos(server);

  await waitFor(() => {
    // Each reconnection skips the backoff.
    platform.setOnline(false);
    platform.setOnline(true);
    expect(getQueueItems()).toEqual([]);
  });

  const bodies = server.listRequests(REQUESTS).map(({ body }) => body);
  expect(bodies).toEqual(Array(4).fill({ ...bodies[0], id: 'request-1', photoKeys }));
  expect(photoKeys.map(key => server.listRequests(`PUT /photos/${key}`).length)).toEqual([1, 1]);
});

test('keeps the note and photos of a request whose photo is refused', async () => {
  const { server } = await startTestApp({ routes: { [REQUESTS]: {} } });
  const keys = await queueRequestWithPhotos(server, [{}, createProblem(415, 'photo_invalid')]);
  await waitForStates(['refused']);
  expect(getQueueItems()[0].body).toMatchObject({ note: 'Leak', photoKeys: keys });

  retryWithoutRefusedPhoto('request-1');

  await waitForStates([]);
  expect(server.listRequests(REQUESTS)).toMatchObject([{ body: { photoKeys: [keys[0]] } }]);
});

test('sends updates in order after a restart', async () => {
  const { server, platform, stopServices } = await startTechnician();
  platform.setOnline(false);
  for (const type of ['start_trip', 'arrive', 'complete']) enqueueOrderUpdate(order, { type });
  stopServices();

  await startServices(platform);
  expect(listStates()).toEqual(['waiting', 'waiting', 'waiting']);
  platform.setOnline(true);

  await waitForStates([]);
  expect(listSentTypes(server)).toEqual(['start_trip', 'arrive', 'complete']);
});

test('sends an update after a new sign-in when the token had expired', async () => {
  const { server } = await startTechnician({ [UPDATES]: createProblem(401, 'unauthorized') });
  enqueueOrderUpdate(order, { type: 'start_trip' });
  await waitFor(() => expect(useAuthenticationStore.getState().session).toBeNull());

  server.routes[UPDATES] = receipt;
  await startSession({ token: 'new-token', user: technician });

  await waitFor(() => expect(server.listRequests(UPDATES)).toHaveLength(2));
  expect(server.listRequests(UPDATES)[1].headers.authorization).toBe('Bearer new-token');
  await waitForStates([]);
});

test('keeps unsent work and its photos through another user’s session', async () => {
  const { server, platform } = await startTestApp();
  platform.setOnline(false);
  await queueRequestWithPhotos(server);
  await signOut();

  await startSession({ token: 'other-token', user: createUser({ id: 'other-user' }) });
  expect(getQueueItems()).toEqual([]);
  await signOut();
  await startSession({ token: 'test-token', user: createUser() });

  expect(listStates()).toEqual(['waiting']);
  expect(platform.photos.files.size).toBe(2);
});

test('blocks only the order of a refused update, until it is discarded', async () => {
  const { server } = await startTechnician({
    [UPDATES]: ({ body }) =>
      body.type === 'start_trip' ? createProblem(409, 'order_transition_invalid') : receipt,
    'POST /work-orders/order-2/updates': receipt,
  });
  enqueueOrderUpdate(order, { type: 'start_trip' }, 'refused-update');
  enqueueOrderUpdate(order, { type: 'arrive' });
  enqueueOrderUpdate(createOrder({ id: 'order-2' }), { type: 'arrive' });
  await waitForStates(['refused', 'blocked']);

  removeItem('refused-update');

  await waitForStates([]);
  expect(listSentTypes(server)).toEqual(['start_trip', 'arrive']);
});

test('sends a refused update again on request', async () => {
  const { server } = await startTechnician({ [UPDATES]: createProblem(404, 'not_found') });
  enqueueOrderUpdate(order, { type: 'arrive' }, 'update-1');
  await waitForStates(['refused']);
  server.routes[UPDATES] = receipt;

  retryItem('update-1');

  await waitForStates([]);
});

test.each([429, 503])('retries by itself after status %d', async status => {
  const results = [createProblem(status, 'rate_limited'), receipt];
  await startTechnician({ [UPDATES]: () => results.shift() });
  enqueueOrderUpdate(order, { type: 'arrive' });
  await waitForStates([]);
  expect(results).toEqual([]);
});

test('doubles the retry delay up to five minutes', () => {
  expect([1, 2, 3, 20].map(getRetryDelayMs)).toEqual([1000, 2000, 4000, 300_000]);
});

test('keeps updates for a reassigned order visible as flagged', async () => {
  await startTechnician({ [UPDATES]: { flag: 'reassigned', order: null } });
  enqueueOrderUpdate(order, { type: 'arrive' });
  enqueueOrderUpdate(order, { type: 'note', notes: 'Rack cleared' });
  await waitForStates(['flagged', 'flagged']);
});

test('sends a half-typed note when its order is cancelled', async () => {
  const { server } = await startTechnician({ [UPDATES]: { flag: 'cancelled', order: null } });
  await refetchOrders();
  saveDraft(order.id, { notes: 'Half a sente' });

  server.routes['GET /work-orders'] = createPage([]);
  await refetchOrders();

  await waitForStates(['flagged']);
  expect(server.listRequests(UPDATES)[0].body.notes).toBe('Half a sente');
});

test('queues an arrival before its position is known, and sends both together', async () => {
  const { server } = await startTechnician();
  const position = { lat: 27.99, lon: 119.64, accuracyM: 8 };

  void recordArrival(order, { getCurrentPosition: async () => ({ status: 'located', position }) });

  expect(listStates()).toEqual(['waiting']);
  await waitForStates([]);
  expect(server.listRequests(UPDATES)).toMatchObject([{ body: { location: position } }]);
});

test('has assigned orders and their photos after a restart without the query cache', async () => {
  const orders = [createOrder({ request: { photoKeys: ['owner-photo'] } })];
  const app = await startTechnician({ 'GET /work-orders': createPage(orders) });
  await waitFor(() => expect(app.platform.photos.files.size).toBe(1));
  app.stopServices();
  app.platform.items.delete('queryCache');
  app.server.routes['GET /work-orders'] = createProblem(503, 'internal_error');

  await startServices(app.platform);

  expect(queryClient.getQueryData(orderKeys.assigned)).toEqual(orders);
  expect(app.platform.photos.files.size).toBe(1);
});

test('erases saved orders and downloaded photos at sign-out', async () => {
  const orders = [createOrder({ request: { photoKeys: ['owner-photo'] } })];
  const { platform } = await startTechnician({ 'GET /work-orders': createPage(orders) });
  await waitFor(() => expect(platform.photos.files.size).toBe(1));

  await signOut();

  expect([...platform.items.values()].join()).not.toContain('Stone Creek');
  expect(platform.photos.files.size).toBe(0);
});
