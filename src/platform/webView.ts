import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface WebViewHandle {
  /** Dispatches a `message` event with `data` on the page's `window`. */
  postMessage(data: string): void;
}

export interface WebViewProps {
  /** A self-contained document. It cannot navigate elsewhere. */
  html: string;
  accessibilityLabel: string;
  /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage(data: string): void;
  ref?: Ref<WebViewHandle>;
  style?: StyleProp<ViewStyle>;
}
