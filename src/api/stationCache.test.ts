import { createPage, createStation, createUnitUpdate } from '../../test/factories';
import { queryClient } from './queryClient';
import {
  applyUnitUpdate,
  clearLatestUpdates,
  findListedStation,
  stationKeys,
} from './stationCache';

const getListedKw = () => queryClient.getQueryData(stationKeys.list('')).pages[0].items[0].totalKw;

function applyUpdates(...totalsKw) {
  for (const totalKw of totalsKw) applyUnitUpdate(createUnitUpdate(createStation({ totalKw })));
}

beforeEach(() => {
  jest.useFakeTimers();
  const pages = [createPage([createStation()])];
  queryClient.setQueryData(stationKeys.list(''), { pages, pageParams: [undefined] });
  queryClient.setQueryData(stationKeys.detail('station-1'), createStation());
});

afterEach(() => {
  clearLatestUpdates();
  jest.useRealTimers();
  queryClient.clear();
});

test('a list takes the first update of a burst at once, and the last after a second', () => {
  applyUpdates(100, 200, 300);
  expect(getListedKw()).toBe(100);
  jest.advanceTimersByTime(1000);
  expect(getListedKw()).toBe(300);
});

test("a station's own query takes every update at once", () => {
  applyUpdates(100, 200);
  expect(queryClient.getQueryData(stationKeys.detail('station-1')).totalKw).toBe(200);
});

test('a station opened from the list includes an update that the list has not taken yet', () => {
  applyUpdates(100, 200);
  expect(findListedStation('station-1').totalKw).toBe(200);
});
