import { useTranslation } from 'react-i18next';
import { useEventReadings, type StationEvent } from '../../api/events';
import { Card } from '../../components/Card';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { SectionLabel } from '../../components/SectionLabel';
import { Skeleton } from '../../components/Skeleton';
import type { EventDescription } from '../../events/eventDescription';
import { ReadingsChart } from '../../events/ReadingsChart';

interface AlarmReadingsProps {
  event: StationEvent;
  chart: EventDescription['chart'];
}

export function AlarmReadings({ event, chart }: AlarmReadingsProps) {
  const { t } = useTranslation();
  const { data, error, refetch } = useEventReadings(event);
  return (
    <Card>
      <SectionLabel>{t('alarms.detail.readings')}</SectionLabel>
      {data && <ReadingsChart readings={data} zone={event} unitId={event.unitId} chart={chart} />}
      {!data && !error && <Skeleton height={260} />}
      {!data && <RequestErrorNotice error={error} onRetry={() => void refetch()} />}
    </Card>
  );
}
