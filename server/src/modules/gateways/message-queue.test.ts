import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { createMessageQueue, MAX_QUEUED_BYTES, MAX_QUEUED_TASK_COUNT } from './message-queue.js';

/** A queue whose tasks record their index and each take `taskDurationMs` on a stubbed clock. */
function createRecordingQueue(taskDurationMs = 0) {
  const queue = createMessageQueue();
  const finishedIndexes: number[] = [];
  vi.spyOn(performance, 'now').mockImplementation(() => finishedIndexes.length * taskDurationMs);
  function enqueueTasks(taskCount: number, byteLength = 1) {
    for (let index = 0; index < taskCount; index++) {
      queue.enqueue(() => finishedIndexes.push(index), byteLength);
    }
  }
  return { finishedIndexes, enqueueTasks };
}

test('runs tasks in order, after the current poll', async () => {
  const { finishedIndexes, enqueueTasks } = createRecordingQueue();
  enqueueTasks(3);
  expect(finishedIndexes).toEqual([]);
  await setImmediate();
  expect(finishedIndexes).toEqual([0, 1, 2]);
});

test('yields to the event loop between the slices of a backlog', async () => {
  const { finishedIndexes, enqueueTasks } = createRecordingQueue(1000);
  enqueueTasks(2);
  await setImmediate();
  expect(finishedIndexes).toEqual([0]);
  await setImmediate();
  expect(finishedIndexes).toEqual([0, 1]);
});

test.each([
  ['task count', MAX_QUEUED_TASK_COUNT, 1],
  ['byte', 2, MAX_QUEUED_BYTES / 2],
])('runs every task at once at the %s limit', (_limit, taskCount, byteLength) => {
  const { finishedIndexes, enqueueTasks } = createRecordingQueue(1000);
  enqueueTasks(taskCount, byteLength);
  expect(finishedIndexes).toHaveLength(taskCount);
});
