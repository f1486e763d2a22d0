const SLICE_MS = 4;
/** About four seconds of the largest fleet's frames. */
export const MAX_QUEUED_BYTES = 16 * 1024 * 1024;
/** A smaller message counts as this size, so that the number of tasks is bounded too. */
export const MIN_TASK_BYTES = 400;

interface Task {
  run: () => void;
  byteLength: number;
}

/** One socket's part of the queue. */
export interface Inbox {
  enqueue(run: () => void, byteLength: number): void;
  /** Runs this inbox's waiting tasks at once. */
  flush(): void;
}

/**
 * Handles the gateways' messages in arrival order, in time slices between the event loop's polls.
 * Handled as they are read, a backlog of frames would delay every request and timer behind it.
 */
export function createMessageQueue() {
  /** For each task in arrival order, the task list of its inbox. */
  const dueTaskLists: Task[][] = [];
  let queuedBytes = 0;
  let isScheduled = false;

  function runFirstTask(tasks: Task[] = []): void {
    const task = tasks.shift();
    if (!task) return;
    queuedBytes -= task.byteLength;
    task.run();
  }

  function runSlice(): void {
    const deadline = performance.now() + SLICE_MS;
    let taskCount = 0;
    while (taskCount < dueTaskLists.length && performance.now() < deadline) {
      runFirstTask(dueTaskLists[taskCount++]);
    }
    dueTaskLists.splice(0, taskCount);
  }

  function scheduleSlice(): void {
    if (isScheduled || dueTaskLists.length === 0) return;
    isScheduled = true;
    setImmediate(() => {
      isScheduled = false;
      runSlice();
      scheduleSlice();
    });
  }

  function createInbox(): Inbox {
    const tasks: Task[] = [];
    return {
      enqueue(run, byteLength) {
        const task = { run, byteLength: Math.max(byteLength, MIN_TASK_BYTES) };
        tasks.push(task);
        dueTaskLists.push(tasks);
        queuedBytes += task.byteLength;
        // No socket is read meanwhile, so TCP slows the senders.
        while (queuedBytes > MAX_QUEUED_BYTES) runSlice();
        scheduleSlice();
      },
      flush() {
        while (tasks.length > 0) runFirstTask(tasks);
      },
    };
  }

  return { createInbox };
}
