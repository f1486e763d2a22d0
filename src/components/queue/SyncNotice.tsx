import { useTranslation } from 'react-i18next';
import { useQueueItems } from '../../offline/offlineQueue';
import { useConnectionStore } from '../../store/connection';
import { CachedNotice, useCachedTime, type CachedNoticeProps } from '../QueryView';
import { getQueueSummary } from './getQueueSummary';
import { QueueNotice } from './QueueNotice';

interface SyncNoticeProps extends CachedNoticeProps {
  hideWhileSending?: boolean;
}

/** `CachedNotice` and `QueueNotice`, merged into one while both report the lost connection. */
export function SyncNotice({ hideWhileSending, ...cache }: SyncNoticeProps) {
  const { t } = useTranslation();
  const isOffline = useConnectionStore(state => state.status === 'disconnected');
  const summary = getQueueSummary(useQueueItems(), isOffline);
  const time = useCachedTime(cache);
  const mergedMessage =
    summary?.kind === 'offline' && time !== null
      ? t('queue.cachedOffline', { count: summary.count, time })
      : undefined;
  return (
    <>
      {mergedMessage === undefined && <CachedNotice {...cache} />}
      <QueueNotice hideWhileSending={hideWhileSending} message={mergedMessage} />
    </>
  );
}
