import { and, eq, lt, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../time/durations.js';
import { commands } from '../commands/tables.js';
import { deviceEventReceipts } from '../gateways/state-tables.js';
import { MAX_BACKFILL_AGE_MS } from '../telemetry/limits.js';

/** The commands of users and schedules are the owner's history, and are kept. */
export const MODE_COMMAND_RETENTION_MS = 90 * DAY_MS;
/** A gateway that missed the ack sends the event again after its outage, however long. */
export const RECEIPT_RETENTION_MS = MAX_BACKFILL_AGE_MS;
export const BATCH_ROW_COUNT = 200;
const BATCH_DELAY_MS = 200;

/** Deletes the business rows that have no lasting value, in small batches. */
export function startRetention(context: ServerContext): () => void {
  // Soon after the start, so that a server that restarts often still deletes.
  let cancelTimer = context.clock.setTimeout(runBatch, MINUTE_MS);

  function runBatch(): void {
    let hasBacklog = false;
    try {
      hasBacklog =
        Math.max(deleteModeCommands(context), deleteReceipts(context)) === BATCH_ROW_COUNT;
    } finally {
      cancelTimer = context.clock.setTimeout(runBatch, hasBacklog ? BATCH_DELAY_MS : HOUR_MS);
    }
  }

  return () => cancelTimer();
}

function deleteModeCommands({ database, clock }: ServerContext): number {
  return database
    .delete(commands)
    .where(
      and(
        // A literal, so that the planner can use the partial index.
        eq(commands.origin, sql`'mode'`),
        lt(commands.createdAt, clock.now() - MODE_COMMAND_RETENTION_MS),
      ),
    )
    .limit(BATCH_ROW_COUNT)
    .run().changes;
}

function deleteReceipts({ database, clock }: ServerContext): number {
  return database
    .delete(deviceEventReceipts)
    .where(lt(deviceEventReceipts.receivedAt, clock.now() - RECEIPT_RETENTION_MS))
    .limit(BATCH_ROW_COUNT)
    .run().changes;
}
