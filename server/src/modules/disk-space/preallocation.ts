import { randomBytes } from 'node:crypto';
import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { ServerContext } from '../../context.js';

export const PREALLOCATED_FILE_NAME = 'preallocated.bin';
const RESERVE_FRACTION = 1 / 16;
const MAX_FILE_BYTES = 64 * 1024 * 1024;

/**
 * Other programs do not respect the reserve. A file holds some space back from them, and is deleted
 * when they have filled the disk.
 */
export function updatePreallocation(context: ServerContext, availableBytes: number): void {
  const { config, diskSpace, logger } = context;
  const filePath = join(config.dataDirectory, PREALLOCATED_FILE_NAME);
  const minimumBytes = config.diskReserveBytes * RESERVE_FRACTION;
  if (existsSync(filePath)) {
    if (availableBytes >= minimumBytes) return;
    rmSync(filePath);
    logger.error({ availableBytes }, 'Disk almost full: released the preallocated space');
  } else if (!diskSpace.isLow && minimumBytes > 0) {
    // Random, because a compressing file system would not allocate zeros.
    writeFileSync(filePath, randomBytes(Math.min(minimumBytes, MAX_FILE_BYTES)));
  }
}
