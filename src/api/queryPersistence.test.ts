import { dehydrate } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { createUser } from '../../test/factories';
import { startServices, startTestApp } from '../../test/testApp';
import { queryClient } from './queryClient';
import { MAX_CACHE_LENGTH, serializeCache } from './queryPersistence';
import { signOut } from './session';

async function startAppWithSavedCache() {
  const app = await startTestApp();
  queryClient.setQueryData(['sample'], 'saved value');
  await waitFor(() => expect(app.platform.items.get('queryCache')).toContain('saved value'));
  return app;
}

const serializeCurrentCache = () =>
  serializeCache({ clientState: dehydrate(queryClient, { shouldDehydrateQuery: () => true }) });

afterEach(() => queryClient.clear());

test('restores the cache after a restart', async () => {
  const { platform, stopServices } = await startAppWithSavedCache();
  stopServices();
  await startServices(platform);
  await waitFor(() => expect(queryClient.getQueryData(['sample'])).toBe('saved value'));
});

test('discards the cache of another user', async () => {
  const { platform, stopServices } = await startAppWithSavedCache();
  stopServices();
  platform.storage.setItem('user', JSON.stringify(createUser({ id: 'user-2' })));
  await startServices(platform);
  await waitFor(() => expect(platform.items.get('queryCache') ?? '').not.toContain('saved value'));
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
  queryClient.setQueryData(['sample'], 'saved value', { updatedAt: 1 });
  const queryFn = () => Promise.reject({ config: { headers: 'Bearer test-token' } });
  await queryClient.prefetchQuery({ queryKey: ['sample'], queryFn, retry: false });
  expect(serializeCurrentCache()).toContain('saved value');
  expect(serializeCurrentCache()).not.toContain('test-token');
});

test('drops the oldest queries past the size limit', () => {
  const data = 'x'.repeat(MAX_CACHE_LENGTH * 0.4);
  for (const updatedAt of [2, 1, 3]) queryClient.setQueryData([updatedAt], data, { updatedAt });
  const { queries } = JSON.parse(serializeCurrentCache()).clientState;
  expect(queries.map(query => query.queryKey)).toEqual([[3], [2]]);
});
