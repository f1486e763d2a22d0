import { and, eq, isNull, sql } from 'drizzle-orm';
import { type Database, runTransaction, runWithoutSync } from '../../database/database.js';
import type { CancelTimer, Clock } from '../../time/clock.js';
import { stations, units } from '../stations/tables.js';
import type { LiveStation } from './live-station.js';
import { createLiveStation, markOffline, setLiveUnits } from './live-values.js';
import { liveSnapshots } from './tables.js';

const WRITE_INTERVAL_MS = 200;
const WRITE_BATCH_SIZE = 80;

/** Loads a station's last values, and saves them in batches that share one commit. */
export function createLiveSnapshots(database: Database, clock: Clock) {
  const stationId = sql.placeholder('stationId');
  const selectSnapshot = database
    .select({ values: liveSnapshots.values })
    .from(stations)
    .leftJoin(liveSnapshots, eq(liveSnapshots.stationId, stations.id))
    .where(eq(stations.id, stationId))
    .prepare();
  const selectUnits = database
    .select({ id: units.id, key: units.key })
    .from(units)
    .where(and(eq(units.stationId, stationId), isNull(units.retiredAt)))
    .orderBy(units.sortIndex)
    .prepare();
  const upsertSnapshot = database
    .insert(liveSnapshots)
    .values({ stationId, values: sql.placeholder('values') })
    .onConflictDoUpdate({
      target: liveSnapshots.stationId,
      set: { values: sql`excluded."values"` },
    })
    .prepare();

  const pendingStations = new Set<LiveStation>();
  let cancelWrite: CancelTimer | null = null;

  function writeSnapshots(batch: LiveStation[]): void {
    for (const station of batch) pendingStations.delete(station);
    runTransaction(database, () => {
      for (const station of batch) upsertSnapshot.run({ stationId: station.id, values: station });
    });
  }

  function scheduleWrite(): void {
    cancelWrite ??= clock.setTimeout(() => {
      cancelWrite = null;
      if (pendingStations.size > WRITE_BATCH_SIZE) scheduleWrite();
      const batch = [...pendingStations].slice(0, WRITE_BATCH_SIZE);
      // After a power loss, older last values are shown until the gateway reconnects.
      runWithoutSync(database, () => writeSnapshots(batch));
    }, WRITE_INTERVAL_MS);
  }

  function reloadUnits(station: LiveStation): void {
    setLiveUnits(station, selectUnits.all({ stationId: station.id }));
  }

  return {
    reloadUnits,
    /** Undefined when the station does not exist. */
    load(id: string): LiveStation | undefined {
      const row = selectSnapshot.get({ stationId: id });
      if (!row) return undefined;
      const station = { ...createLiveStation(id), ...row.values };
      reloadUnits(station);
      markOffline(station);
      return station;
    },
    enqueue(station: LiveStation): void {
      pendingStations.add(station);
      scheduleWrite();
    },
    dequeue: (station: LiveStation) => void pendingStations.delete(station),
    close(): void {
      cancelWrite?.();
      writeSnapshots([...pendingStations]);
    },
  };
}
