import { expect } from '@playwright/test';

const FRAME_INTERVAL_MS = 5000;

/** A new station has no stored readings from before an alarm until its next frame. */
export async function waitForNextFrame(operator, station) {
  const getElapsedMs = async () =>
    Date.parse((await operator.api.get(`/stations/${station.id}`)).lastSeenAt) -
    Date.parse(station.lastSeenAt);
  await expect.poll(getElapsedMs, { timeout: 20_000 }).toBeGreaterThan(FRAME_INTERVAL_MS / 2);
}
