import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/errors';
import { refreshUser, signOut } from '../../api/session';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { LaunchView } from './LaunchView';

/** Loads the user of a session that the keychain kept without the app's other storage. */
export function UserLoader() {
  const { t } = useTranslation();
  const { mutate: loadUser, error } = useMutation({ mutationFn: refreshUser });
  useEffect(() => loadUser(), [loadUser]);

  if (!error) return <LaunchView />;
  return (
    <Screen
      title={t('common.appName')}
      footer={<Button variant="text" label={t('common.signOut')} onPress={signOut} />}
    >
      <EmptyState
        icon="plug-circle-xmark"
        tone="warning"
        title={t('common.accountUnavailable')}
        message={describeError(error)}
        action={{ label: t('common.retry'), onPress: () => loadUser() }}
      />
    </Screen>
  );
}
