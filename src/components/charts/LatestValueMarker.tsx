import { Circle, G } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';
import { ChartLabel } from './ChartLabel';
import type { Scales } from './paths';
import type { Plot } from './plot';
import type { Series } from './series';

const MAX_SERIES_WIDTH = 24;
const LABEL_OFFSET = 14;

interface LatestValueMarkerProps {
  series: Series;
  plot: Plot;
  scales: Scales;
  formatValue: (value: number) => string;
}

/** Rings and labels the last value of a series that is too short to read as a line. */
export function LatestValueMarker({ series, plot, scales, formatValue }: LatestValueMarkerProps) {
  const paint = useTheme().colors[series.color];
  const points = series.points.filter(({ y }) => y !== null);
  const first = points[0];
  const last = points[points.length - 1];
  if (!first || last?.y == null) return null;
  const x = scales.scaleX(last.x);
  if (x - scales.scaleX(first.x) > MAX_SERIES_WIDTH) return null;
  const y = scales.scaleY(last.y);
  const isLabelLeft = x > (plot.left + plot.right) / 2;
  return (
    <G>
      <Circle cx={x} cy={y} r={9} fill={paint} opacity={0.2} />
      <ChartLabel
        x={x + (isLabelLeft ? -LABEL_OFFSET : LABEL_OFFSET)}
        y={y - 6}
        anchor={isLabelLeft ? 'end' : 'start'}
        color={series.color}
      >
        {formatValue(last.y)}
      </ChartLabel>
    </G>
  );
}
