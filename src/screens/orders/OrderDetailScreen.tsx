import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { isOrderOpen } from '../../api/orderCache';
import { refetchOrders, useOrder } from '../../api/orders';
import { IconButton } from '../../components/IconButton';
import { CachedNotice, getDisplayableData, QueryPlaceholder } from '../../components/QueryView';
import { QueueNotice, SENDING_NOTICE_DELAY_MS } from '../../components/queue/QueueNotice';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useDebouncedValue } from '../../components/useDebouncedValue';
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
  const hasUnsentUpdates = listUnsentUpdates(orderId, items).length > 0;
  const isDelayed =
    useDebouncedValue(hasUnsentUpdates, SENDING_NOTICE_DELAY_MS) && hasUnsentUpdates;
  const isOpen = order !== undefined && isOrderOpen(order);
  const owner = order?.owner;

  // The outcome of a completed or cancelled order is at the top.
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    if (!isOpen) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [isOpen]);

  return (
    <Screen
      title={order ? formatOrderTitle(order) : t('orders.detailTitle')}
      subtitle={order && `${order.station.name} · ${isDelayed ? t('orders.unsent') : date}`}
      onBack={navigation.goBack}
      scrollRef={scrollRef}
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
      footer={isOpen && <OrderActions order={order} onComplete={() => openNoteSheet(true)} />}
    >
      <QueueNotice orderId={orderId} hideWhileSending={isOpen} />
      {order ? (
        <>
          {!hasUnsentUpdates && <CachedNotice query={query} />}
          <OrderSections order={order} onEditNote={() => openNoteSheet(false)} />
          <NoteSheet
            order={order}
            isCompleting={noteSheet.isCompleting}
            visible={noteSheet.visible && isOpen}
            onClose={() => setNoteSheet({ ...noteSheet, visible: false })}
          />
        </>
      ) : (
        <QueryPlaceholder query={query} skeleton={skeleton} />
      )}
    </Screen>
  );
}
