import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStations } from '../../api/stations';
import type { Station } from '../../api/types';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { useDebouncedValue } from '../../components/useDebouncedValue';
import { matchesSearch } from '../../format/searchText';
import { ConditionField } from './ConditionField';

const MAX_CHIP_COUNT = 8;

interface StationFilterFieldProps {
  /** The loaded stations, which match at once and offline. The server's search finds the others. */
  stations: readonly Station[];
  value: Station | undefined;
  onChange: (station: Station | undefined) => void;
}

export function StationFilterField({ stations, value, onChange }: StationFilterFieldProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useStations(search);
  const stationsById = new Map(
    [...stations, ...(query.data ?? [])].map(station => [station.id, station]),
  );
  const matches = [...stationsById.values()]
    .filter(({ name }) => matchesSearch(name, searchText))
    .slice(0, MAX_CHIP_COUNT);
  const offeredStations =
    value && !matches.some(({ id }) => id === value.id) ? [value, ...matches] : matches;
  const isSearchComplete =
    search === searchText.trim() && query.isSuccess && !query.isPlaceholderData;

  return (
    <>
      {stations.length > MAX_CHIP_COUNT && (
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('stations.search')}
        />
      )}
      <ConditionField
        label={t('alarms.filter.station')}
        options={offeredStations.map(({ id, name }) => ({ value: id, label: name }))}
        value={value?.id}
        onChange={id => onChange(id === undefined ? undefined : stationsById.get(id))}
      />
      {isSearchComplete && matches.length === 0 && (
        <Text color="secondary">{t('components.noMatches', { search })}</Text>
      )}
      {search !== '' && (
        <RequestErrorNotice error={query.error} onRetry={() => void query.refetch()} />
      )}
    </>
  );
}
