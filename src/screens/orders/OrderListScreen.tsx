import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { WorkOrder } from '../../api/orderCache';
import { refetchOrders, useAssignedOrders, useClosedOrders } from '../../api/orders';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { QueueNotice } from '../../components/queue/QueueNotice';
import { SyncNotice } from '../../components/queue/SyncNotice';
import { Readout } from '../../components/Readout';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Skeleton } from '../../components/Skeleton';
import { SummaryBar } from '../../components/SummaryBar';
import { SummaryCard } from '../../components/SummaryCard';
import { MINUTE_MS } from '../../format/times';
import { applyQueuedUpdates } from '../../offline/applyQueuedUpdates';
import { useQueueItems } from '../../offline/offlineQueue';
import { useAuthenticationStore } from '../../store/authentication';
import { useServerClock } from '../../store/serverClock';
import { radii, spacing } from '../../theme/tokens';
import { OwnLocksCard } from '../lockout/OwnLocksCard';
import { JoinOrganizationForm } from './JoinOrganizationForm';
import { OrderCard } from './OrderCard';
import { groupOrders, ORDER_GROUPS, type OrderGroup } from './orderDisplay';

type Row = { id: string; order: WorkOrder } | { id: OrderGroup; order?: never };

const OPEN_GROUPS = [
  { group: 'overdue', color: 'critical' },
  { group: 'today', color: 'warning' },
  { group: 'later', color: 'success' },
] as const;

const skeleton = (
  <>
    <Skeleton height={136} radius={radii.sheet} />
    {[0, 1, 2].map(index => (
      <Skeleton key={index} height={116} />
    ))}
  </>
);

export function OrderListScreen() {
  const { t } = useTranslation();
  const hasOrganization = useAuthenticationStore(state => state.user?.orgId != null);
  if (!hasOrganization) {
    return (
      <Screen title={t('orders.title')}>
        <QueueNotice />
        <JoinOrganizationForm />
        <OwnLocksCard />
      </Screen>
    );
  }
  return (
    <Screen title={t('orders.title')} scroll={false}>
      <OrderList />
    </Screen>
  );
}

function OrderList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: assignedOrders, error, dataUpdatedAt } = useAssignedOrders();
  const closed = useClosedOrders();
  const query = { ...closed, data: assignedOrders, error, dataUpdatedAt, refetch: refetchOrders };
  const items = useQueueItems();
  const now = useServerClock(time => time - (time % MINUTE_MS));

  // An order is in both lists between their refetches; the closed copy is the later one.
  const orders = new Map(
    [...(assignedOrders ?? []), ...(closed.data ?? [])].map(order => [order.id, order]),
  );
  const groups = groupOrders(
    [...orders.values()].map(order => applyQueuedUpdates(order, items)),
    now,
  );
  const rows = ORDER_GROUPS.filter(group => groups[group].length > 0).flatMap<Row>(group => [
    { id: group },
    ...groups[group].map(order => ({ id: order.id, order })),
  ]);

  return (
    <PagedList
      query={query}
      hideCachedNotice
      items={rows}
      skeleton={skeleton}
      header={
        <>
          <SyncNotice query={query} />
          {assignedOrders && rows.length > 0 && <OrderSummary groups={groups} />}
          <OwnLocksCard />
        </>
      }
      empty={
        <EmptyState
          icon="clipboard-list"
          title={t('orders.emptyTitle')}
          message={t('orders.emptyMessage')}
          action={{
            label: t('orders.emptyAction'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Support' }),
          }}
        />
      }
      getItemType={row => (row.order ? 'order' : 'heading')}
      renderItem={({ item: row }) =>
        row.order ? (
          <OrderCard
            order={row.order}
            now={now}
            onPress={() => navigation.navigate('OrderDetail', { orderId: row.id })}
          />
        ) : (
          <SectionLabel
            color={row.id === 'overdue' ? 'critical' : 'tertiary'}
            style={styles.heading}
          >
            {t(`orders.groups.${row.id}`)}
          </SectionLabel>
        )
      }
    />
  );
}

function OrderSummary({ groups }: { groups: Record<OrderGroup, WorkOrder[]> }) {
  const { t } = useTranslation();
  const segments = OPEN_GROUPS.map(({ group, color }) => {
    const count = groups[group].length;
    return { count, color, label: t(`orders.summary.${group}`, { count }) };
  });
  const count = segments.reduce((total, segment) => total + segment.count, 0);
  return (
    <SummaryCard accessible>
      <SectionLabel color="onSummarySecondary">{t('orders.summary.label')}</SectionLabel>
      <Readout
        size="large"
        value={String(count)}
        unit={t('orders.summary.unit', { count })}
        color="onSummary"
        unitColor="onSummarySecondary"
      />
      <SummaryBar segments={segments} labelColor="onSummarySecondary" />
    </SummaryCard>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: spacing.xs, paddingLeft: spacing.xs } });
