import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChats, type ChatFilter } from '../../api/chats';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Skeleton } from '../../components/Skeleton';
import type { TabScreenProps } from '../../navigation/routes';
import { useAuthenticationStore } from '../../store/authentication';
import { JoinOrganizationForm } from '../orders/JoinOrganizationForm';
import { ChatCard } from './ChatCard';

const FILTERS = ['all', 'unread'] as const;

export function ChatInboxScreen({ navigation }: TabScreenProps<'Chats'>) {
  const { t } = useTranslation();
  const hasOrganization = useAuthenticationStore(state => Boolean(state.user?.orgId));
  const [filter, setFilter] = useState<ChatFilter>('all');
  const query = useChats(filter);
  if (!hasOrganization) {
    return (
      <Screen title={t('common.tabs.Chats')}>
        <JoinOrganizationForm />
      </Screen>
    );
  }
  return (
    <Screen title={t('common.tabs.Chats')} scroll={false}>
      <PagedList
        query={query}
        items={query.data ?? []}
        renderItem={({ item }) => <ChatCard chat={item} />}
        header={
          <SegmentedControl
            label={t('chat.inbox.filter')}
            options={FILTERS.map(value => ({ value, label: t(`chat.inbox.${value}.label`) }))}
            value={filter}
            onChange={setFilter}
          />
        }
        skeleton={[0, 1, 2, 3].map(key => (
          <Skeleton key={key} height={120} />
        ))}
        empty={
          <EmptyState
            icon={filter === 'all' ? 'comments' : 'circle-check'}
            title={t(`chat.inbox.${filter}.emptyTitle`)}
            message={t(`chat.inbox.${filter}.emptyMessage`)}
            action={{
              label: t(`chat.inbox.${filter}.emptyAction`),
              onPress: () => (filter === 'all' ? navigation.navigate('Team') : setFilter('all')),
            }}
          />
        }
      />
    </Screen>
  );
}
