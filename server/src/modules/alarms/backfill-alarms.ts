import { and, desc, eq, lte } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/database.js';
import type { CancelTimer } from '../../time/clock.js';
import { MINUTE_MS, SECOND_MS } from '../../time/durations.js';
import { isBackfilledEvent } from '../events/event-codes.js';
import { recordEvent } from '../events/event-log.js';
import { events } from '../events/tables.js';
import type { Frame } from '../gateways/protocol.js';
import type { LiveStation } from '../live/live-station.js';
import { applyFrame, createLiveStation, expireValues, setLiveUnits } from '../live/live-values.js';
import type { ConditionLoader } from './condition-loader.js';
import { type Condition, createEventInput, getConditionKey } from './conditions.js';
import { createRainWindow, type RainWindow } from './rain-window.js';
import { readSignal } from './signals.js';
import { advanceThresholdState, NORMAL, type ThresholdState } from './threshold-state.js';

/** Frames older than an hour arrive one a minute. */
const MAX_GAP_MS = 90 * SECOND_MS;
/** How long a replay waits for the next backfill message. */
const REPLAY_TIMEOUT_MS = 2 * MINUTE_MS;

interface Excursion {
  condition: Condition;
  value: number;
  raisedAt: number;
  /** The reading that cleared it, or the latest one while it lasts. */
  endedAt: number;
  isOpen: boolean;
}

/** The alarm state of one station in the past, kept between the messages of one backfill. */
interface Replay {
  station: LiveStation;
  conditions: (Condition & { state: ThresholdState; excursion: Excursion | null })[];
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
    const conditions = loader
      .loadConditions(station)
      .map(({ definition, unit }) => ({ definition, unit, state: NORMAL, excursion: null }));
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
    const hourlyRainMm = rainWindow.addReading(frame.rainTotalMm, ts);
    for (const condition of conditions) {
      const value = readSignal(condition, station, hourlyRainMm);
      const { threshold } = condition.definition;
      condition.state = advanceThresholdState(condition.state, threshold, value, ts, MAX_GAP_MS);
      const isActive = condition.state.phase === 'active';
      if (value === null) continue;
      if (isActive)
        condition.excursion ??= { condition, value, raisedAt: ts, endedAt: ts, isOpen: true };
      if (!condition.excursion) continue;
      condition.excursion.endedAt = ts;
      condition.excursion.isOpen = isActive;
      excursions.add(condition.excursion);
      if (!isActive) condition.excursion = null;
    }
  }
  return excursions;
}

/** Idempotent: an excursion that overlaps a stored event of its condition adds no second one. */
function logExcursion(context: ServerContext, stationId: string, excursion: Excursion): void {
  const { database } = context;
  const { condition, value, raisedAt, endedAt } = excursion;
  // Live frames run beside the backfill, and raise an open excursion's alarm up to one duration later.
  const toleranceMs = excursion.isOpen ? condition.definition.threshold.durationMs + MAX_GAP_MS : 0;
  const latestEvent = database
    .select()
    .from(events)
    .where(
      and(
        eq(events.stationId, stationId),
        eq(events.conditionKey, getConditionKey(condition)),
        lte(events.ts, endedAt + toleranceMs),
      ),
    )
    .orderBy(desc(events.ts))
    .get();
  if (!latestEvent || (latestEvent.clearedAt ?? Infinity) < raisedAt) {
    const input = createEventInput(stationId, condition, value, true);
    recordEvent(context, { ...input, ts: raisedAt, clearedAt: endedAt });
  } else if (isBackfilledEvent(latestEvent)) {
    database.update(events).set({ clearedAt: endedAt }).where(eq(events.id, latestEvent.id)).run();
  }
}
