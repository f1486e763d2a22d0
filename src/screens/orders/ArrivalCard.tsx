import { useTranslation } from 'react-i18next';
import type { WorkOrder } from '../../api/orderCache';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { formatNumber } from '../../format/quantities';
import { formatDateTime, type Zone } from '../../format/times';
import { i18n } from '../../i18n/i18n';
import { getServerTime } from '../../store/serverClock';

export type Arrival = Pick<WorkOrder, 'arrivedAt' | 'arriveLat' | 'arriveLon' | 'arriveAccuracyM'>;

function describePosition({ arriveLat, arriveLon, arriveAccuracyM }: Arrival): string {
  if (arriveLat === null) return i18n.t('orders.withoutGps');
  return i18n.t(arriveAccuracyM === null ? 'orders.withGps' : 'orders.withAccuracy', {
    coordinates: `${formatNumber(arriveLat, 4)}, ${formatNumber(arriveLon, 4)}`,
    accuracy: formatNumber(arriveAccuracyM),
  });
}

interface ArrivalCardProps {
  arrival: Arrival;
  zone: Zone;
  isLocating?: boolean;
}

export function ArrivalCard({ arrival, zone, isLocating }: ArrivalCardProps) {
  const { t } = useTranslation();
  if (arrival.arrivedAt === null) return null;
  const time = formatDateTime(arrival.arrivedAt, zone, getServerTime());
  return (
    <ListGroup>
      <ListRow
        icon="location-dot"
        tone={arrival.arriveLat === null ? 'neutral' : 'success'}
        title={t('orders.arrivedAt', { time })}
        subtitle={isLocating ? t('orders.locating') : describePosition(arrival)}
      />
    </ListGroup>
  );
}
