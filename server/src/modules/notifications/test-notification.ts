import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../context.js';
import { HOUR_MS } from '../../time/durations.js';
import type { User } from '../auth/tables.js';
import { assertWithinLimit, type RateLimit, recordAttempt } from '../rate-limits/rate-limits.js';
import { notifyUser } from './notify-user.js';

const TEST_LIMIT: RateLimit = { name: 'test_notification', maxAttempts: 20, windowMs: HOUR_MS };

/** Takes the path and the channel of a critical alarm, but never escalates. */
export function sendTestNotification(context: ServerContext, user: User): void {
  assertWithinLimit(context, TEST_LIMIT, user.id);
  recordAttempt(context, TEST_LIMIT, user.id);
  notifyUser(context, {
    userId: user.id,
    id: randomUUID(),
    groupId: 'test',
    level: 'critical',
    category: 'alarm',
    target: { screen: 'settings' },
    title: { en: 'Test notification', zh: '测试通知' },
    body: {
      en: 'This phone receives Headrace notifications. Nothing is wrong.',
      zh: '这部手机可以收到 Headrace 的通知，一切正常。',
    },
  });
}
