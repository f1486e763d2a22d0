import fc from 'fast-check';
import { expect, it } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../time/durations.js';
import { getLocalDate, getLocalTime, getWeekday } from '../../time/time-zones.js';
import { getNextRunAt, planNextRun } from './schedule-times.js';

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

function listRuns(schedule, afterMs, runCount) {
  const runs = [getNextRunAt(schedule, afterMs)];
  while (runs.length < runCount) runs.push(getNextRunAt(schedule, runs.at(-1)));
  return runs;
}

it.each([
  ['skipped', '2026-03-28T12:00Z', ['2026-03-29T01:30Z', '2026-03-30T00:30Z']],
  ['repeated', '2026-10-24T12:00Z', ['2026-10-25T00:30Z', '2026-10-26T01:30Z']],
])('runs a %s 02:30 in Europe/Berlin once', (_, after, expectedRuns) => {
  const schedule = { time: '02:30', days: EVERY_DAY, timeZone: 'Europe/Berlin' };
  expect(listRuns(schedule, Date.parse(after), 2)).toEqual(expectedRuns.map(Date.parse));
});

it('does not repeat the last run after the system clock is set back', () => {
  const lastRunAt = Date.parse('2026-06-01T06:00Z');
  const schedule = { time: '06:00', days: EVERY_DAY, timeZone: 'UTC', enabled: true, lastRunAt };
  expect(planNextRun(schedule, lastRunAt - HOUR_MS)).toBe(lastRunAt + DAY_MS);
});

it('runs once on each selected day at its local time, in any zone and season', () => {
  const zones = ['Europe/Berlin', 'America/Santiago', 'Australia/Lord_Howe', 'Asia/Kathmandu'];
  const scheduleArbitrary = fc.record({
    timeZone: fc.constantFrom(...zones),
    days: fc.subarray(EVERY_DAY, { minLength: 1 }),
    time: fc
      .oneof(fc.nat(239), fc.nat(1439))
      .map(minute => new Date(minute * 60_000).toISOString().slice(11, 16)),
  });
  const startArbitrary = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2030, 0) });
  const property = fc.property(scheduleArbitrary, startArbitrary, (schedule, startMs) => {
    const { time, days, timeZone } = schedule;
    const runs = listRuns(schedule, startMs, 53 * days.length);
    const dates = runs.map(runAt => getLocalDate(runAt, timeZone));
    const firstIndex = days.indexOf(getWeekday(dates[0]));
    expect(runs[0]).toBeGreaterThan(startMs);
    expect(runs[0] - startMs).toBeLessThanOrEqual(7 * DAY_MS + HOUR_MS);
    expect(new Set(dates).size).toBe(runs.length);
    expect(dates.map(getWeekday)).toEqual(
      runs.map((_, index) => days[(firstIndex + index) % days.length]),
    );
    expect(runs.at(-1) - runs[0]).toBeLessThan(53 * 7 * DAY_MS);
    // Just over a year contains at most two forward transitions.
    expect(runs.filter(runAt => getLocalTime(runAt, timeZone) !== time).length).toBeLessThan(3);
  });
  fc.assert(property, { seed: 7, numRuns: 60 });
});
