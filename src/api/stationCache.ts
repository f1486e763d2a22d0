import type { InfiniteData } from '@tanstack/react-query';
import { queryClient } from './queryClient';
import type { Schemas, Station } from './types';

type UnitUpdate = Schemas['UnitUpdateMessage'];
type StationPages = InfiniteData<Schemas['StationPage']>;

export const stationKeys = {
  all: ['station'] as const,
  lists: ['station', 'list'] as const,
  list: (search: string) => ['station', 'list', search] as const,
  detail: (stationId: string) => ['station', stationId] as const,
  dailyGeneration: (stationId: string, from: string, to: string) =>
    ['station', stationId, 'dailyGeneration', from, to] as const,
};

/** Outlives each request, so a response that an update overtook can still be corrected. */
const latestUpdates = new Map<string, UnitUpdate>();

/** A list re-renders for each patch, so it takes the updates of this interval together. */
const LIST_PATCH_INTERVAL_MS = 1000;
const pendingStationIds = new Set<string>();
let listPatchTimer: ReturnType<typeof setTimeout> | undefined;

export function clearLatestUpdates(): void {
  clearTimeout(listPatchTimer);
  listPatchTimer = undefined;
  pendingStationIds.clear();
  latestUpdates.clear();
}

/** `station` with the live values of the latest update, unless its own are newer. */
export function mergeLatestUpdate(station: Station): Station {
  const update = latestUpdates.get(station.id);
  if (!update || Date.parse(update.serverTime) < Date.parse(station.serverTime)) return station;
  const { type, stationId, units, storage, ...liveValues } = update;
  return {
    ...station,
    ...liveValues,
    units: station.units.map(unit => ({ ...unit, ...units.find(({ id }) => id === unit.id) })),
    storage: station.storage && { ...station.storage, ...storage },
  };
}

export function findListedStation(stationId: string): Station | undefined {
  const listedStation = queryClient
    .getQueriesData<StationPages>({ queryKey: stationKeys.lists })
    .flatMap(([, list]) => list?.pages.flatMap(page => page.items) ?? [])
    .find(station => station.id === stationId);
  return listedStation && mergeLatestUpdate(listedStation);
}

/** Keeps the fetch time, so live updates do not postpone the refetch of the other fields. */
function patchQuery<Data>(queryKey: readonly unknown[], patch: (data: Data) => Data): void {
  const state = queryClient.getQueryState<Data>(queryKey);
  if (state?.data === undefined) return;

  queryClient.setQueryData(queryKey, patch(state.data), { updatedAt: state.dataUpdatedAt });
  // `setQueryData` clears this flag, which would cancel the refetch that is due on the next mount.
  if (state.isInvalidated) queryClient.getQueryCache().find({ queryKey })?.invalidate();
}

export function patchStationLists(patch: (stations: Station[]) => Station[]): void {
  for (const { queryKey } of queryClient.getQueryCache().findAll({ queryKey: stationKeys.lists })) {
    patchQuery<StationPages>(queryKey, list => ({
      ...list,
      pages: list.pages.map(page => ({ ...page, items: patch(page.items) })),
    }));
  }
}

function patchPendingStations(): void {
  listPatchTimer = undefined;
  if (pendingStationIds.size === 0) return;

  patchStationLists(stations =>
    stations.map(station =>
      pendingStationIds.has(station.id) ? mergeLatestUpdate(station) : station,
    ),
  );
  pendingStationIds.clear();
  listPatchTimer = setTimeout(patchPendingStations, LIST_PATCH_INTERVAL_MS);
}

/** The station's own query, which the controls read, changes at once. */
export function applyUnitUpdate(update: UnitUpdate): void {
  latestUpdates.set(update.stationId, update);
  patchQuery(stationKeys.detail(update.stationId), mergeLatestUpdate);
  pendingStationIds.add(update.stationId);
  if (listPatchTimer === undefined) patchPendingStations();
}

/** Refetches the lists and the station; every station when `stationId` is undefined. */
export async function invalidateStation(stationId?: string): Promise<void> {
  const queryKeys = stationId
    ? [stationKeys.lists, stationKeys.detail(stationId)]
    : [stationKeys.all];
  await Promise.all(queryKeys.map(queryKey => queryClient.invalidateQueries({ queryKey })));
}
