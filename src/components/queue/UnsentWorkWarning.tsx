import { useTranslation } from 'react-i18next';
import { useQueueItems } from '../../offline/offlineQueue';
import { isUnsent } from '../../offline/queueItems';
import { Notice } from '../Notice';

/** For the sign-out confirmation. Renders nothing when everything is sent. */
export function UnsentWorkWarning() {
  const { t } = useTranslation();
  const count = useQueueItems().filter(isUnsent).length;
  return count > 0 ? <Notice message={t('queue.signOutWarning', { count })} /> : null;
}
