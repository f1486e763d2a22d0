import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useAuthenticationStore } from '../../store/authentication';

export function OrderListScreen() {
  const { t } = useTranslation();
  const hasOrganization = useAuthenticationStore(state => state.user?.orgId != null);
  return (
    <Screen title={t('orders.title')}>
      <EmptyState
        icon="clipboard-list"
        title={t('orders.emptyTitle')}
        message={t(hasOrganization ? 'orders.emptyMessage' : 'orders.join.message')}
      />
    </Screen>
  );
}
