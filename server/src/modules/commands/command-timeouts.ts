import { isNull } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { runWithoutSync } from '../../database/database.js';
import type { CancelTimer } from '../../time/clock.js';
import { SECOND_MS } from '../../time/durations.js';
import { findCommandRow, markCommandFinished, publishCommand } from './command-records.js';
import { getTimeoutAt } from './command-rules.js';
import { type CommandRow, commands } from './tables.js';

const RETRY_DELAY_MS = 5 * SECOND_MS;

/** Keeps one timer for each open command, including those left by the previous process. */
export function startCommandTimeouts(context: ServerContext): () => void {
  const { clock, database } = context;
  const cancelTimerByCommandId = new Map<string, CancelTimer>();

  function scheduleTimeout(id: string, times: Pick<CommandRow, 'createdAt' | 'ackedAt'>): void {
    const delayMs = getTimeoutAt(times) - clock.now();
    if (delayMs <= 0) timeOutCommand(id);
    else setTimer(id, delayMs);
  }

  function setTimer(id: string, delayMs: number): void {
    cancelTimerByCommandId.set(
      id,
      // Thousands can time out together, and the next start repeats a timeout that a power loss undid.
      clock.setTimeout(() => runWithoutSync(database, () => timeOutCommand(id)), delayMs),
    );
  }

  function timeOutCommand(id: string): void {
    cancelTimerByCommandId.delete(id);
    // The command was deleted if its station was.
    if (!findCommandRow(database, id)) return;
    try {
      markCommandFinished(database, id, { status: 'timeout', finishedAt: clock.now() });
    } catch (error) {
      // Left open, the command would block every later one for its unit.
      context.logger.error({ err: error, commandId: id }, 'Saving a command timeout failed');
      return setTimer(id, RETRY_DELAY_MS);
    }
    publishCommand(context, id);
  }

  context.domainEvents.on('command.changed', ({ id, createdAt, ackedAt, finishedAt }) => {
    cancelTimerByCommandId.get(id)?.();
    cancelTimerByCommandId.delete(id);
    if (finishedAt !== null) return;
    scheduleTimeout(id, {
      createdAt: Date.parse(createdAt),
      ackedAt: ackedAt === null ? null : Date.parse(ackedAt),
    });
  });

  for (const command of database.select().from(commands).where(isNull(commands.finishedAt)).all()) {
    scheduleTimeout(command.id, command);
  }

  return () => {
    for (const cancelTimer of cancelTimerByCommandId.values()) cancelTimer();
  };
}
