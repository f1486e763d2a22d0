import { useTranslation } from 'react-i18next';
import type { WorkOrder } from '../../api/orderCache';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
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
      <ArrivalCard arrival={report} zone={zone} />
      {report.notes !== '' && <NoteCard icon="pen" title={t('orders.note')} text={report.notes} />}
      {report.checklist.some(entry => entry.ok !== null) && (
        <ChecklistCard checklist={report.checklist} />
      )}
      <ReadingTiles readings={report.readings} />
      <PhotoGrid photoKeys={report.photoKeys} />
    </>
  );
}
