import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { nativePlatform } from './src/platform/native/nativePlatform';

AppRegistry.registerComponent(
  appName,
  () => () => createElement(App, { platform: nativePlatform }),
);
