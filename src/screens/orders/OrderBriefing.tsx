import { useTranslation } from 'react-i18next';
import { isOrderOpen, type WorkOrder } from '../../api/orderCache';
import type { Schemas } from '../../api/types';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { describeEvent } from '../../events/describeEvent';
import { DiagnosisLink } from '../diagnosis/DiagnosisLink';
import { NoteCard } from './NoteCard';
import { listCheckNames } from './orderDisplay';

/** Why the order exists: the diagnosis, the alarm, and the owner's note and photos. */
export function OrderBriefing({ order }: { order: WorkOrder }) {
  const { t } = useTranslation();
  const { request, diagnosis } = order;
  return (
    <>
      {diagnosis ? (
        <NoteCard
          icon="stethoscope"
          tone="info"
          title={t(request ? 'orders.diagnosis' : 'orders.instructions')}
          text={diagnosis}
        />
      ) : null}
      {request?.event && <AlarmCard event={request.event} />}
      {request?.event && isOrderOpen(order) && <DiagnosisLink eventId={request.event.id} />}
      {request && request.failedItems.length > 0 && (
        <NoteCard
          icon="circle-xmark"
          tone="warning"
          title={t('orders.followUp')}
          text={listCheckNames(request.failedItems).join('\n')}
        />
      )}
      {request && (request.note !== '' || request.photoKeys.length > 0) && (
        <NoteCard icon="comment" title={t('orders.request')} text={request.note}>
          <PhotoGrid photoKeys={request.photoKeys} />
        </NoteCard>
      )}
    </>
  );
}

function AlarmCard({ event }: { event: Schemas['Event'] }) {
  const { icon, title, message } = describeEvent(event);
  return <NoteCard icon={icon} tone={event.level} title={title} text={message} />;
}
