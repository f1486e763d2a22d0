import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { History } from '../../api/history';
import { Card } from '../../components/Card';
import { getExtent } from '../../components/charts/scales';
import { ProgressBar } from '../../components/ProgressBar';
import { Readout } from '../../components/Readout';
import { Text } from '../../components/Text';
import { METRICS } from '../../events/metrics';
import { joinLabels } from '../../format/joinLabels';
import { formatQuantity, formatQuantityParts, formatSpokenQuantity } from '../../format/quantities';
import { spacing } from '../../theme/tokens';
import { findExtreme, formatRunningHours, formatUnitName } from './historyDisplay';

/** Memoized, so that the station's live values do not render up to 16 rows again. */
export const UnitSplit = memo(function UnitSplit({ history }: { history: History }) {
  const { t } = useTranslation();
  const { metric, units } = history;
  const { kind, tone } = METRICS[metric];
  const [, maximum] = getExtent(units.map(({ series }) => series.value));

  const describeUnit = ({ series, totals }: History['units'][number]) => {
    if (metric === 'temp') {
      return t('history.unitHighest', { value: formatQuantity(kind, findExtreme(series, 'max')) });
    }
    if (totals.runningHours === 0) return t('history.unitIdle');
    const hours = formatRunningHours(totals.runningHours);
    const efficiency = formatQuantity('percent', totals.efficiencyPct);
    return joinLabels(
      totals.runningHours !== null && t('history.unitHours', { hours }),
      totals.efficiencyPct !== null && t('history.unitEfficiency', { value: efficiency }),
    );
  };

  return (
    <Card style={styles.card}>
      {units.map(unit => {
        const { value } = unit.series;
        const name = formatUnitName(unit);
        const detail = describeUnit(unit);
        return (
          <View
            key={unit.id}
            accessible
            aria-label={`${name}: ${formatSpokenQuantity(kind, value)}. ${detail}`}
            style={styles.unit}
          >
            <View style={styles.row}>
              <View style={styles.text}>
                <Text variant="bodyStrong">{name}</Text>
                <Text variant="caption" color="secondary">
                  {detail}
                </Text>
              </View>
              <Readout isStatic size="small" {...formatQuantityParts(kind, value)} />
            </View>
            {metric !== 'temp' && (
              <ProgressBar color={tone} fraction={(value ?? 0) / (maximum || 1)} />
            )}
          </View>
        );
      })}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  unit: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
