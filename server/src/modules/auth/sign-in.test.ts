import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { pino } from 'pino';
import { describe, expect, test } from 'vitest';
import { startTestServer } from '../../../test/test-server.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../time/durations.js';

const EMAIL = 'owner@example.com';
const PHONE = '+8613800138000';

const requestCode = (server, identifier = EMAIL, fields = {}) =>
  server.anonymous.post('/auth/request', { identifier, ...fields });
const verifyCode = (server, code, identifier = EMAIL, fields = {}) =>
  server.anonymous.post('/auth/verify', { identifier, code, ...fields });
const getLastCode = messages => messages.at(-1).text.match(/\d{6}/)[0];
const getWrongCode = code => (code === '000000' ? '000001' : '000000');

async function signIn(server, identifier, fields = {}) {
  await requestCode(server, identifier, fields);
  const messages = /[@＠]/.test(identifier) ? server.sentMail : server.sentSms;
  return (await verifyCode(server, getLastCode(messages), identifier, fields)).body;
}

describe('a sign-in code', () => {
  test('signs in a new user, who has no role', async () => {
    const server = await startTestServer();
    const { token } = await signIn(server, EMAIL);

    const response = await server.createClient({ Authorization: `Bearer ${token}` }).get('/me');

    expect(response.body).toMatchObject({ email: EMAIL, phone: null, role: null });
  });

  test('is sent in the requested language, which a new account keeps', async () => {
    const server = await startTestServer();
    const { user } = await signIn(server, PHONE, { language: 'zh' });

    expect(server.sentSms).toEqual([{ to: PHONE, text: expect.stringContaining('验证码') }]);
    expect(user.language).toBe('zh');
  });

  test('is accepted with spaces and full-width digits', async () => {
    const server = await startTestServer();
    await requestCode(server);
    const digits = [...getLastCode(server.sentMail)].map(digit => '０１２３４５６７８９'[digit]);

    expect((await verifyCode(server, ` ${digits.join(' ')} `)).status).toBe(200);
  });

  test('works once', async () => {
    const server = await startTestServer();
    await signIn(server, EMAIL);

    expect((await verifyCode(server, getLastCode(server.sentMail))).body.code).toBe('code_expired');
  });

  test.each([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 422],
  ])('answers after a restart and %i ms with status %i', async (downtimeMs, expectedStatus) => {
    const server = await startTestServer();
    await requestCode(server);
    await server.restart(downtimeMs);

    expect((await verifyCode(server, getLastCode(server.sentMail))).status).toBe(expectedStatus);
  });

  test('is void after five failed attempts', async () => {
    const server = await startTestServer();
    await requestCode(server);
    const code = getLastCode(server.sentMail);
    for (const remainingAttempts of [4, 3, 2, 1]) {
      const { body } = await verifyCode(server, getWrongCode(code));
      expect(body).toMatchObject({ status: 422, code: 'code_incorrect', remainingAttempts });
    }
    await verifyCode(server, getWrongCode(code));

    expect((await verifyCode(server, code)).body.code).toBe('code_attempts_exhausted');
  });

  test('can be re-sent only after 60 s', async () => {
    const server = await startTestServer();
    await requestCode(server);
    server.clock.advance(45_000);
    const { body } = await requestCode(server);
    expect(body).toMatchObject({
      status: 429,
      code: 'code_resend_too_soon',
      identifier: EMAIL,
      retryAfterS: 15,
    });

    server.clock.advance(15_000);
    expect((await requestCode(server)).status).toBe(202);
  });

  test('is sent once for concurrent requests', async () => {
    const server = await startTestServer();
    await Promise.all([requestCode(server), requestCode(server), requestCode(server)]);

    expect(server.sentMail).toHaveLength(1);
  });

  test('can be requested again at once when its delivery failed', async () => {
    let isProviderDown = true;
    const server = await startTestServer({
      logger: pino({ level: 'silent' }),
      mailSender: {
        send: () => (isProviderDown ? Promise.reject(new Error('refused')) : Promise.resolve()),
      },
    });
    expect((await requestCode(server)).body.code).toBe('code_delivery_failed');

    isProviderDown = false;
    expect((await requestCode(server)).status).toBe(202);
  });

  test('is refused for a channel that the server lacks', async () => {
    const server = await startTestServer({ smsSender: null });

    expect((await requestCode(server, PHONE)).body.code).toBe('phone_sign_in_unavailable');
  });
});

