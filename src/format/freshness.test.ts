import { formatFreshness, getFreshness } from './freshness';

const NOW = Date.parse('2026-06-01T01:12:30Z');

test.each([
  [true, 60, 'connected', 'live'],
  [true, 61, 'connected', 'connecting'],
  [true, 2, 'connecting', 'connecting'],
  [true, 2, 'disconnected', 'phoneOffline'],
  [false, 61, 'connected', 'stationOffline'],
  [false, 61, 'disconnected', 'phoneOffline'],
])('online=%s, age %d s, socket %s is %s', (online, ageS, connectionStatus, expected) => {
  const lastSeenAt = new Date(NOW - ageS * 1000).toISOString();
  expect(getFreshness({ online, lastSeenAt }, connectionStatus, NOW)).toBe(expected);
});

test('an offline station shows its last-seen time in its own zone', () => {
  const station = {
    lastSeenAt: '2026-06-01T01:10:00Z',
    timeZone: 'Asia/Shanghai',
    utcOffsetMinutes: 480,
  };
  expect(formatFreshness('stationOffline', station, NOW)).toBe('Offline · last seen 09:10');
});
