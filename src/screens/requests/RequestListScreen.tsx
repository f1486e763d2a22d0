import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequests } from '../../api/repairRequests';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { QueueItemCard } from '../../components/queue/QueueItemCard';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import type { StackScreenProps } from '../../navigation/routes';
import { useQueueItems } from '../../offline/offlineQueue';
import { useConnectionStore } from '../../store/connection';
import { RequestCard } from './RequestCard';
import { selectQueuedRequests } from './requestDisplay';

const FILTERS = ['all', 'active', 'closed'] as const;

export function RequestListScreen({ navigation }: StackScreenProps<'RequestList'>) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const query = useRequests(filter === 'all' ? {} : { status: filter });
  const isOffline = useConnectionStore(state => state.status === 'disconnected');
  const requests = query.data ?? [];
  const allQueuedItems = selectQueuedRequests(useQueueItems());
  // The server lists a request before the queue has received the response.
  const queuedItems = allQueuedItems.filter(
    item => filter !== 'closed' && !requests.some(request => request.id === item.body.id),
  );
  const hasQueuedItems = queuedItems.length > 0;

  const header = (
    <>
      <ChipGroup
        label={t('requests.filters.label')}
        options={FILTERS.map(value => ({ value, label: t(`requests.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      {hasQueuedItems && <SectionLabel>{t('orders.unsent')}</SectionLabel>}
      {hasQueuedItems && isOffline && <Text color="secondary">{t('requests.queued')}</Text>}
      {queuedItems.map(item => (
        <QueueItemCard key={item.body.id} item={item} />
      ))}
      {hasQueuedItems && requests.length > 0 && <SectionLabel>{t('requests.sent')}</SectionLabel>}
    </>
  );
  // A load error right after Send would read as if the request had been lost.
  if (isOffline && hasQueuedItems && !query.data) {
    return (
      <Screen title={t('requests.title')} onBack={navigation.goBack} onRefresh={query.refetch}>
        {header}
      </Screen>
    );
  }

  const emptyState = (
    <EmptyState
      icon="wrench"
      title={t(`requests.empty.${filter}`)}
      message={t('requests.empty.message')}
      action={{
        label: t('requests.empty.action'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Stations' }),
      }}
    />
  );
  return (
    <Screen title={t('requests.title')} onBack={navigation.goBack} scroll={false}>
      <PagedList
        query={query}
        items={requests}
        header={header}
        renderItem={({ item }) => <RequestCard request={item} />}
        skeleton={[0, 1, 2].map(index => (
          <Skeleton key={index} height={108} />
        ))}
        empty={hasQueuedItems ? <></> : emptyState}
      />
    </Screen>
  );
}
