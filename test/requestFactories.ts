import type { BoardItem } from '../src/api/dispatch';
import type { RepairRequest } from '../src/api/repairRequests';

/** An open repair request without an alarm. */
export function createRequest(overrides: Partial<RepairRequest> = {}): RepairRequest {
  return {
    id: 'request-1',
    stationId: 'station-1',
    stationName: 'Stone Creek',
    stationTimeZone: 'Asia/Shanghai',
    utcOffsetMinutes: 480,
    unitId: null,
    unitName: null,
    eventId: null,
    event: null,
    kind: 'repair',
    status: 'open',
    outcome: null,
    severity: null,
    note: '',
    photoKeys: [],
    diagnosis: null,
    failedItems: [],
    createdAt: '2026-06-01T01:00:00.000Z',
    closedAt: null,
    ...overrides,
  };
}

export function createBoardItem(overrides: Partial<BoardItem> = {}): BoardItem {
  const request = createRequest();
  const { id, stationId, stationName, stationTimeZone, unitName, severity, createdAt } = request;
  const fields = { id, stationId, stationName, stationTimeZone, unitName, severity, createdAt };
  return { ...fields, request, order: null, ...overrides };
}

export const createBoardCounts = (overrides = {}) => ({
  requests: 0,
  orders: 0,
  overdue: 0,
  critical: 0,
  unassigned: 0,
  ...overrides,
});
