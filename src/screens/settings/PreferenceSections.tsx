import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeError } from '../../api/errors';
import {
  usePendingPreferenceChanges,
  useUpdateNotificationPreferences,
  type NotificationPreferences,
} from '../../api/notifications';
import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';
import { DateTimeField } from '../../components/DateTimeField';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { SwitchRow } from '../../components/SwitchRow';
import { showToast } from '../../components/Toast';
import { spacing } from '../../theme/tokens';

type SwitchName = Extract<keyof NotificationPreferences, `${string}Enabled`>;

interface PreferenceSectionsProps {
  saved: NotificationPreferences;
  /** Only owners receive station alarms. */
  hasStations: boolean;
}

/** Saves each change at once. A failed save is reported, and its control returns to the saved value. */
export function PreferenceSections({ saved, hasStations }: PreferenceSectionsProps) {
  const { t } = useTranslation();
  const update = useUpdateNotificationPreferences();
  const preferences = { ...saved, ...usePendingPreferenceChanges() };
  const { escalationChannel } = preferences;

  const saveChanges = (changes: Schemas['NotificationPreferencesUpdate']) =>
    void update.mutateAsync(changes).catch(error => showToast(describeError(error), 'critical'));
  const bindSwitch = (name: SwitchName) => ({
    value: preferences[name],
    onValueChange: (value: boolean) => saveChanges({ [name]: value }),
  });

  return (
    <>
      {hasStations && (
        <>
          <SectionLabel>{t('notifications.alarms')}</SectionLabel>
          <ListGroup>
            <ListRow
              icon="circle-exclamation"
              tone="critical"
              title={t('notifications.critical')}
              subtitle={t('notifications.criticalHint')}
              trailing={<Badge tone="success" icon="lock" label={t('notifications.alwaysOn')} />}
            />
            <SwitchRow
              icon="triangle-exclamation"
              tone="warning"
              title={t('notifications.warnings')}
              subtitle={t('notifications.warningsHint')}
              {...bindSwitch('warningsEnabled')}
            />
            {escalationChannel === null ? (
              <ListRow
                icon="envelope"
                title={t('notifications.escalation.unavailable')}
                subtitle={t('notifications.escalation.unavailableHint')}
              />
            ) : (
              <SwitchRow
                icon={escalationChannel === 'sms' ? 'comment-sms' : 'envelope'}
                tone="info"
                title={t(`notifications.escalation.${escalationChannel}`)}
                subtitle={t('notifications.escalation.hint')}
                {...bindSwitch('escalationEnabled')}
              />
            )}
          </ListGroup>
        </>
      )}

      <SectionLabel>{t('notifications.updates')}</SectionLabel>
      <ListGroup>
        <SwitchRow
          icon="screwdriver-wrench"
          title={t('notifications.orders')}
          {...bindSwitch('ordersEnabled')}
        />
        <SwitchRow icon="comments" title={t('notifications.chat')} {...bindSwitch('chatEnabled')} />
        <SwitchRow
          icon="newspaper"
          title={t('notifications.news')}
          {...bindSwitch('newsEnabled')}
        />
      </ListGroup>

      <SectionLabel>{t('notifications.quietHours')}</SectionLabel>
      <ListGroup>
        <SwitchRow
          icon="moon"
          tone="storage"
          title={t('notifications.quietHoursSwitch')}
          subtitle={t(
            hasStations ? 'notifications.quietHoursHint' : 'settings.staffQuietHoursHint',
          )}
          {...bindSwitch('quietHoursEnabled')}
        />
        {preferences.quietHoursEnabled && (
          <View style={styles.times}>
            {(['quietHoursStart', 'quietHoursEnd'] as const).map(name => (
              <DateTimeField
                key={name}
                mode="time"
                label={t(`notifications.${name}`)}
                value={preferences[name]}
                onChange={time => saveChanges({ [name]: time })}
                containerStyle={styles.time}
              />
            ))}
          </View>
        )}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.xs },
  time: { flex: 1 },
});
