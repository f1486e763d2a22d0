// A station's last readings live until its next frame, which is long enough to leave the young
// generation. Overwriting the stored objects spares the garbage collector a copy of each new one.
import type { Counter } from './counter.js';
import type { EnergyMeter, RateSample } from './energy.js';

export function storeSample(stored: RateSample | null, ts: number, value: number): RateSample {
  if (!stored) return { ts, value };
  stored.ts = ts;
  stored.value = value;
  return stored;
}

export function storeCounter(stored: Counter | null, next: Counter): Counter {
  const { value, readAt, changedAt, resetCandidate } = next;
  if (!stored) return { value, readAt, changedAt, resetCandidate };
  stored.value = value;
  stored.readAt = readAt;
  stored.changedAt = changedAt;
  stored.resetCandidate = resetCandidate;
  return stored;
}

export function storeMeter(stored: EnergyMeter, { counter, power, integratedKwh }: EnergyMeter) {
  stored.counter = counter && storeCounter(stored.counter, counter);
  stored.power = power && storeSample(stored.power, power.ts, power.value);
  stored.integratedKwh = integratedKwh;
}
