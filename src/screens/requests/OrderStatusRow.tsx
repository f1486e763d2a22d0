import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isOrderOpen } from '../../api/orderCache';
import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { formatCalendarDate } from '../../format/times';
import { spacing } from '../../theme/tokens';
import { ORDER_STATUS_TONES } from '../orders/orderDisplay';

/** An order's technician, due date and status. */
export function OrderStatusRow({ order }: { order: Schemas['BoardOrder'] }) {
  const { t } = useTranslation();
  const isOpen = isOrderOpen(order);
  const isUnassigned = isOpen && order.technician === null;
  const date = formatCalendarDate(order.dueDate);
  return (
    <View style={styles.row}>
      <Icon name="helmet-safety" size={14} color={isUnassigned ? 'warning' : 'secondary'} />
      <View style={styles.text}>
        <Text
          variant="captionStrong"
          color={isUnassigned ? 'warning' : 'primary'}
          numberOfLines={1}
        >
          {order.technician?.displayName ?? t('orders.noTechnician')}
        </Text>
        {isOpen && (
          <Text variant="caption" color={order.overdue ? 'critical' : 'secondary'}>
            {t(order.overdue ? 'orders.due.overdue' : 'orders.due.later', { date })}
          </Text>
        )}
      </View>
      {!isUnassigned && (
        <Badge
          label={t(`orders.statuses.${order.status}`)}
          tone={ORDER_STATUS_TONES[order.status]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
