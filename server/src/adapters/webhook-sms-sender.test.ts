import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { createWebhookSmsSender } from './webhook-sms-sender.js';

const MESSAGE = { to: '+8613800138000', text: '验证码' };

async function startWebhook(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return `127.0.0.1:${server.address().port}`;
}

test("posts the message as JSON, with the URL's credentials", async () => {
  const requests = [];
  const host = await startWebhook(async (request, response) => {
    requests.push({ authorization: request.headers.authorization, body: await json(request) });
    response.end();
  });

  await createWebhookSmsSender(`http://user:p%40ss@${host}/sms`).send(MESSAGE);

  expect(requests).toEqual([{ authorization: `Basic ${btoa('user:p@ss')}`, body: MESSAGE }]);
});

test('rejects on an error status', async () => {
  const host = await startWebhook((_request, response) => response.writeHead(503).end());

  await expect(createWebhookSmsSender(`http://${host}`).send(MESSAGE)).rejects.toThrow('503');
});

test('rejects when the webhook does not answer', async () => {
  const host = await startWebhook(() => {});
  const sender = createWebhookSmsSender(`http://${host}`, 50);

  await expect(sender.send(MESSAGE)).rejects.toThrow('timeout');
});
