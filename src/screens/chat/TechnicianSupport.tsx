import { useTranslation } from 'react-i18next';
import { useChats } from '../../api/chats';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { JoinOrganizationForm } from '../orders/JoinOrganizationForm';
import { Conversation } from './Conversation';
import { ConversationSkeleton } from './ConversationSkeleton';

/** A technician has at most one chat, so the tab is that conversation. */
export function TechnicianSupport() {
  const { t } = useTranslation();
  const query = useChats();
  const chat = query.data?.[0];
  if (!chat) {
    return (
      <Screen title={t('common.tabs.Support')} onRefresh={query.refetch}>
        <QueryView query={query} skeleton={<ConversationSkeleton />}>
          {() => <JoinOrganizationForm />}
        </QueryView>
      </Screen>
    );
  }
  return (
    <Screen title={t('common.tabs.Support')} subtitle={chat.organizationName} scroll={false}>
      <Conversation key={chat.id} chat={chat} />
    </Screen>
  );
}
