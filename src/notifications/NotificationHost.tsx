import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Role } from '../api/types';
import { ConfirmationSheet } from '../components/ConfirmationSheet';
import { Notice } from '../components/Notice';
import { usePlatform } from '../platform/PlatformContext';
import { refreshNotificationStatus, useNotificationStatusStore } from '../store/notificationStatus';
import { useNotificationTaps } from './useNotificationTaps';

const PROMPT_ANSWERED_KEY = 'notificationPromptAnswered';

/** Opens tapped notifications, and explains once per installation why the app asks for permission. */
export function NotificationHost({ role }: { role: Role }) {
  const { t } = useTranslation();
  const { notifications, storage } = usePlatform();
  const permission = useNotificationStatusStore(state => state.status?.permission);
  const [isAnswered, setIsAnswered] = useState(() => storage.getItem(PROMPT_ANSWERED_KEY) !== null);
  useNotificationTaps();

  function closePrompt(): void {
    storage.setItem(PROMPT_ANSWERED_KEY, 'true');
    setIsAnswered(true);
  }

  async function requestPermission(): Promise<void> {
    closePrompt();
    await notifications.requestPermission();
    await refreshNotificationStatus(notifications);
  }

  return (
    <ConfirmationSheet
      visible={permission === 'undetermined' && !isAnswered}
      title={t('notifications.prompt.title')}
      message={t(`notifications.prompt.${role}`)}
      confirmLabel={t('notifications.reachability.undetermined.action')}
      cancelLabel={t('notifications.prompt.later')}
      onConfirm={requestPermission}
      onClose={closePrompt}
    >
      <Notice tone="info" icon="moon" message={t('notifications.prompt.control')} />
    </ConfirmationSheet>
  );
}
