import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';

export const SectionHeader = memo(function SectionHeader({
  title,
  detail,
}: {
  title: string;
  detail?: string;
}) {
  return (
    <View style={styles.header}>
      <SectionLabel>{title}</SectionLabel>
      <Text variant="label" color="secondary">
        {detail}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: spacing.xs,
    marginBottom: -spacing.xs,
    paddingHorizontal: spacing.xs,
  },
});
