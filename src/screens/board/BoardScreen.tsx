import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBoard, type BoardSort } from '../../api/dispatch';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { showToast } from '../../components/Toast';
import { useAuthenticationStore } from '../../store/authentication';
import { radii, spacing } from '../../theme/tokens';
import { JoinOrganizationForm } from '../orders/JoinOrganizationForm';
import { BoardCard } from './BoardCard';
import { BoardFilters, type BoardSelection } from './BoardFilters';
import { BoardSummary } from './BoardSummary';

const SORT_ICONS = { oldest: 'arrow-down-wide-short', newest: 'arrow-up-short-wide' } as const;

export function BoardScreen() {
  const { t } = useTranslation();
  const hasOrganization = useAuthenticationStore(state => Boolean(state.user?.orgId));
  if (hasOrganization) return <Board />;
  // The dispatcher was removed from the organization.
  return (
    <Screen title={t('board.title')}>
      <JoinOrganizationForm />
    </Screen>
  );
}

function Board() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [selection, setSelection] = useState<BoardSelection>({ filter: 'all' });
  const [sort, setSort] = useState<BoardSort>('oldest');
  const query = useBoard(selection.filter, sort, selection.technicianId);
  const counts = query.data?.counts;
  const hasWork = counts !== undefined && counts.requests + counts.orders > 0;
  const isFiltered = selection.filter !== 'all';
  const createOrder = () => navigation.navigate('OrderStationChoice');

  function toggleSort() {
    const nextSort = sort === 'oldest' ? 'newest' : 'oldest';
    setSort(nextSort);
    showToast(t(`board.sorts.${nextSort}`), 'info');
  }

  // The chips stay without data, so that an offline phone can return to a cached filter.
  const header = (
    <>
      {hasWork && <BoardSummary counts={counts} />}
      {(hasWork || isFiltered) && (
        <BoardFilters counts={counts} value={selection} onChange={setSelection} />
      )}
    </>
  );
  const emptyState = isFiltered ? (
    <EmptyState
      icon="filter"
      tone="neutral"
      title={t('board.empty.filtered')}
      action={{ label: t('board.empty.showAll'), onPress: () => setSelection({ filter: 'all' }) }}
    />
  ) : (
    <EmptyState
      icon="clipboard-check"
      title={t('board.empty.title')}
      message={t('board.empty.message')}
      action={{ label: t('board.empty.action'), icon: 'plus', onPress: createOrder }}
    />
  );

  return (
    <Screen
      title={t('board.title')}
      scroll={false}
      action={
        <View style={styles.actions}>
          {hasWork && (
            <IconButton
              icon={SORT_ICONS[sort]}
              label={t('board.sortAction', { sort: t(`board.sorts.${sort}`) })}
              onPress={toggleSort}
            />
          )}
          <IconButton
            icon="users"
            label={t('team.title')}
            onPress={() => navigation.navigate('Team')}
          />
          <IconButton
            icon="plus"
            variant="primary"
            label={t('board.newOrder')}
            onPress={createOrder}
          />
        </View>
      }
    >
      <PagedList
        query={query}
        items={query.data?.items ?? []}
        header={header}
        renderItem={({ item }) => <BoardCard item={item} />}
        getItemType={item => (item.order ? 'order' : 'request')}
        skeleton={
          <>
            <Skeleton height={140} radius={radii.sheet} />
            <Skeleton height={40} radius={radii.full} />
            <Skeleton height={124} />
            <Skeleton height={124} />
          </>
        }
        empty={emptyState}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', gap: spacing.sm } });
