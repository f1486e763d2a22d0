import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Station, Unit } from '../../api/types';
import { getUnitTone } from '../../components/UnitStateBadge';
import { useLayoutWidth } from '../../components/useLayoutWidth';
import { formatQuantity } from '../../format/quantities';
import { useTheme } from '../../theme/ThemeProvider';
import { FlowLine } from './FlowLine';
import { createPlantLayout } from './plantLayout';
import { PlantNode } from './PlantNode';
import {
  getBatteryIcon,
  getGridPowerKw,
  getLevelFraction,
  getStorageTone,
  isGenerating,
  isPassingWater,
} from './plantStatus';
import { Reservoir } from './Reservoir';

export function PlantSchematic({ station, isLive }: { station: Station; isLive: boolean }) {
  const { colors } = useTheme();
  const { width, onLayout } = useLayoutWidth();
  const { storage } = station;
  const layout = createPlantLayout(station.units.length, width);
  const { height } = layout;
  if (width === 0) return <View testID="plant-schematic" style={{ height }} onLayout={onLayout} />;

  const joinPaths = (kind: 'waterPath' | 'powerPath', isIncluded: (unit: Unit) => boolean) =>
    station.units
      .map((unit, index) => (isIncluded(unit) ? layout.units[index]?.[kind] : ''))
      .join('');
  const allPaths =
    layout.units.map(unit => unit.waterPath + unit.powerPath).join('') +
    (storage ? layout.storagePath : '');
  const waterPath = joinPaths('waterPath', isPassingWater);
  const powerPath = joinPaths('powerPath', isGenerating);
  const storageKw = storage?.powerKw ?? 0;

  return (
    <View style={{ height }} onLayout={onLayout}>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Path
          d={allPaths}
          fill="none"
          stroke={colors.track}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {isLive && waterPath !== '' && <FlowLine path={waterPath} color="water" />}
        {isLive && powerPath !== '' && <FlowLine path={powerPath} color="success" reversed />}
        {isLive && storageKw !== 0 && (
          <FlowLine path={layout.storagePath} color="storage" reversed={storageKw > 0} />
        )}
        <Reservoir
          height={height}
          fraction={getLevelFraction(station)}
          levelText={formatQuantity('level', station.levelM)}
          isLive={isLive}
        />
      </Svg>
      {station.units.map(({ id, state }, index) => {
        const position = layout.units[index];
        const icon = state === 'fault' ? 'exclamation' : 'fan';
        return (
          position && (
            <PlantNode key={id} {...position} icon={icon} tone={getUnitTone(state, isLive)} />
          )
        );
      })}
      <PlantNode
        {...layout.grid}
        icon="bolt"
        tone={isLive && getGridPowerKw(station) ? 'success' : 'neutral'}
      />
      {storage && (
        <PlantNode
          {...layout.storage}
          icon={getBatteryIcon(storage.socPct)}
          tone={getStorageTone(storage, isLive)}
        />
      )}
    </View>
  );
}
