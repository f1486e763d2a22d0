import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeProblem } from '../../api/errors';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { formatTime, type Zone } from '../../format/times';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import type { TimelineItem } from './chatTimeline';
import { FailedMessageActions } from './FailedMessageActions';

const STATUS_MARKS = {
  sending: { icon: 'clock', color: 'tertiary' },
  sent: { icon: 'check', color: 'tertiary' },
  read: { icon: 'check-double', color: 'tertiary' },
  failed: { icon: 'clock', color: 'warning' },
  refused: { icon: 'circle-exclamation', color: 'critical' },
} as const;

export function MessageBubble({ item, zone }: { item: TimelineItem; zone: Zone }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { id, status, isOutgoing } = item;
  const hasFailed = status === 'failed' || status === 'refused';
  const isStoredOutgoing = isOutgoing && !hasFailed && status !== 'sending';
  return (
    <View style={[styles.message, isOutgoing ? styles.outgoing : styles.incoming]}>
      {item.senderName ? (
        <Text variant="captionStrong" color="secondary" numberOfLines={1} style={styles.caption}>
          {item.senderName}
        </Text>
      ) : null}
      <View
        style={[
          styles.bubble,
          isOutgoing ? styles.outgoingBubble : styles.incomingBubble,
          isStoredOutgoing && styles.storedBubble,
          hasFailed && styles[`${status}Bubble`],
        ]}
      >
        <Text selectable color={isStoredOutgoing ? 'onBrand' : 'primary'} style={styles.text}>
          {item.text}
        </Text>
        <Text variant="label" color={isStoredOutgoing ? 'onBrand' : 'secondary'}>
          {formatTime(item.createdAt, zone)}
        </Text>
      </View>
      {status && (
        <View aria-live={hasFailed ? 'polite' : 'off'} style={[styles.status, styles.caption]}>
          <Icon name={STATUS_MARKS[status].icon} size={11} color={STATUS_MARKS[status].color} />
          <Text variant="caption" color={STATUS_MARKS[status].color} style={styles.statusText}>
            {t(`chat.status.${status}`, { reason: item.refusal && describeProblem(item.refusal) })}
          </Text>
        </View>
      )}
      {hasFailed && <FailedMessageActions id={id} text={item.text} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  message: { maxWidth: '86%', gap: spacing.xs, paddingVertical: spacing.xs },
  incoming: { alignSelf: 'flex-start', alignItems: 'flex-start' },
  outgoing: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  bubble: {
    maxWidth: '100%',
    alignItems: 'flex-end',
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  incomingBubble: { backgroundColor: colors.card, borderBottomLeftRadius: spacing.xs },
  outgoingBubble: { backgroundColor: tints.success, borderBottomRightRadius: spacing.xs },
  storedBubble: { backgroundColor: colors.brand, borderColor: colors.brand },
  failedBubble: { backgroundColor: tints.warning, borderColor: tints.warning },
  refusedBubble: { backgroundColor: tints.critical, borderColor: tints.critical },
  text: { alignSelf: 'stretch' },
  caption: { paddingHorizontal: spacing.xs },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  statusText: { flexShrink: 1 },
}));
