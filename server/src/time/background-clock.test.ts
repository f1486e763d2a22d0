import { expect, test, vi } from 'vitest';
import { createFakeClock } from '../../test/fake-clock.js';
import { createBackgroundClock, MAX_DEFERRAL_MS } from './background-clock.js';

const DELAY_MS = 1000;

/** Starts a timeout and advances the clock to its due time. */
function startDueTimeout({ isBusy }) {
  const clock = createFakeClock();
  const load = { isBusy };
  const callback = vi.fn();
  const cancel = createBackgroundClock(clock, () => load.isBusy).setTimeout(callback, DELAY_MS);
  clock.advance(DELAY_MS);
  return { clock, load, callback, cancel };
}

test('a timeout fires on time while the server is not busy', () => {
  expect(startDueTimeout({ isBusy: false }).callback).toHaveBeenCalledOnce();
});

test('a timeout waits until the server is no longer busy', () => {
  const { clock, load, callback } = startDueTimeout({ isBusy: true });
  expect(callback).not.toHaveBeenCalled();
  load.isBusy = false;
  clock.advance(MAX_DEFERRAL_MS / 2);
  expect(callback).toHaveBeenCalledOnce();
});

test('a timeout fires after the longest deferral although the server stays busy', () => {
  const { clock, callback } = startDueTimeout({ isBusy: true });
  clock.advance(MAX_DEFERRAL_MS);
  expect(callback).toHaveBeenCalledOnce();
});

test('a deferred timeout can be cancelled', () => {
  const { clock, callback, cancel } = startDueTimeout({ isBusy: true });
  cancel();
  clock.advance(MAX_DEFERRAL_MS);
  expect(callback).not.toHaveBeenCalled();
});
