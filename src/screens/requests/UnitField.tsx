import { useTranslation } from 'react-i18next';
import type { Unit } from '../../api/types';
import { ChipGroup } from '../../components/ChipGroup';
import { Field } from '../../components/Field';

const WHOLE_STATION = '';

interface UnitFieldProps {
  label: string;
  units: readonly Unit[];
  /** Null selects the whole station. */
  value: string | null;
  onChange: (unitId: string | null) => void;
}

export function UnitField({ label, units, value, onChange }: UnitFieldProps) {
  const { t } = useTranslation();
  const options = [
    { value: WHOLE_STATION, label: t('requests.form.wholeStation') },
    ...units.map(unit => ({ value: unit.id, label: unit.name })),
  ];
  return (
    <Field label={label}>
      <ChipGroup
        label={label}
        options={options}
        value={value ?? WHOLE_STATION}
        onChange={unitId => onChange(unitId === WHOLE_STATION ? null : unitId)}
      />
    </Field>
  );
}
