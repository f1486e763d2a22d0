import { useTranslation } from 'react-i18next';
import type { WorkOrder } from '../../api/orderCache';
import { Banner } from '../../components/Banner';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useQueueActivity } from '../../offline/offlineQueue';
import { useAuthenticationStore } from '../../store/authentication';
import { ArrivalCard } from './ArrivalCard';
import { ChecklistCard } from './ChecklistCard';
import { FlaggedWork } from './FlaggedWork';
import { OrderBriefing } from './OrderBriefing';
import { getOrderZone } from './orderDisplay';
import { OrderSteps } from './OrderSteps';
import { SiteWork } from './SiteWork';
import { StationLinks } from './StationLinks';
import { WorkReport } from './WorkReport';

interface OrderSectionsProps {
  order: WorkOrder;
  isEditable: boolean;
  onEditNote: () => void;
}

export function OrderSections({ order, isEditable, onEditNote }: OrderSectionsProps) {
  const { t } = useTranslation();
  const isLocating = useQueueActivity(activity => activity.heldIds.length > 0);
  const isOwnOrder = useAuthenticationStore(state => state.user?.id === order.technicianId);
  const zone = getOrderZone(order);
  const { cancellation } = order;

  if (!isEditable) {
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
        <ListGroup>
          {!isOwnOrder && (
            <ListRow
              icon="helmet-safety"
              title={order.technician?.displayName ?? t('orders.noTechnician')}
              subtitle={t('orders.technician')}
            />
          )}
        </ListGroup>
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
          <SiteWork order={order} onEditNote={onEditNote} />
          <ArrivalCard arrival={order} zone={zone} isLocating={isLocating} />
          <StationLinks order={order} />
        </>
      ) : (
        <>
          <StationLinks order={order} />
          <ChecklistCard checklist={order.checklist} hint={t('orders.checklistLocked')} />
        </>
      )}
      <FlaggedWork order={order} />
    </>
  );
}
