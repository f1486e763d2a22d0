import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, sizes } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'muted' | 'primary' | 'plain';
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'muted', disabled }: IconButtonProps) {
  const styles = useStyles();
  return (
    <PressableScale
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && styles[variant], disabled && styles.disabled]}
    >
      <Icon name={icon} color={variant === 'primary' ? 'onBrand' : 'primary'} />
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  muted: { backgroundColor: colors.muted },
  primary: { backgroundColor: colors.brand },
  disabled: { opacity: 0.4 },
}));
