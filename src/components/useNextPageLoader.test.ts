import { act, renderHook } from '@testing-library/react-native';
import { useNextPageLoader } from './useNextPageLoader';

function reachEndWhile(state) {
  const pagination = { hasNextPage: true, fetchNextPage: jest.fn() };
  const { result, rerender } = renderHook(useNextPageLoader, {
    initialProps: { ...pagination, ...state },
  });
  act(() => result.current());
  return { fetchNextPage: pagination.fetchNextPage, finishFetch: () => rerender(pagination) };
}

test('an end reached during a refetch loads the next page afterwards', () => {
  const { fetchNextPage, finishFetch } = reachEndWhile({ isFetching: true });
  expect(fetchNextPage).not.toHaveBeenCalled();
  finishFetch();
  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});

test('an end reached while the next page loads requests no further page', () => {
  const { fetchNextPage, finishFetch } = reachEndWhile({
    isFetching: true,
    isFetchingNextPage: true,
  });
  finishFetch();
  expect(fetchNextPage).not.toHaveBeenCalled();
});
