import { i18n } from '../i18n/i18n';
import {
  addCalendarDays,
  formatAge,
  formatCalendarDate,
  formatDateTime,
  formatTime,
} from './times';

const SHANGHAI = { timeZone: 'Asia/Shanghai', utcOffsetMinutes: 480 };
const NOW = Date.parse('2026-06-01T17:00:00Z');

test('uses the offset in force at the instant, not the current offset', () => {
  const berlinInSummer = { timeZone: 'Europe/Berlin', utcOffsetMinutes: 120 };
  expect(formatTime('2026-01-15T12:00:00Z', berlinInSummer)).toBe('13:00');
});

test('changes the offset at the instant of a daylight saving change', () => {
  const lordHowe = { timeZone: 'Australia/Lord_Howe', utcOffsetMinutes: 630 };
  expect(formatTime('2026-10-03T15:29:59Z', lordHowe)).toBe('01:59');
  expect(formatTime('2026-10-03T15:30:00Z', lordHowe)).toBe('02:30');
});

test('falls back to utcOffsetMinutes for a zone that the phone rejects', () => {
  expect(formatTime(NOW, { timeZone: 'Asia/Unknown', utcOffsetMinutes: 345 })).toBe('22:45');
});

test.each([
  ['2026-06-01T16:05:00Z', '00:05'],
  ['2026-06-01T15:55:00Z', '1 Jun 23:55'],
  ['2025-06-01T15:55:00Z', '1 Jun 2025 23:55'],
])('formats %s relative to the station day as %s', (instant, expected) => {
  expect(formatDateTime(instant, SHANGHAI, NOW)).toBe(expected);
});

test('a calendar date does not shift on a phone in America/Los_Angeles', () => {
  expect(new Date('2026-06-01').getDate()).toBe(31);
  expect(formatCalendarDate('2026-06-01', 'long')).toBe('1 June');
});

test('formats a calendar date in Chinese', async () => {
  await i18n.changeLanguage('zh');
  expect(formatCalendarDate('2026-06-01')).toBe('6月1日');
});

test('adds calendar days across a daylight saving change', () => {
  expect(addCalendarDays('2026-03-10', -6)).toBe('2026-03-04');
});

test.each([
  [-500, 'just now'],
  [2_400, '2 s ago'],
  [185_000, '3 min ago'],
  [90_000_000, '1 day ago'],
])('formats an age of %d ms as %s', (ageMs, expected) => {
  expect(formatAge(NOW - ageMs, NOW)).toBe(expected);
});
