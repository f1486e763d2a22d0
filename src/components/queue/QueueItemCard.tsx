import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  removeItem,
  retryItem,
  retryWithoutRefusedPhoto,
  useQueueActivity,
  useQueueItems,
} from '../../offline/offlineQueue';
import {
  describeRefusal,
  getItemState,
  listPhotoKeys,
  type QueueItem,
  type QueueItemState,
} from '../../offline/queueItems';
import { spacing, type Tone } from '../../theme/tokens';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { PhotoGrid } from '../photos/PhotoGrid';
import { Text } from '../Text';
import { describeQueuedWork, getQueuedNote } from './describeQueuedWork';

const STATE_BADGES: Record<QueueItemState, { tone: Tone; icon: IconName }> = {
  waiting: { tone: 'warning', icon: 'clock' },
  sending: { tone: 'info', icon: 'cloud-arrow-up' },
  blocked: { tone: 'neutral', icon: 'pause' },
  refused: { tone: 'critical', icon: 'circle-exclamation' },
  flagged: { tone: 'warning', icon: 'flag' },
};

/** A queued item with its content and state, and Retry and Discard once it was refused. */
export function QueueItemCard({ item }: { item: QueueItem }) {
  const { t } = useTranslation();
  const sendingIds = useQueueActivity(activity => activity.sendingIds);
  const state = getItemState(item, useQueueItems(), sendingIds);
  const note = getQueuedNote(item);
  return (
    <Card style={styles.card}>
      <ListRow
        title={describeQueuedWork(item)}
        subtitle={item.stationName}
        trailing={<Badge label={t(`queue.states.${state}`)} {...STATE_BADGES[state]} />}
      />
      {note ? (
        <Text selectable color="secondary">
          {note}
        </Text>
      ) : null}
      <PhotoGrid photoKeys={listPhotoKeys(item)} />
      {item.flag && (
        <Text variant="caption" color="secondary">
          {t(`queue.flags.${item.flag}`)}
        </Text>
      )}
      {item.refusal && (
        <>
          <Notice tone="critical" message={describeRefusal(item.refusal.reason)} />
          <RefusalActions item={item} />
        </>
      )}
    </Card>
  );
}

function RefusalActions({ item }: { item: QueueItem }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id } = item.body;
  const renderButton = (label: string, onPress: () => void, variant: 'outline' | 'destructive') => (
    <Button size="small" variant={variant} label={label} onPress={onPress} style={styles.action} />
  );
  if (isConfirming) {
    return (
      <>
        <Text>{t('queue.discardQuestion')}</Text>
        <View style={styles.actions}>
          {renderButton(t('queue.discardConfirm'), () => removeItem(id), 'destructive')}
          {renderButton(t('queue.keep'), () => setIsConfirming(false), 'outline')}
        </View>
      </>
    );
  }
  const canOmitPhoto = item.kind === 'repairRequest' && item.refusal?.photoKey !== undefined;
  return (
    <View style={styles.actions}>
      {renderButton(t('common.retry'), () => retryItem(id), 'outline')}
      {renderButton(t('queue.discard'), () => setIsConfirming(true), 'destructive')}
      {canOmitPhoto &&
        renderButton(t('queue.omitPhoto'), () => retryWithoutRefusedPhoto(id), 'outline')}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
