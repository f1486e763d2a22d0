import { writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { nativeFileSharing } from './nativeFileSharing';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: async () => false,
  mkdir: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('shares the written file by its encoded URL, and accepts a cancellation', async () => {
  await nativeFileSharing.shareFile({ name: '溪.csv', mimeType: 'text/csv', text: '\uFEFFa' });

  expect(writeFile).toHaveBeenCalledWith('/cache/exports/溪.csv', '\uFEFFa', 'utf8');
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/exports/%E6%BA%AA.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});
