import { statfsSync } from 'node:fs';
import type { ServerContext } from '../../context.js';
import type { CancelTimer } from '../../time/clock.js';
import { SECOND_MS } from '../../time/durations.js';
import { updatePreallocation } from './preallocation.js';

export const DISK_CHECK_INTERVAL_MS = 5 * SECOND_MS;
/** Above 1, so that the backfill after a recovery does not reach the reserve again at once. */
const RECOVERY_FACTOR = 1.5;

export function getAvailableBytes(directory: string): number {
  const { bavail, bsize } = statfsSync(directory);
  return bavail * bsize;
}

export function isSpaceLow(availableBytes: number, reserveBytes: number, wasLow: boolean): boolean {
  return availableBytes < reserveBytes * (wasLow ? RECOVERY_FACTOR : 1);
}

/**
 * Maintains `context.diskSpace`. While it is low, frames and photos are not stored, so that the
 * reserve remains for commands, alarms and sign-ins.
 */
export function startDiskSpaceMonitor(context: ServerContext): CancelTimer {
  checkDiskSpace(context);
  return context.clock.setInterval(() => checkDiskSpace(context), DISK_CHECK_INTERVAL_MS);
}

function checkDiskSpace(context: ServerContext): void {
  const availableBytes = getAvailableBytes(context.config.dataDirectory);
  updateLowState(context, availableBytes);
  updatePreallocation(context, availableBytes);
}

function updateLowState(
  { config, diskSpace, domainEvents, logger }: ServerContext,
  availableBytes: number,
): void {
  const { diskReserveBytes } = config;
  const isLow = isSpaceLow(availableBytes, diskReserveBytes, diskSpace.isLow);
  if (isLow === diskSpace.isLow) return;

  diskSpace.isLow = isLow;
  if (isLow) {
    const requiredBytes = diskReserveBytes * RECOVERY_FACTOR;
    logger.error({ availableBytes, requiredBytes }, 'Disk space low: storing no frames or photos');
  } else {
    logger.warn({ availableBytes }, 'Disk space recovered');
    domainEvents.emit('disk-space.recovered', undefined);
  }
}
