import { type DimensionValue, type StyleProp, View, type ViewStyle } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { radii } from '../theme/tokens';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** One placeholder block. Arrange several in the screen's real layout; `QueryView` makes them pulse. */
export function Skeleton({ height, width, radius = radii.card, style }: SkeletonProps) {
  const { tints } = useTheme();
  return (
    <View
      aria-hidden
      style={[{ height, width, borderRadius: radius, backgroundColor: tints.neutral }, style]}
    />
  );
}
