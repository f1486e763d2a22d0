import { useTranslation } from 'react-i18next';
import { EVENT_LEVELS, type EventFilter } from '../../api/eventLists';
import type { Station } from '../../api/types';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { ConditionField } from './ConditionField';
import { StationFilterField } from './StationFilterField';

const STATES = ['active', 'unacknowledged', 'cleared'] as const;

interface EventFilterSheetProps {
  visible: boolean;
  onClose: () => void;
  stations: readonly Station[];
  filter: EventFilter;
  onChange: (filter: EventFilter) => void;
  onSelectStation: (station: Station | undefined) => void;
}

export function EventFilterSheet({
  stations,
  filter,
  onChange,
  onSelectStation,
  ...sheet
}: EventFilterSheetProps) {
  const { t } = useTranslation();
  const station =
    stations.length === 1 ? stations[0] : stations.find(({ id }) => id === filter.stationId);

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
      {stations.length > 1 && (
        <StationFilterField stations={stations} value={station} onChange={onSelectStation} />
      )}
      {station && (
        <ConditionField
          label={t('alarms.filter.unit')}
          options={station.units.map(({ id, name }) => ({ value: id, label: name }))}
          value={filter.unitId}
          onChange={unitId => onChange({ ...filter, unitId })}
        />
      )}
    </Sheet>
  );
}
