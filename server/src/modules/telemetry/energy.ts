import { HOUR_MS } from '../../time/durations.js';
import { advanceCounter, type Counter, type CounterLimits } from './counter.js';
import { MAX_OVERLOAD_FACTOR, MAX_READING_INTERVAL_MS } from './limits.js';

/** A meter may publish the energy from before a stop this much later. */
const MAX_COUNTER_DELAY_MS = HOUR_MS;
/** Water density times gravity, in kN/m³. */
const WATER_SPECIFIC_WEIGHT = 9.81;

/** The last non-null value of a rate, such as power or flow. */
export interface RateSample {
  ts: number;
  value: number;
}

export interface EnergyMeter {
  counter: Counter | null;
  power: RateSample | null;
  /** Credited from kW since the counter's last accepted value, and so deducted from its next delta. */
  integratedKwh: number;
}

export interface EnergyStep {
  meter: EnergyMeter;
  /** What accrued from `since` to the reading. Null when the reading does not tell. */
  kwh: number | null;
  since: number;
  isIncomplete: boolean;
}

export const EMPTY_METER: Readonly<EnergyMeter> = { counter: null, power: null, integratedKwh: 0 };

export function getEnergyLimits(unit: {
  ratedKw: number;
  counterStepKwh: number;
  counterModulusKwh: number | null;
}): CounterLimits {
  return {
    maxRatePerHour: MAX_OVERLOAD_FACTOR * unit.ratedKw,
    step: unit.counterStepKwh,
    modulus: unit.counterModulusKwh,
  };
}

/** The mean of a rate since `previous`, by the trapezoid rule. Null across a gap. */
export function getMeanRate(previous: RateSample, value: number, ts: number): number | null {
  return ts - previous.ts > MAX_READING_INTERVAL_MS ? null : (previous.value + value) / 2;
}

/** Uses the counter, or integrates kW when there is none or it has been unusable for a whole gap. */
export function measureEnergy(
  meter: EnergyMeter,
  reading: { ts: number; kw: number | null; energyKwh: number | null },
  limits: CounterLimits,
): EnergyStep {
  const { ts, kw, energyKwh } = reading;
  // A stopped unit that draws auxiliary power generates nothing.
  const power = kw === null ? meter.power : { ts, value: Math.max(0, kw) };
  const previousCounter = excludeStandstill(meter, kw, ts);
  const step = energyKwh === null ? null : advanceCounter(previousCounter, energyKwh, ts, limits);
  const counter = step?.counter ?? previousCounter;

  if (step && step.amount !== null) {
    return {
      meter: { counter, power, integratedKwh: 0 },
      kwh: Math.max(0, step.amount - meter.integratedKwh),
      since: step.since,
      isIncomplete: step.wasReset,
    };
  }

  const hasCounter = meter.counter !== null;
  const isCounterLost = hasCounter && ts - (counter?.readAt ?? ts) > MAX_READING_INTERVAL_MS;
  const kwh = !hasCounter || isCounterLost ? integratePower(meter.power, kw, ts) : null;
  return {
    meter: { counter, power, integratedKwh: hasCounter ? meter.integratedKwh + (kwh ?? 0) : 0 },
    kwh,
    since: meter.power?.ts ?? ts,
    isIncomplete: isCounterLost && meter.integratedKwh === 0,
  };
}

/**
 * Time at 0 kW does not raise the counter's plausible delta. Otherwise one wrong value during a dry
 * season would count as weeks at full power.
 */
function excludeStandstill(
  { counter, power }: EnergyMeter,
  kw: number | null,
  ts: number,
): Counter | null {
  if (!counter || !power || integratePower(power, kw, ts) !== 0) return counter;
  const excludedMs = Math.min(ts - power.ts, ts - counter.changedAt - MAX_COUNTER_DELAY_MS);
  return excludedMs > 0 ? { ...counter, changedAt: counter.changedAt + excludedMs } : counter;
}

function integratePower(previous: RateSample | null, kw: number | null, ts: number): number | null {
  if (!previous || kw === null) return null;
  const meanKw = getMeanRate(previous, Math.max(0, kw), ts);
  return meanKw === null ? null : (meanKw * (ts - previous.ts)) / HOUR_MS;
}

/** A fraction of the water's potential energy. Null without water or head. */
export function getEfficiency(
  kwh: number,
  waterM3: number,
  netHeadM: number | null,
): number | null {
  if (!netHeadM || waterM3 <= 0) return null;
  return kwh / ((WATER_SPECIFIC_WEIGHT * waterM3 * netHeadM) / 3600);
}

export function getWaterUseM3PerKwh(kwh: number, waterM3: number): number | null {
  return kwh > 0 ? waterM3 / kwh : null;
}
