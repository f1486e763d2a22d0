import { use, useRef, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/ThemeProvider';
import { fonts, MAX_FONT_SCALE, radii, sizes, spacing, typography } from '../theme/tokens';
import { Field } from './Field';
import { FocusedFieldContext } from './FormScrollView';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
  /** Shown after the input, such as "kW". */
  unit?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  unit,
  leading,
  trailing,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxRef = useRef<View>(null);
  const focusedFieldRef = use(FocusedFieldContext);
  return (
    <Field label={label} error={error} hint={hint} style={containerStyle}>
      <View
        ref={boxRef}
        style={[
          styles.box,
          props.multiline && styles.multilineBox,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.tertiary}
          onFocus={event => {
            setIsFocused(true);
            focusedFieldRef.current = boxRef.current;
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            if (focusedFieldRef.current === boxRef.current) focusedFieldRef.current = null;
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multilineInput, style]}
          {...props}
        />
        {unit ? <Text color="secondary">{unit}</Text> : null}
        {trailing}
      </View>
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
  multilineBox: { borderRadius: radii.card },
  focused: {
    borderColor: colors.success,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.success,
  },
  invalid: { borderColor: colors.critical, outlineColor: colors.critical },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    includeFontPadding: false,
    color: colors.primary,
    fontFamily: fonts.regular,
    fontSize: typography.bodyLarge.fontSize,
  },
  multilineInput: { minHeight: 104, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
