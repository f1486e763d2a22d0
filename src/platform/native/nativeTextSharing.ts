import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';
import type { TextSharing } from '../textSharing';

export const nativeTextSharing: TextSharing = {
  copyText: async text => Clipboard.setString(text),
  shareText: async message => void (await Share.share({ message })),
};
