import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/ChipGroup';
import { DateTimeField } from '../../components/DateTimeField';
import { FormTextField } from '../../components/FormTextField';
import { addCalendarDays } from '../../format/times';
import type { AssignmentValues } from './orderForm';
import { TechnicianField } from './TechnicianField';

const DUE_SHORTCUTS = [
  { name: 'today', dayCount: 0 },
  { name: 'tomorrow', dayCount: 1 },
  { name: 'nextWeek', dayCount: 7 },
] as const;

interface AssignmentFieldsProps {
  /** The station's date. */
  today: string;
  hasRequest: boolean;
}

/** Technician, due date and note, for a form in a `FormProvider`. */
export function AssignmentFields({ today, hasRequest }: AssignmentFieldsProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<AssignmentValues>();
  const technician = useController({ control, name: 'technicianId' });
  const dueDate = useController({ control, name: 'dueDate' }).field;
  return (
    <>
      <TechnicianField
        value={technician.field.value}
        onChange={technician.field.onChange}
        error={technician.fieldState.error?.message}
      />
      <DateTimeField
        mode="date"
        label={t('board.form.dueDate')}
        minimumDate={today}
        value={dueDate.value}
        onChange={dueDate.onChange}
      />
      <ChipGroup
        label={t('board.form.dueDate')}
        options={DUE_SHORTCUTS.map(({ name, dayCount }) => ({
          value: addCalendarDays(today, dayCount),
          label: t(`board.form.dueShortcuts.${name}`),
        }))}
        value={dueDate.value}
        onChange={dueDate.onChange}
      />
      <FormTextField
        control={control}
        name="diagnosis"
        label={t(hasRequest ? 'board.form.diagnosis' : 'board.form.instructions')}
        placeholder={t('board.form.instructionsPlaceholder')}
        hint={t('requests.diagnosis.hint')}
        multiline
      />
    </>
  );
}
