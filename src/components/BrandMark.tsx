import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme/ThemeProvider';
import type { ColorName } from '../theme/tokens';

const WAVES = [14, 24, 34].map(y => `M6 ${y}q4.5 -5 9 0t9 0t9 0t9 0`).join('');

export function BrandMark({ size = 48, color = 'brand' }: { size?: number; color?: ColorName }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Path d={WAVES} fill="none" stroke={colors[color]} strokeWidth={4} strokeLinecap="round" />
    </Svg>
  );
}
