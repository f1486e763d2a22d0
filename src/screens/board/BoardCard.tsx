import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BoardItem } from '../../api/dispatch';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { AgeLabel } from '../requests/AgeLabel';
import { CardHeading } from '../requests/CardHeading';
import { OrderStatusRow } from '../requests/OrderStatusRow';
import { describeBoardItem } from './boardDisplay';

export const BoardCard = memo(function BoardCard({ item }: { item: BoardItem }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const heading = describeBoardItem(item);
  const { id, order, stationId } = item;

  if (order) {
    return (
      <Card onPress={() => navigation.navigate('OrderDetail', { orderId: id })}>
        <CardHeading {...heading} />
        <Marks item={item} />
        <View style={styles.order}>
          <OrderStatusRow order={order} />
        </View>
      </Card>
    );
  }
  const openRequest = () => navigation.navigate('RequestDetail', { requestId: id });
  const openOrderForm = () => navigation.navigate('OrderForm', { stationId, requestId: id });
  const isDiagnosis = item.request?.kind === 'diagnosis';
  const action = t(isDiagnosis ? 'board.answer' : 'board.assign');
  // The action is a sibling of the card's button, because screen readers skip a nested one.
  return (
    <Card style={styles.card}>
      <PressableScale onPress={openRequest} style={styles.heading}>
        <CardHeading {...heading} />
      </PressableScale>
      <View style={styles.footer}>
        <View style={styles.fill}>
          <Marks item={item} />
        </View>
        <Button
          size="small"
          variant="outline"
          label={action}
          aria-label={`${action}, ${item.stationName}`}
          onPress={isDiagnosis ? openRequest : openOrderForm}
        />
      </View>
    </Card>
  );
});

function Marks({ item: { severity, order, request, createdAt } }: { item: BoardItem }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const photoCount = request?.photoKeys.length ?? 0;
  return (
    <View style={styles.marks}>
      {order?.overdue && <Badge icon="clock" tone="critical" label={t('board.overdue')} />}
      {severity && <Badge tone={severity} label={t(`components.alarmLevels.${severity}`)} />}
      {!order && !severity && <Badge label={t('requests.statuses.open')} />}
      <AgeLabel instant={createdAt} isQualified={Boolean(order)} />
      {photoCount > 0 && (
        <View
          accessible
          role="img"
          aria-label={t('board.photoCount', { count: photoCount })}
          style={styles.photos}
        >
          <Icon name="image" size={12} color="secondary" />
          <Text variant="caption" color="secondary">
            {photoCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: 0, gap: 0 },
  heading: { padding: spacing.lg, paddingBottom: spacing.sm },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  fill: { flex: 1 },
  marks: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  photos: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  order: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.muted,
  },
}));
