import { expect, test } from 'vitest';
import { parseConfig, parseSenderConfig } from './config.js';

test('unset and blank settings bind to loopback and trust only loopback proxies', () => {
  expect(parseConfig({ HOST: '', PORT: ' ' })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    trustedProxies: ['127.0.0.0/8', '::1'],
  });
});

test('TRUST_PROXY lists addresses and ranges', () => {
  const { trustedProxies } = parseConfig({ TRUST_PROXY: '10.0.0.5, fd00::/8' });

  expect(trustedProxies).toEqual(['10.0.0.5', 'fd00::/8']);
});

test.each([
  ['PORT', '70000'],
  ['METRICS_PORT', 'on'],
  ['DISK_RESERVE_MB', '1 GB'],
  ['LOG_LEVEL', 'verbose'],
  ['TRUST_PROXY', 'true'],
  ['SIGN_IN_SMS_DAILY_LIMIT', 'many'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => parseConfig({ [name]: value })).toThrow(name);
});

test.each([
  [{}, 'at least one of SMTP_URL and SMS_WEBHOOK_URL'],
  [{ SMTP_URL: 'smtp://127.0.0.1:2525' }, 'MAIL_FROM: required'],
  [{ SMS_WEBHOOK_URL: 'sms.example.com' }, 'SMS_WEBHOOK_URL: expected'],
  [{ SMTP_URL: 'smtp:mail.example.com' }, 'SMTP_URL: expected'],
  [{ SMTP_URL: 'smtps://user:123#abc@mail.example.com' }, 'percent-encoded'],
  [{ SMTP_URL: 'smtps://user:123/abc@mail.example.com' }, 'percent-encoded'],
  [{ SMS_WEBHOOK_URL: 'https://user:100%@sms.example.com' }, 'percent-encoded'],
])('sender settings %j are refused', (environment, expectedMessage) => {
  expect(() => parseSenderConfig(environment)).toThrow(expectedMessage);
});

test('SMTP_URL may have an e-mail address as its user name', () => {
  const SMTP_URL = 'smtps://owner@example.com:a%2Fb@mail.example.com:465';

  expect(parseSenderConfig({ SMTP_URL, MAIL_FROM: 'owner@example.com' }).smtp.url).toBe(SMTP_URL);
});
