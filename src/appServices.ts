import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { queryClient } from './api/queryClient';
import { startQueryPersistence } from './api/queryPersistence';
import { startLiveUpdates } from './api/realtime/liveUpdates';
import type { User } from './api/types';
import { startOfflineServices } from './offline/offlineServices';
import type { PlatformServices } from './platform/platformServices';
import { restoreSession, useAuthenticationStore, type Session } from './store/authentication';
import { loadPreferences } from './store/preferences';

function startUserServices(platform: PlatformServices, session: Session, user: User) {
  const persistence = startQueryPersistence(platform.storage, user.id);
  const stopOfflineServices = startOfflineServices(platform, session, user);
  const realtime = startLiveUpdates(session);
  const unsubscribeFocus = focusManager.subscribe(isFocused => {
    if (isFocused) realtime.checkConnection();
  });
  const unsubscribeOnline = onlineManager.subscribe(isOnline =>
    isOnline ? realtime.checkConnection() : realtime.dropConnection(),
  );
  return {
    session,
    eraseCache() {
      persistence.erase();
      queryClient.clear();
    },
    stop() {
      unsubscribeFocus();
      unsubscribeOnline();
      realtime.stop();
      stopOfflineServices();
      persistence.stop();
    },
  };
}

/** Starts everything that runs outside React. Returns a stop function. */
export function startAppServices(platform: PlatformServices): () => void {
  let userServices: ReturnType<typeof startUserServices> | undefined;

  const appStateSubscription = AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );
  onlineManager.setEventListener(setOnline => platform.network.subscribe(setOnline));

  const unsubscribeAuthentication = useAuthenticationStore.subscribe(({ session, user }) => {
    if (userServices && userServices.session !== session) {
      userServices.stop();
      userServices.eraseCache();
      userServices = undefined;
    }
    if (session && user?.role) userServices ??= startUserServices(platform, session, user);
  });

  loadPreferences(platform);
  void restoreSession(platform);

  return () => {
    unsubscribeAuthentication();
    appStateSubscription.remove();
    userServices?.stop();
  };
}
