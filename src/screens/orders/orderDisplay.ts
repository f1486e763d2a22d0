import { isOrderOpen, type WorkOrder } from '../../api/orderCache';
import type { Schemas } from '../../api/types';
import type { IconName } from '../../components/Icon';
import { joinLabels } from '../../format/joinLabels';
import {
  DAY_MS,
  formatCalendarDate,
  formatDateTime,
  getCalendarDate,
  MINUTE_MS,
  type Zone,
} from '../../format/times';
import { i18n } from '../../i18n/i18n';
import type { Tone } from '../../theme/tokens';

export const ORDER_GROUPS = ['overdue', 'today', 'later', 'done'] as const;
export type OrderGroup = (typeof ORDER_GROUPS)[number];

export const ORDER_TYPE_ICONS: Record<WorkOrder['type'], IconName> = {
  repair: 'wrench',
  patrol: 'person-walking',
  inspection: 'clipboard-check',
};

export const ORDER_STATUS_TONES: Record<WorkOrder['status'], Tone> = {
  assigned: 'neutral',
  en_route: 'info',
  on_site: 'water',
  completed: 'success',
  cancelled: 'neutral',
};

/** `overdueAt` is midnight at the station, which yields the offset for a zone that the phone rejects. */
export function getOrderZone({ station, dueDate, overdueAt }: WorkOrder): Zone {
  const offsetMs = Date.parse(dueDate) + DAY_MS - Date.parse(overdueAt);
  return { timeZone: station.timeZone, utcOffsetMinutes: offsetMs / MINUTE_MS };
}

/** By the station's calendar, and computed here because a saved order can be days old. */
export function getOrderGroup(order: WorkOrder, now: number): OrderGroup {
  if (!isOrderOpen(order)) return 'done';
  if (now >= Date.parse(order.overdueAt)) return 'overdue';
  return order.dueDate === getCalendarDate(now, getOrderZone(order)) ? 'today' : 'later';
}

/** Open orders by due date, then by age; closed orders with the most recent first. */
export function groupOrders(orders: WorkOrder[], now: number): Record<OrderGroup, WorkOrder[]> {
  const groups: Record<OrderGroup, WorkOrder[]> = { overdue: [], today: [], later: [], done: [] };
  [...orders]
    .sort(
      (first, second) =>
        (second.closedAt ?? '').localeCompare(first.closedAt ?? '') ||
        first.dueDate.localeCompare(second.dueDate) ||
        first.createdAt.localeCompare(second.createdAt),
    )
    .forEach(order => groups[getOrderGroup(order, now)].push(order));
  return groups;
}

export function formatOrderTitle(order: WorkOrder): string {
  return joinLabels(i18n.t(`orders.types.${order.type}`), order.unitName);
}

export const listCheckNames = (items: Schemas['ChecklistEntry']['item'][]) =>
  items.map(item => i18n.t(`orders.checks.${item}`));

/** The due date of an open order, or the time at which it was closed. */
export function formatOrderDate(order: WorkOrder, now: number): string {
  const group = getOrderGroup(order, now);
  if (group === 'done') {
    const time = formatDateTime(order.closedAt ?? now, getOrderZone(order), now);
    return i18n.t('orders.closedAt', { time });
  }
  return i18n.t(`orders.due.${group}`, { date: formatCalendarDate(order.dueDate) });
}

/** Opens the phone's own choice of maps app. */
export function createMapsUrl({ lat, lon, name }: WorkOrder['station'], platformName: string) {
  // In a geo URI, parentheses delimit the label.
  const label = encodeURIComponent(name.replace(/[()]/g, ' '));
  return platformName === 'ios'
    ? `https://maps.apple.com/?ll=${lat},${lon}&q=${label}`
    : `geo:${lat},${lon}?q=${lat},${lon}(${label})`;
}
