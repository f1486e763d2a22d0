import { desc, eq, gt, lte, sql } from 'drizzle-orm';
import type { Database } from '../../src/database/database.js';
import { type OutboxMessage, outboxMessages } from './tables.js';

/** Holds a week of one alarm contact that changes on every poll. */
const MAX_MESSAGE_COUNT = 1_000_000;

export function createOutbox(database: Database) {
  const { position, messageId, message } = outboxMessages;

  function getLastPosition(): number {
    const row = database
      .select({ position })
      .from(outboxMessages)
      .orderBy(desc(position))
      .limit(1)
      .get();
    return row?.position ?? 0;
  }

  return {
    getLastPosition,

    add(newMessage: OutboxMessage): void {
      const id = newMessage.type === 'device.event' ? newMessage.id : newMessage.commandId;
      database
        .insert(outboxMessages)
        .values({ messageId: id, message: newMessage })
        .onConflictDoNothing()
        .run();
      database
        .delete(outboxMessages)
        .where(lte(position, getLastPosition() - MAX_MESSAGE_COUNT))
        .run();
    },

    listAfter(afterPosition: number, limit: number) {
      return database
        .select()
        .from(outboxMessages)
        .where(gt(position, afterPosition))
        .orderBy(position)
        .limit(limit)
        .all();
    },

    delete(id: string): void {
      database.delete(outboxMessages).where(eq(messageId, id)).run();
    },

    /** `json_replace` leaves command results, which have no `ts`, unchanged. */
    shiftEventTimes(afterPosition: number, correctionMs: number): void {
      const shiftedTime = sql`CAST(json_extract(${message}, '$.ts') + ${correctionMs} AS INTEGER)`;
      database
        .update(outboxMessages)
        .set({ message: sql`json_replace(${message}, '$.ts', ${shiftedTime})` })
        .where(gt(position, afterPosition))
        .run();
    },
  };
}
