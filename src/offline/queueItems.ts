import { describeProblem } from '../api/errors';
import type { Problem, Schemas } from '../api/types';
import { i18n } from '../i18n/i18n';

export type OrderUpdate = Schemas['WorkOrderUpdate'];

export type QueuedWork =
  | { kind: 'repairRequest'; body: Schemas['RepairRequestCreation'] }
  | { kind: 'orderUpdate'; orderId: string; body: OrderUpdate };

/** Stored as data and translated on display, so that it follows a change of language. */
export type RefusalReason = Problem | 'photoMissing' | 'tooLarge';

/** `body.id` identifies the item, on the phone and on the server. */
export type QueueItem = QueuedWork & {
  stationName: string;
  uploadedPhotoKeys: string[];
  /** `photoKey` is set when that photo's upload was refused. */
  refusal?: { reason: RefusalReason; photoKey?: string };
  /** The server stored the update, but the order had been cancelled or reassigned. */
  flag?: Schemas['WorkOrderUpdateFlag'];
};

/** `blocked` items follow a refused item of the same order. */
export type QueueItemState = 'waiting' | 'sending' | 'blocked' | 'refused' | 'flagged';

/** Items of one partition are sent in order. Partitions are independent of each other. */
export const getPartitionKey = (item: QueuedWork) =>
  item.kind === 'orderUpdate' ? item.orderId : item.body.id;

export const isUnsent = (item: QueueItem) => item.flag === undefined;

export const describeRefusal = (reason: RefusalReason) =>
  typeof reason === 'string' ? i18n.t(`queue.${reason}`) : describeProblem(reason);

export function listPhotoKeys(item: QueuedWork): string[] {
  if (item.kind === 'repairRequest') return item.body.photoKeys ?? [];
  return item.body.type === 'add_photo' ? [item.body.photoKey] : [];
}

export function findFirstUnsentItem(items: QueueItem[], partitionKey: string) {
  return items.find(item => isUnsent(item) && getPartitionKey(item) === partitionKey);
}

export function getItemState(
  item: QueueItem,
  items: QueueItem[],
  sendingIds: readonly string[],
): QueueItemState {
  if (item.flag) return 'flagged';
  if (item.refusal) return 'refused';
  if (sendingIds.includes(item.body.id)) return 'sending';
  return findFirstUnsentItem(items, getPartitionKey(item))?.refusal ? 'blocked' : 'waiting';
}
