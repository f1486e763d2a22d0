import { and, between, desc, gt, gte, lt, lte, min, notInArray, sql } from 'drizzle-orm';
import { type Database, runTransaction } from '../../src/database/database.js';
import type { PlantValues } from '../../src/modules/gateways/protocol.js';
import { HOUR_MS, MINUTE_MS } from '../../src/time/durations.js';
import { frames, rejectedFrames } from './tables.js';

/** About 20 weeks at one frame a minute. */
const MAX_FRAME_COUNT = 200_000;
const MAX_REJECTED_FRAME_COUNT = 5000;

export type BufferedFrame = typeof frames.$inferSelect;

export function createFrameBuffer(database: Database) {
  const insertFrame = database
    .insert(frames)
    .values({ ts: sql.placeholder('ts'), valuesJson: sql.placeholder('valuesJson') })
    .prepare();
  let downsampledUntil = Number.MIN_SAFE_INTEGER;

  function deleteOldest(table: typeof frames | typeof rejectedFrames, keptCount: number): void {
    const newestExcess = database
      .select({ sequence: table.sequence })
      .from(table)
      .orderBy(desc(table.sequence))
      .limit(1)
      .offset(keptCount)
      .get();
    if (newestExcess)
      database.delete(table).where(lte(table.sequence, newestExcess.sequence)).run();
  }

  return {
    /** Returns the frame's sequence. */
    append(ts: number, values: PlantValues): number {
      return Number(insertFrame.run({ ts, valuesJson: JSON.stringify(values) }).lastInsertRowid);
    },

    /** The highest sequence ever assigned, including acknowledged frames. */
    getLastSequence(): number {
      const row = database.get<{ seq: number } | undefined>(
        sql`SELECT seq FROM sqlite_sequence WHERE name = 'frames'`,
      );
      return row?.seq ?? 0;
    },

    findLastTime(): number | undefined {
      return database.select().from(frames).orderBy(desc(frames.sequence)).limit(1).get()?.ts;
    },

    listAfter(sequence: number, limit: number): BufferedFrame[] {
      return database
        .select()
        .from(frames)
        .where(gt(frames.sequence, sequence))
        .orderBy(frames.sequence)
        .limit(limit)
        .all();
    },

    deleteThrough(sequence: number): void {
      database.delete(frames).where(lte(frames.sequence, sequence)).run();
    },

    markRejected(firstSequence: number, lastSequence: number): void {
      const isInRange = between(frames.sequence, firstSequence, lastSequence);
      runTransaction(database, () => {
        database
          .insert(rejectedFrames)
          .select(database.select().from(frames).where(isInRange))
          .run();
        database.delete(frames).where(isInRange).run();
        deleteOldest(rejectedFrames, MAX_REJECTED_FRAME_COUNT);
      });
    },

    shiftTimes(afterSequence: number, correctionMs: number): void {
      database
        .update(frames)
        .set({ ts: sql`${frames.ts} + ${correctionMs}` })
        .where(gt(frames.sequence, afterSequence))
        .run();
      downsampledUntil = Number.MIN_SAFE_INTEGER;
    },

    /** Moves each frame by `driftRate` times its distance from `startTime`. */
    scaleTimes(startTime: number, driftRate: number): void {
      const driftMs = sql`CAST((${frames.ts} - ${startTime}) * ${driftRate} AS INTEGER)`;
      database
        .update(frames)
        .set({ ts: sql`${frames.ts} + ${driftMs}` })
        .run();
    },

    /** Keeps one frame a minute of those older than an hour, and at most `maxFrameCount` in all. */
    compact(now: number, maxFrameCount = MAX_FRAME_COUNT): void {
      const cutoff = Math.floor((now - HOUR_MS) / MINUTE_MS) * MINUTE_MS;
      const isDue = and(gte(frames.ts, downsampledUntil), lt(frames.ts, cutoff));
      const firstOfEachMinute = database
        .select({ sequence: min(frames.sequence) })
        .from(frames)
        .where(isDue)
        .groupBy(sql`CAST(${frames.ts} / ${MINUTE_MS} AS INTEGER)`);
      database
        .delete(frames)
        .where(and(isDue, notInArray(frames.sequence, firstOfEachMinute)))
        .run();
      downsampledUntil = cutoff;
      deleteOldest(frames, maxFrameCount);
    },
  };
}
