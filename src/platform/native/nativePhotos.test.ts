import { downloadFile, moveFile } from '@dr.pogodin/react-native-fs';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { nativePhotos } from './nativePhotos';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  downloadFile: jest.fn(),
  exists: async path => path === '/documents/photos/stored.jpg',
  mkdir: jest.fn(),
  moveFile: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

function downloadPhoto(statusCode) {
  downloadFile.mockReturnValue({ promise: Promise.resolve({ statusCode }) });
  const headers = { Authorization: 'Bearer token' };
  return nativePhotos.downloadFile('a.jpg', 'https://example.com/photos/a', headers);
}

test.each([
  [{ assets: [{ uri: 'file:///a.jpg' }] }, { status: 'picked', uris: ['file:///a.jpg'] }],
  [{ didCancel: true }, { status: 'cancelled' }],
  [{ errorCode: 'permission' }, { status: 'cameraUnavailable' }],
])('the camera response %j gives %j', async (response, expected) => {
  launchCamera.mockResolvedValue(response);
  expect(await nativePhotos.pickPhotos('camera', 1)).toEqual(expected);
});

test('passes the limit to the library, and rejects with its error', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'others', errorMessage: 'Unsupported' });
  await expect(nativePhotos.pickPhotos('library', 3)).rejects.toThrow('others Unsupported');
  expect(launchImageLibrary.mock.lastCall[0].selectionLimit).toBe(3);
});

test('moves a picked file out of the temporary directory', async () => {
  await nativePhotos.importFile('a.jpg', 'file:///tmp/my%20photo.jpg');
  expect(moveFile).toHaveBeenCalledWith('file:///tmp/my photo.jpg', '/documents/photos/a.jpg');
});

test('downloads with the token, and renames the complete file', async () => {
  await downloadPhoto(200);
  const { toFile, headers } = downloadFile.mock.lastCall[0];
  expect(headers).toEqual({ Authorization: 'Bearer token' });
  expect(moveFile).toHaveBeenCalledWith(toFile, '/documents/photos/a.jpg');
});

test('stores no error response as a photo', async () => {
  await expect(downloadPhoto(404)).rejects.toThrow('status 404');
  expect(moveFile).not.toHaveBeenCalled();
});

test('finds only files that exist', async () => {
  expect(await nativePhotos.findFileUri('stored.jpg')).toBe('file:///documents/photos/stored.jpg');
  expect(await nativePhotos.findFileUri('missing.jpg')).toBeNull();
});
