import { createRequest } from '../../../test/requestFactories';
import {
  createOrderValues,
  describeWorkload,
  listInlineOptions,
  selectChangedValues,
  sortByWorkload,
} from './orderForm';

const createWorkload = (openOrderCount, overdueOrderCount = 0, id = '') => ({
  id,
  openOrderCount,
  overdueOrderCount,
  nextDueDate: '2026-06-03',
});

test.each([
  ['a critical request', createRequest({ severity: 'critical' }), 'repair', '2026-12-31'],
  ['another request', createRequest(), 'repair', '2027-01-01'],
  ['no request', undefined, 'patrol', '2027-01-07'],
])('proposes a type and a due date for %s', (_name, request, type, dueDate) => {
  expect(createOrderValues('2026-12-31', request)).toMatchObject({ type, dueDate });
});

test('a change carries only the edited values', () => {
  const initial = { technicianId: 'a', dueDate: '2026-06-01', diagnosis: 'Seal' };
  expect(selectChangedValues(initial, { ...initial, technicianId: 'b', diagnosis: '' })).toEqual({
    technicianId: 'b',
    diagnosis: '',
  });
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
