import { useInfiniteQuery, useMutation, useQuery, type InfiniteData } from '@tanstack/react-query';
import { api } from './client';
import { flattenPages } from './pages';
import { queryClient } from './queryClient';
import type { Schemas } from './types';

export type NewsItem = Schemas['NewsItem'];

type NewsPages = InfiniteData<Schemas['NewsPage']>;

/** Small, because each item includes its body, so that it opens offline. */
const PAGE_SIZE = 20;

const newsKeys = {
  list: ['news', 'list'] as const,
  detail: (newsId: string) => ['news', newsId] as const,
};

export function useNews() {
  return useInfiniteQuery({
    queryKey: newsKeys.list,
    queryFn: ({ pageParam, signal }) =>
      api.get('/news', { query: { cursor: pageParam, limit: PAGE_SIZE }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
  });
}

export function useNewsItem(newsId: string) {
  return useQuery<NewsItem, Error, NewsItem>({
    queryKey: newsKeys.detail(newsId),
    queryFn: ({ signal }) => api.get('/news/{id}', { path: { id: newsId }, signal }),
    initialData: () => {
      const list = queryClient.getQueryData<NewsPages>(newsKeys.list);
      return list && flattenPages(list).find(item => item.id === newsId);
    },
    initialDataUpdatedAt: () => queryClient.getQueryState(newsKeys.list)?.dataUpdatedAt,
  });
}

export function invalidateNewsList(): void {
  void queryClient.invalidateQueries({ queryKey: newsKeys.list });
}

export function useSaveNews(id: string, isPublished: boolean) {
  return useMutation({
    mutationFn: (content: Schemas['NewsContent']) =>
      isPublished
        ? api.put('/news/{id}', { path: { id }, body: content })
        : api.post('/news', { body: { id, ...content } }),
    onSuccess: item => {
      queryClient.setQueryData(newsKeys.detail(id), item);
      invalidateNewsList();
    },
  });
}

/** `onWithdrawn` runs even when the live update has already unmounted the caller. */
export function useWithdrawNews(id: string, onWithdrawn: () => void) {
  return useMutation({
    mutationFn: () => api.delete('/news/{id}', { path: { id } }),
    onSuccess: () => {
      invalidateNewsList();
      onWithdrawn();
    },
  });
}
