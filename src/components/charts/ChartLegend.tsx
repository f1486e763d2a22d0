import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { Text } from '../Text';
import type { Series } from './series';

export function ChartLegend({ series }: { series: readonly Series[] }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.legend}>
      {series.map(({ label, color, dashed }) => (
        <View key={label} style={styles.entry}>
          <Svg width={16} height={4}>
            <Line
              x1={0}
              x2={16}
              y1={2}
              y2={2}
              stroke={colors[color]}
              strokeWidth={3}
              strokeDasharray={dashed ? '4 2' : undefined}
            />
          </Svg>
          <Text variant="caption" color="secondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
    marginTop: spacing.sm,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
