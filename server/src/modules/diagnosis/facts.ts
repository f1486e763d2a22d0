// What the rules know about an alarm. Null means that the readings do not tell.
import type { Command } from '../commands/schemas.js';
import type { Event } from '../events/schemas.js';
import type { UnitComparison } from './schemas.js';

export interface Change {
  from: number;
  to: number;
  durationMs: number;
}

/** The inherited values are those at the alarm or, for a unit that had just stopped, before the stop. */
export interface UnitFacts extends UnitComparison {
  /** How long the unit had been above its normal whenever it ran. */
  warmDurationMs: number;
  /** The largest change between two consecutive frames. */
  temperatureStep: Change | null;
}

export interface Facts {
  event: Event;
  /** The time of the alarm or, for an offline alarm, of the last contact. */
  ts: number;
  station: { ratedKw: number; levelMin: number; levelMax: number };
  units: UnitFacts[];
  airTempC: number | null;
  /** In the 24 hours before. */
  rainMm: number | null;
  /** Over the 6 hours before. */
  level: Change | null;
  charge: Change | null;
  levelStep: Change | null;
  chargeStep: Change | null;
  /** From the recent peak to the alarm, of the alarm's unit or else of the station. */
  output: Change | null;
  flow: Change | null;
  /** Frames that were measured during an outage and uploaded later. */
  bufferedSampleCount: number;
  /** Newest first: the week before, and the first minutes after. */
  events: Event[];
  /** Newest first, up to the alarm. */
  commands: Command[];
}
