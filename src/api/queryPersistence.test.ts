import { focusManager, QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { addCleanup } from '../../test/cleanups';
import { createUser } from '../../test/factories';
import { createFakePlatform } from '../../test/fakePlatform';
import { startServices, startTestApp } from '../../test/testApp';
import { CACHE_MAX_AGE_MS, queryClient } from './queryClient';
import { MAX_CACHE_LENGTH, MAX_SAVED_PAGE_COUNT, startQueryPersistence } from './queryPersistence';
import { signOut } from './session';

const getStoredText = platform => [...platform.items.values()].join();
const listCachedKeys = () => queryClient.getQueriesData({}).map(([queryKey]) => queryKey);

/** The app saves its cache when it enters the background. */
function saveCache() {
  focusManager.setFocused(false);
  focusManager.setFocused(true);
}

async function startAppWithSavedCache() {
  const app = await startTestApp();
  queryClient.setQueryData(['sample'], 'saved value');
  saveCache();
  expect(getStoredText(app.platform)).toContain('saved value');
  return app;
}

function startPersistence() {
  const platform = createFakePlatform();
  let persistence = startQueryPersistence(platform.storage, 'user-1');
  addCleanup(() => persistence.stop());
  function restart() {
    persistence.stop();
    queryClient.clear();
    persistence = startQueryPersistence(platform.storage, 'user-1');
  }
  return { platform, restart };
}

afterEach(() => queryClient.clear());

test('saves a change while the app stays in the foreground', async () => {
  const { platform } = startPersistence();
  queryClient.setQueryData(['sample'], 'saved value');
  await waitFor(() => expect(getStoredText(platform)).toContain('saved value'));
});

test('restores the cache after a restart', async () => {
  const { platform, stopServices } = await startAppWithSavedCache();
  stopServices();
  await startServices(platform);
  expect(queryClient.getQueryData(['sample'])).toBe('saved value');
});

test('discards the cache of another user', async () => {
  const { platform, stopServices } = await startAppWithSavedCache();
  stopServices();
  platform.storage.setItem('user', JSON.stringify(createUser({ id: 'user-2' })));
  await startServices(platform);
  expect(getStoredText(platform)).not.toContain('saved value');
  expect(queryClient.getQueryData(['sample'])).toBeUndefined();
});

test('sign-out revokes the token and erases the cache, the user and the keychain', async () => {
  const { server, platform } = await startAppWithSavedCache();
  await signOut();
  expect(server.listRequests('POST /auth/sign-out')[0].headers.authorization).toBe(
    'Bearer test-token',
  );
  expect(queryClient.getQueryData(['sample'])).toBeUndefined();
  expect([...platform.items.keys(), ...platform.secrets.keys()]).toEqual([]);
});

test('keeps the data of a failed refetch, but not the error with its token', async () => {
  const { platform } = startPersistence();
  queryClient.setQueryData(['sample'], 'saved value', { updatedAt: 1 });
  const queryFn = () => Promise.reject({ config: { headers: 'Bearer test-token' } });
  await queryClient.prefetchQuery({ queryKey: ['sample'], queryFn, retry: false });
  saveCache();
  expect(getStoredText(platform)).toContain('saved value');
  expect(getStoredText(platform)).not.toContain('test-token');
});

test('a query saved during its refetch is restored as idle', () => {
  const { restart } = startPersistence();
  queryClient.setQueryData(['sample'], 'saved value');
  const queryFn = () => new Promise(() => {});
  void queryClient.prefetchQuery({ queryKey: ['sample'], queryFn, staleTime: 0 });
  saveCache();
  restart();
  expect(queryClient.getQueryState(['sample']).fetchStatus).toBe('idle');
});

describe('past the size limit', () => {
  function setLargeQuery(ageMs) {
    const data = 'x'.repeat(MAX_CACHE_LENGTH * 0.4);
    queryClient.setQueryData([ageMs], data, { updatedAt: Date.now() - ageMs });
    saveCache();
  }

  test('removes the oldest query', () => {
    const { platform, restart } = startPersistence();
    [20_000, 30_000, 10_000].forEach(setLargeQuery);
    restart();
    expect(listCachedKeys()).toEqual([[10_000], [20_000]]);
    expect(getStoredText(platform).length).toBeLessThan(MAX_CACHE_LENGTH);
  });

  test('keeps the query of a mounted screen', () => {
    const { restart } = startPersistence();
    setLargeQuery(30_000);
    const observer = new QueryObserver(queryClient, { queryKey: [30_000], staleTime: Infinity });
    addCleanup(observer.subscribe(() => {}));
    [20_000, 10_000].forEach(setLargeQuery);
    restart();
    expect(listCachedKeys()).toEqual([[30_000], [10_000]]);
  });
});

test('a save writes only the changed query, also after a restart', () => {
  const { platform, restart } = startPersistence();
  queryClient.setQueryData(['constant'], { value: 1 });
  queryClient.setQueryData(['live'], { value: 1 });
  saveCache();
  restart();
  const setItem = jest.spyOn(platform.storage, 'setItem');
  queryClient.setQueryData(['live'], { value: 2 });
  saveCache();
  expect(setItem.mock.calls).toEqual([['queryCache:["live"]', expect.stringContaining(':2}')]]);
});

test('saves only the first pages of a long list', () => {
  const { restart } = startPersistence();
  const pages = [...Array(250).keys()];
  queryClient.setQueryData(['list'], { pages, pageParams: pages });
  saveCache();
  restart();
  const savedPages = pages.slice(0, MAX_SAVED_PAGE_COUNT);
  expect(queryClient.getQueryData(['list'])).toEqual({ pages: savedPages, pageParams: savedPages });
});

test('does not restore an expired query', () => {
  const { restart } = startPersistence();
  queryClient.setQueryData(['expired'], 1, { updatedAt: Date.now() - CACHE_MAX_AGE_MS - 1 });
  queryClient.setQueryData(['recent'], 1);
  saveCache();
  restart();
  expect(listCachedKeys()).toEqual([['recent']]);
});

test('erases a cache with an unreadable query', () => {
  const { platform, restart } = startPersistence();
  queryClient.setQueryData(['sample'], 1);
  saveCache();
  platform.items.set('queryCache:["sample"]', '{"truncated');
  restart();
  expect(platform.items.size).toBe(0);
});

test('a save after a failed write stores the missing query', () => {
  const { platform, restart } = startPersistence();
  queryClient.setQueryData(['sample'], 1);
  jest.spyOn(platform.storage, 'setItem').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });
  saveCache();
  saveCache();
  restart();
  expect(listCachedKeys()).toEqual([['sample']]);
});
