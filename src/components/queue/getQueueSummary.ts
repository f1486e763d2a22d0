import { isUnsent, type QueueItem } from '../../offline/queueItems';

export function getQueueSummary(items: QueueItem[], isOffline: boolean) {
  const refusedCount = items.filter(item => item.refusal).length;
  const unsentCount = items.filter(isUnsent).length;
  if (refusedCount > 0) return { kind: 'refused', count: refusedCount } as const;
  if (unsentCount > 0)
    return { kind: isOffline ? 'offline' : 'sending', count: unsentCount } as const;
  return items.length > 0 ? ({ kind: 'flagged', count: items.length } as const) : null;
}
