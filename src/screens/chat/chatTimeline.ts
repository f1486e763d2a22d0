import type { Chat, ChatMessage } from '../../api/chats';
import type { Schemas } from '../../api/types';
import {
  addCalendarDays,
  formatCalendarDate,
  getCalendarDate,
  type Instant,
  type Zone,
} from '../../format/times';
import { i18n } from '../../i18n/i18n';
import type { UnsentMessage } from '../../offline/chatOutbox';

export interface TimelineItem {
  id: string;
  text: string;
  createdAt: Instant;
  /** Written by the viewer's side, which for a dispatcher includes colleagues. */
  isOutgoing: boolean;
  /** Set on the first of consecutive messages from another staff member. */
  senderName?: string;
  /** Set on the first message of a day. */
  date?: string;
  /** Set on unsent messages and on the last outgoing one. */
  status?: UnsentMessage['status'] | 'sent' | 'read';
  refusal?: UnsentMessage['refusal'];
}

interface TimelineInput {
  chat: Pick<Chat, 'id' | 'userId' | 'organizationName' | 'peerReadSequence'>;
  /** Newest first. */
  messages: ChatMessage[];
  /** The outbox of all chats, oldest first. */
  unsentMessages: UnsentMessage[];
  viewerId: string | undefined;
  zone: Zone;
}

export function getViewerSide(
  chat: Pick<Chat, 'userId'>,
  viewerId: string | undefined,
): Schemas['ChatSide'] {
  return chat.userId === viewerId ? 'user' : 'organization';
}

/** The stored and unsent messages, newest first. */
export function createTimeline(input: TimelineInput): TimelineItem[] {
  const { chat, messages, unsentMessages, zone } = input;
  // A message whose response was lost is both stored and in the outbox.
  const storedIds = new Set(messages.map(message => message.id));
  const unsentItems = unsentMessages
    .filter(({ id, chatId }) => chatId === chat.id && !storedIds.has(id))
    .map(({ chatId, ...message }) => ({ ...message, isOutgoing: true }))
    .reverse();
  const items: TimelineItem[] = [...unsentItems, ...createStoredItems(input)];
  const dates = items.map(item => getCalendarDate(item.createdAt, zone));
  return items.map((item, index) =>
    dates[index] === dates[index + 1] ? item : { ...item, date: dates[index] },
  );
}

function createStoredItems({ chat, messages, viewerId }: TimelineInput): TimelineItem[] {
  const viewerSide = getViewerSide(chat, viewerId);
  const lastOutgoing = messages.find(message => message.side === viewerSide);
  return messages.map((message, index) => {
    const { id, text, createdAt, side, senderId, senderName, sequence } = message;
    const isOtherStaff = side === 'organization' && senderId !== viewerId;
    const continuesSender = messages[index + 1]?.senderId === senderId;
    const status = sequence <= chat.peerReadSequence ? 'read' : 'sent';
    return {
      id,
      text,
      createdAt,
      isOutgoing: side === viewerSide,
      senderName:
        isOtherStaff && !continuesSender ? (senderName ?? chat.organizationName) : undefined,
      status: message === lastOutgoing ? status : undefined,
    };
  });
}

/** `Today`, `Yesterday`, `3 January`, or `3 Jan 2025` in another year. */
export function formatDayLabel(date: string, today: string): string {
  if (date === today) return i18n.t('chat.today');
  if (date === addCalendarDays(today, -1)) return i18n.t('chat.yesterday');
  return formatCalendarDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'long' : 'dayMonthYear');
}
