import { useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '../format/times';
import { api, fetchCsv } from './client';
import { stationKeys } from './stationCache';
import type { Schemas } from './types';

const REFETCH_INTERVAL_MS = 5 * MINUTE_MS;

export type History = Schemas['History'];
export type HistoryMetric = History['metric'];
export type HistoryRange = History['range'];
export type HistorySeries = Schemas['HistorySeries'];

export interface HistorySelection {
  metric: HistoryMetric;
  range: HistoryRange;
  /** The period's first date, so that one period has one cache entry. */
  date: string;
  /** Sorted. Empty means all units. */
  unitIds: string[];
}

export function useHistory(stationId: string, selection: HistorySelection) {
  return useQuery({
    // Under the station's key, so that editing the station, such as its head, refetches it.
    queryKey: [...stationKeys.detail(stationId), 'history', selection],
    queryFn: ({ signal }) =>
      api.get('/stations/{id}/history', { path: { id: stationId }, query: selection, signal }),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

export function fetchHistoryCsv(stationId: string, selection: HistorySelection): Promise<string> {
  return fetchCsv('/stations/{id}/history.csv', { path: { id: stationId }, query: selection });
}
