import { createBoardCounts, createBoardItem } from '../../../test/requestFactories';
import { describeBoardItem, listFilterOptions, listSummarySegments } from './boardDisplay';

const listLabels = (counts, filter = 'all') =>
  listFilterOptions(counts, filter).map(option => option.label);

test('an order without a request is named by its type and unit', () => {
  const item = createBoardItem({ request: null, order: { type: 'patrol' }, unitName: 'Unit 1' });
  expect(describeBoardItem(item)).toMatchObject({
    title: 'Patrol · Unit 1',
    subtitle: 'Stone Creek',
  });
});

test('an order for a request keeps the title of the request', () => {
  expect(describeBoardItem(createBoardItem({ order: { type: 'inspection' } }))).toMatchObject({
    title: 'Repair request',
    subtitle: 'Stone Creek · Inspection',
  });
});

test('filters show their nonzero counts', () => {
  expect(listLabels(createBoardCounts({ requests: 2, orders: 3, overdue: 1 }))).toEqual([
    'All 5',
    'Requests 2',
    'Orders 3',
    'Overdue 1',
    'Critical',
  ]);
});

test('Unassigned is offered while it has items or is selected', () => {
  expect(listLabels(createBoardCounts({ orders: 1, unassigned: 1 }))).toContain('Unassigned 1');
  expect(listLabels(createBoardCounts(), 'unassigned')).toContain('Unassigned');
});

test('the summary counts an overdue order once and omits empty groups', () => {
  expect(listSummarySegments(createBoardCounts({ orders: 3, overdue: 1 }))).toEqual([
    { name: 'overdue', count: 1 },
    { name: 'onTime', count: 2 },
  ]);
});
