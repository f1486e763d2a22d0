import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { markChatRead, type Chat } from '../../api/chats';
import { useConnectionStore } from '../../store/connection';
import { useVisibleChatStore } from '../../store/visibleChat';

const isAppActive = () => focusManager.isFocused();

/** Reports `lastSequence` as read while the chat is on screen and the app is in the foreground. */
export function useMarkRead({ id: chatId, unreadCount }: Chat, lastSequence: number): void {
  const isFocused = useIsFocused();
  const isVisible = useSyncExternalStore(focusManager.subscribe, isAppActive) && isFocused;
  const connectionStatus = useConnectionStore(state => state.status);
  const hasUnread = unreadCount > 0;

  useEffect(() => {
    if (!isVisible) return;
    useVisibleChatStore.setState({ chatId });
    return () => useVisibleChatStore.setState({ chatId: null });
  }, [chatId, isVisible]);

  useEffect(() => {
    if (!isVisible || !hasUnread || lastSequence === 0 || connectionStatus === 'disconnected') {
      return;
    }
    // After a failure the messages stay unread until the next message, visit or reconnect.
    markChatRead(chatId, lastSequence).catch(() => undefined);
  }, [chatId, isVisible, hasUnread, lastSequence, connectionStatus]);
}
