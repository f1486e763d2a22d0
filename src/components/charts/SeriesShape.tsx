import { Path } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';
import {
  buildAreaPath,
  buildBandPath,
  buildDotPath,
  buildLinePath,
  DOT_DIAMETER,
  type Scales,
} from './paths';
import type { Series } from './series';

const FORECAST_BAND_STROKE_WIDTH = 3;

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
  const bandPath = buildBandPath(points, scales);
  const dotPath = dotGroups.map(group => buildDotPath(group, scales)).join('');
  return (
    <>
      {filled && <Path d={buildAreaPath(points, baseline, scales)} fill={paint} opacity={0.14} />}
      {/* A forecast's band is often narrower than its line; the stroke keeps both edges visible. */}
      {bandPath !== '' && (
        <Path
          d={bandPath}
          fill={paint}
          stroke={dashed ? paint : undefined}
          strokeWidth={FORECAST_BAND_STROKE_WIDTH}
          strokeLinejoin="round"
          opacity={dashed ? 0.26 : 0.18}
        />
      )}
      <Path
        d={buildLinePath(points, scales)}
        fill="none"
        stroke={paint}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeDasharray={dashed ? '4 5' : undefined}
      />
      {dotPath !== '' && (
        <Path d={dotPath} stroke={paint} strokeWidth={DOT_DIAMETER} strokeLinecap="round" />
      )}
    </>
  );
}
