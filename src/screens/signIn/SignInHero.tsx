import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from '../../components/BrandMark';
import { SummaryCard } from '../../components/SummaryCard';
import { Text } from '../../components/Text';
import { useIsKeyboardVisible } from '../../components/useIsKeyboardVisible';
import { spacing } from '../../theme/tokens';
import { ValleyIllustration } from './ValleyIllustration';

export function SignInHero() {
  const { t } = useTranslation();
  // The card would push the field and its error under the keyboard.
  if (useIsKeyboardVisible()) return null;
  return (
    <SummaryCard style={styles.card}>
      <View style={styles.text}>
        <View style={styles.brand}>
          <BrandMark size={40} color="summaryAccent" />
          <Text variant="value" color="onSummary">
            {t('common.appName')}
          </Text>
        </View>
        <Text color="onSummarySecondary" align="center">
          {t('signIn.tagline')}
        </Text>
      </View>
      <ValleyIllustration />
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0, marginTop: spacing.md },
  text: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xxl,
    paddingBottom: spacing.sm,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
