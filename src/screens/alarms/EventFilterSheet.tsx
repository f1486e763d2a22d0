import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EVENT_LEVELS, type EventFilter } from '../../api/eventLists';
import type { Station } from '../../api/types';
import { Button } from '../../components/Button';
import { ChipField } from '../../components/ChipField';
import { matchesSearch } from '../../format/searchText';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';

const ANY = 'any';
const STATES = ['active', 'unacknowledged', 'cleared'] as const;
const MAX_STATION_CHIP_COUNT = 8;

interface EventFilterSheetProps {
  visible: boolean;
  onClose: () => void;
  stations: readonly Station[];
  filter: EventFilter;
  onChange: (filter: EventFilter) => void;
}

const toOption = ({ id, name }: { id: string; name: string }) => ({ value: id, label: name });

export function EventFilterSheet({ stations, filter, onChange, ...sheet }: EventFilterSheetProps) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const station =
    stations.length === 1 ? stations[0] : stations.find(({ id }) => id === filter.stationId);
  const matches = stations
    .filter(({ name }) => matchesSearch(name, search))
    .slice(0, MAX_STATION_CHIP_COUNT);
  const offeredStations = station && !matches.includes(station) ? [station, ...matches] : matches;

  return (
    <Sheet
      {...sheet}
      title={t('alarms.filter.title')}
      footer={<Button label={t('common.done')} onPress={sheet.onClose} />}
    >
      <ConditionField
        label={t('alarms.filter.state')}
        options={STATES.map(value => ({ value, label: t(`alarms.filter.states.${value}`) }))}
        value={filter.state}
        onChange={state => onChange({ ...filter, state })}
      />
      <ConditionField
        label={t('alarms.filter.level')}
        options={EVENT_LEVELS.map(value => ({
          value,
          label: t(`components.alarmLevels.${value}`),
        }))}
        value={filter.level}
        onChange={level => onChange({ ...filter, level })}
      />
      {stations.length > MAX_STATION_CHIP_COUNT && (
        <SearchField value={search} onChangeText={setSearch} placeholder={t('stations.search')} />
      )}
      {stations.length > 1 && (
        <ConditionField
          label={t('alarms.filter.station')}
          options={offeredStations.map(toOption)}
          value={filter.stationId}
          onChange={stationId => onChange({ ...filter, stationId, unitId: undefined })}
        />
      )}
      {station && (
        <ConditionField
          label={t('alarms.filter.unit')}
          options={station.units.map(toOption)}
          value={filter.unitId}
          onChange={unitId => onChange({ ...filter, unitId })}
        />
      )}
    </Sheet>
  );
}

interface ConditionFieldProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  /** Undefined selects the "All" chip. */
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

function ConditionField<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ConditionFieldProps<Value>) {
  const { t } = useTranslation();
  return (
    <ChipField<Value | typeof ANY>
      label={label}
      options={[{ value: ANY, label: t('alarms.filter.any') }, ...options]}
      value={value ?? ANY}
      onChange={next => onChange(next === ANY ? undefined : next)}
    />
  );
}
