import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addCleanup } from '../../../test/cleanups';
import { createUser } from '../../../test/factories';
import { createProblem } from '../../../test/fakeServer';
import { renderScreen } from '../../../test/testApp';
import { SignInCodeScreen } from './SignInCodeScreen';

const identifier = 'owner@example.com';

const renderCodeScreen = routes =>
  renderScreen(SignInCodeScreen, { user: null, routes, params: { identifier, resendAt: 0 } });
const enterCode = text => fireEvent.changeText(screen.getByLabelText('Code'), text);

test('the sixth digit signs in and stores the token in the keychain', async () => {
  const { server, platform } = await renderCodeScreen({
    'POST /auth/verify': { token: 'new-token', user: createUser({ role: null }) },
  });
  enterCode('123 456');

  await waitFor(() => expect(platform.secrets.get('session')).toContain('new-token'));
  expect(server.listRequests('POST /auth/verify').map(request => request.body)).toEqual([
    { identifier, code: '123456' },
  ]);
});

test('a wrong code shows the remaining attempts and empties the field', async () => {
  await renderCodeScreen({
    'POST /auth/verify': createProblem(422, 'code_incorrect', { remainingAttempts: 4 }),
  });
  enterCode('123456');

  await screen.findByText(/Tries left: 4/);
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
});

test('a server failure keeps the code for Retry', async () => {
  await renderCodeScreen({ 'POST /auth/verify': createProblem(500, 'internal_error') });
  enterCode('123456');

  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('123456');
});

test('a resend disables the button until the countdown ends', async () => {
  await renderCodeScreen({ 'POST /auth/request': { identifier, resendAfterS: 60 } });
  fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }));
  expect(await screen.findByRole('button', { name: /Send a new code in \d+ s/ })).toBeDisabled();

  const deadline = Date.now() + 60_000;
  const clock = jest.spyOn(Date, 'now').mockReturnValue(deadline);
  addCleanup(() => clock.mockRestore());
  expect(await screen.findByRole('button', { name: 'Send a new code' })).toBeEnabled();
});
