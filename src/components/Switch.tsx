import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { sizes } from '../theme/tokens';
import { PressableScale } from './PressableScale';

const THUMB_SIZE = 24;
const TRACK_PADDING = 3;

export interface SwitchProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

/** Drawn by the app, so that it has a full touch target and one look on both platforms. */
export function Switch({ label, value, onValueChange, disabled }: SwitchProps) {
  const styles = useStyles();
  return (
    <PressableScale
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={styles.thumb} />
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  disabled: { opacity: 0.5 },
  track: {
    width: 50,
    padding: TRACK_PADDING,
    borderRadius: THUMB_SIZE / 2 + TRACK_PADDING,
    alignItems: 'flex-start',
    backgroundColor: colors.inputBorder,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.brand },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.thumb,
  },
}));
