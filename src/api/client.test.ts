import { createProblem, startFakeServer } from '../../test/fakeServer';
import { createUser } from '../../test/factories';
import { startServices, startTestApp } from '../../test/testApp';
import { startSession, useAuthenticationStore } from '../store/authentication';
import { updatePreferences } from '../store/preferences';
import { api } from './client';
import { describeError } from './errors';

const getSession = () => useAuthenticationStore.getState().session;

test('sends the bearer token and encodes path parameters', async () => {
  const { server } = await startTestApp({ routes: { 'GET /stations/a%2Fb': { id: 'a/b' } } });
  expect(await api.get('/stations/{id}', { path: { id: 'a/b' } })).toEqual({ id: 'a/b' });
  expect(server.listRequests('GET /stations/a%2Fb')[0].headers.authorization).toBe(
    'Bearer test-token',
  );
});

test('a 401 ends the session', async () => {
  const { platform } = await startTestApp({
    routes: { 'GET /stations': createProblem(401, 'unauthorized') },
  });
  await expect(api.get('/stations')).rejects.toThrow('401');
  expect(getSession()).toBeNull();
  expect(platform.secrets.size).toBe(0);
});

test.each([
  ['403', createProblem(403, 'forbidden')],
  ['500', createProblem(500, 'internal_error')],
  ['dropped connection', ({ incoming }) => void incoming.socket.destroy()],
])('a %s keeps the session', async (_, handler) => {
  await startTestApp({ routes: { 'GET /stations': handler } });
  await expect(api.get('/stations')).rejects.toThrow();
  expect(getSession()).not.toBeNull();
});

test('a late 401 for the previous token keeps the new session', async () => {
  const respondAfterSignIn = async () => {
    await startSession({ token: 'second-token', user: createUser() });
    return createProblem(401, 'unauthorized');
  };
  await startTestApp({ routes: { 'GET /stations': respondAfterSignIn } });
  await expect(api.get('/stations')).rejects.toThrow('401');
  expect(getSession().token).toBe('second-token');
});

test('never sends the token to another server address, before or after a restart', async () => {
  const otherServer = await startFakeServer({ 'GET /health': {} });
  const { platform, stopServices } = await startTestApp({ routes: { 'GET /health': {} } });
  updatePreferences({ serverUrl: otherServer.url });
  await api.get('/health');
  stopServices();
  await startServices(platform);
  await api.get('/health');
  const requests = otherServer.listRequests('GET /health');
  expect(requests.map(({ headers }) => headers.authorization)).toEqual([undefined]);
  expect(otherServer.messages).toEqual([]);
});

test.each([
  [
    createProblem(422, 'output_below_minimum', { minKw: 200, minPct: 40 }),
    'This unit needs at least 200 kW (40 %).',
  ],
  [createProblem(409, 'code_of_a_newer_server'), 'Something went wrong. Try again.'],
  [
    ({ incoming }) => void incoming.socket.destroy(),
    'Can’t reach the server. Check your connection and try again.',
  ],
])('describes error %# in the user’s words', async (handler, expected) => {
  await startTestApp({ routes: { 'GET /stations': handler } });
  expect(await api.get('/stations').catch(describeError)).toBe(expected);
});
