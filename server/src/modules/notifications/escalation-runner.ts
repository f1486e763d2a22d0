import { notInArray } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import type { CancelTimer } from '../../time/clock.js';
import { SECOND_MS } from '../../time/durations.js';
import { escalateDueAlarms } from './escalations.js';
import { escalations } from './tables.js';

const MAX_CONCURRENT_MESSAGES = 20;
const ERROR_RETRY_DELAY_MS = 10 * SECOND_MS;

/** Keeps one timer for the earliest due escalation, and at most one message per user in flight. */
export function startEscalationRunner(context: ServerContext) {
  const { clock, database, logger } = context;
  const runsByUserId = new Map<string, Promise<void>>();
  let cancelTimer: CancelTimer | undefined;
  let isStopped = false;

  function scheduleRun(delayMs: number): void {
    cancelTimer?.();
    if (!isStopped) cancelTimer = clock.setTimeout(startDueRuns, delayMs);
  }

  function findNextEscalation() {
    return database
      .select({ userId: escalations.userId, dueAt: escalations.dueAt })
      .from(escalations)
      .where(notInArray(escalations.userId, [...runsByUserId.keys()]))
      .orderBy(escalations.dueAt)
      .limit(1)
      .get();
  }

  function startDueRuns(): void {
    while (runsByUserId.size < MAX_CONCURRENT_MESSAGES) {
      const next = findNextEscalation();
      if (!next) return;
      if (next.dueAt > clock.now()) return scheduleRun(next.dueAt - clock.now());
      runsByUserId.set(next.userId, runEscalation(next.userId));
    }
  }

  async function runEscalation(userId: string): Promise<void> {
    let delayMs = 0;
    try {
      await escalateDueAlarms(context, userId);
    } catch (error) {
      logger.error({ err: error, userId }, 'Escalation failed');
      delayMs = ERROR_RETRY_DELAY_MS;
    }
    runsByUserId.delete(userId);
    scheduleRun(delayMs);
  }

  scheduleRun(0);

  return {
    /** Call it after adding an escalation. It reads the table once the caller has committed. */
    reschedule: () => scheduleRun(0),
    /** Waits for the messages in flight, so that a restart does not repeat them. */
    async stop(): Promise<void> {
      isStopped = true;
      cancelTimer?.();
      await Promise.all(runsByUserId.values());
    },
  };
}
