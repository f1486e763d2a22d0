import type { Chat, ChatMessage } from '../src/api/chats';

export function createChat(overrides: Partial<Chat> = {}): Chat {
  return {
    id: 'chat-1',
    organizationId: 'organization-1',
    organizationName: 'Valley Service',
    userId: 'user-1',
    userName: 'Owner',
    userRole: 'operator',
    stationCount: 1,
    firstStationName: 'Stone Creek',
    isOpen: true,
    unreadCount: 0,
    peerReadSequence: 0,
    lastMessage: null,
    ...overrides,
  };
}

export function createChatMessage(
  sequence: number,
  overrides: Partial<ChatMessage> = {},
): ChatMessage {
  return {
    id: `message-${sequence}`,
    chatId: 'chat-1',
    sequence,
    side: 'organization',
    senderId: 'dispatcher-1',
    senderName: 'Service Desk',
    text: `Text ${sequence}`,
    createdAt: '2026-06-01T04:00:00Z',
    ...overrides,
  };
}
