import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { Field } from '../../components/Field';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { CODE_LENGTH, extractCodeDigits } from './codeDigits';

interface CodeInputProps {
  label: string;
  value: string;
  onChange: (code: string) => void;
  error?: string;
}

/** One text input over six cells, so that autofill, paste and screen readers see a single field. */
export function CodeInput({ label, value, onChange, error }: CodeInputProps) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null;
  return (
    <Field label={label} error={error}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                index === activeIndex && styles.active,
                Boolean(error) && styles.invalid,
              ]}
            >
              <Text variant="largeTitle">{value[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          value={value}
          onChangeText={text => onChange(extractCodeDigits(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance={scheme}
          style={styles.input}
        />
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  active: { borderWidth: 2, borderColor: colors.success },
  invalid: { borderColor: colors.critical },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { position: 'absolute', width: '100%', height: '100%', opacity: 0.02, color: colors.card },
}));
