import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../components/Skeleton';
import { radii, sizes } from '../../theme/tokens';

const SHORTCUT_COUNT = 5;

export function DashboardSkeleton() {
  return (
    <>
      <Skeleton height={176} radius={radii.sheet} />
      <View style={styles.shortcuts}>
        {Array.from({ length: SHORTCUT_COUNT }, (_, index) => (
          <Skeleton
            key={index}
            height={sizes.touchTarget}
            width={sizes.touchTarget}
            radius={radii.full}
          />
        ))}
      </View>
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
  shortcuts: { flexDirection: 'row', justifyContent: 'space-around', height: 98, paddingTop: 4 },
  tile: { flex: 1 },
});
