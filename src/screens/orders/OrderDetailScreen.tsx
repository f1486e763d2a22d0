import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { getProblem } from '../../api/errors';
import { isOrderOpen } from '../../api/orderCache';
import { refetchOrders, useOrder } from '../../api/orders';
import { EmptyState } from '../../components/EmptyState';
import {
  CachedNotice,
  getDisplayableData,
  QueryPlaceholder,
  type QueryState,
} from '../../components/QueryView';
import { QueueNotice, SENDING_NOTICE_DELAY_MS } from '../../components/queue/QueueNotice';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useDebouncedValue } from '../../components/useDebouncedValue';
import { joinLabels } from '../../format/joinLabels';
import type { StackScreenProps } from '../../navigation/routes';
import { applyQueuedUpdates, listUnsentUpdates } from '../../offline/applyQueuedUpdates';
import { useQueueItems } from '../../offline/offlineQueue';
import { useServerClock } from '../../store/serverClock';
import { sizes } from '../../theme/tokens';
import { CallButton } from './CallButton';
import { NoteSheet } from './NoteSheet';
import { OrderActions } from './OrderActions';
import { formatOrderDate, formatOrderTitle, getOrderZone } from './orderDisplay';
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

  // Arriving and closing reorder the sections, with the next thing to read at the top.
  const scrollRef = useRef<ScrollView>(null);
  const isOnSite = order?.status === 'on_site';
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [isOpen, isOnSite]);

  const contentRef = useRef<View>(null);
  const checklistRef = useRef<View>(null);
  function showChecklist() {
    if (contentRef.current === null) return;
    checklistRef.current?.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y }),
    );
  }

  return (
    <Screen
      title={order ? formatOrderTitle(order) : t('orders.detailTitle')}
      subtitle={order && joinLabels(order.station.name, isDelayed ? t('orders.unsent') : date)}
      onBack={navigation.goBack}
      scrollRef={scrollRef}
      onRefresh={refetchOrders}
      action={<CallButton contact={order?.owner} />}
      footer={
        isOpen && (
          <OrderActions
            order={order}
            onShowChecklist={showChecklist}
            onComplete={() => openNoteSheet(true)}
          />
        )
      }
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <QueueNotice orderId={orderId} hideWhileSending={isOpen} />
        {order ? (
          <>
            {!hasUnsentUpdates && <CachedNotice query={query} zone={getOrderZone(order)} />}
            <OrderSections
              order={order}
              checklistRef={checklistRef}
              onEditNote={() => openNoteSheet(false)}
            />
            <NoteSheet
              order={order}
              isCompleting={noteSheet.isCompleting}
              visible={noteSheet.visible && isOpen}
              onClose={() => setNoteSheet({ ...noteSheet, visible: false })}
            />
          </>
        ) : (
          <OrderPlaceholder query={query} />
        )}
      </View>
    </Screen>
  );
}

/** A reassigned order answers 404, and its notification still opens this screen. */
function OrderPlaceholder({ query }: { query: QueryState<unknown> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (getProblem(query.error)?.status !== 404) {
    return <QueryPlaceholder query={query} skeleton={skeleton} />;
  }
  return (
    <EmptyState
      icon="right-left"
      tone="neutral"
      title={t('orders.unavailable.title')}
      message={t('orders.unavailable.message')}
      action={{
        label: t('orders.unavailable.action'),
        onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Orders' })),
      }}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: sizes.cardGap } });
