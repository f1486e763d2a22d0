import type { TextSharing } from '../../src/platform/textSharing';

const copyText = (text: string) => navigator.clipboard.writeText(text);

/** Desktop Chromium has no share sheet, so shared text goes to the clipboard. */
export const browserTextSharing: TextSharing = { copyText, shareText: copyText };
