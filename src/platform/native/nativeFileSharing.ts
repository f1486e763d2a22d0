import { CachesDirectoryPath, exists, mkdir, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { FileSharing } from '../fileSharing';

// On Android, react-native-share's file provider exposes only the cache directory.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

export const nativeFileSharing: FileSharing = {
  async shareFile({ name, mimeType, text }) {
    // The receiving app may read a file after the sheet has closed, so the next export deletes it.
    if (await exists(EXPORT_DIRECTORY)) await unlink(EXPORT_DIRECTORY);
    await mkdir(EXPORT_DIRECTORY);
    await writeFile(`${EXPORT_DIRECTORY}/${name}`, text, 'utf8');
    await Share.open({
      // Both platforms parse this as a URL and decode its path.
      url: `file://${encodeURI(EXPORT_DIRECTORY)}/${encodeURIComponent(name)}`,
      type: mimeType,
      failOnCancel: false,
    });
  },
};
