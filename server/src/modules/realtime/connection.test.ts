import { describe, expect, it } from 'vitest';
import { connectRealtimeClient, openRealtimeSocket } from '../../../test/realtime-client.js';
import { startTestServer } from '../../../test/test-server.js';
import { issueToken } from '../auth/tokens.js';
import { AUTHENTICATION_TIMEOUT_MS, CLOSE_CODES, MAX_BUFFERED_BYTES } from './connection.js';
import { MAX_SUBSCRIPTIONS } from './messages.js';

async function setUpClient() {
  const server = await startTestServer();
  const operator = server.signInOperator();
  return { server, operator, client: await connectRealtimeClient(server, operator) };
}

describe('authentication', () => {
  it.each([
    { type: 'authenticate', token: 'unknown' },
    { type: 'subscribe', stationIds: [] },
    'text',
  ])('closes a socket whose first message is %j', async message => {
    const client = await openRealtimeSocket(await startTestServer());
    client.sendMessage(message);
    expect(await client.closeCode).toBe(CLOSE_CODES.unauthorized);
  });

  it('closes a socket that sends no token in time', async () => {
    const server = await startTestServer();
    const client = await openRealtimeSocket(server);
    server.clock.advance(AUTHENTICATION_TIMEOUT_MS);
    expect(await client.closeCode).toBe(CLOSE_CODES.timeout);
  });

  it('closes only the sockets of a token that signs out', async () => {
    const { server, operator, client } = await setUpClient();
    const token = issueToken(server.context, operator.user.id);
    const secondClient = await connectRealtimeClient(server, { token });
    await operator.post('/auth/sign-out');
    expect(await client.closeCode).toBe(CLOSE_CODES.unauthorized);
    expect(await secondClient.readMessages()).toEqual([]);
  });
});

describe('an authenticated socket', () => {
  it('answers a ping with the server time', async () => {
    const { server, client } = await setUpClient();
    server.clock.advance(AUTHENTICATION_TIMEOUT_MS);
    client.sendMessage({ type: 'ping' });
    const { serverTime } = await client.waitForMessage('pong');
    expect(Date.parse(serverTime)).toBe(server.clock.now());
  });

  it.each([
    ['text that is not JSON', '{'],
    ['an unknown type', '{"type":"start"}'],
    ['a second token', '{"type":"authenticate","token":"other"}'],
    [
      'too many stations',
      JSON.stringify({ type: 'subscribe', stationIds: Array(MAX_SUBSCRIPTIONS + 1).fill('id') }),
    ],
  ])('answers %s with an error and stays open', async (_description, text) => {
    const { client } = await setUpClient();
    client.socket.send(text);
    expect(await client.readMessages()).toMatchObject([{ type: 'error' }]);
  });

  it('is closed for an oversized message', async () => {
    const { client } = await setUpClient();
    client.socket.send('x'.repeat(33 * 1024));
    expect(await client.closeCode).toBe(1009);
  });

  it('is dropped when it stops reading', async () => {
    const { server, operator, client } = await setUpClient();
    const { realtime } = server.context;
    const userId = operator.user.id;
    client.socket.pause();
    const message = 'x'.repeat(MAX_BUFFERED_BYTES / 4);
    for (let count = 0; count < 32; count++)
      realtime.publishToUser(userId, { type: 'error', message });
    await expect.poll(() => realtime.listClients({ userId })).toEqual([]);
  });
});
