import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Role } from '../api/types';
import { ConfirmationSheet } from '../components/ConfirmationSheet';
import { Notice } from '../components/Notice';
import type { NotificationStatus } from '../platform/notifications';
import { usePlatform } from '../platform/PlatformContext';
import { refreshNotificationStatus, useNotificationStatusStore } from '../store/notificationStatus';
import { useNotificationTaps } from './useNotificationTaps';

const PROMPT_ANSWERED_KEY = 'notificationPromptAnswered';

function needsBatteryExemption(status: NotificationStatus | null): boolean {
  return status?.permission === 'granted' && status.backgroundConnection === 'restricted';
}

/** Opens tapped notifications, and explains once per installation why the app asks for permission. */
export function NotificationHost({ role }: { role: Role }) {
  const { t } = useTranslation();
  const { notifications, storage } = usePlatform();
  const status = useNotificationStatusStore(state => state.status);
  const needsPermission = status?.permission === 'undetermined';
  const [isAnswered, setIsAnswered] = useState(() => storage.getItem(PROMPT_ANSWERED_KEY) !== null);
  useNotificationTaps();

  function closePrompt(): void {
    storage.setItem(PROMPT_ANSWERED_KEY, 'true');
    setIsAnswered(true);
  }

  async function requestPermission(): Promise<void> {
    closePrompt();
    await notifications.requestPermission();
    if (needsBatteryExemption(await notifications.getStatus())) {
      await notifications.openBatterySettings();
    }
    await refreshNotificationStatus(notifications);
  }

  return (
    <ConfirmationSheet
      visible={(needsPermission || needsBatteryExemption(status)) && !isAnswered}
      title={t('notifications.prompt.title')}
      message={t(`notifications.prompt.${role}`)}
      confirmLabel={t('notifications.reachability.undetermined.action')}
      cancelLabel={t('notifications.prompt.later')}
      onConfirm={requestPermission}
      onClose={closePrompt}
    >
      {status?.backgroundConnection === 'restricted' && (
        <Notice tone="info" icon="battery-half" message={t('notifications.prompt.battery')} />
      )}
      <Notice tone="info" icon="moon" message={t('notifications.prompt.control')} />
    </ConfirmationSheet>
  );
}
