import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { WebView } from 'react-native-webview';
import type { WebViewProps } from '../webView';

// The library opens an origin outside this list in the system browser, so navigation is instead
// refused in onShouldStartLoadWithRequest.
const ALL_ORIGINS = ['*'];

export function NativeWebView({ html, accessibilityLabel, onMessage, ref, style }: WebViewProps) {
  const webViewRef = useRef<WebView>(null);
  const source = useMemo(() => ({ html }), [html]);
  // The system may end the page's process in the background, which leaves the view blank for good.
  const [instanceKey, setInstanceKey] = useState(0);
  const replaceWebView = () => setInstanceKey(key => key + 1);

  useImperativeHandle(ref, () => ({
    // The library's postMessage dispatches on `document` on Android and on `window` on iOS.
    postMessage: data =>
      webViewRef.current?.injectJavaScript(
        `window.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data })})); true;`,
      ),
  }));

  return (
    <WebView
      key={instanceKey}
      ref={webViewRef}
      source={source}
      accessibilityLabel={accessibilityLabel}
      containerStyle={style}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={request => request.url === 'about:blank'}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={replaceWebView}
      onRenderProcessGone={replaceWebView}
      nestedScrollEnabled
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
    />
  );
}
