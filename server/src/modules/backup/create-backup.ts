import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import type { Config } from '../../config.js';
import { DATABASE_FILE_NAME } from '../../database/database.js';
import { syncPath } from '../../database/sync-path.js';
import type { Clock } from '../../time/clock.js';
import { toIsoTime } from '../../time/iso-time.js';
import { copyPhotoFiles } from '../photos/photo-files.js';
import { photos } from '../photos/tables.js';
import { TELEMETRY_FILE_NAME } from '../telemetry/telemetry-database.js';
import { COMPLETE_MARKER_NAME, INCOMPLETE_MARKER_NAME } from './backup-markers.js';
import { assertReserveRemains } from './backup-space.js';

/** Copies a running or stopped server's data. It applies no migration and writes nothing there. */
export async function createBackup(config: Config, directory: string, clock: Clock) {
  const { dataDirectory } = config;
  for (const fileName of [DATABASE_FILE_NAME, TELEMETRY_FILE_NAME]) {
    if (!existsSync(join(dataDirectory, fileName))) {
      throw new Error(`DATA_DIRECTORY ${dataDirectory} has no ${fileName}`);
    }
  }
  await mkdir(directory, { recursive: true, mode: 0o700 });
  if ((await readdir(directory)).length > 0) {
    throw new Error(`DIRECTORY ${directory} is not empty, and a backup never overwrites`);
  }
  await assertReserveRemains(config, directory);
  const createdAt = toIsoTime(clock.now());
  const markerPath = join(directory, INCOMPLETE_MARKER_NAME);
  await writeFile(markerPath, JSON.stringify({ createdAt }), { flag: 'wx', flush: true });
  await syncPath(directory);

  try {
    const photoIds = await copyDatabases(dataDirectory, directory);
    const photoCount = await copyPhotoFiles(dataDirectory, directory, photoIds);
    await syncPath(directory);
    await rename(markerPath, join(directory, COMPLETE_MARKER_NAME));
    await syncPath(directory);
    await syncPath(dirname(directory));
    return { directory, createdAt, photoCount, missingPhotoCount: photoIds.length - photoCount };
  } catch (error) {
    await deletePartialBackup(directory);
    throw error;
  }
}

/** Returns the ids of the photos that the copy refers to. */
async function copyDatabases(dataDirectory: string, directory: string): Promise<string[]> {
  const openConnection = (fileName: string) => new Sqlite(join(dataDirectory, fileName));
  const writeLock = openConnection(DATABASE_FILE_NAME);
  const business = openConnection(DATABASE_FILE_NAME);
  const telemetry = openConnection(TELEMETRY_FILE_NAME);
  try {
    // The business data cannot change between the two snapshots, so they describe one instant.
    writeLock.transaction(() => [business, telemetry].forEach(beginSnapshot)).immediate();
    const photoRows = drizzle(business).select({ id: photos.id }).from(photos).all();
    await copySnapshot(business, join(directory, DATABASE_FILE_NAME));
    await copySnapshot(telemetry, join(directory, TELEMETRY_FILE_NAME));
    return photoRows.map(({ id }) => id);
  } finally {
    for (const connection of [writeLock, business, telemetry]) connection.close();
  }
}

/** Outside a read transaction, SQLite restarts a backup after every write and may never finish. */
function beginSnapshot(connection: Sqlite.Database): void {
  connection.exec('BEGIN; SELECT count(*) FROM sqlite_schema');
}

async function copySnapshot(connection: Sqlite.Database, filePath: string): Promise<void> {
  // SQLite keeps the mode of an existing file, and the target directory may be world-readable.
  await writeFile(filePath, '', { flag: 'wx', mode: 0o600 });
  await connection.backup(filePath);
  connection.exec('COMMIT');
  await syncPath(filePath);
}

/** The marker goes last, so that the remains are never taken for a backup. */
async function deletePartialBackup(directory: string): Promise<void> {
  const names = (await readdir(directory)).filter(name => name !== INCOMPLETE_MARKER_NAME);
  for (const name of [...names, INCOMPLETE_MARKER_NAME]) {
    await rm(join(directory, name), { recursive: true, force: true });
  }
}
