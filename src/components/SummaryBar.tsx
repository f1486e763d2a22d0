import { StyleSheet, View } from 'react-native';
import { radii, spacing, themes, type ColorName } from '../theme/tokens';
import { Text } from './Text';

// A summary card is dark in both themes.
const { colors } = themes.dark;

interface SummaryBarProps {
  /** Segments with a `count` of 0 are left out. */
  segments: readonly { count: number; label: string; color: ColorName }[];
  labelColor: ColorName;
}

/** Splits the total of a `SummaryCard` into its parts, with a legend. */
export function SummaryBar({ segments, labelColor }: SummaryBarProps) {
  const visibleSegments = segments.filter(({ count }) => count > 0);
  if (visibleSegments.length === 0) return null;
  return (
    <>
      <View aria-hidden style={styles.bar}>
        {visibleSegments.map(({ count, color }) => (
          <View
            key={color}
            style={[styles.segment, { flex: count, backgroundColor: colors[color] }]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {visibleSegments.map(({ label, color }) => (
          <View key={color} style={styles.legendItem}>
            <View style={[styles.dot, { backgroundColor: colors[color] }]} />
            <Text variant="caption" color={labelColor}>
              {label}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3, marginBottom: spacing.xs },
  segment: { height: 10, minWidth: 10, borderRadius: radii.full },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  dot: { width: 7, height: 7, borderRadius: radii.full },
});
