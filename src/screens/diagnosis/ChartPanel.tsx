import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';
import { ChartAxes, LimitLines } from '../../components/charts/ChartAxes';
import { ChartLabel } from '../../components/charts/ChartLabel';
import { createPlot, type Plot } from '../../components/charts/plot';
import type { Scale } from '../../components/charts/scales';
import { SeriesShape } from '../../components/charts/SeriesShape';
import { Text } from '../../components/Text';
import { formatMetricValue, METRICS } from '../../events/metrics';
import { MISSING_VALUE } from '../../format/quantities';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import type { Panel } from './chartPanels';

const CHART_HEIGHT = 144;
export const PANEL_HEIGHT = 208;

interface TimeAxis {
  alarmX: number;
  left: number;
  scaleX: Scale;
  labels: { x: number; label: string }[];
}

interface ChartPanelProps {
  panel: Panel;
  timeAxis: TimeAxis;
  cursor: { x: number; label: string };
  width: number;
}

export function ChartPanel({ panel, timeAxis, cursor, width }: ChartPanelProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const plot = useMemo(() => {
    const values = panel.series.flatMap(({ points }) => points.map(({ y }) => y));
    const limits = panel.limits.map(({ value }) => value);
    const { minAxisSpan } = METRICS[panel.metric];
    return {
      ...createPlot([...values, ...limits], width, CHART_HEIGHT, minAxisSpan),
      left: timeAxis.left,
    };
  }, [panel, timeAxis, width]);
  const x = timeAxis.scaleX(cursor.x);
  const readings = panel.series.map(({ label, color, points }) => {
    const y = points.find(point => point.x === cursor.x)?.y ?? null;
    return {
      label,
      color,
      y,
      text: y === null ? MISSING_VALUE : formatMetricValue(panel.metric, y),
    };
  });
  return (
    <View style={styles.panel}>
      <Svg width={width} height={CHART_HEIGHT} style={styles.chart}>
        <PanelLines panel={panel} plot={plot} timeAxis={timeAxis} />
        <Line x1={x} x2={x} y1={plot.top} y2={plot.bottom} stroke={colors.secondary} />
        {readings.map(
          ({ label, color, y }) =>
            y !== null && (
              <Circle
                key={label}
                cx={x}
                cy={plot.scaleY(y)}
                r={4}
                fill={colors[color]}
                stroke={colors.card}
                strokeWidth={2}
              />
            ),
        )}
      </Svg>
      <View style={styles.heading}>
        <Text variant="bodyStrong">{t(`events.metrics.${panel.metric}`)}</Text>
        <Text testID="cursor-time" variant="caption" color="secondary">
          {cursor.label}
        </Text>
      </View>
      <View style={styles.readings}>
        {readings.map(({ label, color, text }) => (
          <View key={label} style={styles.reading}>
            <Text variant="caption" color="secondary" numberOfLines={1}>
              {label}
            </Text>
            <Text variant="captionStrong" color={color} numberOfLines={1}>
              {text}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

interface PanelLinesProps {
  panel: Panel;
  plot: Plot;
  timeAxis: TimeAxis;
}

/** Memoized, so that a drag redraws only the cursor. */
const PanelLines = memo(function PanelLines({ panel, plot, timeAxis }: PanelLinesProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { scaleX } = timeAxis;
  const alarmX = scaleX(timeAxis.alarmX);
  const isLabelLeft = alarmX > (plot.left + plot.right) / 2;
  return (
    <G>
      <ChartAxes plot={plot} unit="" xLabels={timeAxis.labels} />
      {[...panel.series].reverse().map(series => (
        <SeriesShape
          key={series.label}
          series={series}
          scales={{ scaleX, scaleY: plot.scaleY }}
          baseline={Math.max(0, plot.minimum)}
        />
      ))}
      <LimitLines plot={plot} limits={panel.limits} />
      <Line
        x1={alarmX}
        x2={alarmX}
        y1={plot.top - 12}
        y2={plot.bottom}
        stroke={colors.critical}
        strokeDasharray="3 3"
      />
      <ChartLabel
        x={alarmX + (isLabelLeft ? -4 : 4)}
        y={plot.top - 4}
        anchor={isLabelLeft ? 'end' : 'start'}
        color="critical"
      >
        {t('diagnosis.charts.alarm')}
      </ChartLabel>
    </G>
  );
});

const styles = StyleSheet.create({
  panel: { height: PANEL_HEIGHT },
  chart: { position: 'absolute', bottom: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  readings: { flexDirection: 'row', gap: spacing.sm },
  // Equal columns, so that the values stay put during a drag.
  reading: { flex: 1 },
});
