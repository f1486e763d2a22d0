import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { radii, spacing, type Tone } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export const Badge = memo(function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { tints } = useTheme();
  // The outer row keeps the pill at its own width inside a stretching column.
  return (
    <View style={styles.row}>
      <View style={[styles.badge, { backgroundColor: tints[tone] }]}>
        {icon && <Icon name={icon} size={11} color={tone} />}
        <Text variant="captionStrong" color={tone} numberOfLines={2} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  label: { flexShrink: 1 },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
  },
});
