import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { HOUR_MS } from './durations.js';
import {
  addDays,
  getDayBounds,
  getInstant,
  getLocalDate,
  getLocalHourStart,
  getWeekday,
  isValidTimeZone,
} from './time-zones.js';

test.each([
  ['Asia/Shanghai', true],
  ['UTC', true],
  ['+08:00', false],
  ['Mars/Olympus', false],
  ['', false],
])('isValidTimeZone(%j) is %s', (timeZone, expected) => {
  expect(isValidTimeZone(timeZone)).toBe(expected);
});

test.each([
  ['Europe/Berlin', '2026-03-29', '2026-03-28T23:00Z', 23],
  ['Europe/Berlin', '2026-10-25', '2026-10-24T22:00Z', 25],
  ['Asia/Kathmandu', '2026-06-01', '2026-05-31T18:15Z', 24],
  ['America/Santiago', '2026-09-06', '2026-09-06T04:00Z', 23],
  ['Australia/Lord_Howe', '2026-10-04', '2026-10-03T13:30Z', 23.5],
])('in %s, %s starts at %s and lasts %d hours', (timeZone, date, start, hourCount) => {
  expect(getDayBounds(date, timeZone)).toEqual({
    start: Date.parse(start),
    end: Date.parse(start) + hourCount * HOUR_MS,
  });
});

test.each([
  ['a skipped time is an hour later', '2026-03-29', '02:30', 'Europe/Berlin', '2026-03-29T01:30Z'],
  ['a repeated time is the first', '2026-10-25', '02:30', 'Europe/Berlin', '2026-10-25T00:30Z'],
  ['a later time has the new offset', '2026-10-25', '03:00', 'Europe/Berlin', '2026-10-25T02:00Z'],
  ['the UTC date can differ', '2026-06-01', '06:00', 'Asia/Shanghai', '2026-05-31T22:00Z'],
])('getInstant: %s', (_name, date, time, timeZone, expected) => {
  expect(getInstant(date, time, timeZone)).toBe(Date.parse(expected));
});

test('a local hour starts at a quarter past the UTC hour at +05:45', () => {
  expect(getLocalHourStart(Date.parse('2026-06-01T10:10Z'), 'Asia/Kathmandu')).toBe(
    Date.parse('2026-06-01T09:15Z'),
  );
});

test('weekdays run from 1 on Monday to 7 on Sunday', () => {
  expect([getWeekday('2026-06-01'), getWeekday(addDays('2026-06-01', -1))]).toEqual([1, 7]);
});

describe('for any instant and zone', () => {
  const instants = fc.integer({ min: Date.parse('2020-01-01'), max: Date.parse('2030-01-01') });
  const timeZones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const options = { seed: 1, numRuns: 300 };

  test('the local date agrees with Intl', () => {
    fc.assert(
      fc.property(instants, timeZones, (ts, timeZone) => {
        expect(getLocalDate(ts, timeZone)).toBe(
          new Date(ts).toLocaleDateString('sv', { timeZone }),
        );
      }),
      options,
    );
  });

  test('the day bounds are the first and last instant of the local date', () => {
    fc.assert(
      fc.property(instants, timeZones, (ts, timeZone) => {
        const date = getLocalDate(ts, timeZone);
        const { start, end } = getDayBounds(date, timeZone);
        expect([start - 1, start, end - 1, end].map(time => getLocalDate(time, timeZone))).toEqual([
          addDays(date, -1),
          date,
          date,
          addDays(date, 1),
        ]);
      }),
      options,
    );
  });
});
