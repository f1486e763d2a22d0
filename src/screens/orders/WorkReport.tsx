import { useTranslation } from 'react-i18next';
import type { WorkOrder } from '../../api/orderCache';
import { Card } from '../../components/Card';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { SectionLabel } from '../../components/SectionLabel';
import type { Zone } from '../../format/times';
import { ArrivalCard, type Arrival } from './ArrivalCard';
import { ChecklistCard } from './ChecklistCard';
import { NoteCard } from './NoteCard';
import { ReadingTiles } from './ReadingTiles';

interface WorkReportProps {
  report: Arrival & Pick<WorkOrder, 'checklist' | 'readings' | 'photoKeys' | 'notes'>;
  zone: Zone;
}

/** What a technician recorded, read-only, as a series of cards. Empty parts are left out. */
export function WorkReport({ report, zone }: WorkReportProps) {
  const { t } = useTranslation();
  return (
    <>
      {report.notes !== '' && <NoteCard icon="pen" title={t('orders.note')} text={report.notes} />}
      {report.checklist.some(entry => entry.ok !== null) && (
        <ChecklistCard checklist={report.checklist} />
      )}
      {report.readings.length > 0 && (
        <Card>
          <SectionLabel>{t('orders.readings')}</SectionLabel>
          <ReadingTiles readings={report.readings} />
        </Card>
      )}
      {report.photoKeys.length > 0 && (
        <Card>
          <SectionLabel>{t('orders.photos')}</SectionLabel>
          <PhotoGrid photoKeys={report.photoKeys} />
        </Card>
      )}
      <ArrivalCard arrival={report} zone={zone} />
    </>
  );
}
