import { useTranslation } from 'react-i18next';
import { useChat } from '../../api/chats';
import { getDisplayableData, QueryPlaceholder } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import type { StackScreenProps } from '../../navigation/routes';
import { useAuthenticationStore } from '../../store/authentication';
import { describePeer } from './chatParties';
import { Conversation } from './Conversation';
import { ConversationSkeleton } from './ConversationSkeleton';

export function ChatScreen({ navigation, route }: StackScreenProps<'Chat'>) {
  const { t } = useTranslation();
  const viewerId = useAuthenticationStore(state => state.user?.id);
  const query = useChat(route.params.chatId);
  const chat = getDisplayableData(query);
  if (!chat) {
    return (
      <Screen title={t('chat.title')} onBack={navigation.goBack}>
        <QueryPlaceholder query={query} skeleton={<ConversationSkeleton />} />
      </Screen>
    );
  }
  const peer = describePeer(chat, viewerId);
  return (
    <Screen title={peer.name} subtitle={peer.description} onBack={navigation.goBack} scroll={false}>
      <Conversation key={chat.id} chat={chat} />
    </Screen>
  );
}
