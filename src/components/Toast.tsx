import { memo, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { create } from 'zustand';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, sizes, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { useIsScreenFocused } from './useIsScreenFocused';

const TONES = {
  success: { icon: 'circle-check', durationMs: 4000 },
  info: { icon: 'circle-info', durationMs: 4000 },
  critical: { icon: 'circle-exclamation', durationMs: 8000 },
} as const;

interface Toast {
  message: string;
  tone: keyof typeof TONES;
}

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows and announces a brief result. An open sheet covers it, so use a `Notice` there. */
export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  useToastStore.setState({ toast: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** A row of the focused `Screen`. It shortens the scrolling area, so it overlaps nothing. */
export const ToastBar = memo(function ToastBar({ bottomInset }: { bottomInset: number }) {
  const styles = useStyles();
  const isScreenFocused = useIsScreenFocused();
  const toast = useToastStore(state => (isScreenFocused ? state.toast : null));

  useEffect(() => {
    if (!toast) return undefined;
    const hideToast = () => useToastStore.setState({ toast: null });
    const timer = setTimeout(hideToast, TONES[toast.tone].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(bottomInset, spacing.sm) }]}>
      <View role="status" style={styles.toast}>
        <Icon name={TONES[toast.tone].icon} color="onInverse" />
        <Text variant="bodyStrong" color="onInverse" style={styles.message}>
          {toast.message}
        </Text>
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { paddingHorizontal: sizes.gutter, paddingTop: spacing.sm },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.inverse,
  },
  message: { flex: 1 },
}));
