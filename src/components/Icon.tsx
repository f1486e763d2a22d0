import {
  FontAwesome6,
  type FontAwesome6SolidIconName,
} from '@react-native-vector-icons/fontawesome6/static';
import { memo } from 'react';
import { useTheme } from '../theme/ThemeProvider';
import type { ColorName } from '../theme/tokens';

export type IconName = FontAwesome6SolidIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the surrounding text or control carries the accessible name. */
export const Icon = memo(function Icon({ name, size = 16, color = 'primary' }: IconProps) {
  const { colors } = useTheme();
  return (
    <FontAwesome6 aria-hidden iconStyle="solid" name={name} size={size} color={colors[color]} />
  );
});
