import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { useHistory, type History } from '../../api/history';
import { useStation } from '../../api/stations';
import type { Station } from '../../api/types';
import { getDisplayableData, QueryPlaceholder, QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { isUnitMetric } from '../../events/metrics';
import { getCalendarDate } from '../../format/times';
import type { StackScreenProps } from '../../navigation/routes';
import { EmptyHistory } from './EmptyHistory';
import { ExportButton } from './ExportButton';
import { HistoryChart } from './HistoryChart';
import { HistoryControls } from './HistoryControls';
import { isGenerationMetric } from './historyDisplay';
import { formatPeriod } from './historyPeriods';
import { HistorySkeleton } from './HistorySkeleton';
import { HistoryStats } from './HistoryStats';
import { MissingHeadNotice } from './MissingHeadNotice';
import { PeriodSummary } from './PeriodSummary';
import { UnitChips } from './UnitChips';
import { UnitSplit } from './UnitSplit';
import { useHistorySelection } from './useHistorySelection';

export function HistoryScreen({ navigation, route }: StackScreenProps<'History'>) {
  const { t } = useTranslation();
  const query = useStation(route.params.stationId);
  const station = getDisplayableData(query);
  if (station) return <StationHistory station={station} onBack={navigation.goBack} />;
  return (
    <Screen title={t('history.title')} onBack={navigation.goBack}>
      <QueryPlaceholder query={query} skeleton={<HistorySkeleton />} />
    </Screen>
  );
}

function StationHistory({ station, onBack }: { station: Station; onBack: () => void }) {
  const { t } = useTranslation();
  // Offline, the station's date is that of its cached copy, and so of the cached history.
  const controls = useHistorySelection(station.localDate);
  const { selection, isLatest, stepPeriod } = controls;
  const { metric, range, date, unitIds } = selection;
  const query = useHistory(station.id, selection);
  const history = getDisplayableData(query);
  const units =
    history?.availableUnits ?? station.units.map(({ id, name }) => ({ id, name, retired: false }));
  const createdDate = getCalendarDate(station.createdAt, station);

  return (
    <Screen
      title={t('history.title')}
      subtitle={station.name}
      onBack={onBack}
      onRefresh={query.refetch}
      action={
        <ExportButton stationId={station.id} stationName={station.name} selection={selection} />
      }
    >
      <HistoryControls
        metric={metric}
        range={range}
        hasStorage={station.storage !== null}
        onMetricChange={controls.setMetric}
        onRangeChange={controls.setRange}
      />
      <PeriodSummary
        title={formatPeriod(range, date, station.localDate)}
        metric={metric}
        history={history}
        isLatest={isLatest}
        onStep={stepPeriod}
      />
      {isUnitMetric(metric) && (units.length > 1 || unitIds.length > 0) && (
        <UnitChips units={units} unitIds={unitIds} onChange={controls.setUnitIds} />
      )}
      <QueryView query={query} zone={station} skeleton={<HistorySkeleton />}>
        {data =>
          data.series.value === null ? (
            <EmptyHistory history={data} createdDate={createdDate} controls={controls} />
          ) : (
            <HistorySections history={data} station={station} createdDate={createdDate} />
          )
        }
      </QueryView>
    </Screen>
  );
}

interface HistorySectionsProps {
  history: History;
  station: Station;
  createdDate: string;
}

function HistorySections({ history, station, createdDate }: HistorySectionsProps) {
  // Up to 16 rows below the fold, which need not delay the chart.
  const deferredHistory = useDeferredValue<History | null>(history, null);
  const { id, ratedKw, levelMin, levelMax, netHeadM } = station;
  return (
    <>
      <HistoryChart
        history={history}
        stationId={id}
        {...{ createdDate, ratedKw, levelMin, levelMax }}
      />
      <HistoryStats history={history} hasHead={netHeadM !== null} />
      {netHeadM === null && isGenerationMetric(history.metric) && (
        <MissingHeadNotice station={station} />
      )}
      {deferredHistory && deferredHistory.units.length > 1 && (
        <UnitSplit history={deferredHistory} />
      )}
    </>
  );
}
