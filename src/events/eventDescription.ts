import type { StationEvent } from '../api/events';
import type { IconName } from '../components/Icon';
import type { ReadingMetric } from './metrics';

/** An event in the user's words. */
export interface EventDescription {
  icon: IconName;
  title: string;
  /** One line with the values, without the station's name. */
  message?: string;
  cause?: string;
  /** What to check, one item per line. */
  checks?: string;
  /** The measurement that explains the event. */
  chart?: { metric: ReadingMetric; limit?: number };
  /** Where the owner looks or acts next, besides the unit and the station. */
  relatedScreen?: 'Weather' | 'Schedules';
  /** True when nothing has happened yet, so that there is no cause to find. */
  isForecast?: boolean;
}

/** By event code. */
export type EventDescribers = Record<string, (event: StationEvent) => EventDescription>;

export function getNumberParameter(event: StationEvent, name: string): number | undefined {
  const value = event.parameters[name];
  return typeof value === 'number' ? value : undefined;
}

export function getTextParameter(event: StationEvent, name: string): string | undefined {
  const value = event.parameters[name];
  return typeof value === 'string' ? value : undefined;
}

const UNIT_ACTIONS = ['start', 'stop', 'set_output'] as const;

export function findUnitAction(value: unknown) {
  return UNIT_ACTIONS.find(action => action === value);
}
