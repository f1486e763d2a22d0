import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { runInNewContext } from 'node:vm';
import { WebView } from 'react-native-webview';
import { NativeWebView } from './NativeWebView';

jest.mock('react-native-webview', () => ({
  WebView: class extends jest.requireActual('react').Component {
    injectJavaScript = jest.fn();
    render = () => null;
  },
}));

const getWebView = () => screen.UNSAFE_getByType(WebView);

function renderWebView(props) {
  render(<NativeWebView html="<p></p>" accessibilityLabel="Map" {...props} />);
  return getWebView();
}

test('delivers a message to the page as data, never as code', () => {
  const ref = createRef();
  const { injectJavaScript } = renderWebView({ ref }).instance;
  const data = `'); throw new Error("\n</script>`;
  ref.current.postMessage(data);

  const dispatchEvent = jest.fn();
  runInNewContext(injectJavaScript.mock.lastCall[0], { window: { dispatchEvent }, MessageEvent });
  expect(dispatchEvent.mock.lastCall[0].data).toBe(data);
});

test("passes on the page's messages", () => {
  const onMessage = jest.fn();
  renderWebView({ onMessage }).props.onMessage({ nativeEvent: { data: 'ready' } });
  expect(onMessage).toHaveBeenCalledWith('ready');
});

test.each([
  ['about:blank', true],
  ['https://example.com', false],
])('navigation to %s is allowed: %s', (url, expected) => {
  expect(renderWebView().props.onShouldStartLoadWithRequest({ url })).toBe(expected);
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'replaces the web view on %s',
  eventName => {
    const { instance, props } = renderWebView();
    act(() => props[eventName]());
    expect(getWebView().instance).not.toBe(instance);
  },
);
