import type { FileSharing } from '../../src/platform/fileSharing';

/** Desktop Chromium has no share sheet, so the file is downloaded. */
export const browserFileSharing: FileSharing = {
  async shareFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = `data:${mimeType};charset=utf-8,${encodeURIComponent(text)}`;
    link.download = name;
    link.click();
  },
};
