import type {
  AppNotification,
  NotificationService,
  NotificationStatus,
  NotificationTarget,
} from '../../src/platform/notifications';

/** A test stores part of a `NotificationStatus` here, as JSON, to play another phone. */
const NOTIFICATION_STATUS_KEY = 'notificationStatus';
const BANNER_DURATION_MS = 8000;

const tapListeners = new Set<(target: NotificationTarget) => void>();

function readStatus(): NotificationStatus {
  return {
    permission: 'granted',
    isCriticalChannelBlocked: false,
    backgroundConnection: 'unsupported',
    ...JSON.parse(localStorage.getItem(NOTIFICATION_STATUS_KEY) ?? '{}'),
  };
}

/** Plays a user who accepts a system prompt or changes a system setting. */
async function changeStatus(changes: Partial<NotificationStatus>): Promise<void> {
  localStorage.setItem(NOTIFICATION_STATUS_KEY, JSON.stringify({ ...readStatus(), ...changes }));
}

function removeBanner(): void {
  document.querySelector('.notification')?.remove();
}

/** Like a phone, the page shows one banner at a time. */
function showBanner({ title, body, level, target }: AppNotification): void {
  removeBanner();
  const banner = Object.assign(document.createElement('div'), {
    className: 'notification',
    role: 'status',
  });
  Object.assign(banner.dataset, { testid: 'notification', level });
  banner.append(
    Object.assign(document.createElement('strong'), { textContent: title }),
    Object.assign(document.createElement('span'), { textContent: body }),
  );
  banner.onclick = () => {
    banner.remove();
    if (target) tapListeners.forEach(listener => listener(target));
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

export const browserNotifications: NotificationService = {
  getStatus: async () => readStatus(),
  requestPermission: () => changeStatus({ permission: 'granted' }),
  openNotificationSettings: () =>
    changeStatus({ permission: 'granted', isCriticalChannelBlocked: false }),
  openBatterySettings: () => changeStatus({ backgroundConnection: 'available' }),
  displayNotification: async notification => showBanner(notification),
  cancelAllNotifications: async () => removeBanner(),
  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
  // A page has no channels and no background service.
  configureChannels: async () => undefined,
  startBackgroundConnection: async () => undefined,
  stopBackgroundConnection: async () => undefined,
};
