import { focusManager } from '@tanstack/react-query';
import type { Session } from '../../store/authentication';
import { refreshUser } from '../session';
import { clearLatestUpdates } from '../stationCache';
import { dispatchMessage } from './messageHandlers';
import { startRealtimeClient, type RealtimeClient, type ServerMessage } from './realtimeClient';
import { getSubscribedStationIds, useSubscriptionStore } from './subscriptions';

/** Merges the changes of one render or scroll step into one `subscribe` message. */
const SUBSCRIBE_DELAY_MS = 50;

/** Connects the realtime client to the subscriptions, the query cache and `onMessage`. */
export function startLiveUpdates(
  session: Session,
  onMessage: (message: ServerMessage) => void,
): RealtimeClient {
  let subscribeTimer: ReturnType<typeof setTimeout> | undefined;
  // A failure needs no handling: a 401 has ended the session, and the next connection tries again.
  const verifySession = () => void refreshUser().catch(() => undefined);

  const client = startRealtimeClient(session, {
    onMessage(message) {
      if (message.type === 'authenticated') {
        clearLatestUpdates();
        sendSubscriptions();
        verifySession();
      }
      onMessage(message);
      dispatchMessage(message);
    },
    onRejection: verifySession,
  });

  function sendSubscriptions(): void {
    // In the background the socket stays open for notifications only, which spares the battery.
    const stationIds = focusManager.isFocused() ? getSubscribedStationIds() : [];
    client.sendMessage({ type: 'subscribe', stationIds });
  }

  const unsubscribeFocus = focusManager.subscribe(sendSubscriptions);
  const unsubscribe = useSubscriptionStore.subscribe(() => {
    clearTimeout(subscribeTimer);
    subscribeTimer = setTimeout(sendSubscriptions, SUBSCRIBE_DELAY_MS);
  });

  return {
    ...client,
    stop() {
      unsubscribe();
      unsubscribeFocus();
      clearTimeout(subscribeTimer);
      client.stop();
      clearLatestUpdates();
    },
  };
}
