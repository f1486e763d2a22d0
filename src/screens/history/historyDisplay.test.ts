import { addCalendarDays } from '../../format/times';
import { createCsvFileName } from './csvFileName';
import { buildBars } from './historyChartData';
import { describeChange, excludeDaysBeforeStart } from './historyDisplay';
import { getAdjacentPeriodStart } from './historyPeriods';

test.each([
  ['day', '2026-03-01', -1, '2026-02-28'],
  ['week', '2027-01-04', -1, '2026-12-28'],
  ['month', '2026-01-01', 1, '2026-02-01'],
  ['month', '2026-02-01', 1, '2026-03-01'],
  ['year', '2024-01-01', 1, '2025-01-01'],
])('the %s from %s, stepped by %i, starts on %s', (range, start, step, expected) => {
  expect(getAdjacentPeriodStart(range, start, step)).toBe(expected);
});

test('a year has a bar per month, outlined where a day is incomplete', () => {
  const times = Array.from({ length: 365 }, (_, index) => addCalendarDays('2026-01-01', index));
  const series = { values: times.map(date => (date < '2026-12' ? 10 : null)) };
  const bars = buildBars({ range: 'year', times, series, incompleteDates: ['2026-02-12'] });

  expect(bars).toHaveLength(12);
  expect(bars[0]).toMatchObject({ label: 'January', value: 310, incomplete: false });
  expect(bars[1]).toMatchObject({ value: 280, incomplete: true });
  expect(bars[11].value).toBeNull();
});

test.each([
  ['a new station', '2026-03-03', [null, null, 5, null], ['2026-03-03', '2026-03-04']],
  [
    'history older than the station',
    '2026-03-04',
    [null, 5, 5, 5],
    ['2026-03-02', '2026-03-03', '2026-03-04'],
  ],
  ['an outage at the start of the period', '2026-02-01', [null, 5], ['2026-03-01', '2026-03-02']],
])('lists the incomplete days of %s', (_, createdDate, values, expected) => {
  const times = values.map((__, index) => addCalendarDays('2026-03-01', index));
  const history = { times, series: { values }, incompleteDates: times };
  expect(excludeDaysBeforeStart(history, createdDate).incompleteDates).toEqual(expected);
});

test('the repeated hour of a 25-hour day has two labels', () => {
  const times = ['2026-10-25T02:00:00+02:00', '2026-10-25T02:00:00+01:00'];
  const history = { range: 'day', resolution: 'hour', times, series: { values: [1, 2] } };

  expect(buildBars({ ...history, incompleteDates: [] }).map(bar => bar.label)).toEqual([
    '02:00 (+02:00)',
    '02:00 (+01:00)',
  ]);
});

test.each([
  ['kwh', 108, 100, 8, 'Up 8 %'],
  ['kwh', 50, 0, null, 'Up 50 kWh'],
  ['kwh', 100.1, 100, 0.1, 'No change'],
  ['level', 102, 102.5, -0.49, 'Down 0.50 m'],
  ['kwh', 50, null, null, undefined],
])(
  'describes a change of %s to %d from %d',
  (metric, value, previousValue, changePct, expected) => {
    const previous = { from: '2026-11-01', value: previousValue, changePct, partial: false };
    expect(describeChange({ metric, range: 'month', series: { value }, previous })?.amount).toBe(
      expected,
    );
  },
);

test.each([
  ['Stone Creek', 'Stone-Creek_'],
  ['../青溪 #2: 100%?\n', '青溪-2-100_'],
  ['///', ''],
  ['💧'.repeat(80), `${'💧'.repeat(40)}_`],
])('makes a safe file name from %j', (stationName, expectedPrefix) => {
  const selection = { metric: 'kwh', range: 'month', date: '2026-12-01', unitIds: [] };
  expect(createCsvFileName(stationName, selection)).toBe(
    `${expectedPrefix}Energy_Month_2026-12-01.csv`,
  );
});
