import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { WorkOrder } from '../../api/orderCache';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { describeEvent } from '../../events/describeEvent';
import { ReadingsChart } from '../../events/ReadingsChart';
import { NoteCard } from './NoteCard';
import { getOrderZone } from './orderDisplay';

/** Why the order exists: the diagnosis, the alarm with its readings, and the owner's note and photos. */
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
      {request?.event && <AlarmCard order={order} event={request.event} />}
      {request && request.failedItems.length > 0 && (
        <NoteCard
          icon="circle-xmark"
          tone="warning"
          title={t('orders.followUp')}
          text={request.failedItems.map(item => t(`orders.checks.${item}`)).join('\n')}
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

function AlarmCard({ order, event }: { order: WorkOrder; event: Schemas['Event'] }) {
  const { t } = useTranslation();
  const [isChartShown, setIsChartShown] = useState(false);
  const { icon, title, message, chart } = describeEvent(event);
  return (
    <NoteCard icon={icon} tone={event.level} title={title} text={message}>
      {order.requestReadings &&
        (isChartShown ? (
          <ReadingsChart
            readings={order.requestReadings}
            zone={getOrderZone(order)}
            unitId={order.unitId}
            chart={chart}
          />
        ) : (
          <Button
            size="small"
            variant="outline"
            icon="chart-line"
            label={t('orders.showReadings')}
            onPress={() => setIsChartShown(true)}
          />
        ))}
    </NoteCard>
  );
}
