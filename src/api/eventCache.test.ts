import { createEvent } from '../../test/eventFactory';
import { dropLaterPages, eventKeys } from './eventCache';
import { queryClient } from './queryClient';

const FILTER = { state: 'active' };
const queryKey = eventKeys.list(FILTER);
const firstPage = { items: [createEvent({ id: 'first' })], nextCursor: 'second' };
const secondPage = { items: [createEvent({ id: 'second' })], nextCursor: null };

beforeEach(() => {
  const pages = [firstPage, secondPage];
  queryClient.setQueryData(queryKey, { pages, pageParams: [undefined, 'second'] });
});

afterEach(() => queryClient.clear());

test('dropLaterPages keeps only the first page', () => {
  dropLaterPages(FILTER);
  expect(queryClient.getQueryData(queryKey)).toEqual({
    pages: [firstPage],
    pageParams: [undefined],
  });
});

test('dropLaterPages keeps an invalidated list invalidated', async () => {
  await queryClient.invalidateQueries({ queryKey });
  dropLaterPages(FILTER);
  expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(true);
});
