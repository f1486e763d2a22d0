import { DAY_MS } from '../../src/time/durations.js';
import type { PlantRecord } from '../fleet/plant-record.js';
import { updateUnit } from '../plant/plant-model.js';

const SERIAL = 'DEMO00000001';
/** The first unit runs most, so it has the most complete normal. */
const UNIT_KEY = 'u1';
const DURATION_MS = 4 * DAY_MS;
const RATE_C_PER_DAY = 2;

/** Call it before the history is generated. The server's own monitor then raises the warning. */
export function seedOverheating(record: PlantRecord, now: number): void {
  const startedAt = now - DURATION_MS;
  if (record.serial !== SERIAL || startedAt < record.state.time) return;
  record.state = updateUnit(record.state, UNIT_KEY, unit => ({
    ...unit,
    overheating: { startedAt, cPerDay: RATE_C_PER_DAY },
  }));
}
