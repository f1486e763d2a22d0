import { G, Path } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';
import type { ColorName } from '../../theme/tokens';
import {
  buildAreaPath,
  buildBandPath,
  buildDotPath,
  buildLinePath,
  DOT_DIAMETER,
  type ChartPoint,
  type Scales,
} from './paths';

const FORECAST_BAND_STROKE_WIDTH = 3;

export interface Series {
  /** Unique; names the series in the legend, the tooltip and the spoken summary. */
  label: string;
  color: ColorName;
  /** Ordered by `x`. */
  points: readonly ChartPoint[];
  /** For a forecast. Start it at the last measured point so that the lines join. */
  dashed?: boolean;
  /** Tints the area under the line. */
  filled?: boolean;
  /** Draws a dot on every point, for a few daily values. */
  marksPoints?: boolean;
}

interface SeriesShapeProps {
  series: Omit<Series, 'label'>;
  scales: Scales;
  /** The value down to which a filled series is tinted. */
  baseline: number;
}

export function SeriesShape({
  series: { points, color, dashed, filled, marksPoints },
  scales,
  baseline,
}: SeriesShapeProps) {
  const paint = useTheme().colors[color];
  const dotGroups = marksPoints ? points.map(point => [point]) : [points];
  return (
    <G>
      {filled && <Path d={buildAreaPath(points, baseline, scales)} fill={paint} opacity={0.14} />}
      {/* A forecast's band is often narrower than its line; the stroke keeps both edges visible. */}
      <Path
        d={buildBandPath(points, scales)}
        fill={paint}
        stroke={dashed ? paint : undefined}
        strokeWidth={FORECAST_BAND_STROKE_WIDTH}
        strokeLinejoin="round"
        opacity={dashed ? 0.26 : 0.18}
      />
      <Path
        d={buildLinePath(points, scales)}
        fill="none"
        stroke={paint}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeDasharray={dashed ? '4 5' : undefined}
      />
      <Path
        d={dotGroups.map(group => buildDotPath(group, scales)).join('')}
        stroke={paint}
        strokeWidth={DOT_DIAMETER}
        strokeLinecap="round"
      />
    </G>
  );
}
