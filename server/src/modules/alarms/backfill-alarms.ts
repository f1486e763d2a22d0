import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/database.js';
import type { CancelTimer } from '../../time/clock.js';
import { MINUTE_MS } from '../../time/durations.js';
import type { Frame } from '../gateways/protocol.js';
import type { LiveStation } from '../live/live-station.js';
import { applyFrame, createLiveStation, expireValues, setLiveUnits } from '../live/live-values.js';
import type { ConditionLoader } from './condition-loader.js';
import type { Condition } from './conditions.js';
import {
  type Excursion,
  logExcursion,
  MAX_BACKFILL_GAP_MS,
  mergeOpenExcursion,
} from './excursion-log.js';
import { createRainWindow, type RainWindow } from './rain-window.js';
import { readSignal } from './signals.js';
import { advanceThresholdState, NORMAL, type ThresholdState } from './threshold-state.js';

/** How long a replay waits for the next backfill message. */
const REPLAY_TIMEOUT_MS = 2 * MINUTE_MS;

interface ReplayCondition extends Condition {
  state: ThresholdState;
  excursion: Excursion | null;
  hasBeenNormal: boolean;
}

/** The alarm state of one station in the past, kept between the messages of one backfill. */
interface Replay {
  station: LiveStation;
  conditions: ReplayCondition[];
  rainWindow: RainWindow;
  cancelTimeout?: CancelTimer;
}

/** Logs the excursions in backfilled frames as cleared events. Returns the stop function. */
export function startBackfillAlarms(context: ServerContext, loader: ConditionLoader): () => void {
  const { clock, database, domainEvents, liveStations } = context;
  const replaysByStationId = new Map<string, Replay>();

  function createReplay(stationId: string): Replay {
    const station = createLiveStation(stationId);
    setLiveUnits(station, liveStations.get(stationId)?.units ?? []);
    const conditions = loader.loadConditions(station).map(({ definition, unit }) => ({
      definition,
      unit,
      state: NORMAL,
      excursion: null,
      hasBeenNormal: false,
    }));
    return { station, conditions, rainWindow: createRainWindow() };
  }

  function discardReplay({ stationId }: { stationId: string }): void {
    replaysByStationId.get(stationId)?.cancelTimeout?.();
    replaysByStationId.delete(stationId);
  }

  domainEvents.on('telemetry.backfill', ({ stationId, frames }) => {
    const replay = replaysByStationId.get(stationId) ?? createReplay(stationId);
    replaysByStationId.set(stationId, replay);
    replay.cancelTimeout?.();
    replay.cancelTimeout = clock.setTimeout(() => discardReplay({ stationId }), REPLAY_TIMEOUT_MS);
    const excursions = findExcursions(replay, frames);
    if (excursions.size === 0) return;
    runTransaction(database, () => {
      for (const excursion of excursions) logExcursion(context, stationId, excursion);
    });
  });
  domainEvents.on('event.created', event => mergeOpenExcursion(context, event));
  domainEvents.on('station.changed', discardReplay);
  domainEvents.on('station.deleted', discardReplay);
  domainEvents.on('alarm-rules.changed', discardReplay);

  return () => {
    for (const stationId of replaysByStationId.keys()) discardReplay({ stationId });
  };
}

/** The excursions that `frames` start, continue or end. */
function findExcursions({ station, conditions, rainWindow }: Replay, frames: Frame[]) {
  const excursions = new Set<Excursion>();
  for (const frame of frames) {
    const { ts } = frame;
    applyFrame(station, frame, ts);
    station.lastSeenAt = ts;
    expireValues(station, ts);
    // The backfilled energy reaches `kwh` rules through the live window.
    const totals = { hourlyRainMm: rainWindow.addReading(frame.rainTotalMm, ts), energy: null };
    for (const condition of conditions) {
      const excursion = applyReading(condition, readSignal(condition, station, totals), ts);
      if (excursion) excursions.add(excursion);
    }
  }
  return excursions;
}

/** Returns the excursion that the reading belongs to. */
function applyReading(condition: ReplayCondition, value: number | null, ts: number) {
  const { threshold } = condition.definition;
  condition.state = advanceThresholdState(
    condition.state,
    threshold,
    value,
    ts,
    MAX_BACKFILL_GAP_MS,
  );
  if (value === null) return null;
  if (condition.state.phase === 'normal') condition.hasBeenNormal = true;
  const isOpen = condition.state.phase === 'active';
  if (isOpen && !condition.excursion) {
    // A replay that starts inside an excursion, as after a restart, must find the event logged before.
    const earliestStart = condition.hasBeenNormal
      ? ts
      : ts - threshold.durationMs - 2 * MAX_BACKFILL_GAP_MS;
    condition.excursion = { condition, value, earliestStart, raisedAt: ts, endedAt: ts, isOpen };
  }
  const { excursion } = condition;
  if (excursion) Object.assign(excursion, { endedAt: ts, isOpen });
  if (!isOpen) condition.excursion = null;
  return excursion;
}
