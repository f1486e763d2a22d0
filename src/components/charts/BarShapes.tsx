import { Path } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';
import type { ColorName } from '../../theme/tokens';
import type { Bar, BarLayout } from './bars';
import { buildBarPath } from './paths';
import type { Scale } from './scales';

const MIN_OUTLINE_OPACITY = 0.7;

interface BarShapesProps {
  bars: readonly Bar[];
  layout: BarLayout;
  scaleY: Scale;
  /** Selects the bars to draw, by index. */
  includes: (index: number) => boolean;
  color: ColorName;
  opacity?: number;
}

/** Bars of one colour: the complete ones filled, and the incomplete ones outlined. */
export function BarShapes({ bars, layout, scaleY, includes, color, opacity = 1 }: BarShapesProps) {
  const paint = useTheme().colors[color];
  const buildPath = (isOutlined: boolean) =>
    buildBarPath({
      width: layout.barWidth,
      baselineY: scaleY(0),
      bars: bars.flatMap(({ value, incomplete = false }, index) =>
        value !== null && incomplete === isOutlined && includes(index)
          ? [{ centerX: layout.getCenter(index), valueY: scaleY(value) }]
          : [],
      ),
    });
  const filledPath = buildPath(false);
  const outlinedPath = buildPath(true);
  return (
    <>
      {filledPath !== '' && <Path d={filledPath} fill={paint} opacity={opacity} />}
      {outlinedPath !== '' && (
        <Path
          d={outlinedPath}
          fill="none"
          stroke={paint}
          strokeWidth={1.25}
          strokeDasharray="3 2"
          opacity={Math.max(opacity, MIN_OUTLINE_OPACITY)}
        />
      )}
    </>
  );
}
