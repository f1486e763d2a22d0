import { setTimeout } from 'node:timers/promises';
import pLimit from 'p-limit';
import type { ServerContext } from '../../../context.js';
import { calibrateStation } from './station-calibration.js';

/**
 * Calibrates one station at a time, and then pauses for as long as that took. However large the
 * fleet, calibration uses at most half a core.
 */
export function createCalibrationQueue(
  context: ServerContext,
  onCalibrated: (stationId: string) => void,
) {
  const limitTask = pLimit(1);
  const queuedStationIds = new Set<string>();
  const controller = new AbortController();
  const { signal } = controller;

  async function runCalibration(stationId: string): Promise<void> {
    queuedStationIds.delete(stationId);
    if (signal.aborted) return;
    // The pause limits processor use, so it runs in real time and not on `context.clock`.
    const startTime = performance.now();
    try {
      await calibrateStation(context, stationId, signal);
      if (!signal.aborted) onCalibrated(stationId);
      await setTimeout(performance.now() - startTime, undefined, { signal });
    } catch (error) {
      if (!signal.aborted) context.logger.error({ err: error, stationId }, 'Calibration failed');
    }
  }

  return {
    add(stationId: string): void {
      if (queuedStationIds.has(stationId)) return;
      queuedStationIds.add(stationId);
      void limitTask(runCalibration, stationId);
    },
    async stop(): Promise<void> {
      controller.abort();
      await limitTask(() => undefined);
    },
  };
}
