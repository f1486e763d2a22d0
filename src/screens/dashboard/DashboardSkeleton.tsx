import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../components/Skeleton';
import { radii, sizes } from '../../theme/tokens';

export function DashboardSkeleton() {
  return (
    <>
      <Skeleton height={152} radius={radii.sheet} />
      <View style={styles.row}>
        <Skeleton height={128} style={styles.tile} />
        <Skeleton height={128} style={styles.tile} />
      </View>
      <Skeleton height={180} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: sizes.cardGap },
  tile: { flex: 1 },
});
