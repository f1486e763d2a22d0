import { expect, test } from 'vitest';
import { getClientAddress } from './client-address.js';

const TRUSTED_PROXIES = ['127.0.0.0/8', '::1', '10.0.0.5'];

test.each([
  ['203.0.113.7', undefined, '203.0.113.7'],
  ['203.0.113.7', '198.51.100.1', '203.0.113.7'],
  ['127.0.0.1', '198.51.100.1, 203.0.113.7', '203.0.113.7'],
  ['::1', '203.0.113.7, 10.0.0.5', '203.0.113.7'],
  ['::ffff:127.0.0.1', '203.0.113.7:5123', '203.0.113.7'],
  ['::ffff:203.0.113.7', undefined, '203.0.113.7'],
  ['127.0.0.1', 'unknown', '127.0.0.1'],
  ['127.0.0.1', '[2001:DB8::1]:443', '2001:db8:0:0::/64'],
  ['2001:db8:0:0:5:6:7:8', undefined, '2001:db8:0:0::/64'],
])('peer %s with X-Forwarded-For %s is client %s', (peerAddress, forwardedFor, expected) => {
  expect(getClientAddress(peerAddress, forwardedFor, TRUSTED_PROXIES)).toBe(expected);
});
