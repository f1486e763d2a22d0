import { Circle, Line } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';
import type { Plot } from './plot';
import type { Reading } from './series';

interface ChartCursorProps {
  x: number;
  top: number;
  plot: Plot;
  readings: readonly Reading[];
}

/** A vertical line with a dot on each series that has a value there. */
export function ChartCursor({ x, top, plot, readings }: ChartCursorProps) {
  const { colors } = useTheme();
  return (
    <>
      <Line x1={x} x2={x} y1={top} y2={plot.bottom} stroke={colors.secondary} />
      {readings.map(
        ({ label, color, y }) =>
          y !== null && (
            <Circle
              key={label}
              cx={x}
              cy={plot.scaleY(y)}
              r={4.5}
              fill={colors[color]}
              stroke={colors.card}
              strokeWidth={2}
            />
          ),
      )}
    </>
  );
}
