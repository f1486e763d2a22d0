import NativeSlider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { sizes } from '../theme/tokens';

interface SliderProps {
  /** The accessible name. */
  label: string;
  value: number;
  onValueChange: (value: number) => void;
  minimumValue?: number;
  maximumValue?: number;
  step?: number;
  disabled?: boolean;
}

export function Slider({
  label,
  minimumValue = 0,
  maximumValue = 100,
  step = 1,
  ...props
}: SliderProps) {
  const { colors, scheme } = useTheme();
  return (
    <NativeSlider
      aria-label={label}
      minimumValue={minimumValue}
      maximumValue={maximumValue}
      step={step}
      tapToSeek
      minimumTrackTintColor={colors.brand}
      maximumTrackTintColor={colors.track}
      thumbTintColor={scheme === 'dark' ? colors.thumb : colors.success}
      style={styles.slider}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: sizes.touchTarget } });
