/** Values are wall-clock strings, so the phone's time zone never changes them. */
export interface DatePickerProps {
  mode: 'time' | 'date';
  /** `HH:mm` in mode `time`, `YYYY-MM-DD` in mode `date`. */
  value: string;
  onChange(value: string): void;
  /** Android reports a value only after its wheels stop. */
  onSpinningChange(isSpinning: boolean): void;
  /** `YYYY-MM-DD`. */
  minimumDate?: string;
  accessibilityLabel: string;
}
