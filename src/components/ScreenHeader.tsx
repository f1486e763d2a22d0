import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

const LONG_TITLE_LENGTH = 30;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: ReactNode;
  /** Shows the back button. Without it the title is large, as on a tab's first screen. */
  onBack?: () => void;
  /** Usually one `IconButton`. */
  action?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, action }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const backTitleVariant = title.length > LONG_TITLE_LENGTH ? 'bodyStrong' : 'title';
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack} />}
      <View style={styles.text}>
        <Text role="heading" variant={onBack ? backTitleVariant : 'largeTitle'} numberOfLines={3}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget + spacing.xxl,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, gap: 2, paddingVertical: spacing.xs },
});
