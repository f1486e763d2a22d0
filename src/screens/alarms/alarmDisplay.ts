import { EVENT_LEVELS, type EventFilter } from '../../api/eventLists';
import type { StationEvent } from '../../api/events';
import type { Schemas } from '../../api/types';

export const FILTER_PRESETS = ['active', 'critical', 'warning', 'all'] as const;
export type FilterPreset = (typeof FILTER_PRESETS)[number];

const PRESET_CONDITIONS: Record<FilterPreset, EventFilter> = {
  active: { state: 'active' },
  critical: { level: 'critical' },
  warning: { level: 'warning' },
  all: {},
};

/** Keeps the station and the unit. */
export function applyPreset({ stationId, unitId }: EventFilter, preset: FilterPreset): EventFilter {
  return { stationId, unitId, ...PRESET_CONDITIONS[preset] };
}

export function findPreset({ level, state }: EventFilter): FilterPreset | undefined {
  return FILTER_PRESETS.find(
    preset =>
      PRESET_CONDITIONS[preset].level === level && PRESET_CONDITIONS[preset].state === state,
  );
}

/** The levels that have active events, worst first. */
export function listActiveLevels(summary: Schemas['AlarmSummary'] | undefined) {
  return EVENT_LEVELS.map(level => ({ level, count: summary?.[`${level}Count`] ?? 0 })).filter(
    ({ count }) => count > 0,
  );
}

export function countActiveEvents(summary: Schemas['AlarmSummary'] | undefined): number {
  return listActiveLevels(summary).reduce((total, { count }) => total + count, 0);
}

/** False for an info event, which is stored as cleared and never was active. */
export function hasCleared({ active, clearedAt, ts }: StationEvent): boolean {
  return !active && clearedAt !== ts;
}
