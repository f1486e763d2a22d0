import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../theme/tokens';
import { Text } from './Text';

interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The label above a form control, and its error or hint below. */
export function Field({ label, error, hint, style, children }: FieldProps) {
  return (
    <View style={[styles.field, style]}>
      <Text variant="captionStrong" color="secondary" style={styles.text}>
        {label}
      </Text>
      {children}
      {error ? (
        <Text
          role="alert"
          aria-live="polite"
          variant="caption"
          color="critical"
          style={styles.text}
        >
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="tertiary" style={styles.text}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 }, text: { paddingHorizontal: spacing.xs } });
