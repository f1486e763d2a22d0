import { fireEvent, screen } from '@testing-library/react-native';
import { createPage, createUser } from '../../../test/factories';
import { renderScreen } from '../../../test/testApp';
import { TeamScreen } from './TeamScreen';

const user = createUser({ role: 'dispatcher' });
const organization = {
  name: 'Valley Hydro',
  technicianInvitationCode: 'TECH',
  dispatcherInvitationCode: 'DESK',
  serviceCode: 'SERVE',
};

const renderTeam = (section, routes = {}) =>
  renderScreen(TeamScreen, {
    user,
    params: { section },
    routes: { 'GET /organization': organization, 'GET /technicians': createPage([]), ...routes },
  });

const pressButton = async name => fireEvent.press(await screen.findByRole('button', { name }));

test('copies and shares the code of the pressed card', async () => {
  const { platform } = await renderTeam('codes');
  await pressButton('Copy, Service code');
  await pressButton('Share, Technician invitation');
  expect(platform.textSharing.copyText).toHaveBeenCalledWith('SERVE');
  expect(platform.textSharing.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/Valley Hydro.*TECH$/),
  );
});

test('rotates a code only after confirmation', async () => {
  const route = 'POST /organization/codes/service/rotation';
  const { server } = await renderTeam('codes', {
    [route]: { ...organization, serviceCode: 'NEW' },
  });
  await pressButton('Replace, Service code');
  expect(server.listRequests(route)).toHaveLength(0);
  await pressButton('Replace code');
  expect(await screen.findByText('NEW', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a dispatcher can remove everyone except themselves', async () => {
  const technician = createUser({ id: 'user-2', role: 'technician', displayName: 'North crew' });
  await renderTeam('staff', { 'GET /organization/members': createPage([user, technician]) });
  await screen.findByRole('button', { name: 'Remove North crew' });
  expect(screen.getAllByRole('button', { name: /^Remove/ })).toHaveLength(1);
});
