import uuid from 'react-native-uuid';
import { create } from 'zustand';
import type { Schemas } from '../api/types';
import { getServerTime } from '../store/serverClock';
import type { OrderUpdate, QueuedWork, QueueItem } from './queueItems';
import { createUserStore } from './userStore';

type WithoutEnvelope<Update> = Update extends unknown ? Omit<Update, 'id' | 'occurredAt'> : never;
export type OrderUpdateInput = WithoutEnvelope<OrderUpdate>;

export const queueStore = createUserStore<{ items: QueueItem[] }>('offlineQueue', 1, { items: [] });

/** Not saved: after a restart nothing is in flight, and a held item is sent as it is. */
export const useQueueActivity = create<{ sendingIds: string[]; heldIds: string[] }>(() => ({
  sendingIds: [],
  heldIds: [],
}));

export const getQueueItems = () => queueStore.useStore.getState().items;

/** The signed-in user's items, oldest first. An item leaves once the server has applied it. */
export const useQueueItems = () => queueStore.useStore(state => state.items);

export function setItemActivity(list: 'sendingIds' | 'heldIds', id: string, isListed: boolean) {
  const otherIds = useQueueActivity.getState()[list].filter(listedId => listedId !== id);
  useQueueActivity.setState({ [list]: isListed ? [...otherIds, id] : otherIds });
}

export function updateItem(id: string, update: (item: QueueItem) => QueueItem): void {
  const items = getQueueItems();
  if (!items.some(item => item.body.id === id)) return;
  queueStore.write({ items: items.map(item => (item.body.id === id ? update(item) : item)) });
}

export function removeItem(id: string): void {
  queueStore.write({ items: getQueueItems().filter(item => item.body.id !== id) });
}

function enqueueWork(work: QueuedWork, stationName: string): void {
  const items = getQueueItems();
  if (items.some(item => item.body.id === work.body.id)) return;
  queueStore.write({ items: [...items, { ...work, stationName, uploadedPhotoKeys: [] }] });
}

const formatCurrentTime = () => new Date(getServerTime()).toISOString();

/** `body.photoKeys` come from `pickPhotos`. A second call with a queued `body.id` does nothing. */
export function enqueueRepairRequest(body: Schemas['RepairRequestCreation'], stationName: string) {
  enqueueWork(
    { kind: 'repairRequest', body: { occurredAt: formatCurrentTime(), ...body } },
    stationName,
  );
}

export function enqueueOrderUpdate(
  order: Pick<Schemas['WorkOrder'], 'id' | 'station'>,
  input: OrderUpdateInput,
  id = uuid.v4(),
): void {
  const body = { ...input, id, occurredAt: formatCurrentTime() };
  enqueueWork({ kind: 'orderUpdate', orderId: order.id, body }, order.station.name);
}

/** Uploads the photos again too, since the server deletes uploads that nothing refers to. */
export function retryItem(id: string): void {
  updateItem(id, item => ({ ...item, refusal: undefined, uploadedPhotoKeys: [] }));
}

export function retryWithoutRefusedPhoto(id: string): void {
  updateItem(id, item => {
    if (item.kind !== 'repairRequest') return item;
    const photoKeys = item.body.photoKeys?.filter(key => key !== item.refusal?.photoKey);
    return { ...item, body: { ...item.body, photoKeys } };
  });
  retryItem(id);
}
