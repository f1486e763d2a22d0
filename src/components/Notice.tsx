import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { radii, sizes, spacing, type Tone } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const DEFAULT_ICONS: Partial<Record<Tone, IconName>> = {
  success: 'circle-check',
  warning: 'triangle-exclamation',
  critical: 'circle-exclamation',
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** A short tinted line: cached data, a refused request, a hint. */
export function Notice({ message, tone = 'warning', icon, action }: NoticeProps) {
  const { tints } = useTheme();
  return (
    <View
      role={tone === 'critical' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: tints[tone] }]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone] ?? 'circle-info'} size={14} color={tone} />
      <Text variant="caption" color={tone} style={styles.message}>
        {message}
      </Text>
      {action && (
        <PressableScale onPress={() => action.onPress()} style={styles.action}>
          <Text variant="captionStrong" color={tone}>
            {action.label}
          </Text>
        </PressableScale>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.icon,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
