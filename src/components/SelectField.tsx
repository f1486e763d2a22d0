import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../theme/tokens';
import { Field } from './Field';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { useInputBoxStyles } from './useInputBoxStyles';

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
  const boxStyles = useInputBoxStyles();
  return (
    <Field label={label} error={error} hint={hint} style={containerStyle}>
      <PressableScale
        aria-label={value ? `${label}, ${value}` : label}
        onPress={() => onPress()}
        style={[boxStyles.box, Boolean(error) && boxStyles.invalid]}
      >
        <Text variant="bodyLarge" color={value ? 'primary' : 'tertiary'} style={styles.value}>
          {value || placeholder}
        </Text>
        <Icon name="chevron-down" size={12} color="secondary" />
      </PressableScale>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: spacing.sm } });
