import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/ThemeProvider';
import { motion, radii, spacing } from '../theme/tokens';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useIsScreenFocused } from './useIsScreenFocused';

export interface SheetProps {
  visible: boolean;
  /** Called by the close button, the backdrop and Android's back button. */
  onClose: () => void;
  /** Called after the closing animation. iOS can present another sheet only from then on. */
  onHidden?: () => void;
  title: string;
  subtitle?: string;
  children?: ReactNode;
  /** Buttons that stay visible below the scrolling content. */
  footer?: ReactNode;
  /** Pass `false` when the content is a list; the sheet then takes the full height. */
  scroll?: boolean;
}

/** The bottom sheet, and the only importer of react-native-modal. */
export function Sheet({
  visible,
  onClose,
  onHidden,
  title,
  subtitle,
  children,
  footer,
  scroll = true,
}: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  // A native modal covers every screen, including the one that a tapped notification opens.
  const isScreenFocused = useIsScreenFocused();
  return (
    <Modal
      isVisible={visible && isScreenFocused}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      // KeyboardAvoidingView ignores a keyboard that was open before it mounted.
      onModalWillShow={Keyboard.dismiss}
      onModalHide={() => !visible && onHidden?.()}
      animationInTiming={motion.slowMs}
      animationOutTiming={motion.normalMs}
      backdropTransitionOutTiming={1}
      backdropColor={colors.backdrop}
      backdropOpacity={0.6}
      deviceHeight={frame.y + frame.height}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + spacing.xxl }]}
      >
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            !scroll && styles.fill,
            { paddingBottom: Math.max(insets.bottom, spacing.lg) },
          ]}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              <Text role="heading" variant="title">
                {title}
              </Text>
              {subtitle ? <Text color="secondary">{subtitle}</Text> : null}
            </View>
            <IconButton icon="xmark" variant="plain" label={t('common.close')} onPress={onClose} />
          </View>
          {scroll ? (
            <FormScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
              {children}
            </FormScrollView>
          ) : (
            <View style={[styles.content, styles.fill]}>{children}</View>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  modal: { margin: 0 },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  fill: { flex: 1 },
  header: { flexDirection: 'row', padding: spacing.md, paddingLeft: spacing.xl },
  titles: { flex: 1, gap: 2, paddingTop: spacing.md },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: 2 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.lg },
}));
