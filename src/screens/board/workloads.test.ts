import { describeWorkload, listInlineOptions, sortByWorkload } from './workloads';

const createWorkload = (openOrderCount, overdueOrderCount = 0, id = '') => ({
  id,
  openOrderCount,
  overdueOrderCount,
  nextDueDate: '2026-06-03',
});

test.each([
  [createWorkload(0), 'No open orders'],
  [createWorkload(1), '1 open order · next due 3 Jun'],
  [createWorkload(3, 2), '3 open orders · 2 overdue'],
])('describes the workload %j', (workload, expectedText) => {
  expect(describeWorkload(workload)).toBe(expectedText);
});

test('technicians are sorted by open orders, then by overdue orders', () => {
  const workloads = [
    createWorkload(2, 1, 'c'),
    createWorkload(2, 0, 'b'),
    createWorkload(0, 0, 'a'),
  ];
  expect(sortByWorkload(workloads).map(workload => workload.id)).toEqual(['a', 'b', 'c']);
});

test.each([
  ['', 'abc'],
  ['b', 'abc'],
  ['e', 'abe'],
])('with "%s" selected, the inline technicians are %s', (selectedValue, expectedValues) => {
  const options = [...'abcde'].map(value => ({ value }));
  expect(listInlineOptions(options, selectedValue).map(({ value }) => value)).toEqual([
    ...expectedValues,
  ]);
});
