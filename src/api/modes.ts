import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { SECOND_MS } from '../format/times';
import { api } from './client';
import { storeSavedStation } from './stations';
import type { Schemas } from './types';

export type GenerationMode = Schemas['GenerationMode'];
export type ModePreview = Schemas['ModePreview'];
export type ModeRequest = Schemas['ModeRequest'];
export type ModeStatus = Schemas['ModeStatus'];

const PREVIEW_INTERVAL_MS = 5 * SECOND_MS;

export function useSetMode(stationId: string) {
  return useMutation({
    mutationFn: (body: ModeRequest) =>
      api.put('/stations/{id}/mode', { path: { id: stationId }, body }),
    onSuccess: storeSavedStation,
  });
}

/** What `request` would do now. Nothing is fetched while it is null. */
export function useModePreview(stationId: string, request: ModeRequest | null) {
  return useQuery({
    queryKey: ['modePreview', stationId, request],
    queryFn: ({ signal }) =>
      request &&
      api.post('/stations/{id}/mode/preview', { path: { id: stationId }, body: request, signal }),
    placeholderData: keepPreviousData,
    refetchInterval: PREVIEW_INTERVAL_MS,
    gcTime: 0,
  });
}

export function useResumeUnit(unitId: string) {
  return useMutation({
    mutationFn: () => api.post('/units/{id}/resume', { path: { id: unitId } }),
    onSuccess: storeSavedStation,
  });
}
