import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { formatCalendarDate } from '../format/times';
import type { DatePickerProps } from '../platform/datePicker';
import { usePlatform } from '../platform/PlatformContext';
import { Button } from './Button';
import { SelectField } from './SelectField';
import { Sheet } from './Sheet';

interface DateTimeFieldProps extends Pick<
  DatePickerProps,
  'mode' | 'value' | 'onChange' | 'minimumDate'
> {
  label: string;
  /** Shown under the field and in the sheet, for example the time zone. */
  hint?: string;
  error?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

/** Opens the platform's picker in a sheet. `onChange` is called by Done only. */
export function DateTimeField({
  mode,
  value,
  onChange,
  minimumDate,
  ...field
}: DateTimeFieldProps) {
  const { t } = useTranslation();
  const { DatePicker } = usePlatform();
  const [isOpen, setIsOpen] = useState(false);
  const [isSpinning, setIsSpinning] = useState(false);
  const [draft, setDraft] = useState(value);

  const openSheet = () => {
    // The wheels cannot show a date before `minimumDate`.
    setDraft(minimumDate && value < minimumDate ? minimumDate : value);
    setIsSpinning(false);
    setIsOpen(true);
  };
  const confirmDraft = () => {
    setIsOpen(false);
    onChange(draft);
  };

  return (
    <>
      <SelectField
        {...field}
        value={mode === 'time' ? value : formatCalendarDate(value, 'dayMonthYear')}
        onPress={openSheet}
      />
      <Sheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={field.label}
        subtitle={field.hint}
        footer={<Button label={t('common.done')} disabled={isSpinning} onPress={confirmDraft} />}
      >
        <DatePicker
          mode={mode}
          value={draft}
          onChange={setDraft}
          onSpinningChange={setIsSpinning}
          minimumDate={minimumDate}
          accessibilityLabel={field.label}
        />
      </Sheet>
    </>
  );
}
