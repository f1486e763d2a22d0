import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isOrderOpen, type WorkOrder } from '../../api/orderCache';
import { AlarmLevelBadge } from '../../components/AlarmLevelBadge';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { describeEvent } from '../../events/describeEvent';
import { useQueueItems } from '../../offline/offlineQueue';
import { getPartitionKey, isUnsent } from '../../offline/queueItems';
import { spacing } from '../../theme/tokens';
import {
  formatOrderDate,
  formatOrderTitle,
  getOrderGroup,
  ORDER_STATUS_TONES,
  ORDER_TYPE_ICONS,
} from './orderDisplay';

interface OrderCardProps {
  order: WorkOrder;
  now: number;
  onPress: () => void;
}

export function OrderCard({ order, now, onPress }: OrderCardProps) {
  const { t } = useTranslation();
  const hasUnsentWork = useQueueItems().some(
    item => isUnsent(item) && getPartitionKey(item) === order.id,
  );
  const isOpen = isOrderOpen(order);
  const { request } = order;
  const reason = request?.event
    ? describeEvent(request.event).title
    : request?.note || order.diagnosis;
  return (
    <Card onPress={onPress} style={styles.card}>
      <ListRow
        icon={ORDER_TYPE_ICONS[order.type]}
        tone={isOpen ? (order.severity ?? 'success') : 'neutral'}
        title={formatOrderTitle(order)}
        subtitle={order.station.name}
        trailing={<Icon name="chevron-right" size={12} color="tertiary" />}
      />
      {isOpen && reason ? (
        <Text color="secondary" numberOfLines={2}>
          {reason}
        </Text>
      ) : null}
      <View style={styles.details}>
        <Badge
          label={t(`orders.statuses.${order.status}`)}
          tone={ORDER_STATUS_TONES[order.status]}
        />
        {isOpen && order.severity && <AlarmLevelBadge level={order.severity} />}
        {hasUnsentWork && <Badge label={t('orders.unsent')} tone="warning" icon="cloud-arrow-up" />}
        <Text
          variant="caption"
          align="right"
          color={getOrderGroup(order, now) === 'overdue' ? 'critical' : 'secondary'}
          style={styles.date}
        >
          {formatOrderDate(order, now)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md, gap: spacing.sm },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  date: { flexGrow: 1 },
});
