import type { Page } from '@playwright/test';
import type { NotificationStatus } from '../../../src/platform/notifications';

/** A `beforeLoad` that plays a phone with this status. A reload keeps later changes. */
export function setNotificationStatus(status: Partial<NotificationStatus>) {
  return (page: Page) =>
    page.addInitScript(json => {
      localStorage.notificationStatus ??= json;
    }, JSON.stringify(status));
}
