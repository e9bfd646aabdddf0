import { createElement, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

/**
 * Stands in for react-native-webview's native view. Injected scripts run against `pageWindow`, to which
 * connectEditor adds the page's side of Expo's bridge.
 */
export function WebView({ ref, ...props }) {
  const [pageWindow] = useState(() => ({ dispatchEvent() {}, requestFocus: jest.fn() }));
  useImperativeHandle(ref, () => ({
    requestFocus: pageWindow.requestFocus,
    injectJavaScript: (script) => new Function('window', script)(pageWindow),
  }));
  return createElement(View, { ...props, pageWindow, testID: 'web-view' });
}
