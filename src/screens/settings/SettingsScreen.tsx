import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { SegmentedControl } from '../../components/SegmentedControl';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/i18n';
import type { TabScreenProps } from '../../navigation/routes';
import { useAuthenticationStore } from '../../store/authentication';
import { useNotificationStatusStore } from '../../store/notificationStatus';
import { THEME_PREFERENCES, updatePreferences, usePreferencesStore } from '../../store/preferences';
import { AccountActions } from './AccountActions';
import { OrganizationRow } from './OrganizationRow';
import { ProfileCard } from './ProfileCard';
import { getReachability } from './reachability';
import { ReachabilityCard } from './ReachabilityCard';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const user = useAuthenticationStore(state => state.user);
  const preferences = usePreferencesStore();
  const isReachable = useNotificationStatusStore(
    ({ status }) => status !== null && getReachability(status) === 'available',
  );
  if (!user?.role) return null;

  return (
    <Screen title={t('common.tabs.Settings')}>
      <ProfileCard user={user} role={user.role} />
      {!isReachable && <ReachabilityCard user={user} />}
      <ListGroup>
        <ListRow
          icon="bell"
          tone="warning"
          title={t('notifications.title')}
          subtitle={t('settings.notificationsHint')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <OrganizationRow user={user} />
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

      <SectionLabel>{t('settings.about')}</SectionLabel>
      <ListGroup>
        <ListRow
          icon="shield-halved"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="heart"
          title={t('settings.credits.title')}
          onPress={() => navigation.navigate('Credits')}
        />
        <ListRow icon="server" title={t('settings.server')} subtitle={preferences.serverUrl} />
      </ListGroup>

      <SectionLabel>{t('settings.account')}</SectionLabel>
      <AccountActions role={user.role} />
    </Screen>
  );
}
