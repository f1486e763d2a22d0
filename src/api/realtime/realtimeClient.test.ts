import { addCleanup } from '../../../test/cleanups';
import { useConnectionStore } from '../../store/connection';
import { getServerTime } from '../../store/serverClock';
import {
  MAX_RECONNECT_DELAY_MS,
  PING_INTERVAL_MS,
  RESPONSE_TIMEOUT_MS,
  startRealtimeClient,
} from './realtimeClient';

const getStatus = () => useConnectionStore.getState().status;

/** The sockets never emit anything by themselves, like a connection that died silently. */
function startClient() {
  jest.useFakeTimers();
  const sockets = [];
  jest.spyOn(globalThis, 'WebSocket').mockImplementation(url => {
    const socket = { url, openedAt: Date.now(), send: jest.fn(), close: jest.fn() };
    sockets.push(socket);
    return socket;
  });
  const client = startRealtimeClient(
    { token: 'secret', serverUrl: 'https://example.test/api' },
    { onMessage: jest.fn(), onRejection: jest.fn() },
  );
  addCleanup(() => {
    client.stop();
    jest.restoreAllMocks();
    jest.useRealTimers();
  });
  const receiveMessage = (type, serverTime = new Date().toISOString()) =>
    sockets.at(-1).onmessage({ data: JSON.stringify({ type, serverTime }) });
  return { client, sockets, receiveMessage };
}

test('sends the token in the first message, not in the URL', () => {
  const [socket] = startClient().sockets;
  socket.onopen();
  expect(socket.url).toBe('wss://example.test/api/realtime');
  expect(socket.send.mock.calls).toEqual([['{"type":"authenticate","token":"secret"}']]);
});

test('reports a socket that died silently as disconnected', () => {
  startClient().receiveMessage('authenticated');
  jest.advanceTimersByTime(PING_INTERVAL_MS + RESPONSE_TIMEOUT_MS - 1);
  expect(getStatus()).toBe('connected');
  jest.advanceTimersByTime(1);
  expect(getStatus()).toBe('disconnected');
});

test('stays connected while pings are answered', () => {
  const { sockets, receiveMessage } = startClient();
  receiveMessage('authenticated');
  for (let pingCount = 0; pingCount < 5; pingCount++) {
    jest.advanceTimersByTime(PING_INTERVAL_MS);
    receiveMessage('pong');
  }
  expect(sockets).toHaveLength(1);
  expect(sockets[0].send).toHaveBeenCalledTimes(5);
});

test('doubles the reconnect delay up to the maximum', () => {
  const { sockets } = startClient();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const delays = Array.from({ length: 7 }, () => {
    const closedAt = Date.now();
    sockets.at(-1).onclose({ code: 1006 });
    jest.advanceTimersToNextTimer();
    return sockets.at(-1).openedAt - closedAt;
  });
  expect(delays).toEqual([
    1000,
    2000,
    4000,
    8000,
    16_000,
    MAX_RECONNECT_DELAY_MS,
    MAX_RECONNECT_DELAY_MS,
  ]);
});

test('checkConnection reconnects without waiting for the backoff', () => {
  const { client, sockets } = startClient();
  sockets[0].onclose({ code: 1006 });
  client.checkConnection();
  expect(sockets).toHaveLength(2);
});

test('checkConnection replaces a socket whose response timer slept past its deadline', () => {
  const { client, sockets, receiveMessage } = startClient();
  receiveMessage('authenticated');
  client.checkConnection();
  jest.setSystemTime(Date.now() + RESPONSE_TIMEOUT_MS + 1);
  client.checkConnection();
  expect(sockets).toHaveLength(2);
  expect(getStatus()).toBe('connecting');
});

test('verifyConnection reconnects and resolves without any timer', async () => {
  const { client, sockets, receiveMessage } = startClient();
  sockets[0].onclose({ code: 1006 });
  const verification = client.verifyConnection();
  receiveMessage('authenticated');
  expect(sockets[1].send).toHaveBeenCalledWith('{"type":"ping"}');
  receiveMessage('pong');
  await expect(verification).resolves.toBeUndefined();
});

test('corrects the phone clock with serverTime', () => {
  startClient().receiveMessage('authenticated', '2036-01-01T00:00:00Z');
  jest.advanceTimersByTime(2000);
  expect(getServerTime()).toBe(Date.parse('2036-01-01T00:00:02Z'));
});
