import { useTranslation } from 'react-i18next';
import type { History } from '../../api/history';
import { EmptyState } from '../../components/EmptyState';
import { formatCalendarDate } from '../../format/times';
import type { useHistorySelection } from './useHistorySelection';

interface EmptyHistoryProps {
  history: History;
  /** The station's date when it was added. */
  createdDate: string;
  controls: ReturnType<typeof useHistorySelection>;
}

export function EmptyHistory({ history, createdDate, controls }: EmptyHistoryProps) {
  const { t } = useTranslation();
  const message =
    history.to < createdDate
      ? t('history.empty.beforeStart', { date: formatCalendarDate(createdDate, 'dayMonthYear') })
      : t('history.empty.message');
  const action = controls.isLatest
    ? { label: t('history.empty.previous'), onPress: () => controls.stepPeriod(-1) }
    : { label: t('history.empty.latest'), onPress: controls.showLatest };
  return (
    <EmptyState icon="chart-column" title={t('history.empty.title')} {...{ message, action }} />
  );
}
