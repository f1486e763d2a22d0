import { MINUTE_MS } from '../../time/durations.js';

const MIN_FLEET_SIZE = 20;
/** Outages that began within two minutes of each other began together. */
const MINUTE_OFFSETS = [-2, -1, 0, 1, 2];

/** Counts the lasting outages by the minute in which they began. */
export function createOutageCounter() {
  const countsByMinute = new Map<number, number>();
  const getMinute = (ts: number) => Math.floor(ts / MINUTE_MS);

  function changeCount(since: number, difference: number): void {
    const minute = getMinute(since);
    const outageCount = (countsByMinute.get(minute) ?? 0) + difference;
    if (outageCount > 0) countsByMinute.set(minute, outageCount);
    else countsByMinute.delete(minute);
  }

  return {
    add: (since: number) => changeCount(since, 1),
    remove: (since: number) => changeCount(since, -1),
    /** Whether most of the fleet went offline at about `since` and has not returned. */
    isFleetWide(since: number, fleetSize: number): boolean {
      const outageCount = MINUTE_OFFSETS.reduce(
        (total, offset) => total + (countsByMinute.get(getMinute(since) + offset) ?? 0),
        0,
      );
      return fleetSize >= MIN_FLEET_SIZE && outageCount > fleetSize / 2;
    },
  };
}
