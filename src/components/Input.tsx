import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { MAX_FONT_SCALE, typography, type TextVariant } from '../theme/tokens';

interface InputProps extends TextInputProps {
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A themed text input without a frame. It fills a row styled with `useInputBoxStyles`. */
export function Input({ variant = 'bodyLarge', style, ...props }: InputProps) {
  const { colors, scheme } = useTheme();
  // A line height would push the text off centre on iOS.
  const { fontFamily, fontSize } = typography[variant];
  return (
    <TextInput
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.tertiary}
      style={[styles.input, { color: colors.primary, fontFamily, fontSize }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    includeFontPadding: false,
  },
});
