import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/errors';
import { useNotificationPreferences, useSendTestNotification } from '../../api/notifications';
import { Button } from '../../components/Button';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/Toast';
import type { StackScreenProps } from '../../navigation/routes';
import { useAuthenticationStore } from '../../store/authentication';
import { useNotificationStatusStore } from '../../store/notificationStatus';
import { PreferenceSections } from './PreferenceSections';
import { PreferenceSkeleton } from './PreferenceSkeleton';
import { ReachabilityCard } from './ReachabilityCard';

export function NotificationSettingsScreen({
  navigation,
}: StackScreenProps<'NotificationSettings'>) {
  const { t } = useTranslation();
  const user = useAuthenticationStore(state => state.user);
  const isPermitted = useNotificationStatusStore(state => state.status?.permission === 'granted');
  const query = useNotificationPreferences();
  const testNotification = useSendTestNotification();
  if (!user) return null;
  const hasStations = user.role === 'operator';

  const sendTest = () =>
    testNotification.mutate(undefined, {
      onSuccess: () => showToast(t('notifications.testSent')),
      onError: error => showToast(describeError(error), 'critical'),
    });

  return (
    <Screen title={t('notifications.title')} onBack={navigation.goBack} onRefresh={query.refetch}>
      <ReachabilityCard user={user} />
      {isPermitted && (
        <Button
          variant="secondary"
          icon="paper-plane"
          label={t('notifications.test')}
          loading={testNotification.isPending}
          onPress={sendTest}
        />
      )}
      <QueryView query={query} skeleton={<PreferenceSkeleton hasStations={hasStations} />}>
        {preferences => <PreferenceSections saved={preferences} hasStations={hasStations} />}
      </QueryView>
    </Screen>
  );
}
