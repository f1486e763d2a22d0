import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../theme/tokens';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void; icon?: IconName; loading?: boolean };
}

export function EmptyState({ icon, title, message, tone = 'success', action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconSquare icon={icon} tone={tone} size={72} />
      <Text role="heading" variant="title" align="center" style={styles.spaced}>
        {title}
      </Text>
      {message ? (
        <Text color="secondary" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={[styles.spaced, styles.action]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.xxxl,
  },
  spaced: { marginTop: spacing.md },
  action: { minWidth: 180 },
});
