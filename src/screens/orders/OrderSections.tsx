import { useTranslation } from 'react-i18next';
import { isOrderOpen } from '../../api/orderCache';
import { Notice } from '../../components/Notice';
import { useQueueActivity } from '../../offline/offlineQueue';
import { OwnLocksCard } from '../lockout/OwnLocksCard';
import { ArrivalCard } from './ArrivalCard';
import { ChecklistCard } from './ChecklistCard';
import { FlaggedWork } from './FlaggedWork';
import { OrderInstructions, OrderRequest } from './OrderBriefing';
import { OrderCancellation } from './OrderCancellation';
import { getOrderZone } from './orderDisplay';
import { OrderLockout } from './OrderLockout';
import { OrderReadings } from './OrderReadings';
import { OrderSteps } from './OrderSteps';
import { SiteWork, type SiteWorkProps } from './SiteWork';
import { StationLinks } from './StationLinks';
import { WorkReport } from './WorkReport';

export function OrderSections({ order, checklistRef, onEditNote }: SiteWorkProps) {
  const { t } = useTranslation();
  const isLocating = useQueueActivity(activity => activity.heldIds.length > 0);
  const zone = getOrderZone(order);

  if (!isOrderOpen(order)) {
    return (
      <>
        <OrderSteps status={order.status} />
        <OrderCancellation order={order} />
        {order.followUpRequestId && <Notice tone="info" message={t('orders.followUpOpened')} />}
        <OwnLocksCard />
        <WorkReport report={order} zone={zone} />
        <OrderInstructions order={order} />
        <OrderRequest order={order} />
        <FlaggedWork order={order} />
      </>
    );
  }
  return (
    <>
      <OrderSteps status={order.status} />
      <OrderInstructions order={order} />
      {order.status === 'on_site' ? (
        <>
          <OrderLockout order={order} />
          <SiteWork order={order} checklistRef={checklistRef} onEditNote={onEditNote} />
          <ArrivalCard arrival={order} zone={zone} isLocating={isLocating} />
          <OrderRequest order={order} />
          <StationLinks order={order} />
        </>
      ) : (
        <>
          <OrderRequest order={order} />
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
