import { useEffect, useState } from 'react';

/** Present on the result of `useInfiniteQuery`. */
export interface Pagination {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
}

/**
 * Returns a list's `onEndReached`. A list reports its end only once, so a report that arrives during
 * a refetch is kept until the refetch has ended.
 */
export function useNextPageLoader(pagination: Partial<Pagination>): () => void {
  const { hasNextPage, isFetching, isFetchingNextPage, fetchNextPage } = pagination;
  const [isPageRequested, setIsPageRequested] = useState(false);

  useEffect(() => {
    if (!isPageRequested || isFetching) return;
    setIsPageRequested(false);
    if (hasNextPage) void fetchNextPage?.();
  }, [isPageRequested, isFetching, hasNextPage, fetchNextPage]);

  return () => {
    if (hasNextPage && !isFetchingNextPage) setIsPageRequested(true);
  };
}
