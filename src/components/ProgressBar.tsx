import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { radii, type ColorName } from '../theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1; values outside are clamped and `null` is an empty bar. */
  fraction: number | null;
  color?: ColorName;
  height?: number;
}

/** Decorative: show the value as text beside it. */
export const ProgressBar = memo(function ProgressBar({
  fraction,
  color = 'brand',
  height = 5,
}: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.min(1, Math.max(0, fraction ?? 0)) * 100;
  return (
    <View aria-hidden style={[styles.rounded, { height, backgroundColor: colors.track }]}>
      <View
        style={[styles.rounded, { height, width: `${percent}%`, backgroundColor: colors[color] }]}
      />
    </View>
  );
});

const styles = StyleSheet.create({ rounded: { borderRadius: radii.full, overflow: 'hidden' } });