test('the data directory holds no token in plain text', async () => {
  const server = await startTestServer();
  const { token, user } = await signIn(server, EMAIL);
  const { dataDirectory } = server.context.config;
  const contents = readdirSync(dataDirectory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => readFileSync(join(entry.parentPath, entry.name), 'latin1'))
    .join('');

  expect(contents.includes(user.id)).toBe(true);
  expect(contents.includes(token)).toBe(false);
});

describe('an identifier', () => {
  test.each([
    ['+61 0412 345 678', undefined, '+61412345678'],
    ['138 0013 8000', 'CN', PHONE],
    ['(+86) 138 0013 8000', null, PHONE],
    ['＋８６ １３８００１３８０００', undefined, PHONE],
    ['\u202a+86 138-0013-8000\u202c', 'US', PHONE],
    ['  Owner@Example.COM ', undefined, EMAIL],
    ['owner＠example。com', undefined, EMAIL],
  ])('spelled %j (region %s) is the account %s', async (spelling, region, identifier) => {
    const server = await startTestServer();
    const first = await signIn(server, spelling, { region });
    server.clock.advance(MINUTE_MS);
    const second = await signIn(server, identifier);

    expect(second.user.id).toBe(first.user.id);
    expect(second.user.phone ?? second.user.email).toBe(identifier);
  });

  test.each([
    ['138 0013 8000', 'invalid_phone'],
    ['+86 138', 'invalid_phone'],
    ['', 'invalid_phone'],
    ['owner@example', 'invalid_email'],
    ['a@example.com, b@example.com', 'invalid_email'],
    ['a@example.com\r\nBcc: b@example.com', 'invalid_email'],
  ])('%j is refused with %s', async (identifier, code) => {
    const server = await startTestServer();

    expect((await requestCode(server, identifier)).body).toMatchObject({ status: 422, code });
    expect([...server.sentMail, ...server.sentSms]).toEqual([]);
  });
});

describe('limits', () => {
  test('20 failed attempts lock an identifier for a day, across codes and restarts', async () => {
    const server = await startTestServer();
    for (let codeIndex = 0; codeIndex < 5; codeIndex++) {
      server.clock.advance(MINUTE_MS);
      await requestCode(server);
      for (let attempt = 0; attempt < 4; attempt++) {
        await verifyCode(server, getWrongCode(getLastCode(server.sentMail)));
      }
    }
    await server.restart(MINUTE_MS);

    const { body } = await verifyCode(server, getLastCode(server.sentMail));
    expect(body.code).toBe('sign_in_locked');
    expect((await requestCode(server)).body.code).toBe('sign_in_locked');

    await server.restart(DAY_MS);
    expect((await signIn(server, EMAIL)).user.email).toBe(EMAIL);
  });

  test('a client address gets 30 codes an hour', async () => {
    const server = await startTestServer();
    for (let index = 0; index < 30; index++) await requestCode(server, `user${index}@example.com`);
    const otherClient = server.createClient({ 'X-Forwarded-For': '203.0.113.7' });

    expect(server.sentMail).toHaveLength(30);
    expect((await requestCode(server)).body).toMatchObject({ status: 429, retryAfterS: 3600 });
    expect((await otherClient.post('/auth/request', { identifier: PHONE })).status).toBe(202);

    server.clock.advance(HOUR_MS);
    expect((await requestCode(server)).status).toBe(202);
  });

  test('the daily SMS limit stops phone codes but not e-mail', async () => {
    const server = await startTestServer({ config: { signInSmsDailyLimit: 1 } });
    await requestCode(server, PHONE);

    expect((await requestCode(server, '+61412345678')).body.code).toBe('sms_limit_reached');
    expect((await requestCode(server, EMAIL)).status).toBe(202);
  });
});
