import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, waitFor } from '@testing-library/react-native';
import { queryClient } from '../src/api/queryClient';
import { AppProviders } from '../src/AppProviders';
import { startAppServices } from '../src/appServices';
import { navigationRef } from '../src/navigation/routes';
import { startSession, useAuthenticationStore } from '../src/store/authentication';
import { useConnectionStore } from '../src/store/connection';
import { addCleanup } from './cleanups';
import { createUser } from './factories';
import { createFakePlatform } from './fakePlatform';
import { startFakeServer } from './fakeServer';

const Stack = createNativeStackNavigator();

/** Starts the real services on `platform`. The returned function stops them as a process exit would. */
export async function startServices(platform) {
  const stopAppServices = startAppServices(platform);
  const stopServices = () => {
    stopAppServices();
    queryClient.clear();
    useAuthenticationStore.setState(useAuthenticationStore.getInitialState());
  };
  addCleanup(stopServices);
  await waitFor(() => expect(useAuthenticationStore.getState().isRestored).toBe(true));
  return stopServices;
}

/** The app's services, connected to a fake server. `user: null` stays signed out. */
export async function startTestApp({ user = createUser(), routes = {}, services = {} } = {}) {
  // Updates arrive from real sockets and timers, which a test cannot wrap in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const server = await startFakeServer({ 'GET /me': user, ...routes });
  const platform = createFakePlatform({ defaultServerUrl: server.url, ...services });
  const stopServices = await startServices(platform);
  if (user) await startSession({ token: 'test-token', user });
  if (user?.role) {
    await waitFor(() => expect(useConnectionStore.getState().status).toBe('connected'));
  }
  return { server, platform, stopServices };
}

/** Renders one screen with the route parameters `params`. Takes `startTestApp`'s options too. */
export async function renderScreen(component, { params, ...options } = {}) {
  const app = await startTestApp(options);
  const { unmount } = render(
    <AppProviders platform={app.platform}>
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Test" component={component} initialParams={params} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  addCleanup(unmount);
  return app;
}
