import { StyleSheet, View } from 'react-native';
import type { Unit } from '../../api/types';
import { sizes } from '../../theme/tokens';
import { UnitTile } from './UnitTile';

interface UnitGridProps {
  units: readonly Unit[];
  isLive: boolean;
  onOpenUnit: (unitId: string) => void;
}

export function UnitGrid({ units, isLive, onOpenUnit }: UnitGridProps) {
  return (
    <View style={styles.grid}>
      {units.map(unit => (
        <UnitTile key={unit.id} unit={unit} isStationLive={isLive} onOpen={onOpenUnit} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: sizes.cardGap },
});
