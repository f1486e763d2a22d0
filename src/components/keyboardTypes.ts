import { Platform } from 'react-native';

/** For a number that may be negative: the iOS decimal pad has no minus key. */
export const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
