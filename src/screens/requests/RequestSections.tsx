import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { isOrderOpen } from '../../api/orderCache';
import type { RequestDetail } from '../../api/repairRequests';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { joinLabels } from '../../format/joinLabels';
import { ChatRow } from '../chat/ChatRow';
import { DiagnosisLink } from '../diagnosis/DiagnosisLink';
import { NoteCard } from '../orders/NoteCard';
import { FailedChecks, RequestSubmission } from '../orders/OrderBriefing';
import { ORDER_TYPE_ICONS } from '../orders/orderDisplay';
import { ReportHeading } from '../orders/ReportHeading';
import { WorkReport } from '../orders/WorkReport';
import { CloseRequestButton } from './CloseRequestButton';
import { FollowUpLink } from './FollowUpLink';
import { LiveStationCard } from './LiveStationCard';
import { OrderStatusRow } from './OrderStatusRow';
import { RequestAlarm } from './RequestAlarm';
import { getRequestZone } from './requestDisplay';
import { RequestReadings } from './RequestReadings';
import { RequestTimeline } from './RequestTimeline';

interface RequestProps {
  request: RequestDetail;
}

/** For the owner: the outcome and the progress come before what they reported themselves. */
export function OwnerSections({ request }: RequestProps) {
  const { t } = useTranslation();
  return (
    <>
      <Reports request={request} />
      <Response request={request} />
      <UnitLink request={request} />
      <RequestTimeline request={request} zone={getRequestZone(request)} />
      <Cause request={request} />
      <RequestSubmission request={request} title={t('requests.yourNote')} />
      <CloseRequestButton request={request} isDispatcher={false} />
    </>
  );
}

/** For the dispatcher: the evidence comes before the history. */
export function DispatcherSections({ request }: RequestProps) {
  const { t } = useTranslation();
  return (
    <>
      <Cause request={request} />
      <RequestSubmission request={request} title={t('orders.request')} />
      <ListGroup>
        <ChatRow
          userId={request.ownerId}
          title={t('chat.openWith', { name: request.owner.displayName })}
        />
      </ListGroup>
      <Response request={request} />
      <RequestReadings request={request} readings={request.readings} />
      <LiveStationCard stationId={request.stationId} />
      <RequestTimeline request={request} zone={getRequestZone(request)} />
      <Reports request={request} />
      <CloseRequestButton request={request} isDispatcher />
    </>
  );
}

function Cause({ request }: RequestProps) {
  if (!request.event) return <FailedChecks request={request} />;
  return (
    <>
      <RequestAlarm event={request.event} isLink />
      <DiagnosisLink eventId={request.event.id} />
    </>
  );
}

/** After a repair the owner goes on to start or resume the unit. */
function UnitLink({ request: { stationId, unitId, unitName } }: RequestProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (unitId === null) return null;
  return (
    <ListGroup>
      <ListRow
        icon="fan"
        title={t('alarms.detail.openUnit', { name: unitName })}
        onPress={() => navigation.navigate('UnitDetail', { stationId, unitId })}
      />
    </ListGroup>
  );
}

function Response({ request: { diagnosis, orders } }: RequestProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      {diagnosis ? (
        <NoteCard icon="stethoscope" tone="info" title={t('orders.diagnosis')} text={diagnosis} />
      ) : null}
      {orders.filter(isOrderOpen).map(order => (
        <Card
          key={order.id}
          onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
        >
          <ListRow
            icon={ORDER_TYPE_ICONS[order.type]}
            tone="success"
            title={joinLabels(t('orders.detailTitle'), t(`orders.types.${order.type}`))}
            trailing={<Icon name="chevron-right" size={12} color="tertiary" />}
          />
          <OrderStatusRow order={order} />
        </Card>
      ))}
    </>
  );
}

function Reports({ request }: RequestProps) {
  const { t } = useTranslation();
  return request.orders
    .filter(order => order.status === 'completed')
    .map(order => (
      <Fragment key={order.id}>
        <ReportHeading label={t('requests.report')} technician={order.technician} />
        <WorkReport report={order} zone={getRequestZone(request)} />
        {order.followUpRequestId && <FollowUpLink requestId={order.followUpRequestId} />}
      </Fragment>
    ));
}
