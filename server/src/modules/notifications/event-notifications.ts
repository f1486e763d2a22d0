import type { ServerContext } from '../../context.js';
import { MINUTE_MS } from '../../time/durations.js';
import { findEvent } from '../events/event-queries.js';
import type { Event } from '../events/schemas.js';
import { countAttempts, type RateLimit, recordAttempt } from '../rate-limits/rate-limits.js';
import { getEventText, getEventTitle } from './event-texts.js';
import { type NotificationInput, notifyUser } from './notify-user.js';

const STATION_LIMIT: RateLimit = {
  name: 'station_notification',
  maxAttempts: 10,
  windowMs: 10 * MINUTE_MS,
};

type Content = Pick<NotificationInput, 'title' | 'body' | 'target' | 'groupId'>;

export function notifyOwner(context: ServerContext, ownerId: string, eventId: string): void {
  const event = findEvent(context.database, eventId);
  if (!event) return;
  const notificationCount = countAttempts(context, STATION_LIMIT, event.stationId) + 1;
  const content =
    notificationCount > STATION_LIMIT.maxAttempts
      ? describeGroup(event, notificationCount)
      : describeEvent(event);
  const { id, level } = event;
  if (notifyUser(context, { userId: ownerId, id, level, category: 'alarm', ...content })) {
    recordAttempt(context, STATION_LIMIT, event.stationId);
  }
}

function describeEvent(event: Event): Content {
  const title = getEventTitle(event);
  return {
    title:
      event.level === 'critical'
        ? { en: `Critical: ${title}`, zh: `严重告警：${title}` }
        : { en: `Warning: ${title}`, zh: `警告：${title}` },
    body: getEventText(event),
    target: { screen: 'alarm', stationId: event.stationId, eventId: event.id },
  };
}

/** Each level has its own group, so that a later warning never replaces a critical alarm. */
function describeGroup(event: Event, alarmCount: number): Content {
  const { stationId, stationName, unitName, level } = event;
  const { en, zh } = getEventText(event);
  const unitPrefix = unitName === null ? '' : `${unitName} · `;
  return {
    title: {
      en: `${stationName}: ${alarmCount} alarms in 10 minutes`,
      zh: `${stationName}：10 分钟内 ${alarmCount} 条告警`,
    },
    body:
      level === 'critical'
        ? { en: `Critical: ${unitPrefix}${en}`, zh: `严重告警：${unitPrefix}${zh}` }
        : { en: `Latest: ${unitPrefix}${en}`, zh: `最新：${unitPrefix}${zh}` },
    target: { screen: 'station', stationId },
    groupId: `${stationId}:${level}`,
  };
}
