import { useImperativeHandle, useMemo, useRef } from 'react';
import { WebView } from 'react-native-webview';
import type { WebViewProps } from '../webView';

// The library opens an origin outside this list in the system browser, so navigation is instead
// refused in onShouldStartLoadWithRequest.
const ALL_ORIGINS = ['*'];

export function NativeWebView({ html, accessibilityLabel, onMessage, ref, style }: WebViewProps) {
  const webViewRef = useRef<WebView>(null);
  const source = useMemo(() => ({ html }), [html]);

  useImperativeHandle(ref, () => ({
    // The library's postMessage dispatches on `document` on Android and on `window` on iOS.
    postMessage: data =>
      webViewRef.current?.injectJavaScript(
        `window.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data })})); true;`,
      ),
  }));

  return (
    <WebView
      ref={webViewRef}
      source={source}
      accessibilityLabel={accessibilityLabel}
      containerStyle={style}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={request => request.url === 'about:blank'}
      onMessage={event => onMessage(event.nativeEvent.data)}
      nestedScrollEnabled
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
    />
  );
}
