import { useTranslation } from 'react-i18next';
import type { BoardCounts } from '../../api/dispatch';
import { Readout } from '../../components/Readout';
import { SectionLabel } from '../../components/SectionLabel';
import { SummaryBar } from '../../components/SummaryBar';
import { SummaryCard } from '../../components/SummaryCard';
import { joinLabels } from '../../format/joinLabels';
import { listSummarySegments } from './boardDisplay';

const SEGMENT_COLORS = { overdue: 'critical', requests: 'warning', onTime: 'success' } as const;

export function BoardSummary({ counts }: { counts: BoardCounts }) {
  const { t } = useTranslation();
  const segments = listSummarySegments(counts).map(({ name, count }) => ({
    count,
    color: SEGMENT_COLORS[name],
    label: t(`board.summary.${name}`, { count }),
  }));
  const openCount = counts.requests + counts.orders;
  const isCritical = counts.critical > 0;
  const color = isCritical ? 'onSummaryCritical' : 'onSummarySecondary';
  return (
    <SummaryCard accessible variant={isCritical ? 'critical' : 'brand'}>
      <SectionLabel color={color}>{t('board.summary.label')}</SectionLabel>
      <Readout
        size="large"
        value={String(openCount)}
        unit={joinLabels(
          t('board.summary.unit', { count: openCount }),
          isCritical && t('board.summary.critical', { count: counts.critical }),
        )}
        color="onSummary"
        unitColor={color}
      />
      <SummaryBar segments={segments} labelColor={color} />
    </SummaryCard>
  );
}
