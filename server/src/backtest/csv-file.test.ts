import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { createTemporaryDirectory } from '../../test/temporary-directory.js';
import { readNumber, readTime } from './csv-cells.js';
import { readCsvFile } from './csv-file.js';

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
  ['words in the header', 'Date,Flow m3s\n2020-03-01,1.5\n'],
  ['a date with dots', 'date;flow_m3s\n01.03.2020;1,5\n'],
])('reads %s', (_, text) => {
  expect(readFlows(text)).toEqual([[Date.parse('2020-03-01'), 1.5]]);
});

test.each([
  [',', '"1,250"', '0.5', 1250],
  [',', '1.250', '2', 1.25],
  [';', '1,250', '0,5', 1.25],
  [';', '1.250', '0,5', 1250],
  [';', '1 250,5', '2', 1250.5],
])('with delimiter %s, reads %s beside %s as %d', (delimiter, cell, otherCell, expectedFlow) => {
  const rows = [
    ['date', 'flow_m3s'],
    ['2020-03-01', cell],
    ['2020-03-02', otherCell],
  ];

  expect(readFlows(rows.map(row => row.join(delimiter)).join('\n'))[0][1]).toBe(expectedFlow);
});

test.each([
  ['13/03/2020', '2020-03-01'],
  ['01/13/2020', '2020-01-03'],
])('beside %s, reads 01/03/2020 as %s', (otherDate, expectedDate) => {
  const [[time]] = readFlows(`date,flow_m3s\n01/03/2020,1\n${otherDate},1\n`);

  expect(time).toBe(Date.parse(expectedDate));
});

test('reads an empty cell as null', () => {
  expect(readFlows('date,flow_m3s\n2020-03-01,\n')[0][1]).toBeNull();
});

test.each([
  ['date,rain\n', 'no column "flow_m3s"'],
  ['date,flow_m3s\n01/03/2020,1\n', 'Line 2: date "01/03/2020" is ambiguous'],
  ['date,flow_m3s\n2020-02-30,1\n', 'Line 2: date "2020-02-30" is invalid'],
  ['date,flow_m3s\n2020-03-01,high\n', 'Line 2: flow_m3s "high" is invalid'],
  ['date,flow_m3s\n2020-03-01,1,5\n', 'Line 2 has 3 cells'],
  ['date;flow_m3s\n2020-03-01;1,250\n', 'Line 2: flow_m3s "1,250" is ambiguous'],
  ['date,flow_m3s\n01.03.20,1\n', 'Line 2: date "01.03.20" is invalid'],
  ['date,flow_m3s,flow_m3s\n', 'more than one column "flow_m3s"'],
])('refuses %j', (text, message) => {
  expect(() => readFlows(text)).toThrow(message);
});
