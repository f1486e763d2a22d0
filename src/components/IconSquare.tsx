import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { radii, type Tone } from '../theme/tokens';
import { Icon, type IconName } from './Icon';

interface IconSquareProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconSquare({ icon, tone = 'neutral', size = 36 }: IconSquareProps) {
  const { tints } = useTheme();
  const borderRadius = Math.max(radii.icon, size / 3);
  return (
    <View
      style={[
        styles.square,
        { width: size, height: size, borderRadius, backgroundColor: tints[tone] },
      ]}
    >
      <Icon name={icon} color={tone} size={Math.round(size * 0.42)} />
    </View>
  );
}

const styles = StyleSheet.create({ square: { alignItems: 'center', justifyContent: 'center' } });
