import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { ChartAxes, LimitLines, type LimitLine } from './ChartAxes';
import { ChartCursor } from './ChartCursor';
import { ChartLegend } from './ChartLegend';
import { ChartSurface } from './ChartSurface';
import { ChartTooltip } from './ChartTooltip';
import { LatestValueMarker } from './LatestValueMarker';
import { createPlot } from './plot';
import { createLinearScale, findNearest, getExtent } from './scales';
import {
  describeReadings,
  describeValues,
  listExtremes,
  listReadings,
  type Series,
} from './series';
import { SeriesShape } from './SeriesShape';
import { TimeMarker, type Marker } from './TimeMarker';

const DEFAULT_HEIGHT = 220;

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
  marker?: Marker;
  includeZero?: boolean;
  /** The least range of the value axis. */
  minAxisSpan?: number;
  height?: number;
}

export function LineChart(chart: LineChartProps) {
  const { t } = useTranslation();
  const { series, formatValue, height = DEFAULT_HEIGHT } = chart;
  const summaries = series.map(({ label, points }) => {
    const values = points.map(({ y }) => y);
    return describeValues(t, label, values, formatValue);
  });
  return (
    <View>
      <ChartSurface height={height} label={summaries.join(' ')}>
        {(width, touchX) => <LinePlot {...{ chart, width, height, touchX }} />}
      </ChartSurface>
      {series.length > 1 && <ChartLegend series={series} />}
    </View>
  );
}

function createLineLayout(chart: LineChartProps, width: number, height: number) {
  const { series, xTicks, limits = [], marker, includeZero, minAxisSpan } = chart;
  const yValues = [
    ...listExtremes(series),
    ...limits.map(limit => limit.value),
    includeZero ? 0 : null,
  ];
  const xValues = [
    marker?.x,
    ...xTicks.map(({ x }) => x),
    ...series.flatMap(({ points }) => [points[0]?.x, points[points.length - 1]?.x]),
  ];
  const plot = createPlot(yValues, width, height, minAxisSpan);
  return { plot, scaleX: createLinearScale(getExtent(xValues), [plot.left, plot.right]) };
}

interface LinePlotProps {
  chart: LineChartProps;
  width: number;
  height: number;
  touchX: number | null;
}

function LinePlot({ chart, width, height, touchX }: LinePlotProps) {
  const { t } = useTranslation();
  const { series, formatX, formatValue } = chart;
  const layout = useMemo(() => createLineLayout(chart, width, height), [chart, width, height]);
  const { plot, scaleX } = layout;
  const selected =
    touchX === null
      ? undefined
      : findNearest(
          series.flatMap(({ points }) => points),
          ({ x }) => Math.abs(scaleX(x) - touchX),
        );
  const readings = selected ? listReadings(series, selected.x) : [];
  return (
    <>
      <Svg width={width} height={height}>
        <PlotLines chart={chart} layout={layout} />
        {selected && <ChartCursor x={scaleX(selected.x)} top={0} {...{ plot, readings }} />}
      </Svg>
      {selected && (
        <ChartTooltip
          position={scaleX(selected.x) / width}
          lines={describeReadings(t, formatX(selected.x), readings, formatValue)}
        />
      )}
    </>
  );
}

interface PlotLinesProps {
  chart: LineChartProps;
  layout: ReturnType<typeof createLineLayout>;
}

/** Memoized, so that a drag redraws only the cursor. */
const PlotLines = memo(function PlotLines({ chart, layout: { plot, scaleX } }: PlotLinesProps) {
  const { series, unit, xTicks, limits = [], marker, formatValue } = chart;
  const scales = { scaleX, scaleY: plot.scaleY };
  const xLabels = xTicks.map(({ x, label }) => ({ x: scaleX(x), label }));
  return (
    <>
      <ChartAxes plot={plot} unit={unit} xLabels={xLabels} />
      {series.map(item => (
        <SeriesShape key={item.label} series={item} scales={scales} baseline={plot.baseline} />
      ))}
      {series.length === 1 && series[0] && (
        <LatestValueMarker series={series[0]} {...{ plot, scales, formatValue }} />
      )}
      {marker && <TimeMarker {...marker} plot={plot} x={scaleX(marker.x)} />}
      <LimitLines plot={plot} limits={limits} />
    </>
  );
});
