import type { StyleProp, ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, sizes, spacing } from '../theme/tokens';
import { Field } from './Field';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface SelectFieldProps {
  label: string;
  /** The text of the current choice. */
  value: string | null | undefined;
  placeholder?: string;
  onPress: () => void;
  error?: string;
  hint?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

/** Looks like a `TextField` and opens a picker, such as a `SelectionSheet`. */
export function SelectField({
  label,
  value,
  placeholder,
  onPress,
  error,
  hint,
  containerStyle,
}: SelectFieldProps) {
  const styles = useStyles();
  return (
    <Field label={label} error={error} hint={hint} style={containerStyle}>
      <PressableScale
        aria-label={value ? `${label}, ${value}` : label}
        onPress={() => onPress()}
        style={[styles.box, Boolean(error) && styles.invalid]}
      >
        <Text
          variant="bodyLarge"
          color={value ? 'primary' : 'tertiary'}
          numberOfLines={1}
          style={styles.value}
        >
          {value || placeholder}
        </Text>
        <Icon name="chevron-down" size={12} color="secondary" />
      </PressableScale>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.critical },
  value: { flex: 1 },
}));
