import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../theme/tokens';
import { Skeleton } from './Skeleton';

interface ListRowSkeletonProps {
  subtitleLineCount?: number;
  hasSwitch?: boolean;
}

/** The placeholder of a `ListRow`, a `SwitchRow` or a `Banner`'s content. */
export function ListRowSkeleton({ subtitleLineCount = 1, hasSwitch }: ListRowSkeletonProps) {
  return (
    <View style={styles.row}>
      <Skeleton width={36} height={36} radius={radii.icon} />
      <View style={styles.text}>
        <Skeleton width="55%" height={14} />
        {Array.from({ length: subtitleLineCount }, (_, index) => (
          <Skeleton key={index} width={index === 0 ? '90%' : '70%'} height={10} />
        ))}
      </View>
      {hasSwitch && <Skeleton width={48} height={28} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  text: { flex: 1, gap: spacing.sm, paddingVertical: spacing.xs },
});
