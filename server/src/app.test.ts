import { expect, test } from 'vitest';
import { startTestServer } from '../test/test-server.js';
import { apiRoutes } from './api-routes.js';

const PUBLIC_PATHS = ['/health', '/auth/request', '/auth/verify'];

test('every route that is not public answers 401 to an unknown token', async () => {
  const server = await startTestServer();
  const privateRoutes = apiRoutes.routes.filter(({ path }) => !PUBLIC_PATHS.includes(path));
  expect(privateRoutes).not.toEqual([]);

  for (const { method, path } of privateRoutes) {
    const headers = { Authorization: 'Bearer unknown' };
    const response = await fetch(server.url + path, { method, headers });
    expect(response.status, `${method} ${path}`).toBe(401);
  }
});

test.each([
  ['malformed JSON', 'application/json', '{"identifier":', 400],
  ['a wrong field type', 'application/json', '{"identifier":1}', 422],
  ['another media type', 'text/plain', 'owner@example.com', 415],
  ['a body over 256 KB', 'application/json', `"${'a'.repeat(256 * 1024)}"`, 413],
])('%s gets a problem response', async (_description, contentType, body, status) => {
  const server = await startTestServer();

  const response = await fetch(`${server.url}/auth/request`, {
    method: 'POST',
    headers: { 'Content-Type': contentType },
    body,
  });

  expect(response.headers.get('Content-Type')).toBe('application/problem+json');
  expect(response.headers.get('Cache-Control')).toBe('no-store');
  expect(await response.json()).toMatchObject({ status });
});

test.each([
  ['/organization/members?limit=101', 422],
  ['/organization/members?cursor=abc', 400],
  ['/unknown', 404],
])('GET %s answers %i', async (path, status) => {
  const dispatcher = (await startTestServer()).signInDispatcher();

  expect((await dispatcher.get(path)).body.status).toBe(status);
});
