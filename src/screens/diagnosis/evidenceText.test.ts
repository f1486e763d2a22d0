import { formatEvidence, listEvidenceTexts } from './evidenceText';

test.each([
  ['sister_excess', { unitName: 'Unit 2', excessC: 0.8 }, 'Unit 2 was +1 °C from its own usual'],
  [
    'output_collapse',
    { fromKw: 400, toKw: 0 },
    'A unit tripped just before contact was lost: the output went from 400 kW to 0 kW',
  ],
  ['rain', { rainMm: 42.2 }, '42 mm of rain fell in the 24 hours before'],
  [
    'level_change',
    { fromM: 104, toM: 104.85, durationMs: 6 * 3_600_000 },
    'The water went from 104.00 m to 104.85 m in 6 h',
  ],
  [
    'command',
    { action: 'stop', unitName: 'Unit 1', durationMs: 120_000 },
    'Unit 1 got the command “Stop” 2 min before',
  ],
])('formats the values of %s by their names', (code, values, expected) => {
  expect(formatEvidence({ code, values })).toBe(expected);
});

test('lists at most two items of one code', () => {
  const sisters = ['A', 'B', 'C'].map(unitName => ({
    code: 'sister_excess',
    values: { unitName, excessC: 0 },
  }));
  expect(listEvidenceTexts([...sisters, { code: 'load', values: { loadPct: 90 } }])).toEqual([
    'A was 0 °C from its own usual',
    'B was 0 °C from its own usual',
    'It ran at 90 % of its rated power',
  ]);
});
