import {
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { launchCamera, launchImageLibrary, type OptionsCommon } from 'react-native-image-picker';
import type { PhotoService } from '../photos';

// The system may empty the cache and temporary directories while a photo awaits its upload.
const PHOTO_DIRECTORY = `${DocumentDirectoryPath}/photos`;
const MAX_EDGE_PIXELS = 2048;

// A quality below 1 makes both platforms re-encode, which turns HEIC into JPEG.
const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_EDGE_PIXELS,
  maxHeight: MAX_EDGE_PIXELS,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

const getPath = (fileName: string) => `${PHOTO_DIRECTORY}/${fileName}`;
const getUri = (fileName: string) => `file://${getPath(fileName)}`;
const createDirectory = () => mkdir(PHOTO_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });

export const nativePhotos: PhotoService = {
  async pickPhotos(source, limit) {
    const { didCancel, errorCode, errorMessage, assets } = await (source === 'camera'
      ? launchCamera(PICKER_OPTIONS)
      : launchImageLibrary({ ...PICKER_OPTIONS, selectionLimit: limit }));
    if (didCancel) return { status: 'cancelled' };
    // Android reports a camera that policy blocks as `others`. iOS reports `permission` only with
    // the patch in patches/.
    if (errorCode && source === 'camera') return { status: 'cameraUnavailable' };
    if (!assets) throw new Error(`launchImageLibrary failed: ${errorCode} ${errorMessage}`);
    return { status: 'picked', uris: assets.flatMap(asset => asset.uri ?? []) };
  },

  async importFile(fileName, uri) {
    await createDirectory();
    // The picker returns its own copy in the app's temporary directory.
    await moveFile(decodeURI(uri), getPath(fileName));
  },

  async downloadFile(fileName, url, headers) {
    await createDirectory();
    // Android writes in place, so an interrupted download must not have the final name.
    const toFile = `${getPath(fileName)}.partial`;
    const { statusCode } = await downloadFile({ fromUrl: url, toFile, headers, cacheable: false })
      .promise;
    if (statusCode !== 200) throw new Error(`GET ${url} returned status ${statusCode}`);
    await moveFile(toFile, getPath(fileName));
  },

  findFileUri: async fileName => ((await exists(getPath(fileName))) ? getUri(fileName) : null),

  // React Native's networking module streams a `{ uri }` body from disk.
  createUploadBody: async fileName => ({ uri: getUri(fileName) }),

  async listFileNames() {
    await createDirectory();
    return readdir(PHOTO_DIRECTORY);
  },

  deleteFile: fileName => unlink(getPath(fileName)),
};
