import { createStation } from '../../../test/factories';
import { buildWeekBars } from './weekBars';

const station = createStation({
  localDate: '2027-01-02',
  todayKwh: 120,
  createdAt: '2026-01-01T00:00:00Z',
});

test('covers seven days that end on the station date', () => {
  expect(buildWeekBars(station, []).map(bar => bar.label)).toEqual([
    '27 Dec',
    '28 Dec',
    '29 Dec',
    '30 Dec',
    '31 Dec',
    '1 Jan',
    '2 Jan',
  ]);
});

test('uses the live total for the last bar', () => {
  const bars = buildWeekBars(station, [{ date: '2027-01-02', kwh: 100, complete: true }]);
  expect(bars[6].value).toBe(120);
});

test('distinguishes zero, incomplete and missing days', () => {
  const bars = buildWeekBars(station, [
    { date: '2026-12-27', kwh: 0, complete: true },
    { date: '2026-12-28', kwh: 40, complete: false },
    { date: '2026-12-29', kwh: null, complete: false },
  ]);
  expect(bars.slice(0, 3)).toMatchObject([
    { value: 0, incomplete: false },
    { value: 40, incomplete: true },
    { value: null, incomplete: false },
  ]);
});

test('starts on the creation date in the time zone of the station', () => {
  const bars = buildWeekBars({ ...station, createdAt: '2026-12-31T17:00:00Z' }, []);
  expect(bars.map(bar => bar.label)).toEqual(['1 Jan', '2 Jan']);
});

test('keeps readings that were backfilled from before the creation date', () => {
  const bars = buildWeekBars({ ...station, createdAt: '2027-01-02T01:00:00Z' }, [
    { date: '2026-12-31', kwh: 40, complete: true },
  ]);
  expect(bars.map(bar => bar.value)).toEqual([40, null, 120]);
});
