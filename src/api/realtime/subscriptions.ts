import { useEffect } from 'react';
import { create } from 'zustand';

/** The server's limit for one `subscribe` message. */
const MAX_STATION_COUNT = 500;

/** One list of station ids per mounted subscriber. */
export const useSubscriptionStore = create<{ idLists: string[][] }>(() => ({ idLists: [] }));

/** The newest subscriber comes first, so the screen on top survives the limit. */
export function getSubscribedStationIds(): string[] {
  return [...new Set(useSubscriptionStore.getState().idLists.flat())].slice(0, MAX_STATION_COUNT);
}

/** Receives live updates for `stationIds` while the component is mounted. */
export function useLiveStations(stationIds: readonly string[]): void {
  const joinedIds = stationIds.join();
  useEffect(() => {
    if (joinedIds === '') return;
    const ids = joinedIds.split(',');
    useSubscriptionStore.setState(({ idLists }) => ({ idLists: [ids, ...idLists] }));
    return () =>
      useSubscriptionStore.setState(({ idLists }) => ({
        idLists: idLists.filter(list => list !== ids),
      }));
  }, [joinedIds]);
}
