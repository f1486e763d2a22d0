import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { startLocaleSync } from './api/account';
import { queryClient } from './api/queryClient';
import { startQueryPersistence } from './api/queryPersistence';
import { startLiveUpdates } from './api/realtime/liveUpdates';
import type { User } from './api/types';
import { startOfflineServices } from './offline/offlineServices';
import { createNotificationInbox } from './notifications/notificationInbox';
import { startSystemIntegration } from './notifications/systemIntegration';
import type { PlatformServices } from './platform/platformServices';
import { restoreSession, useAuthenticationStore, type Session } from './store/authentication';
import { loadPreferences } from './store/preferences';

function startUserServices(platform: PlatformServices, session: Session, user: User) {
  const persistence = startQueryPersistence(platform.storage, user.id);
  const stopOfflineServices = startOfflineServices(platform, session, user);
  const stopSystemIntegration = startSystemIntegration(platform.notifications);
  const stopLocaleSync = startLocaleSync();
  const inbox = createNotificationInbox(platform, message => realtime.sendMessage(message));
  const realtime = startLiveUpdates(session, inbox.handleMessage);
  const unsubscribeFocus = focusManager.subscribe(isFocused => {
    if (isFocused) realtime.checkConnection();
  });
  const unsubscribeOnline = onlineManager.subscribe(isOnline =>
    isOnline ? realtime.checkConnection() : realtime.dropConnection(),
  );
  return {
    session,
    async verifyConnection() {
      await realtime.verifyConnection();
      await inbox.waitUntilIdle();
    },
    eraseUserData() {
      void platform.notifications.stopBackgroundConnection();
      persistence.erase();
      queryClient.clear();
      inbox.erase();
    },
    stop() {
      unsubscribeFocus();
      unsubscribeOnline();
      realtime.stop();
      stopLocaleSync();
      stopSystemIntegration();
      stopOfflineServices();
      persistence.stop();
    },
  };
}

let userServices: ReturnType<typeof startUserServices> | undefined;
let sessionRestoration: Promise<boolean> | undefined;

/** Starts everything that runs outside React. Returns a stop function. */
export function startAppServices(platform: PlatformServices): () => void {
  // Android keeps the JavaScript runtime after the screen is destroyed, and reports a relaunch
  // before the next listener exists.
  focusManager.setFocused(AppState.currentState !== 'background');
  const appStateSubscription = AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );
  onlineManager.setEventListener(setOnline => platform.network.subscribe(setOnline));

  const unsubscribeAuthentication = useAuthenticationStore.subscribe(({ session, user }) => {
    if (userServices && userServices.session !== session) {
      userServices.stop();
      userServices.eraseUserData();
      userServices = undefined;
    }
    if (session && user?.role) userServices ??= startUserServices(platform, session, user);
  });

  loadPreferences(platform);
  sessionRestoration = restoreSession(platform);

  return () => {
    unsubscribeAuthentication();
    appStateSubscription.remove();
    userServices?.stop();
    userServices = undefined;
    // After a relaunch in the same runtime, no screen may render before its services have started.
    useAuthenticationStore.setState({ isRestored: false });
  };
}

let retainCount = 0;
let stopAppServices: (() => void) | undefined;

/**
 * Runs the services until every caller has released them. On Android the foreground service keeps
 * them running after the screen is destroyed.
 */
export function retainAppServices(platform: PlatformServices): () => void {
  if (retainCount++ === 0) stopAppServices = startAppServices(platform);
  return () => {
    if (--retainCount === 0) stopAppServices?.();
  };
}

/** Reconnects if necessary, and resolves once every waiting notification has been displayed. */
export async function verifyBackgroundConnection(platform: PlatformServices): Promise<void> {
  const releaseServices = retainAppServices(platform);
  try {
    const isKeychainReadable = await sessionRestoration;
    if (userServices) await userServices.verifyConnection();
    else if (isKeychainReadable) await platform.notifications.stopBackgroundConnection();
  } finally {
    releaseServices();
  }
}
