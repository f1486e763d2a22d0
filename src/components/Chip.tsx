import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, sizes, spacing } from '../theme/tokens';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** `checkbox` where several chips can be selected together. */
  role?: 'radio' | 'checkbox';
  disabled?: boolean;
}

export function Chip({ label, selected, onPress, role = 'radio', disabled }: ChipProps) {
  const styles = useStyles();
  return (
    <PressableScale
      role={role}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        <Text variant="bodyStrong" color={selected ? 'onBrand' : 'secondary'} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
  disabled: { opacity: 0.5 },
}));
