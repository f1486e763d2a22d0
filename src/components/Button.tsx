import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { radii, sizes, spacing, type ColorName } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Text } from './Text';

export type ButtonVariant = 'primary' | 'secondary' | 'stop' | 'outline' | 'destructive' | 'text';

interface Appearance {
  label: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const APPEARANCES: Record<ButtonVariant, Appearance> = {
  primary: { label: 'onBrand', fill: 'brand' },
  secondary: { label: 'primary', fill: 'track' },
  stop: { label: 'onStop', fill: 'stop' },
  outline: { label: 'success', border: 'inputBorder' },
  destructive: { label: 'critical', border: 'inputBorder' },
  text: { label: 'success' },
};

function getAppearance(variant: ButtonVariant, disabled: boolean): Appearance {
  const appearance = APPEARANCES[variant];
  if (!disabled) return appearance;
  return {
    label: 'tertiary',
    fill: appearance.fill && 'muted',
    border: variant === 'text' ? undefined : 'border',
  };
}

interface ButtonProps extends Omit<PressableScaleProps, 'children' | 'disabled'> {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  loading = false,
  disabled = false,
  style,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const appearance = getAppearance(variant, disabled);
  return (
    <PressableScale
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        appearance.fill && { backgroundColor: colors[appearance.fill] },
        appearance.border && { borderWidth: 1, borderColor: colors[appearance.border] },
        style,
      ]}
      {...props}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[appearance.label]} />}
      {icon && !loading && <Icon name={icon} size={15} color={appearance.label} />}
      <Text
        variant={size === 'small' ? 'bodyStrong' : 'heading'}
        color={appearance.label}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  regular: { minHeight: sizes.control, paddingHorizontal: spacing.xl },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
});
