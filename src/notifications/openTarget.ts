import { navigationRef } from '../navigation/routes';
import type { NotificationTarget } from '../platform/notifications';

/** Opens the screen of a tapped notification. The navigator must be mounted. */
export function openTarget(target: NotificationTarget): void {
  switch (target.screen) {
    case 'alarm':
      return navigationRef.navigate('AlarmDetail', { eventId: target.eventId });
    case 'station':
      return navigationRef.navigate('Dashboard', { stationId: target.stationId });
    case 'unit':
      return navigationRef.navigate('UnitDetail', {
        stationId: target.stationId,
        unitId: target.unitId,
      });
    case 'request':
      return navigationRef.navigate('RequestDetail', { requestId: target.requestId });
    case 'order':
      return navigationRef.navigate('OrderDetail', { orderId: target.orderId });
    case 'chat':
      return navigationRef.navigate('Chat', { chatId: target.chatId });
    case 'news':
      return navigationRef.navigate('NewsDetail', { newsId: target.newsId });
    case 'settings':
      return navigationRef.navigate('NotificationSettings');
  }
}
