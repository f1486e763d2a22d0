import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/errors';
import { useNotificationPreferences, useSendTestNotification } from '../../api/notifications';
import { Button } from '../../components/Button';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { showToast } from '../../components/Toast';
import type { StackScreenProps } from '../../navigation/routes';
import { useAuthenticationStore } from '../../store/authentication';
import { useNotificationStatusStore } from '../../store/notificationStatus';
import { PreferenceSections } from './PreferenceSections';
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
      <QueryView
        query={query}
        skeleton={
          <>
            <Skeleton height={200} />
            <Skeleton height={180} />
            <Skeleton height={72} />
          </>
        }
      >
        {preferences => (
          <PreferenceSections saved={preferences} hasStations={user.role === 'operator'} />
        )}
      </QueryView>
    </Screen>
  );
}
