import type { BoardCounts, BoardFilter, BoardItem } from '../../api/dispatch';
import { joinLabels } from '../../format/joinLabels';
import { i18n } from '../../i18n/i18n';
import { describeRequest } from '../requests/requestDisplay';
import { ORDER_TYPE_ICONS } from '../orders/orderDisplay';

const FILTERS = ['all', 'requests', 'orders', 'overdue', 'critical', 'unassigned'] as const;

export function describeBoardItem({ request, order, stationName, unitName, severity }: BoardItem) {
  const type = order?.type ?? 'repair';
  const typeName = i18n.t(`orders.types.${type}`);
  if (!request) {
    const title = joinLabels(typeName, unitName);
    return {
      icon: ORDER_TYPE_ICONS[type],
      tone: severity ?? 'success',
      title,
      subtitle: stationName,
    } as const;
  }
  const { message, ...heading } = describeRequest(request);
  if (order) return { ...heading, subtitle: joinLabels(stationName, typeName) };
  return { ...heading, subtitle: stationName, message };
}

/** "Unassigned" is rare, so it shows only while it has items or is selected. */
export function listFilterOptions(counts: BoardCounts | undefined, selectedFilter: BoardFilter) {
  const getCount = (filter: BoardFilter) =>
    counts && (filter === 'all' ? counts.requests + counts.orders : counts[filter]);
  return FILTERS.filter(
    filter => filter !== 'unassigned' || filter === selectedFilter || getCount(filter),
  ).map(value => ({
    value,
    label: [i18n.t(`board.filters.${value}`), getCount(value)].filter(Boolean).join(' '),
  }));
}

/** The board's items in three disjoint groups, without the empty ones. */
export function listSummarySegments({ requests, orders, overdue }: BoardCounts) {
  const segments = [
    { name: 'overdue', count: overdue },
    { name: 'requests', count: requests },
    { name: 'onTime', count: orders - overdue },
  ] as const;
  return segments.filter(segment => segment.count > 0);
}
