import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Station } from '../../api/types';
import type { WaterForecast } from '../../api/weather';
import { Card } from '../../components/Card';
import { LineChart } from '../../components/charts/LineChart';
import { Readout } from '../../components/Readout';
import { SectionLabel } from '../../components/SectionLabel';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { formatQuantity, formatQuantityParts } from '../../format/quantities';
import { spacing } from '../../theme/tokens';
import { getHeadline, listBands, type OutlookMetric } from './outlookDisplay';
import { useStationToday } from './useStationToday';
import { formatDayLabel } from './weatherDisplay';

/** `divisor` turns the API's values into the axis's `unit`. */
const METRIC_FORMATS = {
  inflow: { kind: 'flow', unit: 'm³/s', divisor: 1, color: 'water' },
  generation: { kind: 'energy', unit: 'MWh', divisor: 1000, color: 'success' },
} as const;
const METRICS: OutlookMetric[] = ['inflow', 'generation'];

export function OutlookCard({ station, forecast }: { station: Station; forecast: WaterForecast }) {
  const { t } = useTranslation();
  const today = useStationToday(station);
  const [selectedMetric, setSelectedMetric] = useState<OutlookMetric>('inflow');
  const days = forecast.days.filter(({ date }) => date >= today);
  if (days.length === 0) return null;

  const hasGeneration = days.every(day => day.kwh !== null);
  const metric = hasGeneration ? selectedMetric : 'inflow';
  const { kind, unit, divisor, color } = METRIC_FORMATS[metric];
  const { label, band } = getHeadline(days, metric, today);
  const dayLabels = days.map(({ date }) => formatDayLabel(date, today));
  const points = listBands(days, metric).map(({ expected, lower, upper }, x) => ({
    x,
    y: expected / divisor,
    low: lower / divisor,
    high: upper / divisor,
  }));
  const capacityM3s = metric === 'inflow' ? forecast.turbineCapacityM3s : null;
  const capacityLabel = t('weather.outlook.capacity', {
    flow: formatQuantity('flow', capacityM3s),
  });
  const persistenceDays = dayLabels.filter((_, index) => days[index]?.method === 'persistence');

  return (
    <Card style={styles.card}>
      {hasGeneration && (
        <SegmentedControl
          label={t('weather.outlook.title')}
          options={METRICS.map(value => ({ value, label: t(`weather.outlook.${value}`) }))}
          value={metric}
          onChange={setSelectedMetric}
        />
      )}
      <View accessible>
        <SectionLabel>{label}</SectionLabel>
        <Readout {...formatQuantityParts(kind, band.expected)} size="medium" isStatic />
        <Text variant="caption" color="secondary">
          {t('weather.outlook.range', {
            lower: formatQuantity(kind, band.lower),
            upper: formatQuantity(kind, band.upper),
          })}
        </Text>
      </View>
      <LineChart
        series={[
          { label: t(`weather.outlook.${metric}`), color, dashed: true, marksPoints: true, points },
        ]}
        unit={unit}
        height={180}
        includeZero
        limits={capacityM3s ? [{ value: capacityM3s, label: capacityLabel, color: 'success' }] : []}
        xTicks={dayLabels.map((dayLabel, x) => ({ x, label: dayLabel }))}
        formatX={x => dayLabels[x] ?? ''}
        formatValue={value => formatQuantity(kind, value * divisor)}
      />
      <Text variant="caption" color="secondary">
        {t('weather.outlook.calibrated', { count: forecast.usableDayCount ?? 0 })}
        {persistenceDays.length > 0 &&
          ` ${t('weather.outlook.persistence', { days: persistenceDays.join(', ') })}`}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
