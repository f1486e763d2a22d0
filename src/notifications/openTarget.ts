import { StackActions } from '@react-navigation/native';
import { shallow } from 'zustand/shallow';
import { navigationRef, type RootStackParamList } from '../navigation/routes';
import type { NotificationTarget } from '../platform/notifications';

/** `navigate` would give an open screen of this name the new `params`, with its sheets and drafts. */
function pushScreen<Name extends keyof RootStackParamList>(
  name: Name,
  params: RootStackParamList[Name],
): void {
  const route = navigationRef.getCurrentRoute();
  const isOpen = route?.name === name && shallow<unknown>(route.params, params);
  if (!isOpen) navigationRef.dispatch(StackActions.push(name, params));
}

/** Opens the screen of a tapped notification. The navigator must be mounted. */
export function openTarget(target: NotificationTarget): void {
  switch (target.screen) {
    case 'alarm':
      return pushScreen('AlarmDetail', { eventId: target.eventId });
    case 'station':
      return pushScreen('Dashboard', { stationId: target.stationId });
    case 'unit':
      return pushScreen('UnitDetail', { stationId: target.stationId, unitId: target.unitId });
    case 'request':
      return pushScreen('RequestDetail', { requestId: target.requestId });
    case 'order':
      return pushScreen('OrderDetail', { orderId: target.orderId });
    case 'chat':
      return pushScreen('Chat', { chatId: target.chatId });
    case 'news':
      return pushScreen('NewsDetail', { newsId: target.newsId });
    case 'settings':
      return pushScreen('NotificationSettings', undefined);
  }
}
