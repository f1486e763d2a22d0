import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';

export function FollowUpLink({ requestId }: { requestId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner
      icon="list-check"
      tone="warning"
      title={t('requests.openFollowUp')}
      message={t('orders.followUpOpened')}
      onPress={() => navigation.dispatch(StackActions.push('RequestDetail', { requestId }))}
    />
  );
}
