import { useMemo, useState } from 'react';
import type { HistoryMetric, HistoryRange, HistorySelection } from '../../api/history';
import { isUnitMetric } from '../../events/metrics';
import { addCalendarDays } from '../../format/times';
import { getAdjacentPeriodStart, getPeriodStart } from './historyPeriods';

/** `today` is the station's date. */
export function useHistorySelection(today: string) {
  const [metric, setMetric] = useState<HistoryMetric>('kwh');
  const [range, setRange] = useState<HistoryRange>('month');
  const [unitIds, setUnitIds] = useState<string[]>([]);
  /** A change of range keeps this date in view. Null follows today. */
  const [pastDate, setPastDate] = useState<string | null>(null);
  const date = getPeriodStart(range, pastDate ?? today);
  const selection = useMemo(
    (): HistorySelection => ({ metric, range, date, unitIds: isUnitMetric(metric) ? unitIds : [] }),
    [metric, range, date, unitIds],
  );

  function stepPeriod(step: 1 | -1): void {
    const start = getAdjacentPeriodStart(range, date, step);
    const lastDate = addCalendarDays(getAdjacentPeriodStart(range, start, 1), -1);
    setPastDate(lastDate < today ? lastDate : null);
  }

  return {
    selection,
    isLatest: date === getPeriodStart(range, today),
    setMetric,
    setRange,
    setUnitIds,
    stepPeriod,
    showLatest: () => setPastDate(null),
  };
}
