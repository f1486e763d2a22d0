import { statSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Config } from '../../config.js';
import { getAvailableBytes } from '../disk-space/disk-space.js';

/** A backup on the server's own disk must not take the space that commands and alarms depend on. */
export async function assertReserveRemains(config: Config, directory: string): Promise<void> {
  const { dataDirectory, diskReserveBytes } = config;
  if (statSync(directory).dev !== statSync(dataDirectory).dev) return;
  const requiredBytes = (await measureDirectory(dataDirectory)) + diskReserveBytes;
  const availableBytes = getAvailableBytes(directory);
  if (availableBytes >= requiredBytes) return;
  throw new Error(
    `DIRECTORY ${directory} shares the disk of DATA_DIRECTORY, which has ${availableBytes} bytes free; the backup and DISK_RESERVE_MB need ${requiredBytes}`,
  );
}

async function measureDirectory(directory: string): Promise<number> {
  let byteCount = 0;
  for (const path of await readdir(directory, { recursive: true })) {
    // A running server deletes uploads and photos at any time.
    byteCount += statSync(join(directory, path), { throwIfNoEntry: false })?.size ?? 0;
  }
  return byteCount;
}
