import { useTranslation } from 'react-i18next';
import { isOrderOpen, type WorkOrder } from '../../api/orderCache';
import type { RepairRequest } from '../../api/repairRequests';
import type { Schemas } from '../../api/types';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { describeEvent } from '../../events/describeEvent';
import { DiagnosisLink } from '../diagnosis/DiagnosisLink';
import { NoteCard } from './NoteCard';
import { listCheckNames } from './orderDisplay';

/** The dispatcher's diagnosis, or the instructions of an order without a request. */
export function OrderInstructions({ order: { request, diagnosis } }: { order: WorkOrder }) {
  const { t } = useTranslation();
  if (!diagnosis) return null;
  const title = t(request ? 'orders.diagnosis' : 'orders.instructions');
  return (
    <NoteCard
      icon={request ? 'stethoscope' : 'clipboard-list'}
      tone="info"
      title={title}
      text={diagnosis}
    />
  );
}

/** The order's request: its alarm or failed checks, and the owner's note and photos. */
export function OrderRequest({ order }: { order: WorkOrder }) {
  const { t } = useTranslation();
  const { request } = order;
  if (!request) return null;
  return (
    <>
      {request.event && <AlarmCard event={request.event} />}
      {request.event && isOrderOpen(order) && <DiagnosisLink eventId={request.event.id} />}
      <FailedChecks request={request} />
      <RequestSubmission request={request} title={t('orders.request')} />
    </>
  );
}

/** The checks whose failure opened a follow-up request. */
export function FailedChecks({ request: { failedItems } }: { request: RepairRequest }) {
  const { t } = useTranslation();
  if (failedItems.length === 0) return null;
  const text = listCheckNames(failedItems).join('\n');
  return <NoteCard icon="circle-xmark" tone="warning" title={t('orders.followUp')} text={text} />;
}

export function RequestSubmission({ request, title }: { request: RepairRequest; title: string }) {
  if (request.note === '' && request.photoKeys.length === 0) return null;
  return (
    <NoteCard icon="comment" title={title} text={request.note}>
      <PhotoGrid photoKeys={request.photoKeys} />
    </NoteCard>
  );
}

function AlarmCard({ event }: { event: Schemas['Event'] }) {
  const { icon, title, message } = describeEvent(event);
  return <NoteCard icon={icon} tone={event.level} title={title} text={message} />;
}
