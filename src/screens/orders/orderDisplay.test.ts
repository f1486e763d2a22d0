import { createOrder } from '../../../test/orderFactories';
import { createMapsUrl, formatOrderDate, getOrderGroup, groupOrders } from './orderDisplay';

const MAY_30 = Date.parse('2026-05-30T12:00:00Z');

test('shows dueDate 2026-06-01 as 1 June on a phone in America/Los_Angeles', () => {
  expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe('America/Los_Angeles');
  expect(formatOrderDate(createOrder(), MAY_30)).toBe('Due 1 Jun');
});

test.each([
  ['2026-05-31T15:59:59Z', 'later'],
  ['2026-05-31T16:00:00Z', 'today'],
  ['2026-06-01T15:59:59Z', 'today'],
  ['2026-06-01T16:00:00Z', 'overdue'],
])('groups by the station’s day at %s, also when the phone rejects its zone', (time, expected) => {
  const order = createOrder();
  const rejectedZone = { ...order, station: { ...order.station, timeZone: 'Unknown/Zone' } };
  expect(getOrderGroup(order, Date.parse(time))).toBe(expected);
  expect(getOrderGroup(rejectedZone, Date.parse(time))).toBe(expected);
});

test('sorts open orders by due date and closed orders by recency', () => {
  const { later, done } = groupOrders(
    [
      createOrder({ id: 'late', dueDate: '2026-06-09', overdueAt: '2026-06-09T16:00:00Z' }),
      createOrder({ id: 'old', status: 'completed', closedAt: '2026-05-01T00:00:00Z' }),
      createOrder({ id: 'early' }),
      createOrder({ id: 'recent', status: 'cancelled', closedAt: '2026-05-02T00:00:00Z' }),
    ],
    MAY_30,
  );
  expect([...later, ...done].map(order => order.id)).toEqual(['early', 'late', 'recent', 'old']);
});

test('keeps a station’s name as text in a maps link', () => {
  const station = { name: 'A&B (upper)', lat: 27.99, lon: 119.64 };
  expect(createMapsUrl(station, 'android')).toBe(
    'geo:27.99,119.64?q=27.99,119.64(A%26B%20%20upper%20)',
  );
  expect(new URL(createMapsUrl(station, 'ios')).searchParams.get('ll')).toBe('27.99,119.64');
});
