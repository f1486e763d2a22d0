import { useTranslation } from 'react-i18next';
import type { History } from '../../api/history';
import { StatRow, StatTile } from '../../components/StatTile';
import { METRICS } from '../../events/metrics';
import { formatNumber, formatQuantityParts } from '../../format/quantities';
import { findExtreme, formatRunningHours, isGenerationMetric } from './historyDisplay';

/** From here on, the volume in m³ no longer fits a tile. */
const LARGE_VOLUME_M3 = 1e6;
/** Less is a trace, which weather services do not count as rain. */
const MIN_RAIN_MM = 0.1;

export function HistoryStats({ history, hasHead }: { history: History; hasHead: boolean }) {
  const { t } = useTranslation();
  const { metric, range, series, totals } = history;
  const interval = range === 'day' ? 'Hour' : 'Day';
  const renderExtreme = (label: string, edge: 'min' | 'max') => (
    <StatTile
      label={label}
      {...formatQuantityParts(METRICS[metric].kind, findExtreme(series, edge))}
    />
  );

  if (metric === 'rain_mm') {
    const wetCount = series.values.filter(rainMm => (rainMm ?? 0) >= MIN_RAIN_MM).length;
    return (
      <StatRow>
        {renderExtreme(t(`history.stats.wettest${interval}`), 'max')}
        <StatTile label={t(`history.stats.rainy${interval}s`)} value={formatNumber(wetCount)} />
      </StatRow>
    );
  }
  if (!isGenerationMetric(metric)) {
    return (
      <StatRow>
        {renderExtreme(t('history.stats.lowest'), 'min')}
        {renderExtreme(t('history.stats.highest'), 'max')}
      </StatRow>
    );
  }
  return (
    <StatRow>
      {hasHead ? (
        <StatTile
          label={t('history.stats.efficiency')}
          {...formatQuantityParts('percent', totals.efficiencyPct)}
        />
      ) : (
        <StatTile
          label={t('history.stats.waterUse')}
          value={formatNumber(totals.waterUseM3PerKwh, 1)}
          unit="m³/kWh"
        />
      )}
      {metric === 'kwh' && renderExtreme(t(`history.stats.best${interval}`), 'max')}
      {metric === 'kw' && series.band && renderExtreme(t('history.stats.highest'), 'max')}
      {metric === 'flow' && (
        <StatTile label={t('history.stats.water')} {...formatVolume(totals.waterM3)} />
      )}
      <StatTile
        label={t(`history.stats.${history.units.length > 1 ? 'unitHours' : 'running'}`)}
        value={formatRunningHours(totals.runningHours)}
        unit={t('history.stats.hours')}
      />
    </StatRow>
  );
}

function formatVolume(volumeM3: number | null) {
  return volumeM3 !== null && volumeM3 >= LARGE_VOLUME_M3
    ? { value: formatNumber(volumeM3 / LARGE_VOLUME_M3, 2), unit: '10⁶ m³' }
    : { value: formatNumber(volumeM3), unit: 'm³' };
}
