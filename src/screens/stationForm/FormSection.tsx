import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';

export function FormSection({
  title,
  hint,
  children,
}: {
  title: string;
  hint?: string;
  children: ReactNode;
}) {
  return (
    <>
      <View style={styles.header}>
        <SectionLabel>{title}</SectionLabel>
        {hint ? (
          <Text variant="caption" color="secondary">
            {hint}
          </Text>
        ) : null}
      </View>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, marginTop: spacing.lg, paddingHorizontal: spacing.xs },
});
