import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { PhotoSize } from './schemas.js';

export const PHOTO_DIRECTORY_NAME = 'photos';

const PHOTO_SIZES: PhotoSize[] = ['full', 'thumbnail'];

/** `photoId` is a validated UUID. Its first two characters spread the files over 256 directories. */
export function getPhotoPath(dataDirectory: string, photoId: string, size: PhotoSize): string {
  return join(dataDirectory, PHOTO_DIRECTORY_NAME, photoId.slice(0, 2), `${photoId}.${size}.jpg`);
}

/** Holds uploads that are being received or converted. It is emptied on start. */
export function getUploadDirectory(dataDirectory: string): string {
  return join(dataDirectory, 'uploads');
}

/** Returns once the files are on disk, because the phone deletes its copy after the response. */
export async function writePhotoFiles(
  dataDirectory: string,
  photoId: string,
  images: Record<PhotoSize, Buffer>,
): Promise<void> {
  const directory = dirname(getPhotoPath(dataDirectory, photoId, 'full'));
  await mkdir(directory, { recursive: true });
  for (const size of PHOTO_SIZES) {
    const temporaryPath = join(getUploadDirectory(dataDirectory), `${photoId}.${size}`);
    await writeFile(temporaryPath, images[size], { flush: true });
    await rename(temporaryPath, getPhotoPath(dataDirectory, photoId, size));
  }
  await syncDirectory(directory);
  await syncDirectory(dirname(directory));
}

export async function deletePhotoFiles(dataDirectory: string, photoId: string): Promise<void> {
  for (const size of PHOTO_SIZES) {
    await rm(getPhotoPath(dataDirectory, photoId, size), { force: true });
  }
}

async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}
