import { createUserStore } from './userStore';

/** The note being typed, by order id. */
export const draftStore = createUserStore<Record<string, string | undefined>>('noteDrafts', 1, {});

export const useNoteDraft = (orderId: string) => draftStore.useStore(drafts => drafts[orderId]);

/** `undefined` removes the draft. */
export function saveNoteDraft(orderId: string, text: string | undefined): void {
  draftStore.write({ ...draftStore.useStore.getState(), [orderId]: text });
}
