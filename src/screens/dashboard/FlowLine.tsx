import { useIsFocused } from '@react-navigation/native';
import { memo, useEffect } from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedProps,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';
import type { ColorName } from '../../theme/tokens';

const DASH_PERIOD = 12;
const CYCLE_DURATION_MS = 800;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface FlowLineProps {
  path: string;
  color: ColorName;
  /** Moves the dashes from the end of `path` to its start. */
  reversed?: boolean;
}

/** Dashes that move along `path` while the screen is focused and Reduce Motion is off. */
export const FlowLine = memo(function FlowLine({ path, color, reversed }: FlowLineProps) {
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const offset = useSharedValue(0);

  useEffect(() => {
    if (!isFocused || isMotionReduced) return undefined;
    const timing = { duration: CYCLE_DURATION_MS, easing: Easing.linear };
    offset.set(0);
    offset.set(withRepeat(withTiming(reversed ? DASH_PERIOD : -DASH_PERIOD, timing), -1));
    return () => cancelAnimation(offset);
  }, [isFocused, isMotionReduced, offset, reversed]);

  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: offset.get() }));
  return (
    <AnimatedPath
      testID="flow-line"
      d={path}
      fill="none"
      stroke={colors[color]}
      strokeWidth={2.5}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeDasharray={[5, DASH_PERIOD - 5]}
      animatedProps={animatedProps}
    />
  );
});
