import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, sizes, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = 4000;
// Clears the tab bar and a screen's footer button.
const BOTTOM_OFFSET = 84;
const ICONS = {
  success: 'circle-check',
  critical: 'circle-exclamation',
  info: 'circle-info',
} as const;

interface Toast {
  message: string;
  tone: keyof typeof ICONS;
}

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows and announces a brief result. An open sheet covers it, so use a `Notice` there. */
export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  useToastStore.setState({ toast: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Mounted once, after the navigator. */
export function ToastHost() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const toast = useToastStore(state => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => useToastStore.setState({ toast: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View style={[styles.host, { bottom: bottom + BOTTOM_OFFSET }]}>
      <View role="status" style={styles.toast}>
        <Icon name={ICONS[toast.tone]} color="onInverse" />
        <Text variant="bodyStrong" color="onInverse" style={styles.message}>
          {toast.message}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  host: {
    position: 'absolute',
    left: sizes.gutter,
    right: sizes.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.inverse,
    // A halo of the page colour fades the text underneath.
    boxShadow: `0 0 12px 10px ${colors.page}`,
  },
  message: { flexShrink: 1 },
}));
