import type { WorkOrder } from '../src/api/orderCache';

/** An assigned patrol with two checks, due on 1 June 2026 in Shanghai. */
export function createOrder(overrides: Partial<WorkOrder> = {}): WorkOrder {
  return {
    id: 'order-1',
    type: 'patrol',
    status: 'assigned',
    severity: null,
    stationId: 'station-1',
    station: { name: 'Stone Creek', lat: 27.99, lon: 119.64, timeZone: 'Asia/Shanghai' },
    owner: { displayName: 'Owner', phone: '+8613800138000', email: null },
    unitId: null,
    unitName: null,
    requestId: null,
    request: null,
    diagnosis: null,
    technicianId: 'user-1',
    technician: { id: 'user-1', displayName: 'Technician' },
    dueDate: '2026-06-01',
    overdueAt: '2026-06-01T16:00:00.000Z',
    overdue: false,
    createdAt: '2026-05-30T01:00:00.000Z',
    closedAt: null,
    cancellation: null,
    followUpRequestId: null,
    flaggedWork: [],
    tripStartedAt: null,
    arrivedAt: null,
    arriveLat: null,
    arriveLon: null,
    arriveAccuracyM: null,
    checklist: [
      { item: 'trash_rack', ok: null },
      { item: 'leaks', ok: null },
    ],
    readings: [],
    photoKeys: [],
    notes: '',
    completedAt: null,
    ...overrides,
  };
}
