import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../api/types';
import { LineChart } from '../components/charts/LineChart';
import { ChipGroup } from '../components/ChipGroup';
import { Text } from '../components/Text';
import { formatTime, formatTimeWithSeconds, type Zone } from '../format/times';
import type { EventDescription } from './eventDescription';
import { formatMetricValue, getMetricUnit, METRICS, type ReadingMetric } from './metrics';
import { createLines, createTimeTicks, selectSeries } from './readingsChartData';

interface ReadingsChartProps {
  readings: Schemas['ReadingsAround'];
  zone: Zone;
  unitId: string | null;
  /** From `describeEvent`: the metric to show first, and its limit line. */
  chart?: EventDescription['chart'];
}

/** The readings around an event, one metric at a time. Place it in a `Card`. */
export function ReadingsChart({ readings, zone, unitId, chart }: ReadingsChartProps) {
  const { t } = useTranslation();
  const [selectedMetric, setSelectedMetric] = useState<ReadingMetric>();
  const firstMetric = chart?.metric ?? 'kw';
  const metrics = [...new Set([firstMetric, ...readings.series.map(item => item.metric)])].filter(
    name => selectSeries(readings, name, unitId).length > 0,
  );
  const metric = selectedMetric ?? metrics[0];
  if (metric === undefined) return <Text color="secondary">{t('events.chart.empty')}</Text>;

  const lines = createLines(readings, metric, unitId);
  const hasBand = lines.some(({ points }) => points.some(({ low }) => low !== undefined));
  const limit = metric === chart?.metric ? chart.limit : undefined;
  const formatValue = (value: number) => formatMetricValue(metric, value);
  const ticks = createTimeTicks(
    Date.parse(readings.times[0] ?? readings.ts),
    Date.parse(readings.times[readings.times.length - 1] ?? readings.ts),
    zone.utcOffsetMinutes,
  );
  return (
    <>
      <ChipGroup
        label={t('events.chart.measurement')}
        options={metrics.map(value => ({ value, label: t(`events.metrics.${value}`) }))}
        value={metric}
        onChange={setSelectedMetric}
      />
      <LineChart
        series={lines}
        unit={getMetricUnit(metric)}
        formatValue={formatValue}
        formatX={x => formatTimeWithSeconds(x, zone)}
        xTicks={ticks.map(x => ({ x, label: formatTime(x, zone) }))}
        limits={
          limit === undefined
            ? []
            : [{ value: limit, label: t('events.chart.limit', { value: formatValue(limit) }) }]
        }
        marker={{ x: Date.parse(readings.ts), label: t('events.chart.event') }}
        minAxisSpan={METRICS[metric].minAxisSpan}
        height={200}
      />
      {hasBand && (
        <Text variant="caption" color="secondary">
          {t('events.chart.unitBand')}
        </Text>
      )}
    </>
  );
}
