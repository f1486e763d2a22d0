import { StyleSheet } from 'react-native';
import { radii } from '../theme/tokens';
import { Skeleton } from './Skeleton';
import { StatRow } from './StatTile';

export function StatRowSkeleton() {
  return (
    <StatRow>
      {[0, 1, 2].map(index => (
        <Skeleton key={index} height={58} radius={radii.tile} style={styles.tile} />
      ))}
    </StatRow>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1 } });
