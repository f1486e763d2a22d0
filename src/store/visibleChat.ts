import { create } from 'zustand';

/** The chat that the user is looking at, whose messages need no notification. */
export const useVisibleChatStore = create<{ chatId: string | null }>(() => ({ chatId: null }));
