import { Line } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';
import type { ColorName } from '../../theme/tokens';
import { ChartLabel } from './ChartLabel';
import type { Plot } from './plot';

const LABEL_HEIGHT = 12;
const LABEL_GAP = 4;

export interface Marker {
  x: number;
  label?: string;
  color?: ColorName;
}

/** A dashed vertical line. `x` is in points. */
export function TimeMarker({ plot, x, label, color = 'secondary' }: Marker & { plot: Plot }) {
  const { colors } = useTheme();
  const isLabelLeft = x > (plot.left + plot.right) / 2;
  const top = label ? plot.top - LABEL_HEIGHT : plot.top;
  return (
    <>
      <Line x1={x} x2={x} y1={top} y2={plot.bottom} stroke={colors[color]} strokeDasharray="3 3" />
      {label !== undefined && (
        <ChartLabel
          x={x + (isLabelLeft ? -LABEL_GAP : LABEL_GAP)}
          y={plot.top - LABEL_GAP}
          anchor={isLabelLeft ? 'end' : 'start'}
          color={color}
        >
          {label}
        </ChartLabel>
      )}
    </>
  );
}
