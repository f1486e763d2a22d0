import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useChatMessages, type Chat } from '../../api/chats';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { NextPageStatus } from '../../components/PagedList';
import { CachedNotice, getDisplayableData, QueryPlaceholder } from '../../components/QueryView';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { useBottomInset } from '../../components/useBottomInset';
import { useIsKeyboardVisible } from '../../components/useIsKeyboardVisible';
import { useNextPageLoader } from '../../components/useNextPageLoader';
import { getDeviceZone } from '../../format/times';
import { chatOutboxStore } from '../../offline/chatOutbox';
import { useAuthenticationStore } from '../../store/authentication';
import { sizes, spacing } from '../../theme/tokens';
import { createTimeline } from './chatTimeline';
import { Composer } from './Composer';
import { ConversationSkeleton } from './ConversationSkeleton';
import { MessageList } from './MessageList';
import { useMarkRead } from './useMarkRead';

/** The messages and the composer, for `<Screen scroll={false}>`. */
export function Conversation({ chat }: { chat: Chat }) {
  const { t } = useTranslation();
  const viewerId = useAuthenticationStore(state => state.user?.id);
  const query = useChatMessages(chat.id);
  const messages = getDisplayableData(query);
  const unsentMessages = chatOutboxStore.useStore(state => state.messages);
  const zone = useMemo(() => getDeviceZone(), []);
  const items = useMemo(
    () => createTimeline({ chat, messages: messages ?? [], unsentMessages, viewerId, zone }),
    [chat, messages, unsentMessages, viewerId, zone],
  );
  const bottomInset = useBottomInset();
  const paddingBottom = Math.max(useIsKeyboardVisible() ? 0 : bottomInset, spacing.md);
  useMarkRead(chat, messages?.[0]?.sequence ?? 0);

  const loadOlderMessages = useNextPageLoader(query);
  const isOwnChat = chat.userId === viewerId;
  const closedReason = isOwnChat ? 'viewer' : chat.userRole;
  return (
    <>
      <View style={styles.notice}>
        {messages && !query.isFetchNextPageError && <CachedNotice query={query} />}
        {!messages && items.length > 0 && (
          <RequestErrorNotice error={query.error} onRetry={() => void query.refetch()} />
        )}
      </View>
      {items.length > 0 ? (
        <MessageList
          items={items}
          zone={zone}
          historyStatus={<NextPageStatus pagination={query} />}
          onStartReached={loadOlderMessages}
        />
      ) : (
        <ScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.placeholder}>
          {messages ? (
            <EmptyState
              icon="comments"
              title={t(isOwnChat ? 'chat.empty.title' : 'chat.empty.dispatcherTitle')}
              message={t(`chat.empty.${isOwnChat ? chat.userRole : 'dispatcher'}`)}
            />
          ) : (
            <QueryPlaceholder query={query} skeleton={<ConversationSkeleton />} />
          )}
        </ScrollView>
      )}
      <View style={[styles.footer, { paddingBottom }]}>
        {chat.isOpen ? (
          <Composer chatId={chat.id} />
        ) : (
          <Notice tone="neutral" icon="lock" message={t(`chat.closed.${closedReason}`)} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.xs },
  placeholder: { flexGrow: 1, justifyContent: 'flex-end', padding: sizes.gutter },
  footer: { gap: spacing.sm, paddingHorizontal: sizes.gutter, paddingTop: spacing.sm },
});
