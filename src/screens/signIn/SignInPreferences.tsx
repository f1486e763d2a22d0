import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { LANGUAGE_NAMES } from '../../i18n/i18n';
import { updatePreferences, usePreferencesStore } from '../../store/preferences';

export function SignInPreferences({ onServerPress }: { onServerPress: () => void }) {
  const { t } = useTranslation();
  const otherLanguage = usePreferencesStore(state => (state.language === 'en' ? 'zh' : 'en'));
  return (
    <View style={styles.row}>
      <Button
        variant="text"
        size="small"
        icon="language"
        label={LANGUAGE_NAMES[otherLanguage]}
        onPress={() => updatePreferences({ language: otherLanguage })}
      />
      <Button
        variant="text"
        size="small"
        icon="server"
        label={t('signIn.server.title')}
        onPress={onServerPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
