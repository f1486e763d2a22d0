import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isOrderOpen } from '../../api/orderCache';
import { refetchOrders, useOrder } from '../../api/orders';
import { IconButton } from '../../components/IconButton';
import { CachedNotice, getDisplayableData, QueryPlaceholder } from '../../components/QueryView';
import { QueueNotice } from '../../components/queue/QueueNotice';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import type { StackScreenProps } from '../../navigation/routes';
import { applyQueuedUpdates, listUnsentUpdates } from '../../offline/applyQueuedUpdates';
import { useQueueItems } from '../../offline/offlineQueue';
import { useServerClock } from '../../store/serverClock';
import { NoteSheet } from './NoteSheet';
import { openLink } from './openLink';
import { OrderActions } from './OrderActions';
import { formatOrderDate, formatOrderTitle } from './orderDisplay';
import { OrderSections } from './OrderSections';

const skeleton = [78, 104, 300].map(height => <Skeleton key={height} height={height} />);

export function OrderDetailScreen({ navigation, route }: StackScreenProps<'OrderDetail'>) {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const query = useOrder(orderId);
  const items = useQueueItems();
  const [noteSheet, setNoteSheet] = useState({ visible: false, isCompleting: false });
  const savedOrder = getDisplayableData(query);
  const order = savedOrder && applyQueuedUpdates(savedOrder, items);
  const date = useServerClock(now => (order ? formatOrderDate(order, now) : null));
  const openNoteSheet = (isCompleting: boolean) => setNoteSheet({ visible: true, isCompleting });
  const owner = order?.owner;

  return (
    <Screen
      title={order ? formatOrderTitle(order) : t('orders.detailTitle')}
      subtitle={order && `${order.station.name} · ${date}`}
      onBack={navigation.goBack}
      onRefresh={refetchOrders}
      action={
        owner?.phone && (
          <IconButton
            icon="phone"
            label={t('orders.call', { name: owner.displayName })}
            onPress={() => openLink(`tel:${owner.phone}`)}
          />
        )
      }
      footer={
        order &&
        isOrderOpen(order) && <OrderActions order={order} onComplete={() => openNoteSheet(true)} />
      }
    >
      <QueueNotice orderId={orderId} />
      {order ? (
        <>
          {listUnsentUpdates(orderId, items).length === 0 && <CachedNotice query={query} />}
          <OrderSections order={order} onEditNote={() => openNoteSheet(false)} />
          <NoteSheet
            order={order}
            isCompleting={noteSheet.isCompleting}
            visible={noteSheet.visible && isOrderOpen(order)}
            onClose={() => setNoteSheet({ ...noteSheet, visible: false })}
          />
        </>
      ) : (
        <QueryPlaceholder query={query} skeleton={skeleton} />
      )}
    </Screen>
  );
}
