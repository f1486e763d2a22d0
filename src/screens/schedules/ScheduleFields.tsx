import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Station } from '../../api/types';
import { DateTimeField } from '../../components/DateTimeField';
import { Field } from '../../components/Field';
import { ListGroup } from '../../components/ListGroup';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SelectField } from '../../components/SelectField';
import { SelectionSheet } from '../../components/SelectionSheet';
import { SwitchRow } from '../../components/SwitchRow';
import { formatQuantity } from '../../format/quantities';
import { OutputField } from '../unit/OutputField';
import { DayPicker } from './DayPicker';
import { formatZoneName } from './scheduleDisplay';
import type { ScheduleFormValues } from './useScheduleForm';

const ACTIONS = ['start', 'stop', 'set_output'] as const;

interface ScheduleFieldsProps {
  station: Station;
  control: Control<ScheduleFormValues>;
}

export function ScheduleFields({ station, control }: ScheduleFieldsProps) {
  const { t } = useTranslation();
  const [isUnitSheetOpen, setIsUnitSheetOpen] = useState(false);
  const unitId = useController({ control, name: 'unitId' });
  const days = useController({ control, name: 'days' });
  const action = useController({ control, name: 'action' }).field;
  const output = useController({ control, name: 'output' }).field;
  const time = useController({ control, name: 'time' }).field;
  const enabled = useController({ control, name: 'enabled' }).field;
  const unit = station.units.find(({ id }) => id === unitId.field.value);
  const modeKind = station.mode === 'manual' ? 'manual' : 'automatic';

  return (
    <>
      <SelectField
        label={t('schedules.form.unit')}
        value={unit?.name}
        error={unitId.fieldState.error?.message}
        onPress={() => setIsUnitSheetOpen(true)}
      />
      <Field
        label={t('schedules.form.action')}
        hint={t(`schedules.form.effects.${modeKind}.${action.value}`)}
      >
        <SegmentedControl
          label={t('schedules.form.action')}
          options={ACTIONS.map(value => ({ value, label: t(`unit.actions.${value}`) }))}
          value={action.value}
          onChange={action.onChange}
        />
      </Field>
      {unit && action.value === 'set_output' && (
        <OutputField unit={unit} text={output.value} onChangeText={output.onChange} />
      )}
      <DateTimeField
        mode="time"
        label={t('schedules.form.time')}
        hint={formatZoneName(station)}
        value={time.value}
        onChange={time.onChange}
      />
      <DayPicker
        label={t('schedules.form.days')}
        days={days.field.value}
        onChange={days.field.onChange}
        error={days.fieldState.error?.message}
      />
      <ListGroup>
        <SwitchRow
          title={t('schedules.form.enabled')}
          subtitle={t('schedules.form.enabledHint')}
          value={enabled.value}
          onValueChange={enabled.onChange}
        />
      </ListGroup>
      <SelectionSheet
        visible={isUnitSheetOpen}
        onClose={() => setIsUnitSheetOpen(false)}
        title={t('schedules.form.unit')}
        options={station.units.map(({ id, name, ratedKw }) => ({
          value: id,
          label: name,
          description: formatQuantity('power', ratedKw),
        }))}
        value={unitId.field.value}
        onSelect={unitId.field.onChange}
      />
    </>
  );
}
