import { useTranslation } from 'react-i18next';
import { isOrderOpen, type WorkOrder } from '../../api/orderCache';
import { Banner } from '../../components/Banner';
import { Notice } from '../../components/Notice';
import { useQueueActivity } from '../../offline/offlineQueue';
import { OwnLocksCard } from '../lockout/OwnLocksCard';
import { ArrivalCard } from './ArrivalCard';
import { ChecklistCard } from './ChecklistCard';
import { FlaggedWork } from './FlaggedWork';
import { OrderBriefing } from './OrderBriefing';
import { getOrderZone } from './orderDisplay';
import { OrderLockout } from './OrderLockout';
import { OrderReadings } from './OrderReadings';
import { OrderSteps } from './OrderSteps';
import { SiteWork } from './SiteWork';
import { StationLinks } from './StationLinks';
import { WorkReport } from './WorkReport';

export function OrderSections({ order, onEditNote }: { order: WorkOrder; onEditNote: () => void }) {
  const { t } = useTranslation();
  const isLocating = useQueueActivity(activity => activity.heldIds.length > 0);
  const zone = getOrderZone(order);
  const { cancellation } = order;

  if (!isOrderOpen(order)) {
    return (
      <>
        <OrderSteps status={order.status} />
        {cancellation && (
          <Banner
            icon="ban"
            tone="critical"
            title={t('orders.cancelled')}
            message={cancellation.note || t(`orders.cancellationCauses.${cancellation.cause}`)}
          />
        )}
        {order.followUpRequestId && <Notice tone="info" message={t('orders.followUpOpened')} />}
        <OwnLocksCard />
        <WorkReport report={order} zone={zone} />
        <OrderBriefing order={order} />
        <FlaggedWork order={order} />
      </>
    );
  }
  return (
    <>
      <OrderSteps status={order.status} />
      <OrderBriefing order={order} />
      {order.status === 'on_site' ? (
        <>
          <OrderLockout order={order} />
          <SiteWork order={order} onEditNote={onEditNote} />
          <ArrivalCard arrival={order} zone={zone} isLocating={isLocating} />
          <StationLinks order={order} />
        </>
      ) : (
        <>
          <StationLinks order={order} />
          <OrderLockout order={order} />
          <ChecklistCard checklist={order.checklist} hint={t('orders.checklistLocked')} />
        </>
      )}
      {/* Below the checklist, which a late response would otherwise move during a tap. */}
      {order.request && <OrderReadings orderId={order.id} request={order.request} />}
      <FlaggedWork order={order} />
    </>
  );
}
