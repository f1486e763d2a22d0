import { useOrderReadings } from '../../api/orders';
import type { RepairRequest } from '../../api/repairRequests';
import { RequestReadings } from '../requests/RequestReadings';

/** The chart of the order's request. Without samples it takes no space. */
export function OrderReadings({ orderId, request }: { orderId: string; request: RepairRequest }) {
  const readings = useOrderReadings(orderId).data?.readings;
  return readings?.series.length ? <RequestReadings request={request} readings={readings} /> : null;
}
