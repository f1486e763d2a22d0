import { HOUR_MS } from '../../../time/durations.js';

export type SensorFault = 'impossible' | 'stuck';

export interface SensorState {
  fault: SensorFault | null;
  /** The time of the last faulty reading. */
  faultAt: number;
  /** The current run of identical readings. */
  constantTempC: number | null;
  constantSince: number;
  constantMinLoad: number;
  constantMaxLoad: number;
}

export const INITIAL_SENSOR_STATE: SensorState = {
  fault: null,
  faultAt: 0,
  constantTempC: null,
  constantSince: 0,
  constantMinLoad: 0,
  constantMaxLoad: 0,
};

/** Class H insulation, the highest in use, is rated for 180 °C; an open circuit reads above that. */
const MAX_POSSIBLE_TEMP_C = 180;
const MIN_POSSIBLE_TEMP_C = -45;
/** A steady load gives a steady temperature, so a reading is stuck only if it ignored a change in load. */
const STUCK_DURATION_MS = 6 * HOUR_MS;
const STUCK_LOAD_CHANGE = 0.3;
/** A loose contact comes and goes; this keeps it one fault. */
const RECOVERY_DURATION_MS = 6 * HOUR_MS;

/** `load` is the smoothed output as a fraction of rated power. */
export function checkSensor(
  state: SensorState,
  ts: number,
  tempC: number,
  load: number,
): SensorState {
  const nextState =
    tempC === state.constantTempC
      ? {
          ...state,
          constantMinLoad: Math.min(state.constantMinLoad, load),
          constantMaxLoad: Math.max(state.constantMaxLoad, load),
        }
      : {
          ...state,
          constantTempC: tempC,
          constantSince: ts,
          constantMinLoad: load,
          constantMaxLoad: load,
        };
  const fault = findFault(nextState, ts, tempC);
  if (fault) return { ...nextState, fault, faultAt: ts };
  return ts - state.faultAt >= RECOVERY_DURATION_MS ? { ...nextState, fault: null } : nextState;
}

export function isPossibleTemperature(tempC: number): boolean {
  return tempC >= MIN_POSSIBLE_TEMP_C && tempC <= MAX_POSSIBLE_TEMP_C;
}

function findFault(state: SensorState, ts: number, tempC: number): SensorFault | null {
  if (!isPossibleTemperature(tempC)) return 'impossible';
  const isStuck =
    ts - state.constantSince >= STUCK_DURATION_MS &&
    state.constantMaxLoad - state.constantMinLoad >= STUCK_LOAD_CHANGE;
  return isStuck ? 'stuck' : null;
}
