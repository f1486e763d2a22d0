import type { EventLevel } from '../src/modules/events/tables.js';
import type { PushOptions, PushSender } from '../src/modules/notifications/push-sender.js';

export interface RecordedPush extends PushOptions {
  userId: string;
  level: EventLevel;
  title: string;
  body: string;
}

export function createFakePushSender(sentPushes: RecordedPush[]): PushSender {
  return {
    send(userId, level, title, body, options) {
      sentPushes.push({ userId, level, title, body, ...options });
    },
  };
}
