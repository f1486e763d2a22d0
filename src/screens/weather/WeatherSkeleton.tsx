import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ChartSkeleton } from '../../components/charts/ChartSkeleton';
import { Skeleton } from '../../components/Skeleton';
import { radii, spacing } from '../../theme/tokens';

const DAY_COUNT = 7;

export function WeatherSkeleton() {
  return (
    <>
      <Card style={[styles.row, styles.summary]}>
        <View style={styles.text}>
          <Skeleton width={112} height={32} radius={radii.icon} />
          <Skeleton width="75%" height={12} />
        </View>
        <Skeleton width={44} height={44} radius={radii.full} />
      </Card>
      <LevelForecastSkeleton />
      <Card>
        <Skeleton width={88} height={10} />
        {Array.from({ length: DAY_COUNT }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={40} height={12} />
            <Skeleton width={20} height={20} />
            <Skeleton height={6} style={styles.bar} />
            <Skeleton width={96} height={12} />
          </View>
        ))}
      </Card>
    </>
  );
}

export function LevelForecastSkeleton() {
  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.text}>
          <Skeleton width={104} height={10} />
          <Skeleton width={88} height={20} />
        </View>
        <Skeleton width={88} height={24} />
      </View>
      <ChartSkeleton height={200} />
      <Skeleton width="80%" height={10} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: 100, padding: spacing.xl, borderRadius: radii.sheet },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.sm },
  bar: { flex: 1 },
});
