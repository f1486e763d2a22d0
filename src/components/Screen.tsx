import { useState, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/createThemedStyles';
import { sizes, spacing } from '../theme/tokens';
import { FormScrollView } from './FormScrollView';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScrollLockContext } from './ScrollLockContext';
import { ToastBar } from './Toast';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps extends Partial<ScreenHeaderProps> {
  children: ReactNode;
  /** Pass `false` when the content scrolls itself, such as a `PagedList`. It then has no gutters. */
  scroll?: boolean;
  onRefresh?: () => Promise<unknown>;
  /** Stays above the home bar and the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

/** The frame of every screen. Scrolling content gets the gutters and the gap between cards. */
export function Screen({
  title,
  children,
  scroll = true,
  onRefresh,
  footer,
  scrollRef,
  ...header
}: ScreenProps) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const [isScrollLocked, setIsScrollLocked] = useState(false);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      {title !== undefined && <ScreenHeader title={title} {...header} />}
      {scroll ? (
        <FormScrollView
          ref={scrollRef}
          scrollEnabled={!isScrollLocked}
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: spacing.xxl + (footer ? 0 : bottomInset) },
          ]}
        >
          <ScrollLockContext value={setIsScrollLocked}>{children}</ScrollLockContext>
        </FormScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      <ToastBar bottomInset={footer ? 0 : bottomInset} />
      {footer ? (
        <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, spacing.md) }]}>
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: sizes.cardGap, paddingHorizontal: sizes.gutter },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
}));
