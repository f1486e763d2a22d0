import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { retainAppServices } from './src/appServices';
import { registerNotificationTasks } from './src/platform/native/nativeNotifications';
import { nativePlatform } from './src/platform/native/nativePlatform';

registerNotificationTasks(() => retainAppServices(nativePlatform));

AppRegistry.registerComponent(
  appName,
  () => () => createElement(App, { platform: nativePlatform }),
);
