interface SwitchProps {
  label: string;
  checked: boolean;
  onChange(checked: boolean): void;
}

export function Switch({ label, checked, onChange }: SwitchProps) {
  return (
    <label className="switch">
      <input
        type="checkbox"
        role="switch"
        checked={checked}
        onChange={event => onChange(event.target.checked)}
      />
      {label}
    </label>
  );
}

interface NumberInputProps {
  label: string;
  value: number | null;
  placeholder: string;
  /** Called on Enter and on blur, with null for an empty input. */
  onCommit(value: number | null): void;
}

export function NumberInput({ label, value, placeholder, onCommit }: NumberInputProps) {
  return (
    <label className="field">
      <small>{label}</small>
      <input
        type="number"
        step="any"
        defaultValue={value ?? ''}
        placeholder={placeholder}
        onKeyDown={event => event.key === 'Enter' && event.currentTarget.blur()}
        onBlur={({ target }) => {
          const typedValue = target.value === '' ? null : target.valueAsNumber;
          if (typedValue === value) return;
          // An input without a stored value sets the simulator once, then shows its placeholder.
          if (value === null) target.value = '';
          onCommit(typedValue);
        }}
        key={value}
      />
    </label>
  );
}
