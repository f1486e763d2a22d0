import { describe, expect, test } from 'vitest';
import { createHttpWeatherSource } from '../../src/adapters/http-weather-source.js';
import { createSmtpMailSender } from '../../src/adapters/smtp-mail-sender.js';
import { createWebhookSmsSender } from '../../src/adapters/webhook-sms-sender.js';
import { createTestStation } from '../test-gateway.js';
import { startTestServer } from '../test-server.js';
import { startHangingServer, startResettingServer } from './mock-services.js';
import { createRecordingLogger } from './recording-logger.js';

const TIMEOUT_MS = 200;

describe.each([
  ['never answers', startHangingServer],
  ['resets the connection', startResettingServer],
])('a provider that %s', (_fault, startProvider) => {
  async function setUpServer() {
    const host = await startProvider();
    const { logger, countEntries } = createRecordingLogger();
    const smtp = { url: `smtp://${host}`, from: 'headrace@example.com' };
    const server = await startTestServer({
      logger,
      mailSender: createSmtpMailSender(smtp, TIMEOUT_MS),
      smsSender: createWebhookSmsSender(`http://${host}`, TIMEOUT_MS),
      weatherSource: createHttpWeatherSource(`http://${host}`, TIMEOUT_MS),
    });
    return { server, countEntries, ...(await createTestStation(server)) };
  }

  test.each(['owner@example.com', '+8613800138000'])(
    'fails the sign-in of %s, while frames are still acked',
    async identifier => {
      const { server, gateway, countEntries } = await setUpServer();

      const signIn = server.anonymous.post('/auth/request', { identifier });
      const ack = await gateway.sendBackfill([gateway.createFrame()]);

      expect(ack.sequence).toBe(1);
      expect((await signIn).body).toMatchObject({ status: 502, code: 'code_delivery_failed' });
      expect(countEntries('Sign-in code delivery failed')).toBe(1);
    },
  );

  test('leaves the weather stale, and is not asked again by each request', async () => {
    const { operator, station, countEntries } = await setUpServer();

    for (let attempt = 0; attempt < 3; attempt++) {
      const { body } = await operator.get(`/stations/${station.id}/weather`);
      expect(body).toMatchObject({ stale: true, days: [] });
    }

    expect(countEntries('Weather fetch failed')).toBe(1);
  });

  test("delays a critical alarm's escalation, and not its push", async () => {
    const { server, gateway, countEntries } = await setUpServer();
    const event = { id: 'e1', level: 'critical', code: 'trip', text: 'Trip', active: true };

    await gateway.send({ type: 'device.event', ts: server.clock.now(), ...event });
    server.clock.advance(60_000);

    expect(server.sentPushes).toHaveLength(1);
    await expect.poll(() => countEntries('Escalation message failed')).toBe(1);
  });
});
