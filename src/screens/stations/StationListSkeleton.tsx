import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Skeleton } from '../../components/Skeleton';
import { StatRowSkeleton } from '../../components/StatRowSkeleton';
import { radii, spacing } from '../../theme/tokens';

export function StationListSkeleton() {
  return [0, 1].map(cardIndex => (
    <Card key={cardIndex}>
      <View style={styles.header}>
        <Skeleton width={44} height={44} radius={radii.full} />
        <View style={styles.titles}>
          <Skeleton width={140} height={14} />
          <Skeleton width={90} height={10} />
        </View>
      </View>
      <Skeleton height={78} radius={radii.tile} />
      <StatRowSkeleton />
    </Card>
  ));
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { gap: spacing.sm },
});
