import type { WorkOrder } from '../api/orderCache';
import { parseNumberInput } from '../format/numberInput';
import { SITE_READING_CODES, type SiteReadingCode } from '../format/siteReadings';
import { applyQueuedUpdates } from './applyQueuedUpdates';
import { enqueueOrderUpdate, getQueueItems } from './offlineQueue';
import { createUserStore } from './userStore';

/** Text as typed, before it becomes a queued update. */
export type OrderDraft = Partial<Record<'notes' | SiteReadingCode, string>>;

type DraftsByOrderId = Record<string, OrderDraft | undefined>;

export const draftStore = createUserStore<DraftsByOrderId>('orderDrafts', 1, {});

export const getDraft = (orderId: string) => draftStore.useStore.getState()[orderId];

export const useNoteDraft = (orderId: string) =>
  draftStore.useStore(drafts => drafts[orderId]?.notes);

export function saveDraft(orderId: string, changes: OrderDraft): void {
  const drafts = draftStore.useStore.getState();
  draftStore.write({ ...drafts, [orderId]: { ...drafts[orderId], ...changes } });
}

/** Queues whatever differs from the order, then deletes the draft. An empty reading removes it. */
export function submitDraft(savedOrder: WorkOrder): void {
  const draft = getDraft(savedOrder.id);
  if (!draft) return;
  const order = applyQueuedUpdates(savedOrder, getQueueItems());
  for (const code of SITE_READING_CODES) {
    const text = draft[code];
    if (text === undefined) continue;
    const value = parseNumberInput(text);
    if (value === null && text.trim() !== '') continue;
    const currentValue = order.readings.find(reading => reading.code === code)?.value ?? null;
    if (value !== currentValue) enqueueOrderUpdate(order, { type: 'reading', code, value });
  }
  const notes = draft.notes?.trim() ?? order.notes;
  if (notes !== order.notes) enqueueOrderUpdate(order, { type: 'note', notes });
  draftStore.write({ ...draftStore.useStore.getState(), [order.id]: undefined });
}
