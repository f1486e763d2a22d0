import { createChat, createChatMessage } from '../../../test/chatFactories';
import { createTimeline, formatDayLabel } from './chatTimeline';

const OWN_SENDER = { side: 'user', senderId: 'user-1' };

const createItems = input =>
  createTimeline({
    chat: createChat({ peerReadSequence: 1 }),
    messages: [],
    unsentMessages: [],
    viewerId: 'user-1',
    zone: { timeZone: 'Asia/Kathmandu', utcOffsetMinutes: 345 },
    ...input,
  });

test('starts a new day at local midnight', () => {
  const messages = [
    createChatMessage(3, { createdAt: '2026-06-01T20:00:00Z' }),
    createChatMessage(2, { createdAt: '2026-06-01T18:15:00Z' }),
    createChatMessage(1, { createdAt: '2026-06-01T18:14:59Z' }),
  ];
  expect(createItems({ messages }).map(item => item.date)).toEqual([
    undefined,
    '2026-06-02',
    '2026-06-01',
  ]);
});

test("names each run of a staff member's messages, and a deleted one by the organization", () => {
  const messages = [
    createChatMessage(3),
    createChatMessage(2),
    createChatMessage(1, { senderId: null, senderName: null }),
  ];
  expect(createItems({ messages }).map(item => item.senderName)).toEqual([
    undefined,
    'Service Desk',
    'Valley Service',
  ]);
});

test('gives only the last outgoing message a receipt', () => {
  const messages = [createChatMessage(2, OWN_SENDER), createChatMessage(1, OWN_SENDER)];
  expect(createItems({ messages }).map(item => item.status)).toEqual(['sent', undefined]);
  expect(createItems({ messages: messages.slice(1) })[0].status).toBe('read');
});

test('omits outbox messages that are stored already or belong to another chat', () => {
  const unsent = { chatId: 'chat-1', text: 'Text', createdAt: 0, status: 'failed' };
  const unsentMessages = [
    { ...unsent, id: 'message-1' },
    { ...unsent, id: 'other', chatId: 'chat-2' },
    { ...unsent, id: 'unsent' },
  ];
  const items = createItems({ messages: [createChatMessage(1, OWN_SENDER)], unsentMessages });
  expect(items).toMatchObject([
    { id: 'unsent', status: 'failed' },
    { id: 'message-1', status: 'read' },
  ]);
});

test.each([
  ['2026-03-01', 'Today'],
  ['2026-02-28', 'Yesterday'],
  ['2026-02-27', '27 February'],
  ['2025-12-31', '31 Dec 2025'],
])('labels %s as %s', (date, expected) => {
  expect(formatDayLabel(date, '2026-03-01')).toBe(expected);
});
