import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Readout } from '../../components/Readout';
import { SectionLabel } from '../../components/SectionLabel';
import { SummaryBar } from '../../components/SummaryBar';
import { SummaryCard } from '../../components/SummaryCard';
import { Text } from '../../components/Text';
import { countActiveEvents, listActiveLevels } from './alarmDisplay';

const SECONDARY_COLORS = {
  brand: 'onSummarySecondary',
  critical: 'onSummaryCritical',
  neutral: 'onSummaryNeutral',
} as const;

interface AlarmSummaryCardProps {
  summary: Schemas['AlarmSummary'];
  showsStationCount: boolean;
}

export function AlarmSummaryCard({ summary, showsStationCount }: AlarmSummaryCardProps) {
  const { t } = useTranslation();
  const levels = listActiveLevels(summary);
  if (levels.length === 0) {
    return (
      <SummaryCard accessible>
        <SectionLabel color={SECONDARY_COLORS.brand}>{t('alarms.summary.label')}</SectionLabel>
        <Text variant="value" color="onSummary">
          {t('alarms.summary.allClear')}
        </Text>
        <Text variant="caption" color={SECONDARY_COLORS.brand}>
          {t('alarms.summary.allClearMessage')}
        </Text>
      </SummaryCard>
    );
  }
  const variant = summary.criticalCount > 0 ? 'critical' : 'neutral';
  const color = SECONDARY_COLORS[variant];
  const stations = t('alarms.summary.stations', { count: summary.stationCount });
  return (
    <SummaryCard accessible variant={variant}>
      <SectionLabel color={color}>{t('alarms.summary.label')}</SectionLabel>
      <Readout
        size="large"
        value={String(countActiveEvents(summary))}
        unit={showsStationCount ? stations : undefined}
        color="onSummary"
        unitColor={color}
      />
      <SummaryBar
        segments={levels.map(({ level, count }) => ({
          count,
          color: level,
          label: t(`alarms.summary.${level}`, { count }),
        }))}
        labelColor={color}
      />
    </SummaryCard>
  );
}
