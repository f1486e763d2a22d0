import { Circle, G } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';
import { ChartLabel } from './ChartLabel';
import type { Scales } from './paths';
import type { Plot } from './plot';
import type { Series } from './SeriesShape';

const MAX_MARKED_POINT_COUNT = 8;
const LABEL_OFFSET = 12;

interface PointMarkersProps {
  series: Series;
  plot: Plot;
  scales: Scales;
  /** Writes the last value beside its dot. */
  formatValue?: (value: number) => string;
}

/** Dots for a series whose few values draw too short a line to see, as on a station's first day. */
export function PointMarkers({ series, plot, scales, formatValue }: PointMarkersProps) {
  const paint = useTheme().colors[series.color];
  const points = series.points.filter(({ y }) => y !== null);
  if (points.length > MAX_MARKED_POINT_COUNT) return null;
  const dots = points.map(({ x, y }) => ({
    cx: scales.scaleX(x),
    cy: scales.scaleY(Number(y)),
    value: Number(y),
  }));
  const last = dots[dots.length - 1];
  if (!last) return null;
  const isLabelLeft = last.cx > (plot.left + plot.right) / 2;
  return (
    <G>
      <Circle cx={last.cx} cy={last.cy} r={8} fill={paint} opacity={0.2} />
      {dots.map(({ cx, cy }, index) => (
        <Circle key={index} cx={cx} cy={cy} r={3.5} fill={paint} />
      ))}
      {formatValue && (
        <ChartLabel
          x={last.cx + (isLabelLeft ? -LABEL_OFFSET : LABEL_OFFSET)}
          y={last.cy - 6}
          anchor={isLabelLeft ? 'end' : 'start'}
          color={series.color}
        >
          {formatValue(last.value)}
        </ChartLabel>
      )}
    </G>
  );
}
