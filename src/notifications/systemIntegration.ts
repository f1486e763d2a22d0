import { focusManager } from '@tanstack/react-query';
import { i18n } from '../i18n/i18n';
import type { NotificationService } from '../platform/notifications';
import { refreshNotificationStatus, useNotificationStatusStore } from '../store/notificationStatus';

/**
 * Keeps the status, the channel names and the background connection current. The returned function
 * stops that and leaves the background connection as it is.
 */
export function startSystemIntegration(service: NotificationService): () => void {
  let isStopped = false;

  const configureChannels = () =>
    service.configureChannels(i18n.t('notifications.channels', { returnObjects: true }));

  async function configureSystem(): Promise<void> {
    await configureChannels();
    if (isStopped) return;
    if (useNotificationStatusStore.getState().status?.permission === 'granted') {
      const text = i18n.t('notifications.backgroundConnection', { returnObjects: true });
      // A start that the system refuses is repeated when the app returns to the foreground.
      await service.startBackgroundConnection(text).catch(() => undefined);
    } else {
      await service.stopBackgroundConnection();
    }
  }

  const refreshStatus = () => void refreshNotificationStatus(service);
  const unsubscribeStatus = useNotificationStatusStore.subscribe(() => void configureSystem());
  // The user may have changed the system settings meanwhile.
  const unsubscribeFocus = focusManager.subscribe(isFocused => isFocused && refreshStatus());
  i18n.on('languageChanged', refreshStatus);
  void configureChannels();
  refreshStatus();

  return () => {
    isStopped = true;
    unsubscribeStatus();
    unsubscribeFocus();
    i18n.off('languageChanged', refreshStatus);
  };
}
