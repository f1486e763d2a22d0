import type { ServerContext } from '../../context.js';
import { findUser } from '../auth/users.js';
import type { EventLevel } from '../events/tables.js';
import { isDeliveryAllowed } from './delivery-rules.js';
import { type LocalizedText, truncateText } from './localized-text.js';
import { getPreferences } from './preferences.js';
import type { NotificationCategory, NotificationTarget } from './schemas.js';

const MAX_TITLE_LENGTH = 120;
const MAX_BODY_LENGTH = 300;

export interface NotificationInput {
  userId: string;
  /** A user receives one notification per id, so a retried caller repeats nothing. */
  id: string;
  /** `critical` ignores switches and quiet hours. `info` is dropped in the category `alarm` only. */
  level: EventLevel;
  category: NotificationCategory;
  /** Without it, a tap only opens the app. */
  target?: NotificationTarget;
  /** A string is text that a user wrote, which is not translated. */
  title: LocalizedText | string;
  body: LocalizedText | string;
  /** The notification replaces the earlier one with this `groupId`. */
  groupId?: string;
  /** The user whose name the text contains. Deleting that account deletes the notification. */
  authorId?: string;
}

/**
 * Applies the user's language, switches and quiet hours, and returns whether it sent anything.
 * Call it inside the transaction that makes the change, so that a crash cannot separate the two.
 */
export function notifyUser(context: ServerContext, input: NotificationInput): boolean {
  const { userId, level, title, body, ...options } = input;
  const user = findUser(context, userId);
  if (!user) return false;
  const preferences = getPreferences(context, userId);
  if (!isDeliveryAllowed(input, preferences, user.timeZone, context.clock.now())) return false;

  const selectText = (text: LocalizedText | string) =>
    typeof text === 'string' ? text : text[user.language];
  context.pushSender.send(
    userId,
    level,
    truncateText(selectText(title), MAX_TITLE_LENGTH),
    truncateText(selectText(body), MAX_BODY_LENGTH),
    options,
  );
  return true;
}
