import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAlarmRules } from '../../api/alarmRules';
import type { History } from '../../api/history';
import { Card } from '../../components/Card';
import { BarChart } from '../../components/charts/BarChart';
import { LineChart } from '../../components/charts/LineChart';
import { Text } from '../../components/Text';
import { formatMetricValue, isTotalMetric, METRICS } from '../../events/metrics';
import { formatQuantity, formatQuantityParts } from '../../format/quantities';
import { spacing } from '../../theme/tokens';
import {
  buildBars,
  buildLimits,
  buildLines,
  buildTicks,
  formatInterval,
  type StationLimits,
} from './historyChartData';
import { describeIncompleteDays, excludeDaysBeforeStart } from './historyDisplay';

const KWH_PER_MWH = 1000;
/** From here on, a kWh axis would need labels of five digits. */
const MWH_AXIS_THRESHOLD_KWH = 10_000;

interface HistoryChartProps extends StationLimits {
  history: History;
  stationId: string;
  /** The station's date when it was added. */
  createdDate: string;
}

/** Takes the station's limits one by one, so that its live values do not redraw the chart. */
export const HistoryChart = memo(function HistoryChart(props: HistoryChartProps) {
  const history = excludeDaysBeforeStart(props.history, props.createdDate);
  return (
    <Card style={styles.card}>
      {isTotalMetric(history.metric) ? (
        <TotalBars history={history} />
      ) : (
        <MeanLines {...props} history={history} />
      )}
    </Card>
  );
});

function TotalBars({ history }: { history: History }) {
  const { t } = useTranslation();
  const { kind, tone } = METRICS[history.metric];
  const bars = buildBars(history);
  const usesMwh =
    kind === 'energy' && bars.some(bar => Number(bar.value) >= MWH_AXIS_THRESHOLD_KWH);
  const scale = usesMwh ? KWH_PER_MWH : 1;
  const hasOutlines = bars.some(bar => bar.incomplete && bar.value !== null);
  return (
    <>
      <BarChart
        label={t(`history.metrics.${history.metric}`)}
        bars={bars.map(bar => ({ ...bar, value: bar.value === null ? null : bar.value / scale }))}
        unit={usesMwh ? 'MWh' : formatQuantityParts(kind, 0).unit}
        formatValue={value =>
          kind === 'rain'
            ? formatMetricValue('rain_mm', value)
            : formatQuantity(kind, value * scale)
        }
        color={tone}
      />
      <ChartNote text={describeIncompleteDays(history, hasOutlines)} />
    </>
  );
}

function MeanLines({ history, stationId, ...limits }: HistoryChartProps) {
  const { t } = useTranslation();
  const rules = useAlarmRules(stationId, history.metric === 'temp').data ?? [];
  const { kind } = METRICS[history.metric];
  const lines = buildLines(history);
  const hasBand = lines.some(line => line.points.some(({ low, high }) => low !== high));
  return (
    <>
      <LineChart
        series={lines}
        unit={formatQuantityParts(kind, 0).unit}
        formatValue={value => formatQuantity(kind, value)}
        formatX={index => formatInterval(history, index)}
        xTicks={buildTicks(history)}
        limits={buildLimits(history, limits, rules)}
        minAxisSpan={METRICS[history.metric].minAxisSpan}
        includeZero={kind !== 'level' && kind !== 'temperature'}
      />
      <ChartNote text={hasBand ? t('history.chart.band') : null} />
      <ChartNote text={describeIncompleteDays(history, false)} />
    </>
  );
}

function ChartNote({ text }: { text: string | null }) {
  if (text === null) return null;
  return (
    <Text variant="caption" color="secondary">
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
