import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { createSmtpMailSender } from '../../src/adapters/smtp-mail-sender.js';
import { connectRealtimeClient } from '../realtime-client.js';
import { createTestStation, openGatewaySocket } from '../test-gateway.js';
import { startHttpServer, startSmtpServer } from './mock-services.js';
import { PROCESS_TEST_TIMEOUT_MS, startServerProcess } from './server-process.js';

test(
  'the log holds no code, token, secret or API key, even when providers quote them',
  async () => {
    const requestTexts = [];
    const host = await startHttpServer(async (request, response) => {
      requestTexts.push(`${request.url} ${await text(request)}`);
      response.writeHead(400).end(requestTexts.at(-1));
    });
    const server = await startServerProcess({
      LOG_LEVEL: 'debug',
      SMS_WEBHOOK_URL: `http://user:sms-password@${host}/sms?key=sms-api-key`,
      WEATHER_URL: `http://${host}/forecast?apikey=weather-api-key`,
    });
    const operator = await server.signInOperator();
    const credentials = await server.addGateway();
    await server.anonymous.post('/auth/request', { identifier: '+8613800138000' });
    const [, smsCode] = requestTexts[0].match(/code is (\d{6})/);
    const { gateway, station } = await createTestStation(server, { operator, credentials });
    await operator.get(`/stations/${station.id}/weather`);
    const phone = await connectRealtimeClient(server, operator);
    phone.sendMessage({ token: operator.token.repeat(1000) });
    for (let index = 0; index < 100; index++) gateway.webSocket.send(credentials.secret);
    await Promise.all([phone.closeCode, gateway.closeCode]);
    const wrongCredentials = { ...credentials, secret: 'wrong-secret' };
    await expect(openGatewaySocket(server, wrongCredentials)).rejects.toThrow('401');
    await server.kill('SIGTERM');

    expect(server.logLines.map(line => JSON.parse(line).msg)).toEqual(
      expect.arrayContaining([
        'Sign-in code delivery failed',
        'Weather fetch failed',
        'Realtime socket failed',
        'Gateway sent too many invalid messages',
      ]),
    );
    const log = server.logLines.join('\n').replaceAll(/"pid":\d+/g, '');
    const secrets = ['sms-password', 'sms-api-key', 'weather-api-key', 'wrong-secret'];
    for (const secret of [...secrets, operator.token, credentials.secret]) {
      expect(log).not.toContain(secret);
    }
    expect(log).not.toMatch(new RegExp(`\\b(${operator.code}|${smsCode})\\b`));
  },
  PROCESS_TEST_TIMEOUT_MS,
);

test("an SMTP server's refusal is reported without its quote of the message", async () => {
  const { url } = await startSmtpServer(source => new Error(source.match(/Subject:.*/)[0]));
  const sender = createSmtpMailSender({ url, from: 'headrace@example.com' });

  const delivery = sender.send({ to: 'owner@example.com', subject: 'Code 123456', text: '' });

  await expect(delivery).rejects.toThrow(/^The SMTP server answered DATA with status 450$/);
});
