import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ChartSkeleton } from '../../components/charts/ChartSkeleton';
import { ListRowSkeleton } from '../../components/ListRowSkeleton';
import { Skeleton } from '../../components/Skeleton';
import { radii, sizes, spacing } from '../../theme/tokens';

const BULLET_WIDTHS = ['85%', '70%', '80%', '55%'] as const;

/** The alarm, one cause and the first chart. */
export function DiagnosisSkeleton() {
  return (
    <>
      <Card style={styles.alarm}>
        <ListRowSkeleton />
      </Card>
      <Skeleton width={120} height={10} />
      <Card style={styles.cause}>
        <View style={styles.heading}>
          <Skeleton width="55%" height={14} />
          <Skeleton width={56} height={24} />
        </View>
        {BULLET_WIDTHS.map(width => (
          <View key={width} style={styles.bullet}>
            <Skeleton width={12} height={12} />
            <Skeleton width={width} height={12} />
          </View>
        ))}
      </Card>
      <Skeleton width={96} height={10} />
      <Card>
        <Skeleton height={sizes.touchTarget} radius={radii.full} />
        <View style={styles.heading}>
          <Skeleton width="40%" height={14} />
          <Skeleton width={72} height={20} />
        </View>
        <ChartSkeleton height={144} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  alarm: { paddingVertical: spacing.md },
  cause: { gap: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  bullet: { flexDirection: 'row', gap: spacing.md },
});
