import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';

/** For staff who have not joined an organization, or were removed from theirs. */
export function NoOrganizationState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="people-group"
      title={t('chat.noOrganization.title')}
      message={t('chat.noOrganization.message')}
      action={{
        label: t('chat.noOrganization.action'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Settings' }),
      }}
    />
  );
}
