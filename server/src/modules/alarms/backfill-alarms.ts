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
  /** A backfilled event of the same condition that lasted until this time is the same excursion. */
  earliestStart: number;
  raisedAt: number;
  /** The reading that cleared it, or the latest one while it lasts. */
  endedAt: number;
  isOpen: boolean;
}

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
    const conditions = loader
      .loadConditions(station)
      .map(({ definition, unit }) => ({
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
      const excursion = applyReading(condition, readSignal(condition, station, hourlyRainMm), ts);
      if (excursion) excursions.add(excursion);
    }
  }
  return excursions;
}

/** Returns the excursion that the reading belongs to. */
function applyReading(condition: ReplayCondition, value: number | null, ts: number) {
  const { threshold } = condition.definition;
  condition.state = advanceThresholdState(condition.state, threshold, value, ts, MAX_GAP_MS);
  if (value === null) return null;
  if (condition.state.phase === 'normal') condition.hasBeenNormal = true;
  const isOpen = condition.state.phase === 'active';
  if (isOpen && !condition.excursion) {
    // A replay that starts inside an excursion, as after a restart, must find the event logged before.
    const earliestStart = condition.hasBeenNormal ? ts : ts - threshold.durationMs - 2 * MAX_GAP_MS;
    condition.excursion = { condition, value, earliestStart, raisedAt: ts, endedAt: ts, isOpen };
  }
  const { excursion } = condition;
  if (excursion) Object.assign(excursion, { endedAt: ts, isOpen });
  if (!isOpen) condition.excursion = null;
  return excursion;
}

/** Idempotent: an excursion that overlaps a stored event of its condition adds no second one. */
function logExcursion(context: ServerContext, stationId: string, excursion: Excursion): void {
  const { database } = context;
  const { condition, value, earliestStart, raisedAt, endedAt } = excursion;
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
  const isLatestBackfilled = latestEvent !== undefined && isBackfilledEvent(latestEvent);
  const start = isLatestBackfilled ? earliestStart : raisedAt;
  if (!latestEvent || (latestEvent.clearedAt ?? Infinity) < start) {
    const input = createEventInput(stationId, condition, value, true);
    recordEvent(context, { ...input, ts: raisedAt, clearedAt: endedAt });
  } else if (isLatestBackfilled) {
    database.update(events).set({ clearedAt: endedAt }).where(eq(events.id, latestEvent.id)).run();
  }
}
