import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';
import { nativeTextSharing } from './nativeTextSharing';

jest.mock('@react-native-clipboard/clipboard', () =>
  jest.requireActual('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);

test('copies text to the clipboard', async () => {
  await nativeTextSharing.copyText('K7M2');
  expect(Clipboard.setString).toHaveBeenCalledWith('K7M2');
});

test('shares text as a message, and accepts a dismissal', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
  await nativeTextSharing.shareText('K7M2');
  expect(share).toHaveBeenCalledWith({ message: 'K7M2' });
});
