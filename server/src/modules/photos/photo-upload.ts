import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { ProblemError } from '../../http/problem.js';
import { HOUR_MS } from '../../time/durations.js';
import { requireRole } from '../auth/authorization.js';
import type { User } from '../auth/tables.js';
import { assertWithinLimit, type RateLimit, recordAttempt } from '../rate-limits/rate-limits.js';
import { assertAcceptableImage, convertImage } from './convert-image.js';
import { getUploadDirectory, runExclusively, writePhotoFiles } from './photo-files.js';
import type { Photo } from './schemas.js';
import { photos } from './tables.js';

const UPLOAD_LIMIT: RateLimit = {
  name: 'photo_upload',
  maxAttempts: 300,
  windowMs: HOUR_MS,
};

export async function uploadPhoto(
  context: ServerContext,
  user: User,
  photoId: string,
  body: AsyncIterable<Uint8Array> | null,
): Promise<Photo> {
  requireRole(user, 'operator', 'technician');
  const storedPhoto = findOwnPhoto(context, user, photoId);
  if (storedPhoto) return storedPhoto;
  if (context.diskSpace.isLow) {
    throw new ProblemError(
      'database_unavailable',
      'The server is too low on disk space for photos',
    );
  }
  assertWithinLimit(context, UPLOAD_LIMIT, user.id);
  recordAttempt(context, UPLOAD_LIMIT, user.id);

  const uploadPath = join(getUploadDirectory(context.config.dataDirectory), randomUUID());
  try {
    await writeFile(uploadPath, body ?? '');
    await assertAcceptableImage(uploadPath);
    return await runExclusively(
      async () =>
        findOwnPhoto(context, user, photoId) ?? storePhoto(context, user, photoId, uploadPath),
    );
  } finally {
    await rm(uploadPath, { force: true });
  }
}

async function storePhoto(
  { config, database, clock }: ServerContext,
  user: User,
  photoId: string,
  uploadPath: string,
): Promise<Photo> {
  const { images, width, height } = await convertImage(uploadPath);
  await writePhotoFiles(config.dataDirectory, photoId, images);
  database
    .insert(photos)
    .values({ id: photoId, uploaderId: user.id, width, height, uploadedAt: clock.now() })
    .run();
  return { key: photoId, width, height };
}

function findOwnPhoto({ database }: ServerContext, user: User, photoId: string): Photo | undefined {
  const photo = database.select().from(photos).where(eq(photos.id, photoId)).get();
  if (!photo) return undefined;
  if (photo.uploaderId !== user.id) {
    throw new ProblemError('client_id_in_use', `id ${photoId} belongs to another user's upload`);
  }
  return { key: photo.id, width: photo.width, height: photo.height };
}
