import notifee, { EventType } from '@notifee/react-native';
import validateChannel from '@notifee/react-native/dist/validators/validateAndroidChannel';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import { NativeModules } from 'react-native';
import { nativeNotifications, registerNotificationTasks } from './nativeNotifications';

jest.mock('react-native', () => ({
  Platform: { OS: 'android', Version: 34 },
  NativeModules: {
    ConnectionCheck: { setChecksEnabled: jest.fn(), requestBatteryExemption: jest.fn() },
  },
}));
jest.mock('./nativeStorage', () => ({ nativeStorage: { getItem: () => null } }));
jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  default: {
    createChannels: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: async () => null,
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    openBatteryOptimizationSettings: jest.fn(),
    registerForegroundService: jest.fn(),
    stopForegroundService: jest.fn(),
  },
}));

const target = { screen: 'station', stationId: 's1' };

/** The last displayed notification, after Notifee's own validation. */
const getDisplayed = () => validateNotification(notifee.displayNotification.mock.lastCall[0]);

function displayNotification(overrides) {
  const texts = { title: 'Stone Creek', body: 'Trip', createdAt: '2026-06-01T04:00:00Z' };
  const defaults = { id: 'n1', groupId: null, level: 'critical', category: 'alarm', target };
  return nativeNotifications.displayNotification({ ...texts, ...defaults, ...overrides });
}

it('creates channels that Notifee accepts', async () => {
  const names = { critical: 'A', warning: 'B', updates: 'C', connection: 'D' };
  await nativeNotifications.configureChannels(names);
  const channels = notifee.createChannels.mock.lastCall[0].map(validateChannel);
  expect(channels.map(channel => channel.id)).toEqual(Object.keys(names));
});

it.each([
  [{}, 'critical'],
  [{ level: 'warning', body: '' }, 'warning'],
  [{ level: 'info', category: 'chat', target: null }, 'updates'],
])('displays %j in the channel %s', async (overrides, channelId) => {
  await displayNotification(overrides);
  expect(getDisplayed().android).toMatchObject({ channelId, pressAction: { id: 'default' } });
});

it('keeps markup in a name as text', async () => {
  await displayNotification({ title: '<b>R&D' });
  expect(getDisplayed().title).toBe('&lt;b>R&amp;D');
});

it('holds a background tap until the app subscribes', async () => {
  registerNotificationTasks(jest.fn());
  await displayNotification();
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
  await handleEvent({ type: EventType.PRESS, detail: { notification: getDisplayed() } });
  const listener = jest.fn();
  nativeNotifications.subscribeToTaps(listener)();
  nativeNotifications.subscribeToTaps(listener)();
  expect(listener.mock.calls).toEqual([[target]]);
});

it('retains the services while the foreground service runs', async () => {
  const releaseServices = jest.fn();
  registerNotificationTasks(() => releaseServices);
  await nativeNotifications.startBackgroundConnection({ title: 'A', body: 'B' });
  expect(getDisplayed().android.asForegroundService).toBe(true);
  const task = notifee.registerForegroundService.mock.lastCall[0]();
  await Promise.resolve();
  expect(releaseServices).not.toHaveBeenCalled();
  await nativeNotifications.stopBackgroundConnection();
  await task;
  expect(releaseServices).toHaveBeenCalledTimes(1);
});

it('enables the connection checks even when Android refuses the foreground service', async () => {
  notifee.displayNotification.mockRejectedValueOnce(new Error('Not allowed'));
  await expect(
    nativeNotifications.startBackgroundConnection({ title: 'A', body: 'B' }),
  ).rejects.toThrow();
  expect(NativeModules.ConnectionCheck.setChecksEnabled).toHaveBeenLastCalledWith(true);
});

it('disables the connection checks with the background connection', async () => {
  await nativeNotifications.stopBackgroundConnection();
  expect(NativeModules.ConnectionCheck.setChecksEnabled).toHaveBeenLastCalledWith(false);
});

it('opens the battery settings on a phone without the exemption prompt', async () => {
  NativeModules.ConnectionCheck.requestBatteryExemption.mockRejectedValueOnce(new Error());
  await nativeNotifications.openBatterySettings();
  expect(notifee.openBatteryOptimizationSettings).toHaveBeenCalledTimes(1);
});
