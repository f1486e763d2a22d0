import { getLocalTime } from '../../time/time-zones.js';
import type { EventLevel } from '../events/tables.js';
import type { NotificationCategory, Preferences } from './schemas.js';

const CATEGORY_SWITCHES = {
  alarm: 'warningsEnabled',
  order: 'ordersEnabled',
  chat: 'chatEnabled',
  news: 'newsEnabled',
} as const satisfies Record<NotificationCategory, keyof Preferences>;

export function isDeliveryAllowed(
  { level, category }: { level: EventLevel; category: NotificationCategory },
  preferences: Preferences,
  timeZone: string,
  now: number,
): boolean {
  if (level === 'critical') return true;
  if (level === 'info' && category === 'alarm') return false;
  return preferences[CATEGORY_SWITCHES[category]] && !isQuietTime(preferences, timeZone, now);
}

function isQuietTime(preferences: Preferences, timeZone: string, now: number): boolean {
  if (!preferences.quietHoursEnabled) return false;
  const time = getLocalTime(now, timeZone);
  const { quietHoursStart: start, quietHoursEnd: end } = preferences;
  return start <= end ? time >= start && time < end : time >= start || time < end;
}
