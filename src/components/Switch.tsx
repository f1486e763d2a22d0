import { Switch as NativeSwitch } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';

export interface SwitchProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Switch({ label, ...props }: SwitchProps) {
  const { colors } = useTheme();
  return (
    <NativeSwitch
      aria-label={label}
      hitSlop={12}
      thumbColor={colors.thumb}
      trackColor={{ false: colors.inputBorder, true: colors.brand }}
      ios_backgroundColor={colors.inputBorder}
      {...props}
    />
  );
}
