import { copyFile, mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import pLimit from 'p-limit';
import { syncPath } from '../../database/sync-path.js';
import type { PhotoSize } from './schemas.js';

export const PHOTO_DIRECTORY_NAME = 'photos';

const PHOTO_SIZES: PhotoSize[] = ['full', 'thumbnail'];

/**
 * One conversion at a time bounds the memory, and leaves the other core and the rest of libuv's
 * thread pool to the server. It also keeps two uploads, or the cleanup, off the files of one id.
 */
export const runExclusively = pLimit(1);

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
  await syncPath(directory);
  await syncPath(dirname(directory));
}

export async function deletePhotoFiles(dataDirectory: string, photoId: string): Promise<void> {
  for (const size of PHOTO_SIZES) {
    await rm(getPhotoPath(dataDirectory, photoId, size), { force: true });
  }
}

/** The subdirectories of the photo directory, each named after the first characters of its ids. */
export async function listPhotoPrefixes(dataDirectory: string): Promise<string[]> {
  const names = await readdir(join(dataDirectory, PHOTO_DIRECTORY_NAME));
  return names.filter(name => /^[0-9a-f]{2}$/.test(name));
}

export async function listPhotoIds(dataDirectory: string, prefix: string): Promise<Set<string>> {
  const fileNames = await readdir(join(dataDirectory, PHOTO_DIRECTORY_NAME, prefix));
  return new Set(fileNames.map(fileName => fileName.replace(/\..*/, '')));
}

/** Returns the number of photos copied. It skips a photo that the cleanup has deleted meanwhile. */
export async function copyPhotoFiles(
  dataDirectory: string,
  targetDirectory: string,
  photoIds: string[],
): Promise<number> {
  const photoDirectory = join(targetDirectory, PHOTO_DIRECTORY_NAME);
  await mkdir(photoDirectory, { mode: 0o700 });
  let copiedCount = 0;
  for (const photoId of photoIds) {
    try {
      for (const size of PHOTO_SIZES) {
        const targetPath = getPhotoPath(targetDirectory, photoId, size);
        await mkdir(dirname(targetPath), { recursive: true });
        await copyFile(getPhotoPath(dataDirectory, photoId, size), targetPath);
        await syncPath(targetPath);
      }
      copiedCount++;
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
    }
  }
  for (const prefix of await listPhotoPrefixes(targetDirectory))
    await syncPath(join(photoDirectory, prefix));
  await syncPath(photoDirectory);
  return copiedCount;
}
