import { useEffect } from 'react';
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../theme/ThemeProvider';
import { radii } from '../theme/tokens';

const PULSE_DURATION_MS = 800;
const PULSE_OPACITY = 0.45;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** One placeholder block, pulsing unless Reduce Motion is on. Arrange several in the screen's real layout. */
export function Skeleton({ height, width, radius = radii.card, style }: SkeletonProps) {
  const { tints } = useTheme();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);

  useEffect(() => {
    if (isMotionReduced) return undefined;
    opacity.set(withRepeat(withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
    return () => cancelAnimation(opacity);
  }, [isMotionReduced, opacity]);

  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      aria-hidden
      style={[
        { height, width, borderRadius: radius, backgroundColor: tints.neutral },
        pulseStyle,
        style,
      ]}
    />
  );
}
