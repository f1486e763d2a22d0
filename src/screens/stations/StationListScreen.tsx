import type { ViewToken } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiveStations } from '../../api/realtime/subscriptions';
import type { Station } from '../../api/types';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { SyncNotice } from '../../components/queue/SyncNotice';
import { Screen } from '../../components/Screen';
import type { TabScreenProps } from '../../navigation/routes';
import { useAuthenticationStore } from '../../store/authentication';
import { useConnectionStore } from '../../store/connection';
import { useServerClock } from '../../store/serverClock';
import { StationCard } from './StationCard';
import { StationListEmptyState } from './StationListEmptyState';
import { StationListSkeleton } from './StationListSkeleton';
import { findSharedZone, formatFleetTotals, getLatestServerTime } from './stationSummary';
import { useStationSearch } from './useStationSearch';

/** A longer list subscribes only to its visible cards, so it has no live totals. */
const MAX_STATIONS_WITH_TOTALS = 50;

export function StationListScreen({ navigation }: TabScreenProps<'Stations'>) {
  const { t } = useTranslation();
  const isOperator = useAuthenticationStore(state => state.user?.role === 'operator');
  const connectionStatus = useConnectionStore(state => state.status);
  const { query, stations, search, searchField, clearSearch } = useStationSearch();

  // FlashList reports only a change of indexes, and a search changes the stations at the same ones.
  const [visibleIndexes, setVisibleIndexes] = useState<(number | null)[]>([]);
  const isShortList = !query.hasNextPage && stations.length <= MAX_STATIONS_WITH_TOTALS;
  const liveStations = stations.filter((_, index) => isShortList || visibleIndexes.includes(index));
  useLiveStations(liveStations.map(station => station.id));
  const totals = useServerClock(now =>
    isShortList && search === '' ? formatFleetTotals(stations, connectionStatus, now) : null,
  );

  const trackVisibleStations = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<Station>[] }) => {
      setVisibleIndexes(viewableItems.map(token => token.index));
    },
    [],
  );
  const openStation = useCallback(
    (stationId: string) => navigation.navigate('Dashboard', { stationId }),
    [navigation],
  );
  // A new function would re-render every mounted row on each live update.
  const renderStation = useCallback(
    ({ item }: { item: Station }) => <StationCard station={item} onOpen={openStation} />,
    [openStation],
  );
  const addStation = () => navigation.navigate('StationForm');

  // The empty state has its own Add button.
  const hasAddAction = isOperator && (search !== '' || query.data?.length !== 0);
  return (
    <Screen
      title={t('stations.title')}
      subtitle={totals}
      action={
        hasAddAction && (
          <IconButton
            icon="plus"
            variant="primary"
            label={t('stations.add')}
            onPress={addStation}
          />
        )
      }
      scroll={false}
    >
      {searchField}
      <PagedList
        query={query}
        items={stations}
        hideCachedNotice
        renderItem={renderStation}
        getItemType={station => (station.online ? 'online' : 'offline')}
        onViewableItemsChanged={trackVisibleStations}
        skeleton={<StationListSkeleton />}
        header={
          <SyncNotice
            query={query}
            updatedAt={getLatestServerTime(stations)}
            zone={findSharedZone(stations)}
            hideWhileSending
          />
        }
        empty={
          <StationListEmptyState
            search={search}
            onClearSearch={clearSearch}
            onAdd={isOperator ? addStation : undefined}
          />
        }
      />
    </Screen>
  );
}
