import { create } from 'zustand';
import type { NotificationService, NotificationStatus } from '../platform/notifications';

/** Null until the first read. */
export const useNotificationStatusStore = create<{ status: NotificationStatus | null }>(() => ({
  status: null,
}));

export async function refreshNotificationStatus(service: NotificationService): Promise<void> {
  useNotificationStatusStore.setState({ status: await service.getStatus() });
}
