import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { createControlClient, type ControlClient } from '../controlClient';

const POLL_INTERVAL_MS = 1000;
const control = createControlClient('/control');

export function useDevState() {
  return useQuery({
    queryKey: ['state'],
    queryFn: control.getState,
    refetchInterval: POLL_INTERVAL_MS,
    retry: false,
  });
}

/** Runs one control request, then refetches the state. */
export function useControlRequest() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (sendRequest: (client: ControlClient) => Promise<unknown>) => sendRequest(control),
    onSettled: () => queryClient.invalidateQueries(),
  });
}
