import type { User } from '../api/types';
import type { PlatformServices } from '../platform/platformServices';
import { useAuthenticationStore, type Session } from '../store/authentication';
import { chatDraftStore, chatOutboxStore, startChatSender } from './chatOutbox';
import { draftStore, submitDraft } from './orderDrafts';
import { getQueueItems, queueStore } from './offlineQueue';
import { openPhotoFiles, prunePhotoFiles } from './photoFiles';
import { listPhotoKeys } from './queueItems';
import { startQueueSender } from './queueSender';
import { listSavedPhotoKeys, orderStore, startOrderSync } from './savedOrders';

const STORES = [queueStore, draftStore, orderStore, chatOutboxStore, chatDraftStore];

function prunePhotos({ photos }: PlatformServices, user: User, orderPhotoKeys: string[]): void {
  const retainedKeys = [...getQueueItems().flatMap(listPhotoKeys), ...orderPhotoKeys];
  // A file that cannot be deleted now is deleted at the next launch.
  prunePhotoFiles(photos, user.id, retainedKeys).catch(() => undefined);
}

/** Opens the user's unsent work and starts sending it. Returns a stop function. */
export function startOfflineServices(platform: PlatformServices, session: Session, user: User) {
  STORES.forEach(store => store.open(platform.storage, user.id));
  openPhotoFiles(platform.photos, session, user.id);
  prunePhotos(platform, user, listSavedPhotoKeys());
  const stopOrderSync = user.role === 'technician' ? startOrderSync() : undefined;
  const stopSender = startQueueSender();
  const stopChatSender = startChatSender();

  return () => {
    stopChatSender();
    stopSender();
    stopOrderSync?.();
    // The end of a session erases what the server can supply again, and keeps unsent work.
    if (useAuthenticationStore.getState().session !== session) {
      // Without its saved order, a draft would not be sent after a cancellation.
      orderStore.useStore.getState().orders?.forEach(submitDraft);
      orderStore.erase(platform.storage, user.id);
      prunePhotos(platform, user, []);
    }
    STORES.forEach(store => store.close());
  };
}

/** Sign-out keeps unsent work, which a deleted account can never send. Call it after the session ended. */
export async function eraseOfflineData({ storage, photos }: PlatformServices, userId: string) {
  STORES.forEach(store => store.erase(storage, userId));
  await prunePhotoFiles(photos, userId, []);
}
