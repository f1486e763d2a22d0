import { createUnit } from '../../../test/factories';
import { getLockoutStatus } from './lockoutStatus';

const LOCKED = { state: 'stopped', kw: 0, lockouts: [{ acked: true }] };

test.each([
  [{ lockouts: [] }, null],
  [{}, 'active'],
  [{ state: 'fault' }, 'active'],
  [{ lockouts: [{ acked: false }] }, 'awaitingAck'],
  [{ state: 'offline' }, 'unitOffline'],
  [{ state: 'running' }, 'unitNotStopped'],
  [{ state: 'stopping' }, 'unitNotStopped'],
  [{ state: 'fault', kw: 120 }, 'unitNotStopped'],
  [{ state: 'fault', kw: null }, 'unitNotStopped'],
])('gives a locked unit with %j the status %s', (changes, expectedStatus) => {
  expect(getLockoutStatus(createUnit({ ...LOCKED, ...changes }), true)).toBe(expectedStatus);
});

test('is never active on values that are not live', () => {
  expect(getLockoutStatus(createUnit(LOCKED), false)).toBe('notLive');
});
