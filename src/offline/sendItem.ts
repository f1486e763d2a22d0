import { isAxiosError } from 'axios';
import { api } from '../api/client';
import { getProblem } from '../api/errors';
import { storeOrder } from '../api/orderCache';
import { queryClient } from '../api/queryClient';
import { isPermanentRefusal } from './isPermanentRefusal';
import { removeItem, updateItem } from './offlineQueue';
import { MissingPhotoError, uploadPhoto } from './photoFiles';
import { listPhotoKeys, type QueueItem, type RefusalReason } from './queueItems';

/** Undefined when a later attempt can succeed. */
function getRefusalReason(error: unknown): RefusalReason | undefined {
  if (error instanceof MissingPhotoError) return 'photoMissing';
  if (isPermanentRefusal(error)) return getProblem(error);
  // A reverse proxy's own size limit.
  return isAxiosError(error) && error.response?.status === 413 ? 'tooLarge' : undefined;
}

async function submitItem(item: QueueItem, signal: AbortSignal): Promise<void> {
  if (item.kind === 'repairRequest') {
    await api.post('/repair-requests', { body: item.body, signal });
    // Refetched first, so that the request is in a list at every moment.
    await queryClient.invalidateQueries({ queryKey: ['repair-request'] });
    return removeItem(item.body.id);
  }
  const options = { path: { id: item.orderId }, body: item.body, signal };
  const { order, flag } = await api.post('/work-orders/{id}/updates', options);
  // Stored first, so that the update is on the phone at every moment, in one place or the other.
  storeOrder(item.orderId, order);
  if (flag) updateItem(item.body.id, current => ({ ...current, flag }));
  else removeItem(item.body.id);
}

/** Uploads the item's photos, then submits it. Records a refusal; rejects on a temporary failure. */
export async function sendItem(item: QueueItem, signal: AbortSignal): Promise<void> {
  const pendingKeys = listPhotoKeys(item).filter(key => !item.uploadedPhotoKeys.includes(key));
  try {
    for (const key of [...pendingKeys]) {
      await uploadPhoto(key, signal);
      pendingKeys.shift();
      updateItem(item.body.id, current => ({
        ...current,
        uploadedPhotoKeys: [...current.uploadedPhotoKeys, key],
      }));
    }
    await submitItem(item, signal);
  } catch (error) {
    const reason = getRefusalReason(error);
    if (reason === undefined) throw error;
    const refusal = { reason, photoKey: pendingKeys[0] };
    updateItem(item.body.id, current => ({ ...current, refusal }));
  }
}
