import { useTranslation } from 'react-i18next';
import Svg, { Line } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';
import type { ColorName } from '../../theme/tokens';
import { createBarLayout, describeBar, type Bar } from './bars';
import { BarShapes } from './BarShapes';
import { ChartAxes } from './ChartAxes';
import { ChartSurface } from './ChartSurface';
import { ChartTooltip } from './ChartTooltip';
import { createPlot } from './plot';
import { describeValues } from './series';

const UNSELECTED_OPACITY = 0.55;

interface BarChartProps {
  /** Starts the spoken summary, such as "Energy per day". */
  label: string;
  bars: readonly Bar[];
  /** The unit of the bars' values, shown above the axis. */
  unit: string;
  /** Formats a value with its unit for the tooltip and the spoken summary. */
  formatValue: (value: number) => string;
  color?: ColorName;
  height?: number;
}

export function BarChart({
  label,
  bars,
  unit,
  formatValue,
  color = 'success',
  height = 220,
}: BarChartProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const values = bars.map(bar => bar.value);

  const renderChart = (width: number, touchX: number | null) => {
    const plot = createPlot([0, ...values], width, height);
    const layout = createBarLayout(bars.length, plot.left, plot.right);
    const { getCenter, getIndex } = layout;
    const shapes = { bars, layout, scaleY: plot.scaleY, color };
    const selectedIndex = touchX === null ? -1 : getIndex(touchX);
    const selectedBar = bars[selectedIndex];
    const selectedX = getCenter(selectedIndex);
    const xLabels = bars.flatMap(({ tickLabel }, index) =>
      tickLabel ? [{ x: getCenter(index), label: tickLabel }] : [],
    );
    return (
      <>
        <Svg width={width} height={height}>
          <ChartAxes plot={plot} unit={unit} xLabels={xLabels} />
          {selectedBar && (
            <Line
              x1={selectedX}
              x2={selectedX}
              y1={0}
              y2={plot.scaleY(selectedBar.value ?? 0)}
              stroke={colors.secondary}
            />
          )}
          <BarShapes
            {...shapes}
            includes={index => index !== selectedIndex}
            opacity={selectedBar ? UNSELECTED_OPACITY : 1}
          />
          {selectedBar && <BarShapes {...shapes} includes={index => index === selectedIndex} />}
        </Svg>
        {selectedBar && (
          <ChartTooltip
            position={selectedX / width}
            lines={[describeBar(t, selectedBar, formatValue)]}
          />
        )}
      </>
    );
  };

  return (
    <ChartSurface height={height} label={describeValues(t, label, values, formatValue)}>
      {renderChart}
    </ChartSurface>
  );
}
