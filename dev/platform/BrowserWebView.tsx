import { useEffect, useImperativeHandle, useMemo, useRef } from 'react';
import { View } from 'react-native';
import type { WebViewProps } from '../../src/platform/webView';

const BRIDGE_SCRIPT = `<script>window.ReactNativeWebView = { postMessage: data => parent.postMessage(data, '*') };</script>`;

export function BrowserWebView({ html, accessibilityLabel, onMessage, ref, style }: WebViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const source = useMemo(() => html.replace('<script', `${BRIDGE_SCRIPT}<script`), [html]);

  useImperativeHandle(ref, () => ({
    postMessage: data => frameRef.current?.contentWindow?.postMessage(data, '*'),
  }));

  useEffect(() => {
    const handleMessage = (event: MessageEvent<string>) => {
      if (event.source === frameRef.current?.contentWindow) onMessage(event.data);
    };
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <View style={[{ flex: 1 }, style]}>
      <iframe
        ref={frameRef}
        title={accessibilityLabel}
        srcDoc={source}
        style={{ flex: 1, border: 0 }}
      />
    </View>
  );
}
