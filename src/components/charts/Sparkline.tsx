import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { ColorName } from '../../theme/tokens';
import { useLayoutWidth } from '../useLayoutWidth';
import { createLinearScale, getExtent } from './scales';
import { SeriesShape } from './SeriesShape';

// Leaves room for the marker of an isolated value.
const INSET = 4;

interface SparklineProps {
  /** Non-negative and evenly spaced; `null` is a gap. */
  values: readonly (number | null)[];
  color?: ColorName;
  height?: number;
}

/** A decorative trend from a zero baseline that fills its parent's width. */
export const Sparkline = memo(function Sparkline({
  values,
  color = 'success',
  height = 44,
}: SparklineProps) {
  const { width, onLayout } = useLayoutWidth();
  const scales = {
    scaleX: createLinearScale([0, values.length - 1], [INSET, width - INSET]),
    scaleY: createLinearScale([0, getExtent(values)[1] || 1], [height - INSET, INSET]),
  };
  const points = values.map((y, x) => ({ x, y }));
  return (
    <View aria-hidden style={{ height }} onLayout={onLayout}>
      {width > 0 && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          <SeriesShape series={{ points, color, filled: true }} scales={scales} baseline={0} />
        </Svg>
      )}
    </View>
  );
});
