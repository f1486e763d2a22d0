import { expect, test } from 'vitest';
import { parseFlowFile } from './flow-file.js';

const FILE_TEXT =
  '\ufeffdate,flow_m3s,precip_mm\r\n2020-02-28,1.5,\r\n2020-02-29, 40 ,88\r\n2020-03-01,,0\r\n';

test('reads a date range from a file saved by a spreadsheet', () => {
  expect(parseFlowFile(FILE_TEXT, '2020-02-28', '2020-02-29')).toMatchObject([
    { flowM3s: 1.5, precipMm: 0 },
    { flowM3s: 40, precipMm: 88 },
  ]);
});

test.each([
  ['2020-02-29', '2020-03-01', /2020-03-01.*Missing value/],
  ['2020-02-27', '2020-02-28', /no row/],
  ['2020-02-29', '2020-02-28', /from <= to/],
])('refuses the range %s to %s', (from, to, message) => {
  expect(() => parseFlowFile(FILE_TEXT, from, to)).toThrow(message);
});
