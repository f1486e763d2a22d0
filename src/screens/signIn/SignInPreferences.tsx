import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { LANGUAGE_NAMES } from '../../i18n/i18n';
import { updatePreferences, usePreferencesStore } from '../../store/preferences';
import { ServerAddressSheet } from './ServerAddressSheet';

export function SignInPreferences({ onServerChange }: { onServerChange: () => void }) {
  const { t } = useTranslation();
  const otherLanguage = usePreferencesStore(state => (state.language === 'en' ? 'zh' : 'en'));
  const [isServerSheetOpen, setIsServerSheetOpen] = useState(false);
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
        onPress={() => setIsServerSheetOpen(true)}
      />
      <ServerAddressSheet
        visible={isServerSheetOpen}
        onClose={() => setIsServerSheetOpen(false)}
        onSaved={onServerChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
