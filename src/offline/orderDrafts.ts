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

function replaceDraft(orderId: string, draft: OrderDraft | undefined): void {
  draftStore.write({ ...draftStore.useStore.getState(), [orderId]: draft });
}

export function saveDraft(orderId: string, changes: OrderDraft): void {
  replaceDraft(orderId, { ...getDraft(orderId), ...changes });
}

/** Queues the readings that differ from the order, and keeps the note's draft. An empty reading removes it. */
export function submitReadingDrafts(savedOrder: WorkOrder): void {
  const { notes, ...readingTexts } = getDraft(savedOrder.id) ?? {};
  const order = applyQueuedUpdates(savedOrder, getQueueItems());
  for (const code of SITE_READING_CODES) {
    const text = readingTexts[code];
    if (text === undefined) continue;
    const value = parseNumberInput(text);
    if (value === null && text.trim() !== '') continue;
    const currentValue = order.readings.find(reading => reading.code === code)?.value ?? null;
    if (value !== currentValue) enqueueOrderUpdate(order, { type: 'reading', code, value });
  }
  replaceDraft(order.id, notes === undefined ? undefined : { notes });
}

/** Queues the readings and the note where they differ from the order, then deletes the draft. */
export function submitDraft(savedOrder: WorkOrder): void {
  const draft = getDraft(savedOrder.id);
  if (!draft) return;
  submitReadingDrafts(savedOrder);
  const order = applyQueuedUpdates(savedOrder, getQueueItems());
  const notes = draft.notes?.trim() ?? order.notes;
  if (notes !== order.notes) enqueueOrderUpdate(order, { type: 'note', notes });
  replaceDraft(order.id, undefined);
}
