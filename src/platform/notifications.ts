import type { Schemas } from '../api/types';

export type AppNotification = Schemas['Notification'];
export type NotificationTarget = NonNullable<AppNotification['target']>;

/** Android lists these in the system settings, where the user picks each one's sound. */
export type NotificationChannel = 'critical' | 'warning' | 'updates' | 'connection';

export interface NotificationStatus {
  permission: 'granted' | 'denied' | 'undetermined';
  /** The user has turned the `critical` channel off in the system settings. */
  isCriticalChannelBlocked: boolean;
  /** `restricted` means that battery optimization can suspend the connection. */
  backgroundConnection: 'available' | 'restricted' | 'unsupported';
}

export interface NotificationService {
  getStatus(): Promise<NotificationStatus>;
  /** Shows the system prompt, if the system still allows one. */
  requestPermission(): Promise<void>;
  openNotificationSettings(): Promise<void>;
  /** Asks the user to exempt the app from battery optimization. */
  openBatterySettings(): Promise<void>;
  /** Creates the channels, or renames them. */
  configureChannels(names: Record<NotificationChannel, string>): Promise<void>;
  displayNotification(notification: AppNotification): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Also reports the tap that started the app. Returns an unsubscribe function. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
  /**
   * Keeps the app connected in the background where the system allows it, also after a reboot.
   * Rejects when a `restricted` app calls it from the background.
   */
  startBackgroundConnection(text: { title: string; body: string }): Promise<void>;
  stopBackgroundConnection(): Promise<void>;
}
