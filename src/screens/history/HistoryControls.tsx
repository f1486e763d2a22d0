import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { HistoryMetric, HistoryRange } from '../../api/history';
import { ChipGroup } from '../../components/ChipGroup';
import { SegmentedControl } from '../../components/SegmentedControl';

const METRIC_NAMES = ['kwh', 'kw', 'flow', 'temp', 'level', 'rain_mm', 'soc'] as const;
const RANGES = ['day', 'week', 'month', 'year'] as const;

interface HistoryControlsProps {
  metric: HistoryMetric;
  range: HistoryRange;
  hasStorage: boolean;
  onMetricChange: (metric: HistoryMetric) => void;
  onRangeChange: (range: HistoryRange) => void;
}

/** Memoized, so that the frame that draws a chart does not render these buttons too. */
export const HistoryControls = memo(function HistoryControls({
  metric,
  range,
  hasStorage,
  onMetricChange,
  onRangeChange,
}: HistoryControlsProps) {
  const { t } = useTranslation();
  const metrics = METRIC_NAMES.filter(name => name !== 'soc' || hasStorage);
  return (
    <>
      <ChipGroup
        label={t('history.metric')}
        options={metrics.map(value => ({ value, label: t(`history.metrics.${value}`) }))}
        value={metric}
        onChange={onMetricChange}
      />
      <SegmentedControl
        label={t('history.range')}
        options={RANGES.map(value => ({ value, label: t(`history.ranges.${value}`) }))}
        value={range}
        onChange={onRangeChange}
      />
    </>
  );
});
