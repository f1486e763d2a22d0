import type { StationEvent } from '../src/api/events';

export function createEvent(overrides: Partial<StationEvent> = {}): StationEvent {
  return {
    id: 'event-1',
    stationId: 'station-1',
    stationName: 'Stone Creek',
    timeZone: 'Asia/Shanghai',
    utcOffsetMinutes: 480,
    unitId: 'unit-2',
    unitName: 'Unit 2',
    level: 'critical',
    source: 'rule',
    code: 'rule_triggered',
    parameters: { metric: 'temp', op: 'gt', threshold: 70, durationS: 90, value: 70.1 },
    text: 'temp is 70.1, above the limit of 70',
    ts: '2026-06-01T04:00:00Z',
    active: true,
    clearedAt: null,
    ackBy: null,
    ackByName: null,
    ackAt: null,
    ...overrides,
  };
}
