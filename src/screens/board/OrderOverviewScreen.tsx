import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWorkloads } from '../../api/dispatch';
import { isOrderOpen, type WorkOrder } from '../../api/orderCache';
import { refetchOrders, useOrder } from '../../api/orders';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { getDisplayableData, QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import type { StackScreenProps } from '../../navigation/routes';
import { useAuthenticationStore } from '../../store/authentication';
import { useServerClock } from '../../store/serverClock';
import { ChatRow } from '../chat/ChatRow';
import { CallButton } from '../orders/CallButton';
import { ChecklistCard } from '../orders/ChecklistCard';
import { FlaggedWork } from '../orders/FlaggedWork';
import { OrderInstructions, OrderRequest } from '../orders/OrderBriefing';
import { OrderCancellation } from '../orders/OrderCancellation';
import { formatOrderDate, formatOrderTitle, getOrderZone } from '../orders/orderDisplay';
import { OrderSteps } from '../orders/OrderSteps';
import { WorkReport } from '../orders/WorkReport';
import { FollowUpLink } from '../requests/FollowUpLink';
import { CancelOrderButton } from './CancelOrderButton';

/** An order for those who do not work on it. A dispatcher can change and cancel it; the owner reads it. */
export function OrderOverviewScreen({ navigation, route }: StackScreenProps<'OrderDetail'>) {
  const { orderId } = route.params;
  const { t } = useTranslation();
  const query = useOrder(orderId);
  const order = getDisplayableData(query);
  const isDispatcher = useAuthenticationStore(state => state.user?.role === 'dispatcher');
  const canChange = isDispatcher && order !== undefined && isOrderOpen(order);
  return (
    <Screen
      title={order ? formatOrderTitle(order) : t('orders.detailTitle')}
      subtitle={order?.station.name}
      onBack={navigation.goBack}
      onRefresh={refetchOrders}
      action={canChange && <CallTechnicianButton technicianId={order.technicianId} />}
      footer={
        canChange && (
          <Button
            variant={order.overdue || order.technician === null ? 'primary' : 'secondary'}
            icon="right-left"
            label={t('board.order.change')}
            onPress={() => navigation.navigate('OrderChange', { orderId })}
          />
        )
      }
    >
      <QueryView
        query={query}
        zone={order && getOrderZone(order)}
        skeleton={[78, 66, 220].map(height => (
          <Skeleton key={height} height={height} />
        ))}
      >
        {data => data && <OverviewSections order={data} isDispatcher={isDispatcher} />}
      </QueryView>
      {isDispatcher && order && <CancelOrderButton order={order} />}
    </Screen>
  );
}

function OverviewSections({ order, isDispatcher }: { order: WorkOrder; isDispatcher: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestId, stationId } = order;
  return (
    <>
      <OrderSteps status={order.status} />
      <OrderCancellation order={order} />
      <ListGroup>
        <TechnicianRow order={order} />
        {isDispatcher && order.technician && (
          <ChatRow userId={order.technician.id} title={t('chat.openWithTechnician')} />
        )}
      </ListGroup>
      {order.followUpRequestId && <FollowUpLink requestId={order.followUpRequestId} />}
      <WorkReport report={order} zone={getOrderZone(order)} />
      <FlaggedWork order={order} />
      <OrderInstructions order={order} />
      <OrderRequest order={order} />
      {/* `WorkReport` shows the checklist from its first answer on. */}
      {isOrderOpen(order) && order.checklist.every(({ ok }) => ok === null) && (
        <ChecklistCard checklist={order.checklist} />
      )}
      <ListGroup>
        {requestId && (
          <ListRow
            icon="list-check"
            title={t('board.order.request')}
            onPress={() => navigation.navigate('RequestDetail', { requestId })}
          />
        )}
        <ListRow
          icon="water"
          title={t('requests.openStation')}
          onPress={() => navigation.navigate('Dashboard', { stationId })}
        />
      </ListGroup>
    </>
  );
}

function TechnicianRow({ order }: { order: WorkOrder }) {
  const { t } = useTranslation();
  const date = useServerClock(now => formatOrderDate(order, now));
  return (
    <ListRow
      icon="helmet-safety"
      tone={order.technician ? 'success' : 'warning'}
      title={order.technician?.displayName ?? t('orders.noTechnician')}
      subtitle={date}
      trailing={order.overdue && <Badge icon="clock" tone="critical" label={t('board.overdue')} />}
    />
  );
}

function CallTechnicianButton({ technicianId }: { technicianId: string | null }) {
  return <CallButton contact={useWorkloads().data?.find(({ id }) => id === technicianId)} />;
}
