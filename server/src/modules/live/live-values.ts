import { MINUTE_MS } from '../../time/durations.js';
import type { PlantValues, UnitFrame } from '../gateways/protocol.js';
import type { LiveStation, LiveUnit } from './live-station.js';

export const OFFLINE_AFTER_MS = MINUTE_MS;

export function createLiveStation(id: string): LiveStation {
  return {
    id,
    online: false,
    lastSeenAt: null,
    totalKw: null,
    levelM: null,
    levelUpdatedAt: null,
    spillM3s: null,
    rainTotalMm: null,
    units: [],
    storage: null,
  };
}

/** Replaces the station's list of units. Those that stay keep their values. */
export function setLiveUnits(station: LiveStation, units: { id: string; key: string }[]): void {
  station.units = units.map(
    ({ id, key }) =>
      station.units.find(unit => unit.id === id) ?? {
        id,
        key,
        state: 'offline',
        controlMode: null,
        kw: null,
        flowM3s: null,
        tempC: null,
        updatedAt: null,
      },
  );
  station.totalKw = sumOnlineKw(station.units);
}

export function applyFrame(station: LiveStation, frame: PlantValues, receivedAt: number): void {
  for (const unit of station.units) {
    const reading = frame.units.find(({ key }) => key === unit.key);
    if (reading) applyUnitFrame(unit, reading, receivedAt);
  }
  station.totalKw = sumOnlineKw(station.units);
  station.levelM = frame.levelM;
  if (station.levelM !== null) station.levelUpdatedAt = receivedAt;
  station.spillM3s = frame.spillM3s;
  station.rainTotalMm = frame.rainTotalMm;
  applyStorageFrame(station, frame.storage, receivedAt);
}

function applyUnitFrame(unit: LiveUnit, reading: UnitFrame, receivedAt: number): void {
  unit.kw = reading.kw;
  unit.flowM3s = reading.flowM3s;
  unit.tempC = reading.tempC;
  unit.state = reading.state ?? inferState(unit);
  unit.controlMode = reading.controlMode ?? unit.controlMode;
  const hasState = reading.state !== null && reading.state !== 'offline';
  if (hasState || (unit.kw ?? unit.flowM3s ?? unit.tempC) !== null) unit.updatedAt = receivedAt;
}

/** Without a reported state the last one holds, but a unit that generates is not offline. */
function inferState({ state, kw }: LiveUnit): LiveUnit['state'] {
  return state === 'offline' && kw !== null && kw > 0 ? 'running' : state;
}

function applyStorageFrame(
  station: LiveStation,
  reading: PlantValues['storage'],
  receivedAt: number,
): void {
  if (!reading && !station.storage) return;
  const storage = (station.storage ??= {
    state: null,
    socPct: null,
    powerKw: null,
    updatedAt: null,
  });
  storage.state = reading?.state ?? null;
  storage.socPct = reading?.socPct ?? null;
  storage.powerKw = reading?.powerKw ?? null;
  if ((storage.state ?? storage.socPct ?? storage.powerKw) !== null) storage.updatedAt = receivedAt;
}

/** Marks whatever has been silent for OFFLINE_AFTER_MS as offline. Returns whether anything changed. */
export function expireValues(station: LiveStation, now: number): boolean {
  if (station.online && getExpiry(station.lastSeenAt) <= now) {
    markOffline(station);
    return true;
  }
  const expiredUnits = station.units.filter(
    unit => unit.state !== 'offline' && getExpiry(unit.updatedAt) <= now,
  );
  for (const unit of expiredUnits) unit.state = 'offline';
  station.totalKw = sumOnlineKw(station.units);
  return expiredUnits.length > 0;
}

export function markOffline(station: LiveStation): void {
  station.online = false;
  station.totalKw = null;
  for (const unit of station.units) unit.state = 'offline';
}

/** The earliest time at which an online station or one of its units can go offline. */
export function getNextExpiry(station: LiveStation): number {
  const onlineUnits = station.units.filter(unit => unit.state !== 'offline');
  return Math.min(
    getExpiry(station.lastSeenAt),
    ...onlineUnits.map(unit => getExpiry(unit.updatedAt)),
  );
}

function getExpiry(updatedAt: number | null): number {
  return (updatedAt ?? 0) + OFFLINE_AFTER_MS;
}

function sumOnlineKw(units: LiveUnit[]): number | null {
  let totalKw: number | null = null;
  for (const { state, kw } of units) {
    if (state !== 'offline' && kw !== null) totalKw = (totalKw ?? 0) + kw;
  }
  return totalKw;
}
