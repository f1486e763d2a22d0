import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/tokens';
import { Skeleton } from '../Skeleton';

const TICK_INDEXES = [0, 1, 2, 3];

/** The placeholder of a chart: its plot and the labels of both axes. */
export function ChartSkeleton({ height }: { height: number }) {
  const labels = TICK_INDEXES.map(index => <Skeleton key={index} width={24} height={8} />);
  return (
    <View style={[styles.chart, { height }]}>
      <View style={styles.valueAxis}>{labels}</View>
      <View style={styles.column}>
        <Skeleton height={height - spacing.xl} radius={radii.icon} />
        <View style={styles.timeAxis}>{labels}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.sm },
  valueAxis: { justifyContent: 'space-between', paddingBottom: spacing.xl },
  column: { flex: 1, justifyContent: 'space-between' },
  timeAxis: { flexDirection: 'row', justifyContent: 'space-around' },
});
