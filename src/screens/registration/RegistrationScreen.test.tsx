import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createUser } from '../../../test/factories';
import { createProblem } from '../../../test/fakeServer';
import { renderScreen } from '../../../test/testApp';
import { useAuthenticationStore } from '../../store/authentication';
import { RegistrationScreen } from './RegistrationScreen';

const ROUTE = 'POST /me/registration';

const selectOption = name => fireEvent.press(screen.getByRole('radio', { name }));
const fillField = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const submitForm = () => fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
const waitForRole = role =>
  waitFor(() => expect(useAuthenticationStore.getState().user.role).toBe(role));

/** `problem` makes the server refuse the registration. */
async function renderRegistration(problem) {
  let user = createUser({ role: null });
  const registerUser = ({ body }) => (user = createUser({ role: body.role }));
  const app = await renderScreen(RegistrationScreen, {
    user,
    // The app reloads the user as soon as its socket connects, which follows a registration.
    routes: { [ROUTE]: problem ?? registerUser, 'GET /me': () => user },
  });
  fillField('Your name', ' Name ');
  return app.server;
}

test('Continue is disabled until a role is selected', async () => {
  await renderRegistration();

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('a technician can register without an invitation code', async () => {
  const server = await renderRegistration();
  selectOption(/Field technician/);
  submitForm();

  await waitForRole('technician');
  expect(server.listRequests(ROUTE)[0].body).toEqual({ role: 'technician', displayName: 'Name' });
});

test('a dispatcher who joins needs an invitation code', async () => {
  const server = await renderRegistration();
  selectOption(/Dispatcher/);
  submitForm();

  await screen.findByText('Fill in this field.');
  expect(server.listRequests(ROUTE)).toEqual([]);
});

test('a dispatcher who creates a company sends no code that was typed earlier', async () => {
  const server = await renderRegistration();
  selectOption(/Dispatcher/);
  fillField('Invitation code', 'ABCDE');
  selectOption('Create one');
  fillField('Company name', 'Valley');
  submitForm();

  await waitForRole('dispatcher');
  expect(server.listRequests(ROUTE)[0].body).toEqual({
    role: 'dispatcher',
    displayName: 'Name',
    organizationName: 'Valley',
  });
});

test('a refused invitation code is an error under its field', async () => {
  await renderRegistration(createProblem(422, 'invalid_invitation_code'));
  selectOption(/Field technician/);
  fillField('Invitation code', 'ABCDE');
  submitForm();

  expect(await screen.findByText(/invitation code isn’t valid/)).toBeOnTheScreen();
});

test('a retry after a lost response loads the registered user', async () => {
  const server = await renderRegistration(createProblem(409, 'already_registered'));
  server.routes['GET /me'] = createUser({ role: 'operator' });
  selectOption(/Station owner/);
  submitForm();

  await waitForRole('operator');
});
