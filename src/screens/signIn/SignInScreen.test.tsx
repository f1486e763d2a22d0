import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addCleanup } from '../../../test/cleanups';
import { createProblem, startFakeServer } from '../../../test/fakeServer';
import { renderScreen } from '../../../test/testApp';
import { usePreferencesStore } from '../../store/preferences';
import { SignInScreen } from './SignInScreen';

const renderSignIn = (routes = {}) => renderScreen(SignInScreen, { user: null, routes });
const pressButton = name => fireEvent.press(screen.getByRole('button', { name }));

function submitPhone(text = '138') {
  fireEvent.changeText(screen.getByLabelText('Phone number'), text);
  pressButton('Send code');
}

function submitServerAddress(address) {
  pressButton('Server');
  fireEvent.changeText(screen.getByLabelText('Server address'), address);
  pressButton('Check and save');
}

test('an empty field is an error and sends nothing', async () => {
  const { server } = await renderSignIn();
  submitPhone(' ');

  await screen.findByText('Enter your phone number.');
  expect(server.listRequests('POST /auth/request')).toEqual([]);
});

test('a refusal shows its reason, keeps the number and offers no Retry', async () => {
  await renderSignIn({ 'POST /auth/request': createProblem(422, 'invalid_phone') });
  submitPhone();

  await screen.findByText(/This number isn’t valid/);
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('138');
  expect(screen.queryByText('Retry')).toBeNull();
});

test('an unreachable server offers Retry, which sends again', async () => {
  const { server } = await renderSignIn({
    'POST /auth/request': ({ incoming }) => incoming.socket.destroy() && null,
  });
  submitPhone();
  await screen.findByText(/Can’t reach the server/);

  server.routes['POST /auth/request'] = createProblem(429, 'sign_in_locked');
  pressButton('Retry');

  expect(await screen.findByText(/Sign-in is paused/)).toBeOnTheScreen();
});

test('the language switch translates the screen', async () => {
  await renderSignIn();
  pressButton('简体中文');

  expect(await screen.findByText('获取验证码')).toBeOnTheScreen();
});

test('a server address is saved once that server answers', async () => {
  await renderSignIn();
  const otherServer = await startFakeServer({ 'GET /health': { status: 'ok' } });
  submitServerAddress(` ${otherServer.url}/ `);

  await waitFor(() => expect(usePreferencesStore.getState().serverUrl).toBe(otherServer.url));
});

test('a build without a default server asks for an address', async () => {
  await renderScreen(SignInScreen, { user: null, services: { defaultServerUrl: '' } });
  const server = await startFakeServer({ 'GET /health': { status: 'ok' } });
  fireEvent.changeText(await screen.findByLabelText('Server address'), server.url);
  pressButton('Check and save');

  await waitFor(() => expect(usePreferencesStore.getState().serverUrl).toBe(server.url));
  expect(screen.queryByText('Use the default server')).toBeNull();
});

test('a release build refuses a cleartext address without contacting it', async () => {
  await renderSignIn();
  const otherServer = await startFakeServer({ 'GET /health': { status: 'ok' } });
  addCleanup(jest.replaceProperty(globalThis, '__DEV__', false).restore);
  submitServerAddress(otherServer.url);

  await screen.findByText(/This address is not secure/);
  expect(otherServer.listRequests('GET /health')).toEqual([]);
});

test('an address without a Headrace server is not saved', async () => {
  const { server } = await renderSignIn();
  submitServerAddress((await startFakeServer()).url);

  await screen.findByText(/No Headrace server answered/);
  expect(usePreferencesStore.getState().serverUrl).toBe(server.url);
});
