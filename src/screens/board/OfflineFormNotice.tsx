import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useConnectionStore } from '../../store/connection';

/** A dispatcher's changes are never queued, so the form says so before it is filled in. */
export function OfflineFormNotice() {
  const { t } = useTranslation();
  const isOffline = useConnectionStore(state => state.status === 'disconnected');
  return isOffline ? <Notice icon="wifi" message={t('board.form.offline')} /> : null;
}
