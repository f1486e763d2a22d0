import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Station } from '../../api/types';
import { sizes } from '../../theme/tokens';
import { findTemperatureAlarmLevel, useActiveAlarms } from '../unit/unitAlarms';
import { UnitTile } from './UnitTile';

interface UnitGridProps {
  station: Station;
  isLive: boolean;
  onOpenUnit: (unitId: string) => void;
}

export const UnitGrid = memo(function UnitGrid({ station, isLive, onOpenUnit }: UnitGridProps) {
  const alarms = useActiveAlarms(station);
  return (
    <View style={styles.grid}>
      {station.units.map(unit => (
        <UnitTile
          key={unit.id}
          unit={unit}
          isStationLive={isLive}
          temperatureAlarmLevel={findTemperatureAlarmLevel(alarms, unit.id)}
          onOpen={onOpenUnit}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: sizes.cardGap },
});
