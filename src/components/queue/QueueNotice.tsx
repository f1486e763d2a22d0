import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { removeItem, useQueueItems } from '../../offline/offlineQueue';
import { isUnsent } from '../../offline/queueItems';
import { useConnectionStore } from '../../store/connection';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { useDebouncedValue } from '../useDebouncedValue';
import { getQueueSummary } from './getQueueSummary';
import { QueueItemCard } from './QueueItemCard';

/** Keeps the notice from shifting the layout on every tap while the signal is good. */
export const SENDING_NOTICE_DELAY_MS = 2000;

interface QueueNoticeProps {
  /** Limits the notice to the updates of one order. */
  orderId?: string;
  /** For a screen on which a line that comes and goes would move the controls under a finger. */
  hideWhileSending?: boolean;
  /** Replaces the summary's text. */
  message?: string;
}

/** One line on the state of the queue, with a sheet of its items. Renders nothing when it is empty. */
export const QueueNotice = memo(function QueueNotice({
  orderId,
  hideWhileSending,
  message,
}: QueueNoticeProps) {
  const { t } = useTranslation();
  const items = useQueueItems().filter(
    item => !orderId || (item.kind === 'orderUpdate' && item.orderId === orderId),
  );
  const isOffline = useConnectionStore(state => state.status === 'disconnected');
  const isDelayed = useDebouncedValue(items.length > 0, SENDING_NOTICE_DELAY_MS);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const flaggedItems = items.filter(item => !isUnsent(item));
  const summary = getQueueSummary(items, isOffline);

  function dismissFlaggedItems() {
    flaggedItems.forEach(item => removeItem(item.body.id));
    setIsSheetOpen(false);
  }

  return (
    <>
      {summary && (summary.kind !== 'sending' || (isDelayed && !hideWhileSending)) && (
        <Notice
          tone={summary.kind === 'refused' ? 'critical' : 'warning'}
          icon={summary.kind === 'flagged' ? 'flag' : 'cloud-arrow-up'}
          message={message ?? t(`queue.summary.${summary.kind}`, { count: summary.count })}
          action={{ label: t('queue.view'), onPress: () => setIsSheetOpen(true) }}
        />
      )}
      <Sheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('queue.title')}
        footer={
          flaggedItems.length > 0 && (
            <Button label={t('queue.dismissFlagged')} onPress={dismissFlaggedItems} />
          )
        }
      >
        {items.length === 0 && <Text color="secondary">{t('queue.empty')}</Text>}
        {items.map(item => (
          <QueueItemCard key={item.body.id} item={item} />
        ))}
      </Sheet>
    </>
  );
});
