import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ChartSkeleton } from '../../components/charts/ChartSkeleton';
import { Skeleton } from '../../components/Skeleton';
import { StatRowSkeleton } from '../../components/StatRowSkeleton';
import { spacing } from '../../theme/tokens';

/** The sections below the period's summary: the chart, the statistics and the units. */
export function HistorySkeleton() {
  return (
    <>
      <Card>
        <ChartSkeleton height={220} />
      </Card>
      <StatRowSkeleton />
      <Card style={styles.units}>
        {[0, 1].map(index => (
          <View key={index} style={styles.unit}>
            <View style={styles.row}>
              <Skeleton width={72} height={14} />
              <Skeleton width={64} height={14} />
            </View>
            <Skeleton width="50%" height={10} />
            <Skeleton height={6} />
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  units: { gap: spacing.xl },
  unit: { gap: spacing.sm },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
