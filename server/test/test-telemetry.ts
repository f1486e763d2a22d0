import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { eq } from 'drizzle-orm';
import { pino } from 'pino';
import { onTestFinished } from 'vitest';
import { openDatabase } from '../src/database/database.js';
import { createDomainEvents } from '../src/domain-events.js';
import { users } from '../src/modules/auth/tables.js';
import type { Frame, UnitFrame } from '../src/modules/gateways/protocol.js';
import { gateways } from '../src/modules/gateways/tables.js';
import { type StationRow, stations, units } from '../src/modules/stations/tables.js';
import { TELEMETRY_FILE_NAME } from '../src/modules/telemetry/telemetry-database.js';
import { openTelemetryStore } from '../src/modules/telemetry/telemetry-store.js';
import { createGuardedClock } from '../src/time/guarded-clock.js';
import { createFakeClock } from './fake-clock.js';
import { createTemporaryDirectory } from './temporary-directory.js';

export const STATION_ID = 'station';
export const STREAM_ID = 'stream';

const EMPTY_UNIT_FRAME = {
  key: 'u1',
  state: 'running',
  controlMode: 'remote',
  kw: null,
  energyKwh: null,
  flowM3s: null,
  tempC: null,
} as const;

/** A real store, without the server, and one station whose 500 kW unit has the id `station-u1`. */
export function openTestTelemetry({ now = '2026-06-01T12:00:00Z', timeZone = 'UTC' } = {}) {
  const directory = createTemporaryDirectory();
  const clock = createFakeClock(now);
  const logger = pino({ level: 'silent' });
  const database = openDatabase(directory);
  const domainEvents = createDomainEvents(logger);
  const openStore = () =>
    openTelemetryStore(directory, database, createGuardedClock(clock, logger), domainEvents);
  let store = openStore();
  /** A second connection, to inspect the file and to inject failures. */
  const connection = new Sqlite(join(directory, TELEMETRY_FILE_NAME));
  let lastSequence = 0;
  onTestFinished(() => {
    store.close();
    connection.close();
    database.$client.close();
  });

  function addUnit(key: string, stationId = STATION_ID): void {
    const row = { id: `${stationId}-${key}`, stationId, key, name: key, ratedKw: 500 };
    database.insert(units).values(row).run();
    domainEvents.emit('station.changed', { stationId });
  }

  function addStation(id: string): void {
    const site = { lat: 0, lon: 0, ratedKw: 500, levelMin: 100, levelMax: 105, timeZone };
    database
      .insert(stations)
      .values({ id, name: id, ownerId: 'owner', createdAt: 0, ...site })
      .run();
    addUnit('u1', id);
  }

  function createFrame(
    time: string | number,
    unitValues: Partial<UnitFrame>,
    stationValues: Partial<Frame> = {},
  ): Frame {
    return {
      sequence: ++lastSequence,
      ts: new Date(time).getTime(),
      units: [{ ...EMPTY_UNIT_FRAME, ...unitValues }],
      levelM: null,
      rainTotalMm: null,
      spillM3s: null,
      storage: null,
      ...stationValues,
    };
  }

  database.insert(users).values({ id: 'owner', createdAt: 0 }).run();
  addStation(STATION_ID);

  return {
    clock,
    connection,
    get store() {
      return store;
    },
    addStation,
    addUnit,
    createFrame,
    /** Frames from `start` to `end`, both inclusive. `getUnitValues` receives the elapsed time. */
    createFrames(
      start: string,
      end: string,
      intervalMs: number,
      getUnitValues: (elapsedMs: number) => Partial<UnitFrame>,
    ): Frame[] {
      const frameCount = (Date.parse(end) - Date.parse(start)) / intervalMs + 1;
      return Array.from({ length: frameCount }, (_, index) =>
        createFrame(Date.parse(start) + index * intervalMs, getUnitValues(index * intervalMs)),
      );
    },
    async storeFrames(frames: Frame[], stationId = STATION_ID): Promise<void> {
      for (const frame of frames) store.appendFrame(stationId, STREAM_ID, frame);
      await store.flush();
    },
    getDay: (date: string, stationId = STATION_ID) =>
      store.getDailyGeneration(stationId, date, date)[0],
    updateStation(changes: Partial<StationRow>): void {
      const serial = changes.gatewaySerial;
      if (serial) database.insert(gateways).values({ serial, secretHash: '', createdAt: 0 }).run();
      database.update(stations).set(changes).where(eq(stations.id, STATION_ID)).run();
      domainEvents.emit('station.changed', { stationId: STATION_ID });
    },
    countRows: (from: string) => connection.prepare(`SELECT count(*) FROM ${from}`).pluck().get(),
    /** Returns the function that ends the failure. */
    failInserts(table: string) {
      connection.exec(
        `CREATE TRIGGER failure BEFORE INSERT ON ${table} BEGIN SELECT RAISE(ABORT, 'disk full'); END`,
      );
      return () => void connection.exec('DROP TRIGGER failure');
    },
    /** Closing compacts nothing, so this is also what a crash after the last commit leaves. */
    restart(): void {
      store.close();
      store = openStore();
    },
  };
}
