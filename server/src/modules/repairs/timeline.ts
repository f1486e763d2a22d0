import { asc, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { toIsoTime } from '../../time/iso-time.js';
import { users } from '../auth/tables.js';
import type { RequestDetail } from './schemas.js';
import { timelineEntries } from './tables.js';

export type TimelineEntryInput = Omit<typeof timelineEntries.$inferInsert, 'ts'> & { ts?: number };

export function addTimelineEntry(
  { database, clock }: ServerContext,
  entry: TimelineEntryInput,
): void {
  database
    .insert(timelineEntries)
    .values({ ...entry, ts: entry.ts ?? clock.now() })
    .run();
}

export function findEntryByClientId({ database }: ServerContext, clientId: string) {
  return database
    .select()
    .from(timelineEntries)
    .where(eq(timelineEntries.clientId, clientId))
    .get();
}

export function getTimeline(
  { database }: ServerContext,
  requestId: string,
): RequestDetail['timeline'] {
  const { sequence, type, ts, orderId } = timelineEntries;
  return database
    .select({ sequence, type, ts, orderId, personName: users.displayName })
    .from(timelineEntries)
    .leftJoin(users, eq(users.id, timelineEntries.personId))
    .where(eq(timelineEntries.requestId, requestId))
    .orderBy(asc(ts), asc(sequence))
    .all()
    .map(entry => ({ ...entry, ts: toIsoTime(entry.ts) }));
}
