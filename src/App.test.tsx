import { focusManager } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { addCleanup } from '../test/cleanups';
import { createPage, createUser } from '../test/factories';
import { createProblem } from '../test/fakeServer';
import { startTestApp } from '../test/testApp';
import { App } from './App';
import { queryClient } from './api/queryClient';
import { navigationRef } from './navigation/routes';

/** Signs `user` in, exits, and returns what a later launch finds on the phone. */
async function installApp(user) {
  const app = await startTestApp({ user, routes: { 'GET /stations': createPage([]) } });
  app.stopServices();
  return app;
}

function launchApp(platform) {
  const { unmount } = render(<App platform={platform} />);
  addCleanup(() => {
    unmount();
    queryClient.clear();
  });
  return unmount;
}

test.each([
  ['operator', 'Stations', true],
  ['dispatcher', 'Board', false],
  ['technician', 'Orders', false],
])('the %s lands on %s; can open the station form: %s', async (role, routeName, canEdit) => {
  launchApp((await installApp(createUser({ role }))).platform);
  await screen.findByRole('tab', { name: 'Settings' });
  expect(navigationRef.getCurrentRoute().name).toBe(routeName);
  expect(navigationRef.getRootState().routeNames.includes('StationForm')).toBe(canEdit);
});

test('a relaunch in the same runtime restores the focus and waits for the session', async () => {
  const { platform } = await installApp(createUser());
  const destroyScreen = launchApp(platform);
  await screen.findByRole('tab', { name: 'Settings' });
  focusManager.setFocused(false);
  destroyScreen();

  launchApp(platform);
  expect(screen.queryByRole('tab', { name: 'Settings' })).not.toBeOnTheScreen();
  await screen.findByRole('tab', { name: 'Settings' });
  expect(focusManager.isFocused()).toBe(true);
});

test('the language choice survives a restart', async () => {
  const { platform } = await installApp(createUser());
  const exitApp = launchApp(platform);
  fireEvent.press(await screen.findByRole('tab', { name: 'Settings' }));
  fireEvent.press(await screen.findByRole('radio', { name: '简体中文' }));
  exitApp();
  launchApp(platform);
  expect(await screen.findByRole('tab', { name: '设置' })).toBeOnTheScreen();
});

test('a session without a stored user offers Retry until the user loads', async () => {
  const { platform, server } = await installApp(createUser());
  platform.items.clear();
  server.routes['GET /me'] = createProblem(500, 'internal_error');
  launchApp(platform);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  server.routes['GET /me'] = createUser();
  fireEvent.press(retryButton);
  expect(await screen.findByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
});
