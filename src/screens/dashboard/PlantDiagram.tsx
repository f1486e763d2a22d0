import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Station } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { formatQuantity, formatSpokenQuantity } from '../../format/quantities';
import { spacing } from '../../theme/tokens';
import { PlantSchematic } from './PlantSchematic';
import { getGridPowerKw, getTotalFlowM3s } from './plantStatus';

// Less than this rounds to zero on screen.
const MIN_SPILL_M3S = 0.005;

export const PlantDiagram = memo(function PlantDiagram({
  station,
  isLive,
}: {
  station: Station;
  isLive: boolean;
}) {
  const { t } = useTranslation();
  const { levelM, levelMin, levelMax, spillM3s, storage } = station;
  const gridKw = getGridPowerKw(station);
  const flowM3s = getTotalFlowM3s(station);
  const valueColor = isLive ? 'primary' : 'tertiary';
  const gridText =
    gridKw !== null && gridKw < 0
      ? t('dashboard.diagram.gridImport', { power: formatQuantity('power', -gridKw) })
      : t('dashboard.diagram.grid', { power: formatQuantity('power', gridKw) });
  const label = t('dashboard.diagram.spoken', {
    level: formatSpokenQuantity('level', levelM),
    minimum: formatSpokenQuantity('level', levelMin),
    maximum: formatSpokenQuantity('level', levelMax),
    flow: formatSpokenQuantity('flow', flowM3s),
    power: formatSpokenQuantity('power', gridKw),
  });
  return (
    <Card>
      <View accessible role="img" aria-label={label} style={styles.diagram}>
        <View style={styles.row}>
          <Text variant="caption" color="secondary">
            {t('dashboard.diagram.maximum', { level: formatQuantity('level', levelMax) })}
          </Text>
          <Text variant="captionStrong" color={valueColor}>
            {gridText}
          </Text>
        </View>
        <PlantSchematic station={station} isLive={isLive} />
        <View style={styles.row}>
          <Text variant="caption" color="secondary">
            {t('dashboard.diagram.minimum', { level: formatQuantity('level', levelMin) })}
          </Text>
          <Text variant="captionStrong" color={valueColor} style={styles.flow}>
            {formatQuantity('flow', flowM3s)}
          </Text>
          <Text variant="captionStrong" color={valueColor} align="right" style={styles.charge}>
            {storage && formatQuantity('percent', storage.socPct)}
          </Text>
        </View>
      </View>
      {spillM3s !== null && spillM3s >= MIN_SPILL_M3S && (
        <Badge
          icon="water"
          tone={isLive ? 'warning' : 'neutral'}
          label={t('dashboard.diagram.spill', { flow: formatQuantity('flow', spillM3s) })}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  diagram: { gap: 6 },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  // Centred between its neighbours, the flow sits under the units.
  flow: { flex: 1, textAlign: 'center' },
  charge: { width: 52 },
});
