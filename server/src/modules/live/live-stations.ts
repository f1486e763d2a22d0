import type { Database } from '../../database/database.js';
import type { DomainEvents } from '../../domain-events.js';
import type { CancelTimer, Clock } from '../../time/clock.js';
import { MINUTE_MS } from '../../time/durations.js';
import type { PlantValues } from '../gateways/protocol.js';
import { createLiveSnapshots } from './live-snapshots.js';
import type { LiveStation } from './live-station.js';
import { applyFrame, expireValues, getNextExpiry, markOffline } from './live-values.js';

/** Bounds the age of the last values that are shown after a crash. */
const SNAPSHOT_INTERVAL_MS = 5 * MINUTE_MS;

interface LiveEntry {
  station: LiveStation;
  snapshotDueAt: number;
  cancelExpiryTimer: CancelTimer | null;
}

export type LiveStations = ReturnType<typeof createLiveStations>;

/**
 * The live values of every station, in memory. An online station has one timer, set for its earliest
 * possible expiry. A frame never touches it: when it fires it is set again from the newer times.
 */
export function createLiveStations(database: Database, clock: Clock, domainEvents: DomainEvents) {
  const snapshots = createLiveSnapshots(database, clock);
  const entriesByStationId = new Map<string, LiveEntry>();

  function getEntry(stationId: string): LiveEntry | undefined {
    let entry = entriesByStationId.get(stationId);
    if (entry) return entry;
    const station = snapshots.load(stationId);
    if (!station) return undefined;
    entry = { station, snapshotDueAt: 0, cancelExpiryTimer: null };
    entriesByStationId.set(stationId, entry);
    return entry;
  }

  function scheduleExpiry(entry: LiveEntry): void {
    const delayMs = getNextExpiry(entry.station) - clock.now();
    entry.cancelExpiryTimer = clock.setTimeout(() => checkExpiry(entry), delayMs);
  }

  function checkExpiry(entry: LiveEntry): void {
    const { station } = entry;
    const hasChanged = expireValues(station, clock.now());
    if (station.online) scheduleExpiry(entry);
    else snapshots.enqueue(station);
    if (hasChanged) domainEvents.emit('station.connectivity', station);
  }

  function markSeen(entry: LiveEntry, receivedAt: number): void {
    entry.station.lastSeenAt = receivedAt;
    if (entry.station.online) return;
    entry.station.online = true;
    scheduleExpiry(entry);
    domainEvents.emit('station.connectivity', entry.station);
  }

  domainEvents.on('station.changed', ({ stationId }) => {
    const entry = entriesByStationId.get(stationId);
    if (entry) snapshots.reloadUnits(entry.station);
  });

  domainEvents.on('station.deleted', ({ stationId }) => {
    const entry = entriesByStationId.get(stationId);
    if (!entry) return;
    entry.cancelExpiryTimer?.();
    snapshots.dequeue(entry.station);
    entriesByStationId.delete(stationId);
  });

  return {
    /** Undefined when the station does not exist. */
    get: (stationId: string) => getEntry(stationId)?.station,
    /** For a gateway message that carries no live values. */
    recordContact(stationId: string, receivedAt: number): void {
      const entry = getEntry(stationId);
      if (entry) markSeen(entry, receivedAt);
    },
    recordFrame(stationId: string, frame: PlantValues, receivedAt: number): void {
      const entry = getEntry(stationId);
      if (!entry) return;
      applyFrame(entry.station, frame, receivedAt);
      markSeen(entry, receivedAt);
      if (receivedAt >= entry.snapshotDueAt) {
        entry.snapshotDueAt = receivedAt + SNAPSHOT_INTERVAL_MS;
        snapshots.enqueue(entry.station);
      }
      domainEvents.emit('telemetry.live', entry.station);
    },
    /** For a replaced gateway: the new one may have no level sensor, which is not a stale level. */
    resetLevel(stationId: string): void {
      const station = getEntry(stationId)?.station;
      if (!station) return;
      Object.assign(station, { levelM: null, levelUpdatedAt: null });
      snapshots.enqueue(station);
    },
    /** For a station that has lost its gateway, so that no frame can follow. */
    markOffline(stationId: string): void {
      const entry = entriesByStationId.get(stationId);
      if (!entry?.station.online) return;
      entry.cancelExpiryTimer?.();
      markOffline(entry.station);
      snapshots.enqueue(entry.station);
      domainEvents.emit('station.connectivity', entry.station);
    },
    close(): void {
      for (const { station, cancelExpiryTimer } of entriesByStationId.values()) {
        cancelExpiryTimer?.();
        if (station.online) snapshots.enqueue(station);
      }
      snapshots.close();
    },
  };
}
