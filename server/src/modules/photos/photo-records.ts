import { readFile } from 'node:fs/promises';
import { and, eq, inArray } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { ProblemError } from '../../http/problem.js';
import { authorizePhoto } from '../auth/service-authorization.js';
import type { User } from '../auth/tables.js';
import { getPhotoPath } from './photo-files.js';
import type { PhotoSize } from './schemas.js';
import { photos } from './tables.js';

export function readPhoto(context: ServerContext, user: User, photoId: string, size: PhotoSize) {
  authorizePhoto(context, user, photoId);
  return readFile(getPhotoPath(context.config.dataDirectory, photoId, size));
}

/** Only its uploader can attach a photo, and only to one request or order. Call it in a transaction. */
export function attachPhotos(
  { database, clock }: ServerContext,
  user: User,
  photoKeys: string[],
  target: { requestId: string; orderId: null } | { requestId: null; orderId: string },
): void {
  for (const photoKey of photoKeys) {
    const photo = database.select().from(photos).where(eq(photos.id, photoKey)).get();
    if (photo?.uploaderId !== user.id) {
      throw new ProblemError('photo_not_uploaded', `The user has uploaded no photo ${photoKey}`, {
        photoKey,
      });
    }
    const isOnTarget = photo.requestId === target.requestId && photo.orderId === target.orderId;
    if (photo.attachedAt !== null && !isOnTarget) {
      throw new ProblemError('client_id_in_use', `Photo ${photoKey} is attached elsewhere`);
    }
    database
      .update(photos)
      .set({ ...target, attachedAt: clock.now() })
      .where(eq(photos.id, photoKey))
      .run();
  }
}

/** The photo becomes its uploader's alone again, until the cleanup deletes it. */
export function detachPhoto({ database }: ServerContext, orderId: string, photoKey: string): void {
  database
    .update(photos)
    .set({ orderId: null, attachedAt: null })
    .where(and(eq(photos.id, photoKey), eq(photos.orderId, orderId)))
    .run();
}

/** Lets the readers of a follow-up request see the photos of the order that opened it. */
export function sharePhotos({ database }: ServerContext, photoKeys: string[], requestId: string) {
  database.update(photos).set({ requestId }).where(inArray(photos.id, photoKeys)).run();
}
