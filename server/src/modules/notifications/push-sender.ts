import type { EventLevel } from '../events/tables.js';
import type { NotificationCategory, NotificationTarget } from './schemas.js';

export interface PushOptions {
  /** A user receives one notification per id. Defaults to a random id. */
  id?: string;
  /** Defaults to `alarm`. */
  category?: NotificationCategory;
  target?: NotificationTarget;
  /** The notification replaces the earlier one with this `groupId`. */
  groupId?: string;
  /** The user whose name the text contains. Deleting that account deletes the notification. */
  authorId?: string;
}

/** `send` is synchronous, so that it commits together with the caller's transaction. */
export interface PushSender {
  send(userId: string, level: EventLevel, title: string, body: string, options?: PushOptions): void;
}
