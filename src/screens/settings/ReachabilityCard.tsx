import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNotificationPreferences } from '../../api/notifications';
import type { User } from '../../api/types';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { usePlatform } from '../../platform/PlatformContext';
import {
  refreshNotificationStatus,
  useNotificationStatusStore,
} from '../../store/notificationStatus';
import { spacing, type Tone } from '../../theme/tokens';
import { getReachability, type Reachability } from './reachability';

const APPEARANCES: Record<Reachability, { icon: IconName; tone: Tone }> = {
  undetermined: { icon: 'bell-slash', tone: 'warning' },
  denied: { icon: 'bell-slash', tone: 'critical' },
  criticalBlocked: { icon: 'bell-slash', tone: 'critical' },
  restricted: { icon: 'battery-half', tone: 'warning' },
  unsupported: { icon: 'mobile-screen', tone: 'warning' },
  available: { icon: 'tower-broadcast', tone: 'success' },
};

const SYSTEM_ACTIONS = {
  undetermined: 'requestPermission',
  denied: 'openNotificationSettings',
  criticalBlocked: 'openNotificationSettings',
  restricted: 'openBatterySettings',
} as const;

/** Says whether this phone can be reached in the background, and what happens otherwise. */
export function ReachabilityCard({ user }: { user: User }) {
  const { t } = useTranslation();
  const status = useNotificationStatusStore(state => state.status);
  if (!status) return null;
  const reachability = getReachability(status);
  return (
    <Card style={styles.card}>
      <ListRow
        {...APPEARANCES[reachability]}
        title={t(`notifications.reachability.${reachability}.title`)}
        subtitle={t(`notifications.reachability.${reachability}.message`)}
      />
      {user.role === 'operator' && <EscalationNotice user={user} />}
      {reachability !== 'available' && reachability !== 'unsupported' && (
        <SystemActionButton obstacle={reachability} />
      )}
    </Card>
  );
}

function EscalationNotice({ user }: { user: User }) {
  const { t } = useTranslation();
  const { data: preferences } = useNotificationPreferences();
  if (!preferences) return null;
  const channel = preferences.escalationEnabled ? preferences.escalationChannel : null;
  if (channel === null) return <Notice message={t('notifications.fallback.none')} />;
  const address = channel === 'sms' ? user.phone : user.email;
  return (
    <Notice
      tone="info"
      icon={channel === 'sms' ? 'comment-sms' : 'envelope'}
      message={t(`notifications.fallback.${channel}`, { address })}
    />
  );
}

function SystemActionButton({ obstacle }: { obstacle: keyof typeof SYSTEM_ACTIONS }) {
  const { t } = useTranslation();
  const { notifications } = usePlatform();

  async function runAction(): Promise<void> {
    await notifications[SYSTEM_ACTIONS[obstacle]]();
    await refreshNotificationStatus(notifications);
  }

  return <Button label={t(`notifications.reachability.${obstacle}.action`)} onPress={runAction} />;
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
