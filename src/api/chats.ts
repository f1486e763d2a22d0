import { useInfiniteQuery, useMutation, useQuery, type InfiniteData } from '@tanstack/react-query';
import { api } from './client';
import { flattenPages } from './pages';
import { queryClient } from './queryClient';
import type { Schemas } from './types';

export type Chat = Schemas['Chat'];
export type ChatMessage = Schemas['ChatMessage'];
export type ChatFilter = 'all' | 'unread';

type MessagePages = InfiniteData<Schemas['ChatMessagePage']>;

const PAGE_SIZE = 50;

const chatKeys = {
  all: ['chat'] as const,
  lists: ['chat', 'list'] as const,
  list: (filter: ChatFilter) => ['chat', 'list', filter] as const,
  detail: (chatId: string) => ['chat', chatId] as const,
  unreadCount: ['chat', 'unreadCount'] as const,
  /** Outside `all`, so that a changed read position does not refetch the history. */
  messages: (chatId: string) => ['chatMessage', chatId] as const,
};

export function useChats(filter: ChatFilter = 'all') {
  return useInfiniteQuery({
    queryKey: chatKeys.list(filter),
    queryFn: ({ pageParam, signal }) =>
      api.get('/chats', { query: { filter, cursor: pageParam, limit: PAGE_SIZE }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
  });
}

/** Starts from the list's copy, which also works offline. */
export function useChat(chatId: string) {
  return useQuery<Chat, Error, Chat>({
    queryKey: chatKeys.detail(chatId),
    queryFn: ({ signal }) => api.get('/chats/{id}', { path: { id: chatId }, signal }),
    initialData: () =>
      queryClient
        .getQueriesData<InfiniteData<Schemas['ChatPage']>>({ queryKey: chatKeys.lists })
        .flatMap(([, list]) => (list ? flattenPages(list) : []))
        .find(chat => chat.id === chatId),
    initialDataUpdatedAt: 0,
  });
}

/** For a dispatcher who writes first. */
export function useOpenChat() {
  return useMutation({
    mutationFn: (userId: string) => api.post('/chats', { body: { userId } }),
    onSuccess: chat => queryClient.setQueryData(chatKeys.detail(chat.id), chat),
  });
}

/** The messages loaded so far, newest first. */
export function useChatMessages(chatId: string) {
  return useInfiniteQuery({
    queryKey: chatKeys.messages(chatId),
    queryFn: ({ pageParam, signal }) =>
      api.get('/chats/{id}/messages', {
        path: { id: chatId },
        query: { cursor: pageParam, limit: PAGE_SIZE },
        signal,
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
  });
}

export function useUnreadMessageCount(): number {
  const { data } = useQuery({
    queryKey: chatKeys.unreadCount,
    queryFn: ({ signal }) => api.get('/unread-message-count', { signal }),
  });
  return data?.count ?? 0;
}

export function invalidateChats(): void {
  void queryClient.invalidateQueries({ queryKey: chatKeys.all });
}

export async function markChatRead(chatId: string, sequence: number): Promise<void> {
  await api.put('/chats/{id}/read-position', { path: { id: chatId }, body: { sequence } });
  invalidateChats();
}

/** Adds `message` to the cached history, or refetches the history when that would leave a gap. */
export async function applyChatMessage(message: ChatMessage): Promise<void> {
  const queryKey = chatKeys.messages(message.chatId);
  const state = queryClient.getQueryState<MessagePages>(queryKey);
  const [newestPage, ...olderPages] = state?.data?.pages ?? [];
  const lastSequence = newestPage?.items[0]?.sequence ?? 0;
  invalidateChats();
  if (message.sequence <= lastSequence) return;

  const isSettled = state?.fetchStatus === 'idle';
  if (state?.data && newestPage && isSettled && message.sequence === lastSequence + 1) {
    const pages = [{ ...newestPage, items: [message, ...newestPage.items] }, ...olderPages];
    queryClient.setQueryData<MessagePages>(queryKey, { ...state.data, pages });
    return;
  }
  // A response in flight may predate the message, and would overwrite it.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
