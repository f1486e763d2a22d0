import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, onTestFinished, test, vi } from 'vitest';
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

const LARGE_BODY = 'a'.repeat(1024 * 1024);
const encodeChunked = body =>
  `Transfer-Encoding: chunked\r\n\r\n${body.length.toString(16)}\r\n${body}\r\n0\r\n\r\n`;

test.each([
  ['an oversized body', `Content-Length: ${LARGE_BODY.length}\r\n\r\n${LARGE_BODY}`, '413'],
  ['an oversized chunked body', encodeChunked(LARGE_BODY), '413'],
  ['a valid chunked body', encodeChunked('{"identifier":"owner@example.com"}'), '202'],
])('the connection serves the next request after %s', async (_description, payload, status) => {
  const { hostname, port } = new URL((await startTestServer()).url);
  // The adapter allows 500 ms to discard a body, which a loaded machine can exceed.
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const socket = connect(Number(port), hostname);
  let responses = '';
  socket.on('data', chunk => (responses += chunk));

  socket.write(
    `POST /auth/request HTTP/1.1\r\nHost: test\r\nContent-Type: application/json\r\n${payload}` +
      'GET /health HTTP/1.1\r\nHost: test\r\nConnection: close\r\n\r\n',
  );
  await once(socket, 'close');

  expect(responses.match(/(?<=HTTP\/1.1 )\d+/g)).toEqual([status, '200']);
});

test.each([
  ['/organization/members?limit=101', 422],
  ['/organization/members?cursor=abc', 400],
  ['/unknown', 404],
])('GET %s answers %i', async (path, status) => {
  const dispatcher = (await startTestServer()).signInDispatcher();

  expect((await dispatcher.get(path)).body.status).toBe(status);
});
