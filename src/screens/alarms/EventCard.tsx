import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StationEvent } from '../../api/events';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconSquare } from '../../components/IconSquare';
import { PressableScale } from '../../components/PressableScale';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { describeEvent } from '../../events/describeEvent';
import { joinLabels } from '../../format/joinLabels';
import { formatDateTime } from '../../format/times';
import { useServerClock } from '../../store/serverClock';
import { radii, spacing } from '../../theme/tokens';
import { AcknowledgeButton, useCanAcknowledge } from './AcknowledgeButton';
import { hasCleared } from './alarmDisplay';

interface EventCardProps {
  event: StationEvent;
  showsStation: boolean;
  onOpen: (eventId: string) => void;
}

export const EventCard = memo(function EventCard({ event, showsStation, onOpen }: EventCardProps) {
  const { t } = useTranslation();
  const { icon, title, message } = describeEvent(event);
  const canAcknowledge = useCanAcknowledge(event);
  const time = useServerClock(now => formatDateTime(event.ts, event, now));
  const level = t(`components.alarmLevels.${event.level}`);
  const subtitle = joinLabels(showsStation && event.stationName, message);
  const clearedLabel = hasCleared(event) && t('alarms.cleared');
  // Acknowledge is a sibling of the card's button, because screen readers skip a nested one.
  return (
    <Card style={styles.card}>
      <PressableScale
        aria-label={[level, title, subtitle, time, clearedLabel].filter(Boolean).join(', ')}
        onPress={() => onOpen(event.id)}
        style={styles.heading}
      >
        <IconSquare icon={icon} tone={event.active ? event.level : 'neutral'} />
        <View style={styles.text}>
          <Text variant="bodyStrong" numberOfLines={3}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="secondary" numberOfLines={3}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <Icon name="chevron-right" size={12} color="tertiary" />
      </PressableScale>
      <View style={styles.footer}>
        <Badge label={level} tone={event.level} />
        <Text variant="caption" color="secondary" style={styles.time}>
          {joinLabels(time, clearedLabel)}
        </Text>
        {canAcknowledge && (
          <AcknowledgeButton
            eventId={event.id}
            variant="outline"
            size="small"
            aria-label={t('alarms.acknowledgeEvent', { title })}
          />
        )}
        {event.ackAt !== null && (
          <View style={styles.acknowledged}>
            <Icon name="check" size={11} color="secondary" />
            <Text variant="caption" color="secondary">
              {t('alarms.acknowledged')}
            </Text>
          </View>
        )}
      </View>
    </Card>
  );
});

export function EventCardSkeleton() {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Skeleton width={36} height={36} radius={radii.icon} />
        <View style={styles.skeletonText}>
          <Skeleton width="60%" height={14} />
          <Skeleton width="85%" height={10} />
        </View>
      </View>
      <View style={styles.footer}>
        <Skeleton width={64} height={24} />
        <View style={styles.time}>
          <Skeleton width={40} height={10} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
  },
  text: { flex: 1, gap: 2 },
  time: { flexGrow: 1 },
  acknowledged: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  skeletonText: { flex: 1, gap: spacing.sm },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
