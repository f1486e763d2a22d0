import uuid from 'react-native-uuid';
import type { WorkOrder } from '../api/orderCache';
import { LOCATION_TIMEOUT_MS, type LocationService } from '../platform/location';
import { enqueueOrderUpdate, setItemActivity, updateItem } from './offlineQueue';

/** The location timeout excludes the permission prompt, which the user may never answer. */
const HOLD_TIMEOUT_MS = 2 * LOCATION_TIMEOUT_MS;

/** Queues the arrival at once, and holds back only its sending until the position is known. */
export async function recordArrival(order: WorkOrder, location: LocationService): Promise<void> {
  const id = uuid.v4();
  const releaseItem = () => setItemActivity('heldIds', id, false);
  setItemActivity('heldIds', id, true);
  enqueueOrderUpdate(order, { type: 'arrive' }, id);

  const timer = setTimeout(releaseItem, HOLD_TIMEOUT_MS);
  const result = await location.getCurrentPosition();
  clearTimeout(timer);
  if (result.status === 'located') {
    updateItem(id, item =>
      item.kind === 'orderUpdate' && item.body.type === 'arrive'
        ? { ...item, body: { ...item.body, location: result.position } }
        : item,
    );
  }
  releaseItem();
}
