/** In-memory photo files. The library always offers two photos, and the camera is denied. */
export function createFakePhotos() {
  const files = new Map<string, string>();
  return {
    files,
    pickPhotos: async source =>
      source === 'camera'
        ? { status: 'cameraUnavailable' }
        : { status: 'picked', uris: ['first-photo', 'second-photo'] },
    importFile: async (fileName, uri) => void files.set(fileName, uri),
    downloadFile: async (fileName, url) => void files.set(fileName, url),
    findFileUri: async fileName => (files.has(fileName) ? `file:///${fileName}` : null),
    // The fake server parses every body as JSON.
    createUploadBody: async fileName => JSON.stringify(files.get(fileName)),
    listFileNames: async () => [...files.keys()],
    deleteFile: async fileName => void files.delete(fileName),
  };
}
