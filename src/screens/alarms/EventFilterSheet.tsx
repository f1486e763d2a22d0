import { useTranslation } from 'react-i18next';
import { EVENT_LEVELS, type EventFilter } from '../../api/eventLists';
import type { Station } from '../../api/types';
import { Button } from '../../components/Button';
import { ChipField } from '../../components/ChipField';
import { Sheet } from '../../components/Sheet';

const ANY = 'any';
const STATES = ['active', 'unacknowledged', 'cleared'] as const;

interface EventFilterSheetProps {
  visible: boolean;
  onClose: () => void;
  stations: readonly Station[];
  filter: EventFilter;
  onChange: (filter: EventFilter) => void;
}

export function EventFilterSheet({ stations, filter, onChange, ...sheet }: EventFilterSheetProps) {
  const { t } = useTranslation();
  const station =
    stations.length === 1 ? stations[0] : stations.find(({ id }) => id === filter.stationId);
  const toOption = ({ id, name }: { id: string; name: string }) => ({ value: id, label: name });

  function renderField<Value extends string>(
    label: string,
    options: { value: Value; label: string }[],
    value: Value | undefined,
    createChanges: (value: Value | undefined) => EventFilter,
  ) {
    return (
      <ChipField<Value | typeof ANY>
        label={label}
        options={[{ value: ANY, label: t('alarms.filter.any') }, ...options]}
        value={value ?? ANY}
        onChange={next =>
          onChange({ ...filter, ...createChanges(next === ANY ? undefined : next) })
        }
      />
    );
  }

  return (
    <Sheet
      {...sheet}
      title={t('alarms.filter.title')}
      footer={<Button label={t('common.done')} onPress={sheet.onClose} />}
    >
      {renderField(
        t('alarms.filter.state'),
        STATES.map(value => ({ value, label: t(`alarms.filter.states.${value}`) })),
        filter.state,
        state => ({ state }),
      )}
      {renderField(
        t('alarms.filter.level'),
        EVENT_LEVELS.map(value => ({ value, label: t(`components.alarmLevels.${value}`) })),
        filter.level,
        level => ({ level }),
      )}
      {stations.length > 1 &&
        renderField(t('alarms.filter.station'), stations.map(toOption), filter.stationId, id => ({
          stationId: id,
          unitId: undefined,
        }))}
      {station &&
        renderField(t('alarms.filter.unit'), station.units.map(toOption), filter.unitId, id => ({
          unitId: id,
        }))}
    </Sheet>
  );
}
