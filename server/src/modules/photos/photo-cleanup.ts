import { mkdirSync, rmSync } from 'node:fs';
import { and, eq, isNotNull, isNull, lt, or } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { DAY_MS, HOUR_MS } from '../../time/durations.js';
import { deletePhotoFiles, getUploadDirectory } from './photo-files.js';
import { photos } from './tables.js';

/** Long enough for a phone that lost its signal between a photo and its request or order update. */
export const UNATTACHED_PHOTO_RETENTION_MS = 90 * DAY_MS;

export function startPhotoCleanup(context: ServerContext): () => Promise<void> {
  const uploadDirectory = getUploadDirectory(context.config.dataDirectory);
  rmSync(uploadDirectory, { recursive: true, force: true });
  mkdirSync(uploadDirectory);

  let cleanup = Promise.resolve();
  function scheduleCleanup(): void {
    cleanup = cleanup
      .then(() => deleteUnusedPhotos(context))
      .catch((error: unknown) => context.logger.error({ err: error }, 'Photo cleanup failed'));
  }

  context.domainEvents.on('station.deleted', scheduleCleanup);
  const cancelTimer = context.clock.setInterval(scheduleCleanup, HOUR_MS);
  return () => {
    cancelTimer();
    return cleanup;
  };
}

/** Deletes photos whose station or uploader is gone, and uploads that were never attached. */
async function deleteUnusedPhotos({ config, database, clock }: ServerContext): Promise<void> {
  const unusedPhotos = database
    .select({ id: photos.id })
    .from(photos)
    .where(
      and(
        isNull(photos.requestId),
        isNull(photos.orderId),
        or(
          isNotNull(photos.attachedAt),
          isNull(photos.uploaderId),
          lt(photos.uploadedAt, clock.now() - UNATTACHED_PHOTO_RETENTION_MS),
        ),
      ),
    )
    .all();
  for (const { id } of unusedPhotos) {
    await deletePhotoFiles(config.dataDirectory, id);
    database.delete(photos).where(eq(photos.id, id)).run();
  }
}
