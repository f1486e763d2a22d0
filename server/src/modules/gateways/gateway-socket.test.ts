import { describe, expect, it, vi } from 'vitest';
import { createTestStation, openGatewaySocket } from '../../../test/test-gateway.js';
import { startTestServer } from '../../../test/test-server.js';
import { MAX_ERRORS_PER_WINDOW, MAX_MESSAGES_PER_WINDOW } from './gateway-socket.js';
import { addGateway } from './provisioning.js';

async function setUp() {
  const server = await startTestServer();
  return { server, ...(await createTestStation(server)) };
}

describe('invalid messages', () => {
  it.each([
    ['{"type":', 'invalid_json', 'JSON'],
    ['null', 'invalid_message', 'message'],
    ['{"type":"reboot"}', 'invalid_message', 'type'],
    ['{"type":"telemetry","ts":"today"}', 'invalid_message', 'ts'],
    ['{"type":"connection.start","protocolVersion":2}', 'invalid_message', 'protocolVersion'],
  ])('answers %s with an error and goes on', async (text, code, expectedText) => {
    const { gateway, fetchStation } = await setUp();
    await gateway.send(text);
    expect(await gateway.readMessage('error')).toMatchObject({
      code,
      message: expect.stringContaining(expectedText),
    });
    await gateway.sendFrame({ levelM: 103 });
    expect((await fetchStation()).levelM).toBe(103);
  });

  it('refuses a message before connection.start', async () => {
    const server = await startTestServer();
    const socket = await openGatewaySocket(server, addGateway(server.context));
    await socket.send({ type: 'telemetry', ts: server.clock.now() });
    expect((await socket.readMessage('error')).code).toBe('not_started');
  });

  it.each([
    ['an invalid frame', 3, { ts: null }, 'invalid_message'],
    ['over 500 frames', 501, {}, 'invalid_message'],
    ['over 512 KB', 2, { note: 'x'.repeat(300_000) }, 'backfill_too_large'],
  ])(
    'names the range of a backfill with %s and stores none of it',
    async (_case, frameCount, values, code) => {
      const { gateway } = await setUp();
      const frames = Array.from({ length: frameCount }, () => gateway.createFrame(values));
      await gateway.send({ type: 'telemetry.backfill', frames });
      expect(await gateway.readMessage('error')).toMatchObject({
        code,
        firstSequence: 1,
        lastSequence: frameCount,
      });
      expect((await gateway.sendBackfill([gateway.createFrame({ sequence: 1 })])).sequence).toBe(1);
    },
  );

  it('closes the connection for a message over 1 MB', async () => {
    const { gateway } = await setUp();
    gateway.webSocket.send('x'.repeat(1024 * 1024 + 1));
    expect(await gateway.closeCode).toBe(1009);
  });
});

describe('flooding', () => {
  it('disconnects a gateway that sends garbage, and no other', async () => {
    const { server, gateway } = await setUp();
    const otherStation = await createTestStation(server);
    for (let index = 0; index < 500; index++) gateway.webSocket.send('garbage');
    await gateway.closeCode;
    expect(gateway.getUnreadMessages('error').length).toBeLessThanOrEqual(MAX_ERRORS_PER_WINDOW);
    await otherStation.gateway.sendFrame({ levelM: 103 });
    expect((await otherStation.fetchStation()).levelM).toBe(103);
  });

  it('pauses a gateway over its budget and loses none of its frames', async () => {
    const { server, gateway, fetchStation } = await setUp();
    let frameCount = 0;
    server.context.domainEvents.on('telemetry.live', () => frameCount++);
    const sentCount = MAX_MESSAGES_PER_WINDOW * 2;
    for (let index = 0; index < sentCount; index++) {
      gateway.webSocket.send(
        JSON.stringify({ type: 'telemetry', ...gateway.createFrame({ sequence: null }) }),
      );
    }
    await expect.poll(() => frameCount).toBeGreaterThan(MAX_MESSAGES_PER_WINDOW - 10);
    await fetchStation();
    expect(frameCount).toBeLessThan(sentCount);
    const countFramesAfterWindow = () => {
      server.clock.advance(10_000);
      return frameCount;
    };
    await expect.poll(countFramesAfterWindow, { interval: 500 }).toBe(sentCount);
  });
});

describe('a frame that waits in the message queue', () => {
  /** Drops the slice that the frame schedules, so that only a flush can handle it. */
  async function setUpQueuedFrame() {
    const fixture = await setUp();
    const { gateway } = fixture;
    await gateway.flush();
    const frame = { type: 'telemetry', ...gateway.createFrame({ levelM: 103 }) };
    await new Promise(resolve => {
      vi.spyOn(globalThis, 'setImmediate').mockImplementationOnce(resolve);
      gateway.webSocket.send(JSON.stringify(frame));
    });
    return fixture;
  }

  it('is handled when the gateway closes', async () => {
    const { gateway, fetchStation } = await setUpQueuedFrame();
    await gateway.close();
    expect((await fetchStation()).levelM).toBe(103);
  });

  it('is handled before a new connection replaces its own', async () => {
    const { server, gateway, fetchStation } = await setUpQueuedFrame();
    await openGatewaySocket(server, gateway.options.credentials);
    expect((await fetchStation()).levelM).toBe(103);
  });

  it('is acked on shutdown', async () => {
    const { server, gateway } = await setUpQueuedFrame();
    await server.restart();
    await gateway.closeCode;
    expect(gateway.getUnreadMessages('telemetry.ack')).toMatchObject([{ sequence: 1 }]);
  });
});
