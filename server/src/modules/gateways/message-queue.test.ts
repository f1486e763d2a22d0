import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { createMessageQueue, MAX_QUEUED_BYTES, MIN_TASK_BYTES } from './message-queue.js';

/** Two inboxes whose tasks record their name and each take `taskDurationMs` on a stubbed clock. */
function createRecordingQueue(taskDurationMs = 0) {
  const queue = createMessageQueue();
  const finishedNames: string[] = [];
  vi.spyOn(performance, 'now').mockImplementation(() => finishedNames.length * taskDurationMs);
  const enqueueTask = (inbox, name, byteLength = 1) =>
    inbox.enqueue(() => finishedNames.push(name), byteLength);
  return { first: queue.createInbox(), second: queue.createInbox(), finishedNames, enqueueTask };
}

test('runs tasks in arrival order, after the current poll', async () => {
  const { first, second, finishedNames, enqueueTask } = createRecordingQueue();
  enqueueTask(first, 'a');
  enqueueTask(second, 'b');
  enqueueTask(first, 'c');
  expect(finishedNames).toEqual([]);
  await setImmediate();
  expect(finishedNames).toEqual(['a', 'b', 'c']);
});

test('yields to the event loop between the slices of a backlog', async () => {
  const { first, finishedNames, enqueueTask } = createRecordingQueue(1000);
  enqueueTask(first, 'a');
  enqueueTask(first, 'b');
  await setImmediate();
  expect(finishedNames).toEqual(['a']);
  await setImmediate();
  expect(finishedNames).toEqual(['a', 'b']);
});

test('a flush runs the tasks of its own inbox, once', async () => {
  const { first, second, finishedNames, enqueueTask } = createRecordingQueue();
  enqueueTask(first, 'a');
  enqueueTask(second, 'b');
  second.flush();
  expect(finishedNames).toEqual(['b']);
  await setImmediate();
  expect(finishedNames).toEqual(['b', 'a']);
});

test('runs the oldest tasks at once while the queue is over its limit', () => {
  const { first, finishedNames, enqueueTask } = createRecordingQueue(1000);
  for (const name of ['a', 'b', 'c']) enqueueTask(first, name, MAX_QUEUED_BYTES / 2);
  expect(finishedNames).toEqual(['a']);
  first.flush();
});

test('empty messages count towards the limit', () => {
  const { first, finishedNames, enqueueTask } = createRecordingQueue(1000);
  enqueueTask(first, 'a', MAX_QUEUED_BYTES - MIN_TASK_BYTES);
  enqueueTask(first, 'b', 0);
  enqueueTask(first, 'c', 0);
  expect(finishedNames).toEqual(['a']);
  first.flush();
});
