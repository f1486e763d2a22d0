import type { User } from '../api/types';
import type { PlatformServices } from '../platform/platformServices';
import { useAuthenticationStore, type Session } from '../store/authentication';
import { chatDraftStore, chatOutboxStore, startChatSender } from './chatOutbox';
import { draftStore } from './orderDrafts';
import { getQueueItems, queueStore } from './offlineQueue';
import { openPhotoFiles, prunePhotoFiles } from './photoFiles';
import { listPhotoKeys } from './queueItems';
import { startQueueSender } from './queueSender';
import { listSavedPhotoKeys, orderStore, startOrderSync } from './savedOrders';

const STORES = [queueStore, draftStore, orderStore, chatOutboxStore, chatDraftStore];

function prunePhotos(orderPhotoKeys: string[]): void {
  const retainedKeys = [...getQueueItems().flatMap(listPhotoKeys), ...orderPhotoKeys];
  // A file that cannot be deleted now is deleted at the next launch.
  prunePhotoFiles(retainedKeys).catch(() => undefined);
}

/** Opens the user's unsent work and starts sending it. Returns a stop function. */
export function startOfflineServices(platform: PlatformServices, session: Session, user: User) {
  STORES.forEach(store => store.open(platform.storage, user.id));
  openPhotoFiles(platform.photos, session, user.id);
  prunePhotos(listSavedPhotoKeys());
  const stopOrderSync = user.role === 'technician' ? startOrderSync() : undefined;
  const stopSender = startQueueSender();
  const stopChatSender = startChatSender();

  return () => {
    stopChatSender();
    stopSender();
    stopOrderSync?.();
    // The end of a session erases what the server can supply again, and keeps unsent work.
    if (useAuthenticationStore.getState().session !== session) {
      orderStore.erase();
      prunePhotos([]);
    }
    STORES.forEach(store => store.close());
  };
}
