import type { DatePickerProps } from '../../src/platform/datePicker';
import { useTheme } from '../../src/theme/ThemeProvider';
import { fonts, radii, spacing, typography } from '../../src/theme/tokens';

export function BrowserDatePicker({
  mode,
  value,
  onChange,
  minimumDate,
  accessibilityLabel,
}: DatePickerProps) {
  const { scheme, colors } = useTheme();
  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      required
      min={minimumDate}
      defaultValue={value}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{
        padding: spacing.xl,
        border: 0,
        borderRadius: radii.tile,
        background: colors.muted,
        color: colors.primary,
        colorScheme: scheme,
        fontFamily: fonts.semiBold,
        fontSize: typography.largeTitle.fontSize,
      }}
    />
  );
}
