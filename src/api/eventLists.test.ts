import { createEvent } from '../../test/eventFactory';
import { mergeEvent } from './eventLists';

const createListedEvent = (id, level, hour, overrides = {}) =>
  createEvent({ id, level, ts: `2026-06-01T0${hour}:00:00Z`, ...overrides });

const critical = createListedEvent('critical', 'critical', 5);
const warning = createListedEvent('warning', 'warning', 3);
const PAGES = [
  { items: [critical], nextCursor: 'second' },
  { items: [warning], nextCursor: 'third' },
];

const listMergedIds = (event, filter, pages = PAGES) =>
  mergeEvent(pages, event, filter).flatMap(page => page.items.map(({ id }) => id));

test('puts a new event first in the log', () => {
  const event = createListedEvent('new', 'info', 9);
  expect(listMergedIds(event, {})).toEqual(['new', 'critical', 'warning']);
});

test('puts a new warning below the active critical alarms', () => {
  const event = createListedEvent('new', 'warning', 9);
  expect(listMergedIds(event, { state: 'active' })).toEqual(['critical', 'new', 'warning']);
});

test('leaves out an event that belongs to a page that is not loaded', () => {
  expect(listMergedIds(createListedEvent('old', 'info', 1), {})).toEqual(['critical', 'warning']);
});

test('adds an event to an empty list', () => {
  expect(listMergedIds(warning, {}, [{ items: [], nextCursor: null }])).toEqual(['warning']);
});

test.each([{ stationId: 'other' }, { unitId: 'other' }, { level: 'info' }, { state: 'cleared' }])(
  'leaves out an event that does not match %j',
  filter => {
    expect(listMergedIds(createListedEvent('new', 'critical', 9), filter)).not.toContain('new');
  },
);

test('replaces a listed event', () => {
  const acknowledged = { ...warning, ackAt: warning.ts };
  expect(mergeEvent(PAGES, acknowledged, { state: 'active' })[1].items).toEqual([acknowledged]);
});

test('removes an event that no longer matches', () => {
  const acknowledged = { ...warning, ackAt: warning.ts };
  expect(listMergedIds(acknowledged, { state: 'unacknowledged' })).toEqual(['critical']);
});
