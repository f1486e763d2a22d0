import { useTranslation } from 'react-i18next';
import { ChipField } from '../../components/ChipField';

const ANY = 'any';

interface ConditionFieldProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  /** Undefined selects the "All" chip. */
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function ConditionField<Value extends string>({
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
