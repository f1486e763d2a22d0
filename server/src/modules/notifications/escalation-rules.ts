import { MINUTE_MS, SECOND_MS } from '../../time/durations.js';
import type { EscalationRow } from './tables.js';

export const CONFIRMATION_TIMEOUT_MS = 60 * SECOND_MS;
export const ACKNOWLEDGEMENT_TIMEOUT_MS = 5 * MINUTE_MS;
const MAX_MESSAGES_PER_ALARM = 3;
/** The delay after each consecutive failure. One more failure ends the escalation. */
const RETRY_DELAYS_MS = [0.5, 1, 2, 5, 10, 15, 30].map(minutes => minutes * MINUTE_MS);

/** Null ends the escalation. */
export type EscalationChanges = Partial<EscalationRow> | null;

/** An alarm that has already cleared is reported once, and not repeated. */
export function getChangesAfterSuccess(
  { createdAt, sentCount }: EscalationRow,
  isAlarmActive: boolean,
  now: number,
): EscalationChanges {
  if (!isAlarmActive || sentCount + 1 >= MAX_MESSAGES_PER_ALARM) return null;
  const acknowledgementDeadline = createdAt + ACKNOWLEDGEMENT_TIMEOUT_MS;
  const isDeadlineAhead = acknowledgementDeadline - now >= MINUTE_MS;
  return {
    sentCount: sentCount + 1,
    failureCount: 0,
    dueAt: isDeadlineAhead ? acknowledgementDeadline : now + ACKNOWLEDGEMENT_TIMEOUT_MS,
  };
}

export function getChangesAfterFailure(
  { failureCount }: EscalationRow,
  now: number,
): EscalationChanges {
  const delayMs = RETRY_DELAYS_MS[failureCount];
  return delayMs === undefined ? null : { failureCount: failureCount + 1, dueAt: now + delayMs };
}
