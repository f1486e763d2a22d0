import { randomUUID } from 'node:crypto';
import type { Database } from '../../src/database/database.js';
import type { PlantCondition } from '../plant-driver.js';
import { stateEntries } from './tables.js';

/** Server time is the monotonic time of the boot `bootId` plus `offsetMs`. */
export interface TimeBase {
  bootId: string | null;
  offsetMs: number;
  /** Where the records start that were dated by an estimate. Null after the first contact. */
  uncorrected: { afterSequence: number; afterOutboxPosition: number } | null;
}

interface GatewayState {
  streamId: string;
  /** Server time minus system time at the last correction. */
  wallClockOffsetMs: number;
  timeBase: TimeBase | null;
  configuration: { stopLevelM: number | null; lockedOutUnitKeys: string[] };
  lastOutputPctByUnitKey: Record<string, number>;
  activeConditions: PlantCondition[];
}

export function createStateStore(database: Database) {
  const rows = database.select().from(stateEntries).all();
  const state: GatewayState = {
    streamId: randomUUID(),
    wallClockOffsetMs: 0,
    timeBase: null,
    configuration: { stopLevelM: null, lockedOutUnitKeys: [] },
    lastOutputPctByUnitKey: {},
    activeConditions: [],
    ...Object.fromEntries(rows.map(row => [row.name, JSON.parse(row.valueJson) as unknown])),
  };

  function set<Name extends keyof GatewayState>(name: Name, value: GatewayState[Name]): void {
    // Assigned first, so that a lockout is enforced even when the disk write fails.
    state[name] = value;
    const valueJson = JSON.stringify(value);
    database
      .insert(stateEntries)
      .values({ name, valueJson })
      .onConflictDoUpdate({ target: stateEntries.name, set: { valueJson } })
      .run();
  }

  if (!rows.some(row => row.name === 'streamId')) set('streamId', state.streamId);
  return { get: <Name extends keyof GatewayState>(name: Name) => state[name], set };
}
