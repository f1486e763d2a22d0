import { create } from 'zustand';

/** `connecting` is the first attempt after a start or resume; retries stay `disconnected`. */
export type ConnectionStatus = 'connecting' | 'connected' | 'disconnected';

/** The state of the phone's realtime connection. The realtime client writes it. */
export const useConnectionStore = create<{ status: ConnectionStatus }>(() => ({
  status: 'connecting',
}));
