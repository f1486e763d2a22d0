import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

export async function waitUntil(
  description: string,
  isSatisfied: () => boolean,
  timeoutMs = 120_000,
): Promise<void> {
  const deadline = performance.now() + timeoutMs;
  while (!isSatisfied()) {
    if (performance.now() > deadline) {
      throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
