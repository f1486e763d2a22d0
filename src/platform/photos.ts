export type PhotoSource = 'camera' | 'library';

/** `uris` are temporary. `cameraUnavailable` covers a denied permission and a phone without a camera. */
export type PickResult =
  { status: 'picked'; uris: string[] } | { status: 'cancelled' | 'cameraUnavailable' };

/** Picks photos and keeps them in app storage, by file name. */
export interface PhotoService {
  pickPhotos(source: PhotoSource, limit: number): Promise<PickResult>;
  /** Takes a URI from `pickPhotos`. */
  importFile(fileName: string, uri: string): Promise<void>;
  /** Rejects, and stores nothing, unless the whole response arrives with status 200. */
  downloadFile(fileName: string, url: string, headers: Record<string, string>): Promise<void>;
  /** Null without such a file. Never persist the URI: iOS moves the app's container on an update. */
  findFileUri(fileName: string): Promise<string | null>;
  /** A request body that `XMLHttpRequest` sends as the file's bytes. */
  createUploadBody(fileName: string): Promise<unknown>;
  listFileNames(): Promise<string[]>;
  deleteFile(fileName: string): Promise<void>;
}
