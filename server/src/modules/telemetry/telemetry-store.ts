import { isDeepStrictEqual } from 'node:util';
import type { Database } from '../../database/database.js';
import type { DomainEvents } from '../../domain-events.js';
import type { Clock } from '../../time/clock.js';
import type { Frame } from '../gateways/protocol.js';
import { createCompactor } from './compaction.js';
import { createFrameLog } from './frame-log.js';
import { MAX_BACKFILL_AGE_MS } from './limits.js';
import {
  queryDailyGeneration,
  queryDayRollups,
  queryRawSamples,
  queryRecentOutputKw,
  queryRollupCells,
  queryRollups,
  queryToday,
} from './queries.js';
import { startRetention } from './retention.js';
import { createSource, type Source } from './source.js';
import { applySettings, createSettingsLoader, createState } from './station-settings.js';
import { openTelemetryDatabase } from './telemetry-database.js';
import type { TelemetryStore } from './telemetry-types.js';

export function openTelemetryStore(
  dataDirectory: string,
  businessDatabase: Database,
  clock: Clock,
  domainEvents: DomainEvents,
): TelemetryStore {
  const database = openTelemetryDatabase(dataDirectory);
  const loadSettings = createSettingsLoader(businessDatabase);
  const sourcesById = new Map<number, Source>();
  /** Only the sources whose settings are known to be current. */
  const sourcesByStationId = new Map<string, Source>();
  const compactor = createCompactor(database, clock);
  const frameLog = createFrameLog(database, clock, compactor, findSourceById);

  function findSourceById(id: number): Source | undefined {
    const source = sourcesById.get(id);
    if (source) return source;
    const row = database.findSourceById(id);
    return row && loadSource(row);
  }

  function loadSource({ id, state }: Pick<Source, 'id' | 'state'>): Source {
    const source = sourcesById.get(id) ?? createSource(id, state);
    sourcesById.set(id, source);
    return source;
  }

  function getSource(stationId: string): Source {
    return sourcesByStationId.get(stationId) ?? refreshSource(stationId);
  }

  function refreshSource(stationId: string): Source {
    const settings = loadSettings(stationId);
    let row = database.findSourceByStation(stationId);
    if (!row) {
      const state = createState(settings);
      const id = database.runUnsyncedTransaction(() => database.insertSource(stationId, state));
      row = { id, state };
    }
    const source = loadSource(row);
    if (!isDeepStrictEqual(applySettings(source.state, settings), source.state)) {
      // Queued frames belong to the old settings.
      frameLog.commit();
      compactor.replaceState(source, applySettings(source.state, settings));
    }
    sourcesByStationId.set(stationId, source);
    return source;
  }

  function getStreamSource(stationId: string, streamId: string): Source {
    const source = getSource(stationId);
    if (source.state.streamId !== streamId) {
      if (source.queuedSequence !== source.state.sequence) frameLog.commit();
      compactor.replaceState(source, { ...source.state, streamId, sequence: 0 });
    }
    return source;
  }

  function appendFrame(stationId: string, streamId: string, frame: Frame): boolean {
    const source = getStreamSource(stationId, streamId);
    if (frame.sequence <= source.queuedSequence) return false;
    const ts = Math.max(frame.ts, (source.queuedFrameAt ?? -Infinity) + 1);
    frameLog.append({ source, frame, ts, isSkipped: false });
    source.queuedSequence = frame.sequence;
    source.queuedFrameAt = ts;
    return true;
  }

  function skipFrame(stationId: string, streamId: string, frame: Frame): boolean {
    const source = getStreamSource(stationId, streamId);
    if (frame.sequence <= source.queuedSequence) return false;
    // A frame with an impossible date was most likely measured just after the previous one.
    const now = clock.now();
    const isDatePossible = frame.ts <= now && frame.ts >= now - MAX_BACKFILL_AGE_MS;
    const ts = isDatePossible ? frame.ts : (source.queuedFrameAt ?? now);
    frameLog.append({ source, frame, ts, isSkipped: true });
    source.queuedSequence = frame.sequence;
    return true;
  }

  function deleteStation(stationId: string): void {
    const sourceId = database.detachSource(stationId);
    sourcesByStationId.delete(stationId);
    const source = sourceId === undefined ? undefined : sourcesById.get(sourceId);
    if (!source) return;
    compactor.releaseSource(source);
    sourcesById.delete(source.id);
  }

  frameLog.replay();
  const stopRetention = startRetention(database, clock);
  domainEvents.on('station.changed', ({ stationId }) => void sourcesByStationId.delete(stationId));

  return {
    getDurableSequence(stationId, streamId) {
      const { state } = getSource(stationId);
      return state.streamId === streamId ? state.sequence : 0;
    },
    getLastSequence(stationId, streamId) {
      const source = getSource(stationId);
      return source.state.streamId === streamId ? source.queuedSequence : 0;
    },
    getLastFrameTime: stationId => getSource(stationId).queuedFrameAt,
    appendFrame,
    skipFrame,
    flush: () => frameLog.flush(),
    assertWritable() {
      // A nearly full disk can take the probe's single page and still refuse the queued frames.
      frameLog.commit();
      database.commitProbe();
    },
    getLogStatus: frameLog.getStatus,
    getTimeZoneSpans(stationId) {
      const { timeZone, earlierTimeZones } = getSource(stationId).state;
      return [...earlierTimeZones, { timeZone, end: Infinity }].map((span, index) => ({
        ...span,
        start: earlierTimeZones[index - 1]?.end ?? -Infinity,
      }));
    },
    getToday: stationId => queryToday(database, getSource(stationId), clock.now()),
    getDailyGeneration: (stationId, from, to) =>
      queryDailyGeneration(database, getSource(stationId), { from, to }, clock.now()),
    getRecentOutputKw: stationId =>
      queryRecentOutputKw(database, getSource(stationId), clock.now()),
    getDayRollups: (stationId, from, to) =>
      queryDayRollups(database, getSource(stationId), { from, to }, clock.now()),
    getRollups: (stationId, resolution, start, end) =>
      queryRollups(database, getSource(stationId), resolution, { start, end }),
    getRollupCells: (stationId, resolution, start, end) =>
      queryRollupCells(database, getSource(stationId), resolution, { start, end }, clock.now()),
    getRawSamples: (stationId, start, end) =>
      queryRawSamples(database, getSource(stationId), { start, end }),
    deleteStation,
    close() {
      try {
        frameLog.close();
      } finally {
        stopRetention();
        compactor.stop();
        database.close();
      }
    },
  };
}
