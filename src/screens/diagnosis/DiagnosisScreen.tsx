import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiagnosis, type DiagnosisSpan } from '../../api/diagnosis';
import { getDisplayableData, QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { joinLabels } from '../../format/joinLabels';
import type { StackScreenProps } from '../../navigation/routes';
import { RequestAlarm } from '../requests/RequestAlarm';
import { CauseList } from './CauseList';
import { DiagnosisCharts } from './DiagnosisCharts';
import { DiagnosisSkeleton } from './DiagnosisSkeleton';
import { DiagnosisTimeline } from './DiagnosisTimeline';
import { UnitComparison } from './UnitComparison';

export function DiagnosisScreen({ navigation, route }: StackScreenProps<'Diagnosis'>) {
  const { t } = useTranslation();
  const { eventId } = route.params;
  const [span, setSpan] = useState<DiagnosisSpan>();
  // The first query keeps the screen filled when the one for another span fails.
  const query = useDiagnosis(eventId, undefined);
  const spanQuery = useDiagnosis(eventId, span);
  const event = getDisplayableData(query)?.event;
  return (
    <Screen
      title={t('diagnosis.title')}
      subtitle={event && joinLabels(event.stationName, event.unitName)}
      onBack={navigation.goBack}
      onRefresh={() => Promise.all([query.refetch(), span && spanQuery.refetch()])}
    >
      <QueryView query={query} zone={event} skeleton={<DiagnosisSkeleton />}>
        {diagnosis => (
          <>
            <RequestAlarm event={diagnosis.event} />
            <CauseList diagnosis={diagnosis} />
            <DiagnosisCharts
              query={spanQuery}
              span={span ?? diagnosis.span}
              onChangeSpan={value => setSpan(value === diagnosis.span ? undefined : value)}
            />
            <UnitComparison diagnosis={diagnosis} />
            <DiagnosisTimeline diagnosis={spanQuery.data ?? diagnosis} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
