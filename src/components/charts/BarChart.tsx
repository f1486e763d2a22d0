import { useTranslation } from 'react-i18next';
import Svg, { Line } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';
import type { ColorName } from '../../theme/tokens';
import { createBarLayout, describeBar, type Bar } from './bars';
import { BarShape } from './BarShape';
import { ChartAxes, LimitLines, type LimitLine } from './ChartAxes';
import { ChartSurface } from './ChartSurface';
import { ChartTooltip } from './ChartTooltip';
import { describeSeries } from './describeSeries';
import { createPlot } from './plot';

interface BarChartProps {
  /** Starts the spoken summary, such as "Energy per day". */
  label: string;
  bars: readonly Bar[];
  /** The unit of the bars' values, shown above the axis. */
  unit: string;
  /** Formats a value with its unit for the tooltip and the spoken summary. */
  formatValue: (value: number) => string;
  color?: ColorName;
  limits?: readonly LimitLine[];
  height?: number;
}

export function BarChart({
  label,
  bars,
  unit,
  formatValue,
  color = 'success',
  limits = [],
  height = 220,
}: BarChartProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const values = bars.map(bar => bar.value);

  const renderChart = (width: number, touchX: number | null) => {
    const plot = createPlot([0, ...values, ...limits.map(limit => limit.value)], width, height);
    const { barWidth, getCenter, getIndex } = createBarLayout(bars.length, plot.left, plot.right);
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
          {bars.map(
            (bar, index) =>
              bar.value !== null && (
                <BarShape
                  key={bar.label}
                  centerX={getCenter(index)}
                  width={barWidth}
                  valueY={plot.scaleY(bar.value)}
                  baselineY={plot.scaleY(0)}
                  color={color}
                  opacity={selectedBar && bar !== selectedBar ? 0.55 : 1}
                  outlined={bar.incomplete}
                />
              ),
          )}
          <LimitLines plot={plot} limits={limits} />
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
    <ChartSurface height={height} label={describeSeries(t, label, values, formatValue)}>
      {renderChart}
    </ChartSurface>
  );
}
