import type { RepairRequest, RequestDetail } from '../../api/repairRequests';
import type { Schemas } from '../../api/types';
import type { IconName } from '../../components/Icon';
import { describeEvent } from '../../events/describeEvent';
import { joinLabels } from '../../format/joinLabels';
import type { Zone } from '../../format/times';
import { i18n } from '../../i18n/i18n';
import type { QueueItem } from '../../offline/queueItems';
import type { Tone } from '../../theme/tokens';
import { listCheckNames } from '../orders/orderDisplay';

export const KIND_ICONS = { repair: 'wrench', diagnosis: 'stethoscope' } as const;

const STATUS_BADGES = {
  open: { tone: 'warning', icon: 'inbox' },
  assigned: { tone: 'info', icon: 'helmet-safety' },
  answered: { tone: 'success', icon: 'stethoscope' },
  completed: { tone: 'success', icon: 'circle-check' },
  withdrawn: { tone: 'neutral', icon: 'rotate-left' },
  dismissed: { tone: 'neutral', icon: 'xmark' },
  closed: { tone: 'neutral', icon: 'check' },
} as const;

interface RequestDescription {
  icon: IconName;
  tone: Tone;
  title: string;
  /** The alarm's values, the failed checks or the note. */
  message?: string;
}

export function describeRequest(request: RepairRequest): RequestDescription {
  const tone = request.severity ?? 'info';
  if (request.event) {
    const { icon, title, message } = describeEvent(request.event);
    return { icon, tone, title, message };
  }
  if (request.failedItems.length > 0) {
    const message = joinLabels(...listCheckNames(request.failedItems));
    return { icon: 'list-check', tone, title: i18n.t('requests.followUp'), message };
  }
  return {
    icon: KIND_ICONS[request.kind],
    tone,
    title: joinLabels(i18n.t(`requests.kinds.${request.kind}`), request.unitName),
    message: request.note.replace(/\s+/g, ' ') || undefined,
  };
}

export function getStatusBadge({ status, outcome }: RepairRequest) {
  const key = outcome ?? status;
  return { ...STATUS_BADGES[key], label: i18n.t(`requests.statuses.${key}`) };
}

/** The step that the timeline awaits, or null for a closed request. */
export function getNextStep({ status, orders }: Pick<RequestDetail, 'status' | 'orders'>) {
  if (status === 'closed') return null;
  const hasOrder = (orderStatus: Schemas['WorkOrderStatus']) =>
    orders.some(order => order.status === orderStatus && order.technician !== null);
  if (hasOrder('on_site')) return 'completed';
  if (hasOrder('en_route')) return 'on_site';
  return hasOrder('assigned') ? 'en_route' : 'dispatcher';
}

export const selectQueuedRequests = (items: QueueItem[]) =>
  items.filter(item => item.kind === 'repairRequest');

/** The offset applies only when the phone rejects the zone's name. */
export function getRequestZone({ stationTimeZone, utcOffsetMinutes }: RepairRequest): Zone {
  return { timeZone: stationTimeZone, utcOffsetMinutes };
}
