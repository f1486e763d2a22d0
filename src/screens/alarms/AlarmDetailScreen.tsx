import { useTranslation } from 'react-i18next';
import { useEvent, type StationEvent } from '../../api/events';
import { getDisplayableData, QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { describeEvent } from '../../events/describeEvent';
import type { StackScreenProps } from '../../navigation/routes';
import { DiagnosisLink } from '../diagnosis/DiagnosisLink';
import { AlarmRequestActions } from '../requests/AlarmRequestActions';
import { AcknowledgeButton, useCanAcknowledge } from './AcknowledgeButton';
import { AlarmAdvice } from './AlarmAdvice';
import { AlarmLinks } from './AlarmLinks';
import { AlarmOverview } from './AlarmOverview';
import { AlarmReadings } from './AlarmReadings';

export function AlarmDetailScreen({ navigation, route }: StackScreenProps<'AlarmDetail'>) {
  const { eventId } = route.params;
  const { t } = useTranslation();
  const query = useEvent(eventId);
  const event = getDisplayableData(query);
  const canAcknowledge = useCanAcknowledge(event);
  return (
    <Screen
      title={t('alarms.detailTitle')}
      subtitle={event && [event.stationName, event.unitName].filter(Boolean).join(' · ')}
      onBack={navigation.goBack}
      onRefresh={query.refetch}
      footer={canAcknowledge && <AcknowledgeButton eventId={eventId} />}
    >
      <QueryView
        query={query}
        zone={event}
        skeleton={[170, 310, 180].map(height => (
          <Skeleton key={height} height={height} />
        ))}
      >
        {data => <AlarmSections key={data.id} event={data} />}
      </QueryView>
    </Screen>
  );
}

function AlarmSections({ event }: { event: StationEvent }) {
  const description = describeEvent(event);
  return (
    <>
      <AlarmOverview event={event} description={description} />
      <AlarmRequestActions event={event} />
      <AlarmLinks event={event} relatedScreen={description.relatedScreen} />
      <AlarmReadings event={event} chart={description.chart} />
      <AlarmAdvice description={description} />
      {!description.isForecast && <DiagnosisLink eventId={event.id} />}
    </>
  );
}
