import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EventLevel } from '../../api/events';
import type { Station, Unit } from '../../api/types';
import { Card } from '../../components/Card';
import { ArcGauge } from '../../components/charts/ArcGauge';
import { FreshnessLabel } from '../../components/FreshnessLabel';
import { StatRow, StatTile } from '../../components/StatTile';
import { Text } from '../../components/Text';
import { UnitStateBadge } from '../../components/UnitStateBadge';
import {
  formatNumber,
  formatQuantity,
  formatQuantityParts,
  formatSpokenQuantity,
} from '../../format/quantities';
import { spacing } from '../../theme/tokens';

/** From this rating, the largest type would touch the arc at the maximum font scale. */
const FIVE_DIGIT_KW = 10_000;

interface UnitReadingsProps {
  station: Station;
  unit: Unit;
  isLive: boolean;
  temperatureAlarmLevel: EventLevel | undefined;
}

export function UnitReadings({ station, unit, isLive, temperatureAlarmLevel }: UnitReadingsProps) {
  const { t } = useTranslation();
  const color = isLive ? 'primary' : 'tertiary';
  const fraction = unit.kw === null ? null : unit.kw / unit.ratedKw;
  const percent = formatQuantity('percent', fraction && fraction * 100);
  return (
    <>
      <Card style={styles.card}>
        <View style={styles.status}>
          <UnitStateBadge state={unit.state} isLive={isLive} />
          {isLive && <FreshnessLabel source={{ ...station, lastSeenAt: unit.updatedAt }} />}
        </View>
        <View
          accessible
          aria-label={`${t('unit.output')}, ${formatSpokenQuantity('power', unit.kw)}`}
        >
          <ArcGauge fraction={fraction} color={isLive ? 'brand' : 'tertiary'}>
            <Text variant={unit.ratedKw < FIVE_DIGIT_KW ? 'display' : 'value'} color={color}>
              {formatNumber(unit.kw)}
            </Text>
            <Text variant="caption" color="secondary">
              {fraction === null ? 'kW' : t('unit.ofRated', { percent })}
            </Text>
          </ArcGauge>
        </View>
      </Card>
      <StatRow>
        <StatTile
          label={t('unit.flow')}
          color={color}
          {...formatQuantityParts('flow', unit.flowM3s)}
        />
        <StatTile
          label={t('unit.temperature')}
          color={isLive && temperatureAlarmLevel ? temperatureAlarmLevel : color}
          {...formatQuantityParts('temperature', unit.tempC)}
        />
        <StatTile
          label={t('unit.today')}
          color={color}
          {...formatQuantityParts('energy', unit.todayKwh)}
        />
      </StatRow>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.xl },
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
