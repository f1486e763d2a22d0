import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { and, between, eq, isNotNull, isNull, lt, or } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { DAY_MS, HOUR_MS } from '../../time/durations.js';
import {
  deletePhotoFiles,
  getUploadDirectory,
  listPhotoIds,
  listPhotoPrefixes,
  PHOTO_DIRECTORY_NAME,
  runExclusively,
} from './photo-files.js';
import { photos } from './tables.js';

/** Long enough for a phone that lost its signal between a photo and its request or order update. */
export const UNATTACHED_PHOTO_RETENTION_MS = 90 * DAY_MS;

export function startPhotoCleanup(context: ServerContext): () => Promise<void> {
  const { dataDirectory } = context.config;
  const uploadDirectory = getUploadDirectory(dataDirectory);
  rmSync(uploadDirectory, { recursive: true, force: true });
  mkdirSync(uploadDirectory);
  mkdirSync(join(dataDirectory, PHOTO_DIRECTORY_NAME), { recursive: true });

  let cleanup = Promise.resolve();
  function enqueueTask(task: (context: ServerContext) => Promise<void>): void {
    cleanup = cleanup
      .then(() => task(context))
      .catch((error: unknown) => context.logger.error({ err: error }, 'Photo cleanup failed'));
  }

  context.domainEvents.on('station.deleted', () => enqueueTask(deleteUnusedPhotos));
  const cancelTimers = [
    context.clock.setInterval(() => enqueueTask(deleteUnusedPhotos), HOUR_MS),
    context.clock.setInterval(() => enqueueTask(deleteOrphanedFiles), DAY_MS),
  ];
  return () => {
    for (const cancelTimer of cancelTimers) cancelTimer();
    return cleanup;
  };
}

/** Deletes photos whose station or uploader is gone, and uploads that were never attached. */
async function deleteUnusedPhotos({ config, database, clock }: ServerContext): Promise<void> {
  const isUnused = and(
    isNull(photos.requestId),
    isNull(photos.orderId),
    or(
      isNotNull(photos.attachedAt),
      isNull(photos.uploaderId),
      lt(photos.uploadedAt, clock.now() - UNATTACHED_PHOTO_RETENTION_MS),
    ),
  );
  for (const { id } of database.select({ id: photos.id }).from(photos).where(isUnused).all()) {
    await runExclusively(async () => {
      // The row goes first, and only if no request has attached the photo since the query.
      const { changes } = database
        .delete(photos)
        .where(and(eq(photos.id, id), isUnused))
        .run();
      if (changes > 0) await deletePhotoFiles(config.dataDirectory, id);
    });
  }
}

/** Deletes the files that have no row, which a crash during an upload or a deletion leaves. */
async function deleteOrphanedFiles({ config, database }: ServerContext): Promise<void> {
  for (const prefix of await listPhotoPrefixes(config.dataDirectory)) {
    await runExclusively(async () => {
      const orphanedIds = await listPhotoIds(config.dataDirectory, prefix);
      const hasPrefix = between(photos.id, prefix, `${prefix}~`);
      for (const { id } of database.select({ id: photos.id }).from(photos).where(hasPrefix).all()) {
        orphanedIds.delete(id);
      }
      for (const id of orphanedIds) await deletePhotoFiles(config.dataDirectory, id);
    });
  }
}
