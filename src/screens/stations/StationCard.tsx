import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Station } from '../../api/types';
import { AlarmLevelBadge } from '../../components/AlarmLevelBadge';
import { Card } from '../../components/Card';
import { FreshnessLabel } from '../../components/FreshnessLabel';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useFreshness } from '../../format/useFreshness';
import { useServerClock } from '../../store/serverClock';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { StationReadings } from './StationReadings';
import { describeStation } from './stationSummary';

interface StationCardProps {
  station: Station;
  onOpen: (stationId: string) => void;
}

/** A recycled card, an outage and an alarm level render at once. */
const URGENT_FIELDS = ['id', 'online', 'worstAlarmLevel'] as const;

/** Live values render in short slices, so that many cards changing together never delay a touch. */
export const StationCard = memo(function StationCard({ station, onOpen }: StationCardProps) {
  const deferredStation = useDeferredValue(station);
  const isUrgent = URGENT_FIELDS.some(field => deferredStation[field] !== station[field]);
  return <CardContent station={isUrgent ? station : deferredStation} onOpen={onOpen} />;
});

const CardContent = memo(function CardContent({ station, onOpen }: StationCardProps) {
  // Subscribes to language changes, which `describeStation` depends on.
  useTranslation();
  const styles = useStyles();
  const freshness = useFreshness(station);
  const label = useServerClock(now => describeStation(station, freshness, now));
  const isLive = freshness === 'live';
  return (
    <Card aria-label={label} onPress={() => onOpen(station.id)}>
      <View style={styles.header}>
        <View style={[styles.avatar, isLive && styles.liveAvatar]}>
          <Icon name="water" color={isLive ? 'water' : 'tertiary'} />
        </View>
        <View style={styles.titles}>
          <View style={styles.nameRow}>
            <Text variant="heading" style={styles.name}>
              {station.name}
            </Text>
            {station.worstAlarmLevel && <AlarmLevelBadge level={station.worstAlarmLevel} />}
          </View>
          <FreshnessLabel source={station} />
        </View>
      </View>
      {station.online && <StationReadings station={station} isLive={isLive} />}
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  avatar: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.track,
    backgroundColor: colors.muted,
  },
  liveAvatar: { borderColor: colors.brand },
  titles: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  name: { flex: 1 },
}));
