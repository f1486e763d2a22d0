import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '../../api/session';
import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { SegmentedControl } from '../../components/SegmentedControl';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/i18n';
import { useAuthenticationStore } from '../../store/authentication';
import { THEME_PREFERENCES, updatePreferences, usePreferencesStore } from '../../store/preferences';

export function SettingsScreen() {
  const { t } = useTranslation();
  const user = useAuthenticationStore(state => state.user);
  const preferences = usePreferencesStore();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  if (!user?.role) return null;

  return (
    <Screen title={t('common.tabs.Settings')}>
      <ListGroup>
        <ListRow
          icon="user"
          tone="success"
          title={user.displayName}
          subtitle={`${t(`common.roles.${user.role}`)} · ${user.phone ?? user.email}`}
        />
        <ListRow icon="server" title={t('settings.server')} subtitle={preferences.serverUrl} />
      </ListGroup>

      <SectionLabel>{t('settings.language')}</SectionLabel>
      <SegmentedControl
        label={t('settings.language')}
        options={LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={preferences.language}
        onChange={language => updatePreferences({ language })}
      />

      <SectionLabel>{t('settings.theme')}</SectionLabel>
      <SegmentedControl
        label={t('settings.theme')}
        options={THEME_PREFERENCES.map(value => ({ value, label: t(`settings.themes.${value}`) }))}
        value={preferences.theme}
        onChange={theme => updatePreferences({ theme })}
      />

      <SectionLabel>{t('settings.account')}</SectionLabel>
      <Button
        variant="destructive"
        icon="right-from-bracket"
        label={t('common.signOut')}
        onPress={() => setIsConfirmingSignOut(true)}
      />
      <ConfirmationSheet
        visible={isConfirmingSignOut}
        title={t('settings.signOutTitle')}
        message={t('settings.signOutMessage')}
        confirmLabel={t('common.signOut')}
        onConfirm={signOut}
        onClose={() => setIsConfirmingSignOut(false)}
      />
    </Screen>
  );
}
