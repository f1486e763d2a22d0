import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { queryClient } from './queryClient';
import type { Schemas } from './types';

export type Schedule = Schemas['Schedule'];
export type ScheduleInput = Required<Schemas['ScheduleUpdate']>;

const getListKey = (stationId: string) => ['schedule', stationId] as const;

/** All of a station's schedules, by time of day. Its limit of 200 is two pages. */
export function useSchedules(stationId: string) {
  return useQuery({
    queryKey: getListKey(stationId),
    queryFn: async ({ signal }) => {
      const schedules: Schedule[] = [];
      let cursor: string | undefined;
      do {
        const options = { path: { id: stationId }, query: { cursor }, signal };
        const page = await api.get('/stations/{id}/schedules', options);
        schedules.push(...page.items);
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
      return schedules;
    },
  });
}

function patchList(stationId: string, patch: (schedules: Schedule[]) => Schedule[]): void {
  const queryKey = getListKey(stationId);
  queryClient.setQueryData<Schedule[]>(queryKey, schedules => schedules && patch(schedules));
  void queryClient.invalidateQueries({ queryKey });
}

/** The server's order. */
function compareSchedules(left: Schedule, right: Schedule): number {
  return left.time + left.id < right.time + right.id ? -1 : 1;
}

function storeSchedule(schedule: Schedule): void {
  patchList(schedule.stationId, schedules =>
    [...schedules.filter(({ id }) => id !== schedule.id), schedule].sort(compareSchedules),
  );
}

/** Creates a schedule when `scheduleId` is undefined. */
export function useSaveSchedule(scheduleId: string | undefined) {
  return useMutation({
    mutationFn: ({ unitId, ...body }: ScheduleInput) =>
      scheduleId === undefined
        ? api.post('/units/{id}/schedules', { path: { id: unitId }, body })
        : api.patch('/schedules/{id}', { path: { id: scheduleId }, body: { ...body, unitId } }),
    onSuccess: storeSchedule,
  });
}

export function useSetScheduleEnabled() {
  return useMutation({
    mutationFn: ({ id, enabled }: Pick<Schedule, 'id' | 'enabled'>) =>
      api.patch('/schedules/{id}', { path: { id }, body: { enabled } }),
    onSuccess: storeSchedule,
  });
}

export function useDeleteSchedule({ id, stationId }: Schedule) {
  return useMutation({
    mutationFn: () => api.delete('/schedules/{id}', { path: { id } }),
    onSuccess: () =>
      patchList(stationId, schedules => schedules.filter(schedule => schedule.id !== id)),
  });
}
