import { focusManager, onlineManager } from '@tanstack/react-query';
import { MINUTE_MS, SECOND_MS } from '../format/times';
import { useConnectionStore } from '../store/connection';
import { getQueueItems, queueStore, setItemActivity, useQueueActivity } from './offlineQueue';
import { findFirstUnsentItem, getPartitionKey } from './queueItems';
import { sendItem } from './sendItem';

const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

export const getRetryDelayMs = (failureCount: number) =>
  Math.min(SECOND_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);

/** Sends the first item of each partition whenever it can. Returns a stop function. */
export function startQueueSender(): () => void {
  const controller = new AbortController();
  const activePartitions = new Set<string>();
  const failureCounts = new Map<string, number>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();

  function scheduleRetry(partitionKey: string): void {
    const failureCount = (failureCounts.get(partitionKey) ?? 0) + 1;
    failureCounts.set(partitionKey, failureCount);
    const timer = setTimeout(() => {
      retryTimers.delete(partitionKey);
      sendDueItems();
    }, getRetryDelayMs(failureCount));
    retryTimers.set(partitionKey, timer);
  }

  async function sendFirstItem(partitionKey: string): Promise<void> {
    if (activePartitions.has(partitionKey) || retryTimers.has(partitionKey)) return;
    const item = findFirstUnsentItem(getQueueItems(), partitionKey);
    if (!item || item.refusal || useQueueActivity.getState().heldIds.includes(item.body.id)) return;

    activePartitions.add(partitionKey);
    setItemActivity('sendingIds', item.body.id, true);
    try {
      await sendItem(item, controller.signal);
      failureCounts.delete(partitionKey);
    } catch {
      if (!controller.signal.aborted) scheduleRetry(partitionKey);
    }
    activePartitions.delete(partitionKey);
    // Notifies `sendDueItems`, which continues with the next item.
    setItemActivity('sendingIds', item.body.id, false);
  }

  function sendDueItems(): void {
    if (!onlineManager.isOnline()) return;
    new Set(getQueueItems().map(getPartitionKey)).forEach(key => void sendFirstItem(key));
  }

  function cancelRetries(): void {
    retryTimers.forEach(timer => clearTimeout(timer));
    retryTimers.clear();
    failureCounts.clear();
  }

  function skipBackoff(isReachable: boolean): void {
    if (!isReachable) return;
    cancelRetries();
    sendDueItems();
  }

  const subscriptions = [
    queueStore.useStore.subscribe(sendDueItems),
    useQueueActivity.subscribe(sendDueItems),
    onlineManager.subscribe(skipBackoff),
    focusManager.subscribe(skipBackoff),
    useConnectionStore.subscribe(({ status }) => skipBackoff(status === 'connected')),
  ];
  sendDueItems();

  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    controller.abort();
    cancelRetries();
  };
}
