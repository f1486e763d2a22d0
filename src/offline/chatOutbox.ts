import uuid from 'react-native-uuid';
import { applyChatMessage, invalidateChats } from '../api/chats';
import { api } from '../api/client';
import { getProblem } from '../api/errors';
import type { Problem } from '../api/types';
import { useConnectionStore } from '../store/connection';
import { getServerTime } from '../store/serverClock';
import { isPermanentRefusal } from './isPermanentRefusal';
import { createUserStore } from './userStore';

export interface UnsentMessage {
  id: string;
  chatId: string;
  text: string;
  createdAt: number;
  /** `failed` is sent again after a reconnect; `refused` only when the user asks. */
  status: 'sending' | 'failed' | 'refused';
  refusal?: Problem;
}

/** Oldest first. */
export const chatOutboxStore = createUserStore<{ messages: UnsentMessage[] }>('chatOutbox', 1, {
  messages: [],
});

/** The text being typed, by chat id. */
export const chatDraftStore = createUserStore<Record<string, string | undefined>>(
  'chatDrafts',
  1,
  {},
);

const getMessages = () => chatOutboxStore.useStore.getState().messages;

function updateMessages(
  isMatch: (message: UnsentMessage) => boolean,
  changes: Partial<UnsentMessage>,
): void {
  if (!getMessages().some(isMatch)) return;
  chatOutboxStore.write({
    messages: getMessages().map(message =>
      isMatch(message) ? { ...message, ...changes } : message,
    ),
  });
}

function retryFailedMessages(): void {
  updateMessages(({ status }) => status === 'failed', { status: 'sending' });
}

export function saveChatDraft(chatId: string, text: string): void {
  chatDraftStore.write({ ...chatDraftStore.useStore.getState(), [chatId]: text || undefined });
}

/** Moves the draft to the outbox, behind any failed messages, so that the order is kept. */
export function sendChatDraft(chatId: string): void {
  const text = chatDraftStore.useStore.getState()[chatId]?.trim();
  if (!text) return;
  retryFailedMessages();
  const message = { id: uuid.v4(), chatId, text, createdAt: getServerTime() };
  chatOutboxStore.write({ messages: [...getMessages(), { ...message, status: 'sending' }] });
  saveChatDraft(chatId, '');
}

export function retryMessage(messageId: string): void {
  updateMessages(({ id, status }) => id === messageId || status === 'failed', {
    status: 'sending',
  });
}

export function removeUnsentMessage(messageId: string): void {
  chatOutboxStore.write({ messages: getMessages().filter(({ id }) => id !== messageId) });
}

function recordFailure(messageId: string, error: unknown): void {
  if (!isPermanentRefusal(error)) {
    return updateMessages(({ status }) => status === 'sending', { status: 'failed' });
  }
  updateMessages(({ id }) => id === messageId, { status: 'refused', refusal: getProblem(error) });
  invalidateChats();
}

/** Sends the outbox one message at a time, whichever screen is open. Returns a stop function. */
export function startChatSender(): () => void {
  let isSending = false;
  let isStopped = false;

  async function sendNextMessage(): Promise<void> {
    const message = getMessages().find(({ status }) => status === 'sending');
    if (!message || isSending || isStopped) return;
    isSending = true;
    const { id, chatId, text } = message;
    try {
      const options = { path: { id: chatId }, body: { id, text } };
      const stored = await api.post('/chats/{id}/messages', options);
      if (!isStopped) await applyChatMessage(stored);
      if (!isStopped) removeUnsentMessage(id);
    } catch (error) {
      if (!isStopped) recordFailure(id, error);
    }
    isSending = false;
    void sendNextMessage();
  }

  const unsubscribeOutbox = chatOutboxStore.useStore.subscribe(() => void sendNextMessage());
  const unsubscribeConnection = useConnectionStore.subscribe((state, previous) => {
    if (state.status === 'connected' && previous.status !== 'connected') retryFailedMessages();
  });
  void sendNextMessage();

  return () => {
    isStopped = true;
    unsubscribeOutbox();
    unsubscribeConnection();
  };
}
