import type { ServerContext } from '../../context.js';
import { HOUR_MS, SECOND_MS } from '../../time/durations.js';
import { clearCondition, recordEvent } from '../events/event-log.js';
import type { LiveStation } from '../live/live-station.js';
import type { ConditionLoader } from './condition-loader.js';
import { type Condition, createEventInput, getConditionKey } from './conditions.js';
import { createEnergyWindow, type EnergyWindow } from './energy-window.js';
import { createRainWindow, type RainWindow } from './rain-window.js';
import { readSignal } from './signals.js';
import { ACTIVE, advanceThresholdState, NORMAL, type ThresholdState } from './threshold-state.js';

/** Five missed frames. */
const MAX_GAP_MS = 30 * SECOND_MS;

interface LiveCondition extends Condition {
  state: ThresholdState;
}

interface StationMonitor {
  conditions: LiveCondition[];
  /** Null without a rain rule. */
  rainWindow: RainWindow | null;
  /** Null without an energy rule. */
  energyWindow: EnergyWindow | null;
}

/**
 * Evaluates every live frame in memory. The active events are the only stored state, so a restart
 * cannot leave the two in disagreement.
 */
export function registerLiveAlarms(context: ServerContext, loader: ConditionLoader): void {
  const { clock, domainEvents, liveStations, telemetry } = context;
  const monitorsByStationId = new Map<string, StationMonitor>();

  /** Also clears the alarms of edited or deleted rules and of retired units. */
  function loadMonitor(station: LiveStation): StationMonitor {
    const previous = monitorsByStationId.get(station.id);
    const previousStates = new Map(
      previous?.conditions.map(condition => [getConditionKey(condition), condition.state]),
    );
    const unmatchedKeys = loader.loadActiveKeys(station.id);
    const conditions = loader.loadConditions(station).map(({ definition, unit }) => {
      const key = getConditionKey({ definition, unit });
      const previousState = previousStates.get(key);
      const inactiveState = previousState?.phase === 'pending' ? previousState : NORMAL;
      return { definition, unit, state: unmatchedKeys.delete(key) ? ACTIVE : inactiveState };
    });
    for (const key of unmatchedKeys) clearCondition(context, station.id, key);

    const hasRainRule = conditions.some(({ definition }) => definition.signal === 'rain_mm');
    const rainWindow = hasRainRule ? (previous?.rainWindow ?? loadRainWindow(station.id)) : null;
    const hasEnergyRule = conditions.some(({ definition }) => definition.signal === 'kwh');
    const energyWindow = hasEnergyRule ? createEnergyWindow(telemetry, station.id) : null;
    const monitor = { conditions, rainWindow, energyWindow };
    monitorsByStationId.set(station.id, monitor);
    return monitor;
  }

  function loadRainWindow(stationId: string): RainWindow {
    const now = clock.now();
    const rollups = telemetry.getRollups(stationId, '5m', now - HOUR_MS, now + 1);
    return createRainWindow(rollups.map(({ start, rainMm }) => ({ ts: start, mm: rainMm ?? 0 })));
  }

  function evaluateFrame(station: LiveStation): void {
    const { conditions, rainWindow, energyWindow } =
      monitorsByStationId.get(station.id) ?? loadMonitor(station);
    const ts = station.lastSeenAt ?? clock.now();
    // While the gateway holds frames that are not stored, the stored energy is too low.
    const canReadEnergy =
      energyWindow &&
      !context.diskSpace.isLow &&
      !context.gatewayConnections.isBackfilling(station.id);
    const totals = {
      hourlyRainMm: rainWindow?.addReading(station.rainTotalMm, ts) ?? null,
      energy: canReadEnergy ? energyWindow.getTotals(ts) : null,
    };
    for (const condition of conditions) {
      const { state, definition } = condition;
      const value = readSignal(condition, station, totals);
      const nextState = advanceThresholdState(state, definition.threshold, value, ts, MAX_GAP_MS);
      if (nextState === state) continue;
      if (nextState.phase === 'active' && value !== null) {
        recordEvent(context, { ...createEventInput(station.id, condition, value, false), ts });
      } else if (state.phase === 'active') {
        clearCondition(context, station.id, getConditionKey(condition), ts);
      }
      // Set last, so that the next frame repeats a write that has failed.
      condition.state = nextState;
    }
  }

  function reloadMonitor({ stationId }: { stationId: string }): void {
    const station = liveStations.get(stationId);
    if (station) loadMonitor(station);
  }

  domainEvents.on('telemetry.live', evaluateFrame);
  domainEvents.on('station.changed', reloadMonitor);
  domainEvents.on('alarm-rules.changed', reloadMonitor);
  domainEvents.on('station.deleted', ({ stationId }) => monitorsByStationId.delete(stationId));
}
