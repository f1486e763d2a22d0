import { hashKey, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { MINUTE_MS, SECOND_MS } from '../format/times';
import { api } from './client';
import { queryClient } from './queryClient';
import { stationKeys } from './stationCache';
import type { Command, Schemas } from './types';

const HISTORY_PAGE_SIZE = 10;
/** Covers a `command.status` message lost with the socket. */
const OPEN_COMMAND_POLL_INTERVAL_MS = 5 * SECOND_MS;

const FINAL_RANK = 3;
const STATUS_RANKS: Record<Command['status'], number> = {
  pending: 0,
  sent: 1,
  acked: 2,
  done: FINAL_RANK,
  failed: FINAL_RANK,
  timeout: FINAL_RANK,
};

const commandKeys = {
  detail: (commandId: string) => ['command', 'detail', commandId] as const,
  history: (unitId: string) => ['command', 'history', unitId] as const,
};

// One entry per command would otherwise fill the persisted cache.
queryClient.setQueryDefaults(['command', 'detail'], { gcTime: 30 * MINUTE_MS });

export function isCommandOpen(command: Command): boolean {
  return STATUS_RANKS[command.status] < FINAL_RANK;
}

/** Caches `command` unless a later status is cached already. Returns the one that is kept. */
export function storeCommand(command: Command): Command {
  const cached = queryClient.getQueryData<Command>(commandKeys.detail(command.id));
  if (cached && STATUS_RANKS[cached.status] >= STATUS_RANKS[command.status]) return cached;
  queryClient.setQueryData(commandKeys.detail(command.id), command);
  return command;
}

export function applyCommandStatus(command: Command): void {
  storeCommand(command);
  if (command.unitId !== null) {
    void queryClient.invalidateQueries({ queryKey: commandKeys.history(command.unitId) });
  }
  // A finished command changes the unit's `lastOutputPct`.
  if (command.status === 'done') {
    const queryKey = stationKeys.detail(command.stationId);
    void queryClient.invalidateQueries({ queryKey, exact: true });
  }
}

/** Calls `listener` once when the command finishes, even if no screen shows it any more. */
export function subscribeToCommandResult(commandId: string, listener: (command: Command) => void) {
  const queryHash = hashKey(commandKeys.detail(commandId));
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (query.queryHash !== queryHash) return;
    const command: Command | undefined = query.state.data;
    if (type === 'removed') {
      unsubscribe();
    } else if (command && !isCommandOpen(command)) {
      unsubscribe();
      listener(command);
    }
  });
}

/** Undefined until a response or a message has confirmed that the command exists. */
export function useCommand(commandId: string): Command | undefined {
  return useQuery<Command>({
    queryKey: commandKeys.detail(commandId),
    queryFn: async ({ signal }) =>
      storeCommand(await api.get('/commands/{id}', { path: { id: commandId }, signal })),
    enabled: ({ state }) => state.data !== undefined && isCommandOpen(state.data),
    refetchInterval: OPEN_COMMAND_POLL_INTERVAL_MS,
  }).data;
}

/** The unit's commands, newest first. */
export function useCommandHistory(unitId: string) {
  return useInfiniteQuery({
    queryKey: commandKeys.history(unitId),
    queryFn: async ({ pageParam, signal }) => {
      const query = { cursor: pageParam, limit: HISTORY_PAGE_SIZE };
      const page = await api.get('/units/{id}/commands', { path: { id: unitId }, query, signal });
      return { ...page, items: page.items.map(storeCommand) };
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => pages.flatMap(page => page.items),
  });
}

export function useSendCommand(unitId: string) {
  return useMutation({
    mutationFn: (body: Schemas['CommandRequest']) =>
      api.post('/units/{id}/commands', { path: { id: unitId }, body }),
    onSuccess: applyCommandStatus,
    // A request without a response may still have arrived; the history then contains it.
    onError: () => void queryClient.invalidateQueries({ queryKey: commandKeys.history(unitId) }),
  });
}
