import { StyleSheet } from 'react-native';
import DatePicker from 'react-native-date-picker';
import { getLanguage } from '../../i18n/i18n';
import { useTheme } from '../../theme/ThemeProvider';
import type { DatePickerProps } from '../datePicker';

// iOS takes the 12-hour or 24-hour format from the locale, and the app shows 24-hour times.
const TIME_LOCALE = 'en-GB';
const DATE_LOCALES = { en: 'en-GB', zh: 'zh-CN' };

/** The wheels run in UTC, where every time of day and every date exists exactly once. */
export function NativeDatePicker({
  mode,
  value,
  onChange,
  onSpinningChange,
  minimumDate,
  accessibilityLabel,
}: DatePickerProps) {
  const { scheme, colors } = useTheme();
  const isTime = mode === 'time';
  return (
    <DatePicker
      mode={mode}
      timeZoneOffsetInMinutes={0}
      date={new Date(isTime ? `2000-01-01T${value}:00Z` : `${value}T12:00:00Z`)}
      minimumDate={minimumDate ? new Date(`${minimumDate}T00:00:00Z`) : undefined}
      onDateChange={date =>
        onChange(isTime ? date.toISOString().slice(11, 16) : date.toISOString().slice(0, 10))
      }
      onStateChange={state => onSpinningChange(state === 'spinning')}
      locale={isTime ? TIME_LOCALE : DATE_LOCALES[getLanguage()]}
      is24hourSource="locale"
      theme={scheme}
      dividerColor={colors.brand}
      accessibilityLabel={accessibilityLabel}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
