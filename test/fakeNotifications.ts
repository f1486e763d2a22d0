/** Records what the app displays. A test can change `status`, and tap with `tapNotification`. */
export function createFakeNotifications(status = {}) {
  const tapListeners = new Set();
  const service = {
    status: {
      permission: 'granted',
      isCriticalChannelBlocked: false,
      backgroundConnection: 'available',
      ...status,
    },
    displayed: [],
    isBackgroundConnectionRunning: false,
    getStatus: async () => ({ ...service.status }),
    requestPermission: async () => void (service.status.permission = 'granted'),
    openNotificationSettings: jest.fn(async () => undefined),
    openBatterySettings: jest.fn(async () => undefined),
    configureChannels: jest.fn(async () => undefined),
    displayNotification: async notification => void service.displayed.push(notification),
    cancelAllNotifications: async () => void (service.displayed = []),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
    tapNotification: target => tapListeners.forEach(listener => listener(target)),
    startBackgroundConnection: async () => void (service.isBackgroundConnectionRunning = true),
    stopBackgroundConnection: async () => void (service.isBackgroundConnectionRunning = false),
  };
  return service;
}
