import type { NotificationStatus } from '../../platform/notifications';

export type Reachability =
  | Exclude<NotificationStatus['permission'], 'granted'>
  | 'criticalBlocked'
  | NotificationStatus['backgroundConnection'];

/** The first obstacle between the server and this phone's screen, or `available`. */
export function getReachability(status: NotificationStatus): Reachability {
  if (status.permission !== 'granted') return status.permission;
  return status.isCriticalChannelBlocked ? 'criticalBlocked' : status.backgroundConnection;
}
