import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BoardCounts } from '../../api/dispatch';
import { Readout } from '../../components/Readout';
import { SectionLabel } from '../../components/SectionLabel';
import { SummaryCard } from '../../components/SummaryCard';
import { Text } from '../../components/Text';
import { radii, spacing, themes } from '../../theme/tokens';
import { joinLabels } from '../requests/requestDisplay';
import { listSummarySegments } from './boardDisplay';

// The card is dark in both themes.
const { critical, warning, success } = themes.dark.colors;
const SEGMENT_COLORS = { overdue: critical, requests: warning, onTime: success };

export function BoardSummary({ counts }: { counts: BoardCounts }) {
  const { t } = useTranslation();
  const segments = listSummarySegments(counts);
  const openCount = counts.requests + counts.orders;
  const isCritical = counts.critical > 0;
  const color = isCritical ? 'onSummaryCritical' : 'onSummarySecondary';
  return (
    <SummaryCard accessible variant={isCritical ? 'critical' : 'brand'}>
      <SectionLabel color={color}>{t('board.summary.label')}</SectionLabel>
      <Readout
        size="large"
        value={String(openCount)}
        unit={joinLabels(
          t('board.summary.unit', { count: openCount }),
          isCritical && t('board.summary.critical', { count: counts.critical }),
        )}
        color="onSummary"
        unitColor={color}
      />
      <View aria-hidden style={styles.bar}>
        {segments.map(({ name, count }) => (
          <View
            key={name}
            style={[styles.segment, { flex: count, backgroundColor: SEGMENT_COLORS[name] }]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {segments.map(({ name, count }) => (
          <View key={name} style={styles.legendItem}>
            <View style={[styles.dot, { backgroundColor: SEGMENT_COLORS[name] }]} />
            <Text variant="caption" color={color}>
              {t(`board.summary.${name}`, { count })}
            </Text>
          </View>
        ))}
      </View>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3, marginBottom: spacing.xs },
  segment: { height: 10, minWidth: 10, borderRadius: radii.full },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  dot: { width: 7, height: 7, borderRadius: radii.full },
});
