import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { createTemporaryDirectory } from '../../test/temporary-directory.js';
import { readCsvFile, readNumber, readTime } from './csv-file.js';

function readFlows(text) {
  const filePath = join(createTemporaryDirectory(), 'river.csv');
  writeFileSync(filePath, text);
  return readCsvFile(filePath, ['date', 'flow_m3s']).map(row => [
    readTime(row, 'date'),
    readNumber(row, 'flow_m3s'),
  ]);
}

test.each([
  ['a plain file', 'date,flow_m3s\n2020-03-01,1.5\n'],
  ['a byte-order mark and CRLF', '\ufeffdate,flow_m3s\r\n2020-03-01,1.5\r\n'],
  ['semicolons and decimal commas', 'date;flow_m3s\n2020-03-01;1,5\n'],
  ['a title and empty rows', 'River gauge\n\ndate,flow_m3s\n2020-03-01,1.5\n,\n'],
  ['capitals, spaces and slashes', 'Date, Flow_m3s\n2020/3/1, 1.5\n'],
])('reads %s', (_, text) => {
  expect(readFlows(text)).toEqual([[Date.parse('2020-03-01'), 1.5]]);
});

test('reads an empty cell as null', () => {
  expect(readFlows('date,flow_m3s\n2020-03-01,\n')[0][1]).toBeNull();
});

test.each([
  ['date,rain\n', 'no column "flow_m3s"'],
  ['date,flow_m3s\n01/03/2020,1\n', 'Line 2: date "01/03/2020" is not a date'],
  ['date,flow_m3s\n2020-02-30,1\n', 'Line 2: date "2020-02-30" is not a date'],
  ['date,flow_m3s\n2020-03-01,high\n', 'Line 2: flow_m3s "high" is not a number'],
  ['date,flow_m3s\n2020-03-01,1,5\n', 'Line 2 has 3 cells'],
])('refuses %j', (text, message) => {
  expect(() => readFlows(text)).toThrow(message);
});
