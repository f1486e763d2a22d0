import type { PhotoService, PickResult } from '../../src/platform/photos';

const objectUrls = new Map<string, string>();

/** The origin private file system, which survives a reload. */
const getDirectory = () => navigator.storage.getDirectory();

async function readFile(fileName: string): Promise<File> {
  const handle = await (await getDirectory()).getFileHandle(fileName);
  return handle.getFile();
}

async function saveResponse(fileName: string, response: Response): Promise<void> {
  if (!response.ok) throw new Error(`GET ${response.url} returned status ${response.status}`);
  const content = await response.blob();
  const handle = await (await getDirectory()).getFileHandle(fileName, { create: true });
  await content.stream().pipeTo(await handle.createWritable());
}

function chooseFiles(limit: number): Promise<PickResult> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept: 'image/*', multiple: limit > 1 });
    input.oncancel = () => resolve({ status: 'cancelled' });
    input.onchange = () =>
      resolve({ status: 'picked', uris: [...input.files!].map(file => URL.createObjectURL(file)) });
    input.click();
  });
}

/** The preview has no camera, so it behaves like a phone on which the permission is denied. */
export const browserPhotos: PhotoService = {
  pickPhotos: async (source, limit) =>
    source === 'camera' ? { status: 'cameraUnavailable' } : chooseFiles(limit),

  importFile: async (fileName, uri) => saveResponse(fileName, await fetch(uri)),

  downloadFile: async (fileName, url, headers) =>
    saveResponse(fileName, await fetch(url, { headers })),

  async findFileUri(fileName) {
    const file = await readFile(fileName).catch(() => null);
    // A file is empty until its writable stream closes.
    if (!file?.size) return null;
    if (!objectUrls.has(fileName)) objectUrls.set(fileName, URL.createObjectURL(file));
    return objectUrls.get(fileName)!;
  },

  createUploadBody: async fileName => (await readFile(fileName)).arrayBuffer(),

  async listFileNames() {
    const fileNames: string[] = [];
    for await (const fileName of (await getDirectory()).keys()) fileNames.push(fileName);
    return fileNames;
  },

  async deleteFile(fileName) {
    objectUrls.delete(fileName);
    await (await getDirectory()).removeEntry(fileName);
  },
};
