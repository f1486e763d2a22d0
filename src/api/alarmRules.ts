import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { fetchAllPages } from './pages';
import { queryClient } from './queryClient';
import type { Schemas } from './types';

export type AlarmRule = Schemas['AlarmRule'];
export type AlarmRuleInput = Schemas['AlarmRuleInput'];

const getRulesKey = (stationId: string) => ['alarmRule', stationId] as const;

/** A station has at most two pages of rules, so all are loaded. */
function fetchAlarmRules(stationId: string, signal: AbortSignal): Promise<AlarmRule[]> {
  return fetchAllPages(cursor =>
    api.get('/stations/{id}/alarm-rules', { path: { id: stationId }, query: { cursor }, signal }),
  );
}

function patchRules(stationId: string, patch: (rules: AlarmRule[]) => AlarmRule[]): void {
  const queryKey = getRulesKey(stationId);
  queryClient.setQueryData<AlarmRule[]>(queryKey, rules => rules && patch(rules));
  void queryClient.invalidateQueries({ queryKey });
}

export function useAlarmRules(stationId: string, enabled = true) {
  return useQuery({
    enabled,
    queryKey: getRulesKey(stationId),
    queryFn: ({ signal }) => fetchAlarmRules(stationId, signal),
  });
}

/** Creates a rule when `ruleId` is undefined. */
export function useSaveAlarmRule(stationId: string, ruleId: string | undefined) {
  return useMutation({
    mutationFn: (body: AlarmRuleInput) =>
      ruleId === undefined
        ? api.post('/stations/{id}/alarm-rules', { path: { id: stationId }, body })
        : api.put('/alarm-rules/{id}', { path: { id: ruleId }, body }),
    onSuccess: saved =>
      patchRules(stationId, rules =>
        rules.some(({ id }) => id === saved.id)
          ? rules.map(rule => (rule.id === saved.id ? saved : rule))
          : [...rules, saved],
      ),
  });
}

export function useDeleteAlarmRule({ id, stationId }: AlarmRule) {
  return useMutation({
    mutationFn: () => api.delete('/alarm-rules/{id}', { path: { id } }),
    onSuccess: () => patchRules(stationId, rules => rules.filter(rule => rule.id !== id)),
  });
}
