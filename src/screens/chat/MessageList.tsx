import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { getCalendarDate, type Zone } from '../../format/times';
import { useServerClock } from '../../store/serverClock';
import { sizes, spacing } from '../../theme/tokens';
import { formatDayLabel, type TimelineItem } from './chatTimeline';
import { MessageBubble } from './MessageBubble';

/** Within 120 points of the newest message the list follows new ones; further up it holds still. */
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

interface MessageListProps {
  items: TimelineItem[];
  zone: Zone;
  /** Shown above the oldest message. */
  historyStatus: ReactElement;
  onStartReached: () => void;
}

/** Inverted, so that the newest message stays above the keyboard and older pages shift nothing. */
export function MessageList({ items, zone, historyStatus, onStartReached }: MessageListProps) {
  const listRef = useRef<FlatList<TimelineItem>>(null);
  const today = useServerClock(now => getCalendarDate(now, zone));
  const sendingId = items[0]?.status === 'sending' ? items[0].id : undefined;

  useEffect(() => {
    if (sendingId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [sendingId]);

  return (
    <FlatList
      ref={listRef}
      inverted
      data={items}
      extraData={today}
      initialNumToRender={20}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={styles.content}
      ListFooterComponent={historyStatus}
      onEndReached={onStartReached}
      renderItem={({ item }) => (
        <View>
          {item.date && (
            <Text
              role="heading"
              variant="captionStrong"
              color="tertiary"
              align="center"
              style={styles.day}
            >
              {formatDayLabel(item.date, today)}
            </Text>
          )}
          <MessageBubble item={item} zone={zone} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.gutter, paddingVertical: spacing.sm },
  day: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
