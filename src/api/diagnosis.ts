import { keepPreviousData, queryOptions, useQuery } from '@tanstack/react-query';
import { MINUTE_MS, SECOND_MS } from '../format/times';
import { api } from './client';
import type { Schemas, Unit } from './types';

export type Diagnosis = Schemas['Diagnosis'];
export type DiagnosisSpan = Schemas['DiagnosisSpan'];
export type TemperatureStatus = Schemas['TemperatureStatus'];

const REFETCH_INTERVAL_MS = 15 * SECOND_MS;
/** Readings keep arriving for the close-up until this long after the event. */
const CLOSE_UP_AFTER_MS = 15 * MINUTE_MS;
const LOAD_STEP_COUNT = 10;

/** Without `span`, the server picks the one that suits the event. A new event refetches it. */
export function getDiagnosisQuery(eventId: string, span?: DiagnosisSpan) {
  return queryOptions({
    queryKey: ['event', 'diagnosis', eventId, span ?? null],
    queryFn: ({ signal }) =>
      api.get('/events/{id}/diagnosis', { path: { id: eventId }, query: { span }, signal }),
  });
}

export function useDiagnosis(eventId: string, span: DiagnosisSpan | undefined) {
  return useQuery({
    ...getDiagnosisQuery(eventId, span),
    placeholderData: keepPreviousData,
    refetchInterval: ({ state: { data, dataUpdatedAt } }) =>
      data?.span === 'close' &&
      dataUpdatedAt < Date.parse(data.event.ts) + CLOSE_UP_AFTER_MS &&
      REFETCH_INTERVAL_MS,
  });
}

/** The normal depends on the load, so a change of a tenth of rated power refetches it. */
export function useTemperatureStatus({ id, kw, ratedKw }: Unit) {
  const loadStep = Math.ceil((LOAD_STEP_COUNT * (kw ?? 0)) / ratedKw);
  return useQuery({
    queryKey: ['event', 'temperatureStatus', id, loadStep],
    queryFn: ({ signal }) => api.get('/units/{id}/temperature', { path: { id }, signal }),
    placeholderData: keepPreviousData,
    refetchInterval: MINUTE_MS,
  });
}
