import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, typography, type ColorName } from '../theme/tokens';
import { Text } from './Text';

const VARIANTS = {
  display: 'display',
  large: 'value',
  medium: 'readout',
  small: 'bodyStrong',
} as const;

// Poppins has no tabular figures; these are its mean advance widths as a fraction of the font size.
const DIGIT_WIDTH = 0.61;
const SEPARATOR_WIDTH = 0.26;

export interface ReadoutProps {
  /** The formatted number. `null` shows a dash. */
  value: string | null;
  unit?: string;
  size?: keyof typeof VARIANTS;
  color?: ColorName;
  unitColor?: ColorName;
  /** For a value that does not update, which needs no reserved width. */
  isStatic?: boolean;
}

/** A number with a small unit. It reserves width per digit, so the unit stays put as values change. */
export const Readout = memo(function Readout({
  value,
  unit,
  size = 'medium',
  color = 'primary',
  unitColor = 'secondary',
  isStatic,
}: ReadoutProps) {
  const variant = VARIANTS[size];
  const digitCount = value?.match(/\d/g)?.length ?? 0;
  const separatorCount = value?.match(/[.,]/g)?.length ?? 0;
  const minWidth =
    typography[variant].fontSize * (digitCount * DIGIT_WIDTH + separatorCount * SEPARATOR_WIDTH);
  return (
    <View style={styles.row}>
      <Text variant={variant} color={color} style={!isStatic && { minWidth }}>
        {value ?? '–'}
      </Text>
      {unit ? (
        <Text variant="caption" color={unitColor}>
          {unit}
        </Text>
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
});
