import { ProblemError } from '../../http/problem.js';
import { getDayBounds } from '../../time/time-zones.js';
import { CHECKLIST_TEMPLATES, type OrderType } from './checklists.js';
import type { OrderStatus, OrderUpdate, WorkReport } from './report-schemas.js';

const MAX_PHOTOS_PER_ORDER = 20;

/** Arrive needs no Start trip, because the technician may be on site already. */
const TRANSITIONS: Partial<Record<OrderUpdate['type'], { from: OrderStatus[]; to: OrderStatus }>> =
  {
    start_trip: { from: ['assigned'], to: 'en_route' },
    arrive: { from: ['assigned', 'en_route'], to: 'on_site' },
    complete: { from: ['on_site'], to: 'completed' },
  };

const OPEN_STATUSES: OrderStatus[] = ['assigned', 'en_route', 'on_site'];

export function getOverdueTime(dueDate: string, timeZone: string): number {
  return getDayBounds(dueDate, timeZone).end;
}

export function isOverdue(order: { overdueAt: number; closedAt: number | null }, now: number) {
  return order.closedAt === null && order.overdueAt <= now;
}

export function createEmptyReport(type: OrderType): WorkReport {
  return {
    tripStartedAt: null,
    arrivedAt: null,
    arriveLat: null,
    arriveLon: null,
    arriveAccuracyM: null,
    checklist: CHECKLIST_TEMPLATES[type].map(item => ({ item, ok: null })),
    readings: [],
    photoKeys: [],
    notes: '',
    completedAt: null,
  };
}

/** Returns the order's status after `update`, or throws the reason why it is not allowed. */
export function getNextStatus(
  status: OrderStatus,
  report: WorkReport,
  update: OrderUpdate,
): OrderStatus {
  const { from, to } = TRANSITIONS[update.type] ?? { from: OPEN_STATUSES, to: status };
  if (!from.includes(status)) {
    throw new ProblemError(
      'order_transition_invalid',
      `Update ${update.type} needs the status ${from.join(' or ')}, not ${status}`,
      { orderStatus: status },
    );
  }
  const unansweredCount = report.checklist.filter(({ ok }) => ok === null).length;
  if (update.type === 'complete' && unansweredCount > 0) {
    throw new ProblemError(
      'checklist_incomplete',
      `${unansweredCount} checklist items have no answer`,
      {
        unansweredCount,
      },
    );
  }
  if (
    update.type === 'add_photo' &&
    applyUpdate(report, update).photoKeys.length > MAX_PHOTOS_PER_ORDER
  ) {
    throw new ProblemError(
      'too_many_photos',
      `An order holds ${MAX_PHOTOS_PER_ORDER} photos at most`,
      {
        maxPhotos: MAX_PHOTOS_PER_ORDER,
      },
    );
  }
  return to;
}

export function applyUpdate(report: WorkReport, update: OrderUpdate): WorkReport {
  switch (update.type) {
    case 'start_trip':
      return { ...report, tripStartedAt: update.occurredAt };
    case 'arrive':
      return {
        ...report,
        arrivedAt: update.occurredAt,
        arriveLat: update.location?.lat ?? null,
        arriveLon: update.location?.lon ?? null,
        arriveAccuracyM: update.location?.accuracyM ?? null,
      };
    case 'checklist':
      return {
        ...report,
        checklist: report.checklist.map(entry =>
          entry.item === update.item ? { ...entry, ok: update.ok } : entry,
        ),
      };
    case 'reading': {
      const { code, value } = update;
      const readings = report.readings.filter(reading => reading.code !== code);
      return { ...report, readings: value === null ? readings : [...readings, { code, value }] };
    }
    case 'add_photo':
      return { ...report, photoKeys: [...new Set([...report.photoKeys, update.photoKey])] };
    case 'remove_photo':
      return { ...report, photoKeys: report.photoKeys.filter(key => key !== update.photoKey) };
    case 'note':
      return { ...report, notes: update.notes };
    case 'complete':
      return { ...report, notes: update.notes ?? report.notes, completedAt: update.occurredAt };
  }
}
