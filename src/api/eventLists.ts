import type { Schemas } from './types';

type StationEvent = Schemas['Event'];
type EventPage = Schemas['EventPage'];

/** Worst first. */
export const EVENT_LEVELS = ['critical', 'warning', 'info'] as const;

export interface EventFilter {
  /** Absent for every station of the user. */
  stationId?: string;
  unitId?: string;
  level?: StationEvent['level'];
  state?: 'active' | 'cleared' | 'unacknowledged';
}

export function needsAcknowledgement({ ackAt, level }: StationEvent): boolean {
  return ackAt === null && level !== 'info';
}

/** Active alarms are listed worst level first, and the log newest first. */
export function getEventOrder({ state }: EventFilter): 'severity' | 'time' {
  return state === 'active' ? 'severity' : 'time';
}

function matchesFilter(event: StationEvent, filter: EventFilter): boolean {
  const states = {
    active: event.active,
    cleared: !event.active,
    unacknowledged: needsAcknowledgement(event),
  };
  return (
    (['stationId', 'unitId', 'level'] as const).every(
      name => filter[name] === undefined || filter[name] === event[name],
    ) &&
    (filter.state === undefined || states[filter.state])
  );
}

function isListedBefore(event: StationEvent, other: StationEvent, filter: EventFilter): boolean {
  if (getEventOrder(filter) === 'severity' && event.level !== other.level) {
    return EVENT_LEVELS.indexOf(event.level) < EVENT_LEVELS.indexOf(other.level);
  }
  const timeDifferenceMs = Date.parse(event.ts) - Date.parse(other.ts);
  return timeDifferenceMs === 0 ? event.id > other.id : timeDifferenceMs > 0;
}

/**
 * Adds, replaces or removes `event` as the server would for `filter`. An event that belongs after
 * the loaded pages is left to the page that will contain it.
 */
export function mergeEvent(pages: EventPage[], event: StationEvent, filter: EventFilter) {
  const isAtOrAfterEvent = (other: StationEvent) =>
    other.id === event.id || isListedBefore(event, other, filter);
  const targetPage = matchesFilter(event, filter)
    ? pages.find(page => page.nextCursor === null || page.items.some(isAtOrAfterEvent))
    : undefined;
  return pages.map(page => {
    const items = page.items.filter(({ id }) => id !== event.id);
    if (page === targetPage) {
      items.splice(items.filter(other => !isAtOrAfterEvent(other)).length, 0, event);
    }
    return { ...page, items };
  });
}
