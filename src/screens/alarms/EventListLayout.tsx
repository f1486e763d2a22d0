import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dropLaterPages, refreshEvents } from '../../api/eventCache';
import type { EventFilter } from '../../api/eventLists';
import { useAlarmSummary, useEvents } from '../../api/events';
import type { Station } from '../../api/types';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import type { ScreenHeaderProps } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { joinLabels } from '../../format/joinLabels';
import { i18n } from '../../i18n/i18n';
import { findSharedZone } from '../stations/stationSummary';
import { applyPreset, FILTER_PRESETS, findPreset } from './alarmDisplay';
import { AlarmSummaryCard } from './AlarmSummaryCard';
import { EmptyEventList } from './EmptyEventList';
import { EventCard, EventCardSkeleton } from './EventCard';
import { EventFilterSheet } from './EventFilterSheet';

interface EventListLayoutProps extends Omit<ScreenHeaderProps, 'action'> {
  /** Absent for every station of the user. */
  stationId?: string;
  /** The loaded stations, which the filter offers with their units. */
  stations: readonly Station[];
  /** Before the filter button. */
  action?: ReactNode;
}

export function EventListLayout({
  stationId,
  stations: loadedStations,
  action,
  ...header
}: EventListLayoutProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const defaultFilter: EventFilter = { stationId, state: 'active' };
  const [filter, setFilter] = useState(defaultFilter);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  // A station from the filter's search can be on a page that is not loaded.
  const [selectedStation, setSelectedStation] = useState<Station>();
  const stations =
    selectedStation && !loadedStations.some(({ id }) => id === selectedStation.id)
      ? [...loadedStations, selectedStation]
      : loadedStations;
  const query = useEvents(filter);
  useEffect(() => () => dropLaterPages(filter), [filter]);
  const summary = useAlarmSummary(stationId).data;
  const hiddenFilters = describeHiddenFilters(filter, stations);
  const openEvent = useCallback(
    (eventId: string) => navigation.navigate('AlarmDetail', { eventId }),
    [navigation],
  );

  function selectStation(station: Station | undefined) {
    setSelectedStation(station);
    setFilter({ ...filter, stationId: station?.id, unitId: undefined });
  }

  const listHeader = (
    <>
      {summary && <AlarmSummaryCard summary={summary} showsStationCount={!stationId} />}
      <SegmentedControl
        label={t('alarms.presets.label')}
        options={FILTER_PRESETS.map(value => ({ value, label: t(`alarms.presets.${value}`) }))}
        value={findPreset(filter) ?? 'all'}
        onChange={preset => setFilter(applyPreset(filter, preset))}
      />
      {hiddenFilters !== '' && (
        <Notice
          tone="info"
          icon="filter"
          message={t('alarms.filter.applied', { filters: hiddenFilters })}
          action={{ label: t('alarms.filter.reset'), onPress: () => setFilter(defaultFilter) }}
        />
      )}
    </>
  );

  const openFilter = () => setIsFilterOpen(true);
  return (
    <Screen
      {...header}
      scroll={false}
      action={
        <>
          {action}
          <IconButton icon="filter" label={t('alarms.filter.title')} onPress={openFilter} />
        </>
      }
    >
      <PagedList
        query={{ ...query, refetch: () => refreshEvents(filter) }}
        items={query.data ?? []}
        zone={findSharedZone(stations)}
        header={listHeader}
        skeleton={[0, 1, 2].map(index => (
          <EventCardSkeleton key={index} />
        ))}
        empty={
          <EmptyEventList
            preset={hiddenFilters === '' ? findPreset(filter) : undefined}
            onShowAll={() => setFilter({ stationId })}
          />
        }
        renderItem={({ item }) => (
          <EventCard event={item} showsStation={!stationId} onOpen={openEvent} />
        )}
      />
      <EventFilterSheet
        visible={isFilterOpen}
        onClose={() => setIsFilterOpen(false)}
        stations={stations}
        filter={filter}
        onChange={setFilter}
        onSelectStation={selectStation}
      />
    </Screen>
  );
}

/** The conditions that the selected preset does not show. */
function describeHiddenFilters(filter: EventFilter, stations: readonly Station[]): string {
  const { stationId, unitId, level, state } = filter;
  const hasPreset = findPreset(filter) !== undefined;
  return joinLabels(
    stations.length > 1 && stations.find(({ id }) => id === stationId)?.name,
    stations.flatMap(({ units }) => units).find(({ id }) => id === unitId)?.name,
    !hasPreset && level && i18n.t(`components.alarmLevels.${level}`),
    !hasPreset && state && i18n.t(`alarms.filter.states.${state}`),
  );
}
