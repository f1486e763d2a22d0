import uuid from 'react-native-uuid';
import { uploadFile } from '../api/client';
import type { PhotoService, PhotoSource } from '../platform/photos';
import type { Session } from '../store/authentication';

export type PhotoSize = 'full' | 'thumbnail';

export class MissingPhotoError extends Error {}

let owner: { photos: PhotoService; session: Session; userId: string };
const pendingUris = new Map<string, Promise<string>>();

export function openPhotoFiles(photos: PhotoService, session: Session, userId: string): void {
  owner = { photos, session, userId };
}

// The iOS image loader appends ".png" to a path without an extension.
const getFileName = (key: string, size: PhotoSize) => `${owner.userId}.${key}.${size}.jpg`;

/** Copies the picked photos into app storage. A photo that is never queued is deleted at the next launch. */
export async function pickPhotos(source: PhotoSource, limit: number) {
  const result = await owner.photos.pickPhotos(source, limit);
  if (result.status !== 'picked') return result;
  // Before Android 13 the system picker ignores the limit.
  const imports = result.uris.slice(0, limit).map(async uri => {
    const key = uuid.v4();
    await owner.photos.importFile(getFileName(key, 'full'), uri);
    return key;
  });
  return { status: result.status, keys: await Promise.all(imports) };
}

export async function uploadPhoto(key: string, signal: AbortSignal): Promise<void> {
  const fileName = getFileName(key, 'full');
  if ((await owner.photos.findFileUri(fileName)) === null) {
    throw new MissingPhotoError(`Photo file ${fileName} does not exist`);
  }
  await uploadFile(`/photos/${key}`, await owner.photos.createUploadBody(fileName), signal);
}

async function findOrDownloadPhoto(key: string, size: PhotoSize): Promise<string> {
  const { photos, session } = owner;
  const fileName = getFileName(key, size);
  const storedUri =
    (await photos.findFileUri(getFileName(key, 'full'))) ?? (await photos.findFileUri(fileName));
  if (storedUri) return storedUri;
  await photos.downloadFile(fileName, `${session.serverUrl}/photos/${key}?size=${size}`, {
    Authorization: `Bearer ${session.token}`,
  });
  const uri = await photos.findFileUri(fileName);
  if (uri === null) throw new MissingPhotoError(`Downloaded file ${fileName} does not exist`);
  return uri;
}

/** The URI of the phone's copy, which is downloaded if needed. Concurrent calls share a download. */
export function loadPhotoUri(key: string, size: PhotoSize): Promise<string> {
  const fileName = getFileName(key, size);
  const uri =
    pendingUris.get(fileName) ??
    findOrDownloadPhoto(key, size).finally(() => pendingUris.delete(fileName));
  pendingUris.set(fileName, uri);
  return uri;
}

/** Deletes the user's files, except those of `retainedKeys`. */
export async function prunePhotoFiles(
  photos: PhotoService,
  userId: string,
  retainedKeys: string[],
): Promise<void> {
  for (const fileName of await photos.listFileNames()) {
    const isRetained = retainedKeys.some(key => fileName.includes(key));
    if (fileName.startsWith(`${userId}.`) && !isRetained) await photos.deleteFile(fileName);
  }
}
