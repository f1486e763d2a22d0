import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { radii, type Tone } from '../theme/tokens';
import { Icon, type IconName } from './Icon';

// Hexadecimal alpha suffix: 14 %.
const ON_TINT_ALPHA = '24';

interface IconSquareProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  /** Set on a surface that has the tone's tint, where a tinted square would be invisible. */
  isOnTint?: boolean;
}

export const IconSquare = memo(function IconSquare({
  icon,
  tone = 'neutral',
  size = 36,
  isOnTint,
}: IconSquareProps) {
  const { colors, tints } = useTheme();
  const borderRadius = Math.max(radii.icon, size / 3);
  const backgroundColor = isOnTint ? colors[tone] + ON_TINT_ALPHA : tints[tone];
  return (
    <View style={[styles.square, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon name={icon} color={tone} size={Math.round(size * 0.42)} />
    </View>
  );
});

const styles = StyleSheet.create({ square: { alignItems: 'center', justifyContent: 'center' } });
