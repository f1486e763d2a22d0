import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import type { WorkOrder } from '../../api/orderCache';
import { Button } from '../../components/Button';
import { enqueueOrderUpdate } from '../../offline/offlineQueue';
import { recordArrival } from '../../offline/recordArrival';
import { usePlatform } from '../../platform/PlatformContext';
import { spacing } from '../../theme/tokens';
import { openLink } from './openLink';
import { createMapsUrl } from './orderDisplay';

interface OrderActionsProps {
  order: WorkOrder;
  onShowChecklist: () => void;
  onComplete: () => void;
}

/** The next step of an open order. Arrive keeps its position, so a double tap on Start trip misses it. */
export function OrderActions({ order, onShowChecklist, onComplete }: OrderActionsProps) {
  const { t } = useTranslation();
  const { location } = usePlatform();

  if (order.status === 'on_site') {
    const count = order.checklist.filter(entry => entry.ok === null).length;
    if (count === 0) return <Button label={t('orders.complete')} onPress={onComplete} />;
    return (
      <Button
        icon="list-check"
        label={t('orders.checksLeft', { count })}
        variant="secondary"
        onPress={onShowChecklist}
      />
    );
  }
  const isEnRoute = order.status === 'en_route';
  return (
    <View style={styles.row}>
      <Button
        icon="location-dot"
        label={t('orders.arrive')}
        variant={isEnRoute ? 'primary' : 'secondary'}
        onPress={() => void recordArrival(order, location)}
        style={styles.button}
      />
      {isEnRoute ? (
        <Button
          icon="diamond-turn-right"
          label={t('orders.directions')}
          variant="secondary"
          onPress={() => openLink(createMapsUrl(order.station, Platform.OS))}
          style={styles.button}
        />
      ) : (
        <Button
          icon="truck-pickup"
          label={t('orders.startTrip')}
          onPress={() => enqueueOrderUpdate(order, { type: 'start_trip' })}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.md },
});
