import { createLines, createPoints, createTimeTicks, selectSeries } from './readingsChartData';

const series = [
  { metric: 'temp', unitId: 'a' },
  { metric: 'temp', unitId: 'b' },
  { metric: 'kw', unitId: 'a' },
  { metric: 'kw', unitId: null },
  { metric: 'level', unitId: null },
];

test.each([
  ['temp', 'a', ['a']],
  ['temp', null, ['a', 'b']],
  ['temp', 'retired', []],
  ['kw', null, [null]],
  ['kw', 'retired', []],
  ['level', 'a', [null]],
])('selects %s for the unit %s', (metric, unitId, expectedIds) => {
  expect(selectSeries({ series }, metric, unitId).map(item => item.unitId)).toEqual(expectedIds);
});

test('breaks the line where readings are missing', () => {
  const times = [0, 5000, 200_000].map(ts => new Date(ts).toISOString());
  expect(createPoints({ times, maxGapS: 90 }, [1, 2, 3]).map(({ y }) => y)).toEqual([
    1,
    2,
    null,
    3,
  ]);
});

test('draws many units as their mean and range', () => {
  const readings = {
    times: [new Date(0).toISOString()],
    maxGapS: 90,
    series: [50, 60, 70, null].map(tempC => ({
      metric: 'temp',
      unitId: `${tempC}`,
      values: [tempC],
    })),
  };
  expect(createLines(readings, 'temp', null)).toMatchObject([
    { points: [{ y: 60, low: 50, high: 70 }] },
  ]);
});

test('puts ticks on round local times at an offset of +05:45', () => {
  const ticks = createTimeTicks(
    Date.parse('2026-06-01T00:00Z'),
    Date.parse('2026-06-01T03:00Z'),
    345,
  );
  expect(ticks.map(ts => new Date(ts).toISOString().slice(11, 16))).toEqual([
    '00:15',
    '01:15',
    '02:15',
  ]);
});
