import { useTranslation } from 'react-i18next';
import type { RepairRequest, RequestDetail } from '../../api/repairRequests';
import { Card } from '../../components/Card';
import { SectionLabel } from '../../components/SectionLabel';
import { describeEvent } from '../../events/describeEvent';
import { ReadingsChart } from '../../events/ReadingsChart';
import { getRequestZone } from './requestDisplay';

interface RequestReadingsProps {
  request: RepairRequest;
  readings: RequestDetail['readings'];
}

export function RequestReadings({ request, readings }: RequestReadingsProps) {
  const { t } = useTranslation();
  if (!readings) return null;
  return (
    <Card>
      <SectionLabel>
        {t(request.event ? 'requests.readings' : 'requests.readingsWithoutAlarm')}
      </SectionLabel>
      <ReadingsChart
        readings={readings}
        zone={getRequestZone(request)}
        unitId={request.unitId}
        chart={request.event ? describeEvent(request.event).chart : undefined}
      />
    </Card>
  );
}
