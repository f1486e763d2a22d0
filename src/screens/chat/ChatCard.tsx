import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Chat } from '../../api/chats';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconSquare } from '../../components/IconSquare';
import { Text } from '../../components/Text';
import { formatDateTime, getDeviceZone } from '../../format/times';
import { chatDraftStore, chatOutboxStore } from '../../offline/chatOutbox';
import { useAuthenticationStore } from '../../store/authentication';
import { useServerClock } from '../../store/serverClock';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { describePeer } from './chatParties';
import { getViewerSide } from './chatTimeline';

const AVATARS = {
  organization: { icon: 'headset', tone: 'success' },
  operator: { icon: 'water', tone: 'water' },
  technician: { icon: 'helmet-safety', tone: 'success' },
} as const;

function usePreview(chat: Chat, viewerId: string | undefined): string {
  const { t } = useTranslation();
  const draft = chatDraftStore.useStore(drafts => drafts[chat.id]?.trim());
  if (draft) return t('chat.preview.draft', { text: draft });
  if (!chat.lastMessage) return t('chat.preview.empty');
  const { side, excerpt: text } = chat.lastMessage;
  return side === getViewerSide(chat, viewerId) ? t(`chat.preview.${side}`, { text }) : text;
}

export function ChatCard({ chat }: { chat: Chat }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const viewerId = useAuthenticationStore(state => state.user?.id);
  const { lastMessage, unreadCount } = chat;
  const peer = describePeer(chat, viewerId);
  const preview = usePreview(chat, viewerId).replace(/\s+/g, ' ');
  const time = useServerClock(
    now => lastMessage && formatDateTime(lastMessage.createdAt, getDeviceZone(), now),
  );
  const hasFailedMessage = chatOutboxStore.useStore(({ messages }) =>
    messages.some(({ chatId, status }) => chatId === chat.id && status !== 'sending'),
  );
  const hasUnread = unreadCount > 0;
  const spokenParts = [
    peer.name,
    peer.description,
    hasUnread && t('chat.unreadCount', { count: unreadCount }),
    hasFailedMessage && t('chat.hasUnsent'),
    preview,
    time,
  ];
  return (
    <Card
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Chat', { chatId: chat.id })}
    >
      <View style={styles.row}>
        <IconSquare
          {...AVATARS[chat.userId === viewerId ? 'organization' : chat.userRole]}
          size={44}
        />
        <View style={styles.text}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {peer.name}
          </Text>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {peer.description}
          </Text>
        </View>
        <Text variant="caption" color={hasUnread ? 'success' : 'tertiary'} style={styles.time}>
          {time}
        </Text>
      </View>
      <View style={styles.row}>
        <Text color={hasUnread ? 'primary' : 'secondary'} numberOfLines={2} style={styles.text}>
          {preview}
        </Text>
        {hasUnread && (
          <View style={styles.count}>
            <Text variant="captionStrong" color="onBrand" align="center">
              {unreadCount}
            </Text>
          </View>
        )}
      </View>
      {hasFailedMessage && (
        <Badge tone="critical" icon="circle-exclamation" label={t('chat.hasUnsent')} />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  time: { alignSelf: 'flex-start', paddingTop: spacing.xs },
  count: {
    minWidth: 24,
    minHeight: 24,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.full,
    backgroundColor: colors.brand,
  },
}));
