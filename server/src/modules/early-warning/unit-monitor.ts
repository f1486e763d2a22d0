// The pure model, with the context that its alarms need.
import { toIsoTime } from '../../time/iso-time.js';
import type { CodedEvent } from '../events/event-codes.js';
import { isPossibleTemperature, type SensorFault } from '../forecasts/temperature/sensor-check.js';
import {
  CLEARING_EXCESS_C,
  createTemperatureMonitor,
  restartLearning,
  type TemperatureMonitor,
  type TemperatureSample,
  updateTemperatureMonitor,
} from '../forecasts/temperature/temperature-monitor.js';
import type { Statistics } from '../telemetry/telemetry-types.js';

declare module '../events/event-codes.js' {
  interface EventParametersByCode {
    /** `since` is ISO 8601. */
    temperature_above_normal: { excessC: number; since: string; backfilled: boolean };
    temperature_sensor_fault: { fault: SensorFault; tempC: number; backfilled: boolean };
  }
}

export const TEMPERATURE_CODES = ['temperature_above_normal', 'temperature_sensor_fault'] as const;

export type TemperatureCode = (typeof TEMPERATURE_CODES)[number];

/** A period during which a warning's condition holds. `event` has its latest values. */
export interface Episode {
  startedAt: number;
  event: Extract<CodedEvent, { code: TemperatureCode }> & { text: string };
}

export interface UnitMonitor {
  model: TemperatureMonitor;
  /** When the excess last rose above the clearing threshold, which is before the warning. */
  warmSince: number | null;
  /** Learning restarts with the first sample after this time. */
  relearnAt: number | null;
  episodes: Partial<Record<TemperatureCode, Episode>>;
}

export function createUnitMonitor(): UnitMonitor {
  return { model: createTemperatureMonitor(), warmSince: null, relearnAt: null, episodes: {} };
}

/** Null when a few impossible readings have distorted an otherwise possible mean. */
export function getSampleTemperature({ count, sum, min, max }: Statistics): number | null {
  // The stuck-sensor check compares exactly, and a mean has a rounding error.
  const meanC = min === max ? min : sum / count;
  const hasOutlier = !isPossibleTemperature(min) || !isPossibleTemperature(max);
  return hasOutlier && isPossibleTemperature(meanC) ? null : meanC;
}

export function applySample(monitor: UnitMonitor, sample: TemperatureSample): UnitMonitor {
  const { ts } = sample;
  const isRelearnDue = monitor.relearnAt !== null && ts > monitor.relearnAt;
  const updatedModel = updateTemperatureMonitor(monitor.model, sample);
  // The sample that spans the repair belongs to the old normal.
  const model = isRelearnDue ? restartLearning(updatedModel) : updatedModel;
  const warmSince = model.excessC > CLEARING_EXCESS_C ? (monitor.warmSince ?? ts) : null;

  const episodes: UnitMonitor['episodes'] = {};
  for (const event of describeConditions(model, warmSince ?? ts, sample)) {
    const previous = monitor.episodes[event.code];
    // While a sensor is recovering, its warning keeps the faulty reading.
    const isRecovering = event.code === 'temperature_sensor_fault' && model.sensor.faultAt < ts;
    episodes[event.code] =
      previous && isRecovering ? previous : { startedAt: previous?.startedAt ?? ts, event };
  }
  return { model, warmSince, relearnAt: isRelearnDue ? null : monitor.relearnAt, episodes };
}

function describeConditions(
  { warningSince, excessC, sensor: { fault } }: TemperatureMonitor,
  warmSince: number,
  { tempC }: TemperatureSample,
): Episode['event'][] {
  const events: Episode['event'][] = [];
  if (warningSince !== null) {
    events.push({
      code: 'temperature_above_normal',
      parameters: { excessC: Math.round(excessC), since: toIsoTime(warmSince), backfilled: false },
      text: `${Math.round(excessC)} °C warmer than usual at this load`,
    });
  }
  if (fault) {
    events.push({
      code: 'temperature_sensor_fault',
      parameters: { fault, tempC: Math.round(tempC), backfilled: false },
      text: `The temperature reading is ${fault}`,
    });
  }
  return events;
}
