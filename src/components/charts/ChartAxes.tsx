import { Fragment } from 'react';
import { Line, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';
import type { ColorName } from '../../theme/tokens';
import { ChartLabel } from './ChartLabel';
import { estimateLabelWidth } from './labelWidth';
import type { Plot } from './plot';

const EDGE_MARGIN = 12;
const BACKING_HEIGHT = 14;
const BACKING_PADDING = 3;
/** Leaves a trace of the data line behind a limit's label. */
const BACKING_OPACITY = 0.9;
/** Stays centred at the edge. Two Chinese characters are too wide for that. */
const NARROW_LABEL = /^\w{0,2}$/;

export interface LimitLine {
  value: number;
  label: string;
  color?: ColorName;
}

interface ChartAxesProps {
  plot: Plot;
  unit?: string;
  xLabels: readonly { x: number; label: string }[];
}

export function ChartAxes({ plot, unit, xLabels }: ChartAxesProps) {
  const { colors } = useTheme();
  const gridPath = plot.ticks.map(({ y }) => `M${plot.left} ${y}H${plot.right}`).join('');
  return (
    <>
      {unit !== undefined && (
        <ChartLabel x={0} y={11} anchor="start">
          {unit}
        </ChartLabel>
      )}
      <Path d={gridPath} stroke={colors.border} />
      {plot.ticks.map(({ y, label }) => (
        <ChartLabel key={label} x={plot.left - 6} y={y + 4} anchor="end">
          {label}
        </ChartLabel>
      ))}
      {xLabels.map(({ x, label }) => (
        <ChartLabel
          key={x}
          x={x}
          y={plot.bottom + 18}
          anchor={!NARROW_LABEL.test(label) && x > plot.right - EDGE_MARGIN ? 'end' : 'middle'}
        >
          {label}
        </ChartLabel>
      ))}
    </>
  );
}

export function LimitLines({ plot, limits }: { plot: Plot; limits: readonly LimitLine[] }) {
  const { colors } = useTheme();
  return limits.map(({ value, label, color = 'critical' }) => {
    const y = plot.scaleY(value);
    return (
      <Fragment key={label}>
        <Line
          x1={plot.left}
          x2={plot.right}
          y1={y}
          y2={y}
          stroke={colors[color]}
          strokeDasharray="3 4"
        />
        <Rect
          x={plot.left}
          y={y - BACKING_HEIGHT - 1}
          width={estimateLabelWidth(label) + 2 * BACKING_PADDING}
          height={BACKING_HEIGHT}
          rx={BACKING_PADDING}
          fill={colors.card}
          opacity={BACKING_OPACITY}
        />
        <ChartLabel x={plot.left + BACKING_PADDING} y={y - 4} anchor="start" color={color}>
          {label}
        </ChartLabel>
      </Fragment>
    );
  });
}
