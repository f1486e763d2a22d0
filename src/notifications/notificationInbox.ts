import uuid from 'react-native-uuid';
import type { ClientMessage, ServerMessage } from '../api/realtime/realtimeClient';
import type { AppNotification } from '../platform/notifications';
import type { PlatformServices } from '../platform/platformServices';
import { useVisibleChatStore } from '../store/visibleChat';

const PUSH_CLIENT_ID_KEY = 'pushClientId';
const DISPLAYED_IDS_KEY = 'displayedNotificationIds';
const MAX_REMEMBERED_ID_COUNT = 200;

/** Displays each notification from the socket once, and then confirms it. */
export function createNotificationInbox(
  { storage, notifications }: PlatformServices,
  sendMessage: (message: ClientMessage) => void,
) {
  /** Notifications are handled one at a time, so that a repeated one finds its id stored. */
  let queue = Promise.resolve();
  let isErased = false;

  function getPushClientId(): string {
    const pushClientId = storage.getItem(PUSH_CLIENT_ID_KEY) ?? uuid.v4();
    storage.setItem(PUSH_CLIENT_ID_KEY, pushClientId);
    return pushClientId;
  }

  /** Returns false when the system would hide the notification. */
  async function displayOnce(notification: AppNotification): Promise<boolean> {
    const { target } = notification;
    const visibleChatId = useVisibleChatStore.getState().chatId;
    if (target?.screen === 'chat' && target.chatId === visibleChatId) return true;
    const { permission, isCriticalChannelBlocked } = await notifications.getStatus();
    const isBlocked = notification.level === 'critical' && isCriticalChannelBlocked;
    if (permission !== 'granted' || isBlocked || isErased) return false;
    const displayedIds: string[] = JSON.parse(storage.getItem(DISPLAYED_IDS_KEY) ?? '[]');
    // The server repeats a notification whose confirmation was lost.
    if (displayedIds.includes(notification.id)) return true;
    await notifications.displayNotification(notification);
    const rememberedIds = [...displayedIds, notification.id].slice(-MAX_REMEMBERED_ID_COUNT);
    storage.setItem(DISPLAYED_IDS_KEY, JSON.stringify(rememberedIds));
    return true;
  }

  return {
    handleMessage(message: ServerMessage): void {
      if (message.type === 'authenticated') {
        sendMessage({ type: 'notifications.start', pushClientId: getPushClientId() });
      } else if (message.type === 'notification.new') {
        const { id } = message.notification;
        queue = queue
          .then(() => displayOnce(message.notification))
          .then(displayed => sendMessage({ type: 'notification.confirm', id, displayed }))
          // Without a confirmation the server escalates, and sends it again after a reconnect.
          .catch(() => undefined);
      }
    },
    /** Resolves once every notification received so far has been handled. */
    waitUntilIdle: () => queue,
    erase(): void {
      isErased = true;
      storage.removeItem(PUSH_CLIENT_ID_KEY);
      queue = queue.then(() => {
        storage.removeItem(DISPLAYED_IDS_KEY);
        return notifications.cancelAllNotifications();
      });
    },
  };
}
