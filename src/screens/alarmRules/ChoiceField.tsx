import { useState } from 'react';
import { SelectField } from '../../components/SelectField';
import { SelectionSheet, type SelectionOption } from '../../components/SelectionSheet';

interface ChoiceFieldProps<Value> {
  label: string;
  options: readonly SelectionOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A `SelectField` with its sheet. */
export function ChoiceField<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={label}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <SelectionSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={options}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
