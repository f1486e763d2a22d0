import { useTranslation } from 'react-i18next';
import { useEvent, type StationEvent } from '../../api/events';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { getDisplayableData, QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { describeEvent } from '../../events/describeEvent';
import { joinLabels } from '../../format/joinLabels';
import type { StackScreenProps } from '../../navigation/routes';
import { DiagnosisLink } from '../diagnosis/DiagnosisLink';
import { AlarmRequestActions } from '../requests/AlarmRequestActions';
import { AcknowledgeButton, useCanAcknowledge } from './AcknowledgeButton';
import { AlarmAdvice } from './AlarmAdvice';
import { AlarmOverview } from './AlarmOverview';
import { AlarmReadings } from './AlarmReadings';
import { useAlarmLinks } from './useAlarmLinks';

export function AlarmDetailScreen({ navigation, route }: StackScreenProps<'AlarmDetail'>) {
  const { eventId } = route.params;
  const { t } = useTranslation();
  const query = useEvent(eventId);
  const event = getDisplayableData(query);
  const canAcknowledge = useCanAcknowledge(event);
  return (
    <Screen
      title={t('alarms.detailTitle')}
      subtitle={event && joinLabels(event.stationName, event.unitName)}
      onBack={navigation.goBack}
      onRefresh={query.refetch}
      footer={canAcknowledge && <AcknowledgeButton eventId={eventId} />}
    >
      <QueryView
        query={query}
        zone={event}
        skeleton={[230, 44, 240, 310].map(height => (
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
  const { mainLink, otherLinks } = useAlarmLinks(event, description);
  return (
    <>
      <AlarmOverview event={event} description={description}>
        <ListRow {...mainLink} tone="success" />
      </AlarmOverview>
      <AlarmRequestActions event={event} />
      <AlarmAdvice description={description} />
      <AlarmReadings event={event} chart={description.chart} />
      {!description.isForecast && <DiagnosisLink eventId={event.id} />}
      <ListGroup>
        {otherLinks.map(link => (
          <ListRow key={link.title} {...link} />
        ))}
      </ListGroup>
    </>
  );
}
