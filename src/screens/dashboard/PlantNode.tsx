import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, type Tone } from '../../theme/tokens';
import type { NodePosition } from './plantLayout';

interface PlantNodeProps extends NodePosition {
  icon: IconName;
  tone: Tone;
}

export const PlantNode = memo(function PlantNode({ x, y, radius, icon, tone }: PlantNodeProps) {
  const { colors, tints } = useTheme();
  const frame = { left: x - radius, top: y - radius, width: radius * 2, height: radius * 2 };
  const borderColor = tone === 'neutral' ? colors.dam : colors[tone];
  return (
    <View style={[styles.node, frame, { borderColor, backgroundColor: tints[tone] }]}>
      <Icon name={icon} size={Math.round(radius * 0.85)} color={tone} />
    </View>
  );
});

const styles = StyleSheet.create({
  node: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radii.full,
  },
});
