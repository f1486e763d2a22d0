import { useTranslation } from 'react-i18next';
import type { WorkOrder } from '../../api/orderCache';
import { Banner } from '../../components/Banner';

export function OrderCancellation({ order: { cancellation } }: { order: WorkOrder }) {
  const { t } = useTranslation();
  if (!cancellation) return null;
  return (
    <Banner
      icon="ban"
      tone="critical"
      title={t('orders.cancelled')}
      message={cancellation.note || t(`orders.cancellationCauses.${cancellation.cause}`)}
    />
  );
}
