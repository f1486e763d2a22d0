import { AppRegistry } from 'react-native';
import { name as appName } from '../../../app.json';
import { App } from '../../App';
import { retainAppServices, verifyBackgroundConnection } from '../../appServices';
import { registerConnectionCheck } from './connectionCheck';
import { registerNotificationTasks } from './nativeNotifications';
import { nativeServices } from './nativeServices';

/** Registers the root component, and the tasks that Android runs without any screen. */
export function registerApp(defaultServerUrl: string): void {
  const platform = { ...nativeServices, defaultServerUrl };
  registerNotificationTasks(() => retainAppServices(platform));
  registerConnectionCheck(() => verifyBackgroundConnection(platform));
  AppRegistry.registerComponent(appName, () => () => <App platform={platform} />);
}
