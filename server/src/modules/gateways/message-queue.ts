const SLICE_MS = 4;
/** About a second of the largest fleet's frames. */
export const MAX_QUEUED_TASK_COUNT = 10_000;
export const MAX_QUEUED_BYTES = 4 * 1024 * 1024;

export type MessageQueue = ReturnType<typeof createMessageQueue>;

/**
 * Handles the gateways' messages in arrival order, in time slices between the event loop's polls.
 * Handled as they are read, a backlog of frames would delay every request and timer behind it.
 */
export function createMessageQueue() {
  const tasks: (() => void)[] = [];
  /** Reset when the queue is empty, so it can only overstate. */
  let queuedBytes = 0;
  let isScheduled = false;

  function runTasks(deadline: number): void {
    let taskCount = 0;
    while (taskCount < tasks.length && performance.now() < deadline) tasks[taskCount++]?.();
    tasks.splice(0, taskCount);
    if (tasks.length === 0) queuedBytes = 0;
  }

  const flush = () => runTasks(Infinity);

  function scheduleSlice(): void {
    if (isScheduled || tasks.length === 0) return;
    isScheduled = true;
    setImmediate(() => {
      isScheduled = false;
      runTasks(performance.now() + SLICE_MS);
      scheduleSlice();
    });
  }

  return {
    /** A full queue is flushed before this returns. No socket is read meanwhile, so TCP slows the senders. */
    enqueue(task: () => void, byteLength: number): void {
      tasks.push(task);
      queuedBytes += byteLength;
      if (tasks.length < MAX_QUEUED_TASK_COUNT && queuedBytes < MAX_QUEUED_BYTES) scheduleSlice();
      else flush();
    },
    flush,
  };
}
