import { memo } from 'react';
import { Rect } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';
import type { ColorName } from '../../theme/tokens';

// Keeps a zero distinguishable from a gap.
const MIN_HEIGHT = 2;

interface BarShapeProps {
  centerX: number;
  width: number;
  valueY: number;
  baselineY: number;
  color: ColorName;
  opacity?: number;
  outlined?: boolean;
}

export const BarShape = memo(function BarShape({
  centerX,
  width,
  valueY,
  baselineY,
  color,
  opacity = 1,
  outlined,
}: BarShapeProps) {
  const paint = useTheme().colors[color];
  const height = Math.max(MIN_HEIGHT, Math.abs(baselineY - valueY));
  const appearance = outlined
    ? {
        fill: 'none',
        stroke: paint,
        strokeWidth: 1.25,
        strokeDasharray: '3 2',
        opacity: Math.max(opacity, 0.7),
      }
    : { fill: paint, opacity };
  return (
    <Rect
      x={centerX - width / 2}
      y={valueY > baselineY ? baselineY : baselineY - height}
      width={width}
      height={height}
      rx={Math.min(5, width / 3, height / 2)}
      {...appearance}
    />
  );
});
