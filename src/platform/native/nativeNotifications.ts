import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type AndroidChannel,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type {
  AppNotification,
  NotificationChannel,
  NotificationService,
  NotificationStatus,
  NotificationTarget,
} from '../notifications';
import { requestBatteryExemption, setConnectionChecksEnabled } from './connectionCheck';
import { nativeStorage } from './nativeStorage';

const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';
const isAndroid = Platform.OS === 'android';

const CHANNELS: Record<NotificationChannel, Omit<AndroidChannel, 'id' | 'name'>> = {
  critical: {
    importance: AndroidImportance.HIGH,
    sound: 'default',
    vibrationPattern: [300, 900, 300, 900, 300, 900],
  },
  warning: { importance: AndroidImportance.HIGH, sound: 'default' },
  updates: { importance: AndroidImportance.DEFAULT, sound: 'default' },
  connection: { importance: AndroidImportance.LOW, vibration: false, badge: false },
};

// Without a press action, a tap does not open the app.
const ANDROID_DEFAULTS = { smallIcon: 'ic_notification', pressAction: { id: 'default' } };

let tapListener: ((target: NotificationTarget) => void) | undefined;
/** A tap that arrived before the app subscribed. */
let pendingTarget: NotificationTarget | undefined;
let finishServiceTask: (() => void) | undefined;

function handleTap(notification: Notification | undefined): void {
  const serializedTarget = notification?.data?.target;
  if (typeof serializedTarget !== 'string') return;
  const target: NotificationTarget = JSON.parse(serializedTarget);
  if (tapListener) tapListener(target);
  else pendingTarget = target;
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) handleTap(detail.notification);
}

/** `retainServices` keeps the realtime connection open until its result is called. */
export function registerNotificationTasks(retainServices: () => () => void): void {
  notifee.onForegroundEvent(event => void handleEvent(event));
  notifee.onBackgroundEvent(handleEvent);
  // The service lasts as long as this task. It holds no wake lock: a message wakes the phone.
  notifee.registerForegroundService(async () => {
    const releaseServices = retainServices();
    await new Promise<void>(resolve => (finishServiceTask = resolve));
    releaseServices();
  });
  // iOS reports the tap that started the app as an event.
  if (isAndroid) {
    void notifee.getInitialNotification().then(initial => handleTap(initial?.notification));
  }
}

async function getPermission(): Promise<NotificationStatus['permission']> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus !== AuthorizationStatus.DENIED) return 'granted';
  // Android 13 and later report DENIED before the first request too.
  const canPrompt =
    Platform.OS === 'android' &&
    Platform.Version >= 33 &&
    nativeStorage.getItem(PERMISSION_REQUESTED_KEY) === null;
  return canPrompt ? 'undetermined' : 'denied';
}

async function getBackgroundConnection(): Promise<NotificationStatus['backgroundConnection']> {
  if (!isAndroid) return 'unsupported';
  return (await notifee.isBatteryOptimizationEnabled()) ? 'restricted' : 'available';
}

/** Android renders a notification's text as HTML. */
function escapeText(text: string): string {
  if (!isAndroid) return text;
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>');
}

function toNotifeeNotification(notification: AppNotification): Notification {
  const { id, groupId, level, category, title, body, target, createdAt } = notification;
  const isCritical = level === 'critical';
  const channelId = isCritical ? 'critical' : category === 'alarm' ? 'warning' : 'updates';
  return {
    id: groupId ?? id,
    title: escapeText(title),
    body: escapeText(body),
    data: target ? { target: JSON.stringify(target) } : {},
    android: {
      ...ANDROID_DEFAULTS,
      ...(isCritical && { category: AndroidCategory.ALARM }),
      // Notifee rejects a style with an empty text.
      ...(body !== '' && { style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) } }),
      channelId,
      // Before Android 8 there are no channels, and these two apply.
      importance: CHANNELS[channelId].importance,
      sound: 'default',
      onlyAlertOnce: channelId === 'warning',
      timestamp: Date.parse(createdAt),
      showTimestamp: true,
    },
    ios: { sound: 'default', threadId: category },
  };
}

export const nativeNotifications: NotificationService = {
  getStatus: async () => ({
    permission: await getPermission(),
    isCriticalChannelBlocked: await notifee.isChannelBlocked('critical'),
    backgroundConnection: await getBackgroundConnection(),
  }),
  async requestPermission() {
    await notifee.requestPermission();
    nativeStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
  },
  // Notifee's own function does nothing on iOS.
  openNotificationSettings: () =>
    isAndroid ? notifee.openNotificationSettings() : Linking.openSettings(),
  openBatterySettings: () =>
    requestBatteryExemption().catch(() => notifee.openBatteryOptimizationSettings()),
  configureChannels: names =>
    notifee.createChannels(
      (Object.keys(CHANNELS) as NotificationChannel[]).map(id => ({
        id,
        name: names[id],
        ...CHANNELS[id],
      })),
    ),
  async displayNotification(notification) {
    await notifee.displayNotification(toNotifeeNotification(notification));
  },
  cancelAllNotifications: () => notifee.cancelAllNotifications(),
  subscribeToTaps(listener) {
    tapListener = listener;
    if (pendingTarget) listener(pendingTarget);
    pendingTarget = undefined;
    return () => void (tapListener = undefined);
  },
  async startBackgroundConnection({ title, body }) {
    if (!isAndroid) return;
    setConnectionChecksEnabled(true);
    await notifee.displayNotification({
      id: 'connection',
      title,
      body,
      android: {
        ...ANDROID_DEFAULTS,
        channelId: 'connection',
        ongoing: true,
        autoCancel: false,
        onlyAlertOnce: true,
        asForegroundService: true,
        foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MANIFEST],
      },
    });
  },
  async stopBackgroundConnection() {
    if (!isAndroid) return;
    setConnectionChecksEnabled(false);
    finishServiceTask?.();
    finishServiceTask = undefined;
    await notifee.stopForegroundService();
  },
};
