import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { ChartAxes, LimitLines } from '../../components/charts/ChartAxes';
import { ChartCursor } from '../../components/charts/ChartCursor';
import { createPlot, type Plot } from '../../components/charts/plot';
import type { Scale } from '../../components/charts/scales';
import { listExtremes, listReadings } from '../../components/charts/series';
import { SeriesShape } from '../../components/charts/SeriesShape';
import { TimeMarker } from '../../components/charts/TimeMarker';
import { Text } from '../../components/Text';
import { formatMetricValue, METRICS } from '../../events/metrics';
import { MISSING_VALUE } from '../../format/quantities';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens';
import type { Panel } from './chartPanels';

const CHART_HEIGHT = 144;
/** At normal text size, with one series. */
export const MIN_PANEL_HEIGHT = 200;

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
  const styles = useStyles();
  const plot = useMemo(() => {
    const values = [...listExtremes(panel.series), ...panel.limits.map(({ value }) => value)];
    const { minAxisSpan } = METRICS[panel.metric];
    return { ...createPlot(values, width, CHART_HEIGHT, minAxisSpan), left: timeAxis.left };
  }, [panel, timeAxis, width]);
  const readings = listReadings(panel.series, cursor.x);
  const [ownReading, ...comparisons] = readings;
  const formatReading = (y: number | null = null) =>
    y === null ? MISSING_VALUE : formatMetricValue(panel.metric, y);
  return (
    <View style={styles.panel}>
      <View style={styles.row}>
        <View style={styles.column}>
          <Text variant="bodyStrong">{t(`events.metrics.${panel.metric}`)}</Text>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {`${cursor.label} · ${ownReading?.label}`}
          </Text>
        </View>
        <Text variant="readout" color={ownReading?.color}>
          {formatReading(ownReading?.y)}
        </Text>
      </View>
      <Svg width={width} height={CHART_HEIGHT} style={styles.chart}>
        <PanelLines panel={panel} plot={plot} timeAxis={timeAxis} />
        <ChartCursor x={timeAxis.scaleX(cursor.x)} top={plot.top} {...{ plot, readings }} />
      </Svg>
      {comparisons.map(({ label, color, y }) => (
        <View key={label} style={styles.row}>
          <Text variant="caption" color={color} numberOfLines={1} style={styles.column}>
            {label}
          </Text>
          <Text variant="captionStrong" color={color}>
            {formatReading(y)}
          </Text>
        </View>
      ))}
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
  const { scaleX } = timeAxis;
  return (
    <>
      <ChartAxes plot={plot} xLabels={timeAxis.labels} />
      {[...panel.series].reverse().map(series => (
        <SeriesShape
          key={series.label}
          series={series}
          scales={{ scaleX, scaleY: plot.scaleY }}
          baseline={plot.baseline}
        />
      ))}
      <LimitLines plot={plot} limits={panel.limits} />
      <TimeMarker
        plot={plot}
        x={scaleX(timeAxis.alarmX)}
        label={t('diagnosis.charts.alarm')}
        color="critical"
      />
    </>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  column: { flex: 1 },
  // The plot leaves room for a unit label, which the reading makes unnecessary.
  chart: { marginTop: -spacing.md },
}));
