import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';
import { ChartAxes, LimitLines, type LimitLine } from './ChartAxes';
import { ChartLegend } from './ChartLegend';
import { ChartSurface } from './ChartSurface';
import { ChartTooltip } from './ChartTooltip';
import { describeSeries } from './describeSeries';
import { LatestValueMarker } from './LatestValueMarker';
import { createPlot } from './plot';
import { createLinearScale, findNearest, getExtent } from './scales';
import { SeriesShape, type Series } from './SeriesShape';

interface LineChartProps {
  series: readonly Series[];
  /** The unit of the series' values, shown above the axis. */
  unit: string;
  /** Formats a value with its unit for the tooltip and the spoken summary. */
  formatValue: (value: number) => string;
  /** Formats a point's `x` for the tooltip. */
  formatX: (x: number) => string;
  /** The labelled positions. The caller picks them, because they depend on the station's time zone. */
  xTicks: readonly { x: number; label: string }[];
  limits?: readonly LimitLine[];
  /** Draws a vertical line, such as at the time of an event. */
  markerX?: number;
  includeZero?: boolean;
  /** The least range of the value axis. */
  minAxisSpan?: number;
  height?: number;
}

export function LineChart({
  series,
  unit,
  formatValue,
  formatX,
  xTicks,
  limits = [],
  markerX,
  includeZero,
  minAxisSpan,
  height = 220,
}: LineChartProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const allPoints = series.flatMap(({ points }) => points);
  const xDomain = getExtent([markerX, ...[...allPoints, ...xTicks].map(({ x }) => x)]);
  const yValues = [
    ...allPoints.flatMap(({ y, low, high }) => [y, low, high]),
    ...limits.map(limit => limit.value),
    includeZero ? 0 : null,
  ];
  const summary = series
    .map(({ label, points }) =>
      describeSeries(
        t,
        label,
        points.map(({ y }) => y),
        formatValue,
      ),
    )
    .join(' ');

  const getReadings = (x: number) =>
    series.flatMap(({ label, color, points }) => {
      const { y, low, high } = points.find(point => point.x === x) ?? {};
      if (y == null) return [];
      if (series.length > 1) return [{ label, color, y, text: `${label} · ${formatValue(y)}` }];
      const band = low == null || high == null ? [] : [formatValue(low), formatValue(high)];
      const bandText = band[0] === band[1] ? '' : `\n${band.join(' – ')}`;
      return [{ label, color, y, text: formatValue(y) + bandText }];
    });

  const renderChart = (width: number, touchX: number | null) => {
    const plot = createPlot(yValues, width, height, minAxisSpan);
    const scaleX = createLinearScale(xDomain, [plot.left, plot.right]);
    const scales = { scaleX, scaleY: plot.scaleY };
    const selected =
      touchX === null ? undefined : findNearest(allPoints, ({ x }) => Math.abs(scaleX(x) - touchX));
    const selectedX = selected ? scaleX(selected.x) : 0;
    const readings = selected ? getReadings(selected.x) : [];
    const readingLines =
      readings.length > 0 ? readings.map(({ text }) => text) : [t('components.chart.noData')];
    return (
      <>
        <Svg width={width} height={height}>
          <ChartAxes
            plot={plot}
            unit={unit}
            xLabels={xTicks.map(({ x, label }) => ({ x: scaleX(x), label }))}
          />
          {series.map(item => (
            <SeriesShape
              key={item.label}
              series={item}
              scales={scales}
              baseline={Math.max(0, plot.minimum)}
            />
          ))}
          {series.length === 1 && series[0] && (
            <LatestValueMarker series={series[0]} {...{ plot, scales, formatValue }} />
          )}
          {markerX !== undefined && (
            <Line
              x1={scaleX(markerX)}
              x2={scaleX(markerX)}
              y1={plot.top}
              y2={plot.bottom}
              stroke={colors.tertiary}
              strokeDasharray="2 3"
            />
          )}
          <LimitLines plot={plot} limits={limits} />
          {selected && (
            <Line x1={selectedX} x2={selectedX} y1={0} y2={plot.bottom} stroke={colors.secondary} />
          )}
          {readings.map(({ label, color, y }) => (
            <Circle
              key={label}
              cx={selectedX}
              cy={plot.scaleY(y)}
              r={4.5}
              fill={colors[color]}
              stroke={colors.card}
              strokeWidth={2}
            />
          ))}
        </Svg>
        {selected && (
          <ChartTooltip
            position={selectedX / width}
            lines={[formatX(selected.x), ...readingLines]}
          />
        )}
      </>
    );
  };

  return (
    <View>
      <ChartSurface height={height} label={summary}>
        {renderChart}
      </ChartSurface>
      {series.length > 1 && <ChartLegend series={series} />}
    </View>
  );
}
