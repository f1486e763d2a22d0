import { use, useRef, useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  View,
  type StyleProp,
  type TextInput,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { radii, spacing } from '../theme/tokens';
import { Field } from './Field';
import { FocusedFieldContext } from './FormScrollView';
import { Input } from './Input';
import { Text } from './Text';
import { useInputBoxStyles } from './useInputBoxStyles';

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
  const boxStyles = useInputBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  const boxRef = useRef<View>(null);
  const focusedFieldRef = use(FocusedFieldContext);
  return (
    <Field label={label} error={error} hint={hint} style={containerStyle}>
      <View
        ref={boxRef}
        style={[
          boxStyles.box,
          props.multiline && styles.multilineBox,
          isFocused && boxStyles.focused,
          Boolean(error) && boxStyles.invalid,
        ]}
      >
        {leading}
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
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
          style={[props.multiline && styles.multilineInput, style]}
          {...props}
        />
        {unit ? <Text color="secondary">{unit}</Text> : null}
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multilineBox: { borderRadius: radii.card },
  multilineInput: { minHeight: 104, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
