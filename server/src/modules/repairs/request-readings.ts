import { eq, lte } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import type { CancelTimer } from '../../time/clock.js';
import { MINUTE_MS } from '../../time/durations.js';
import { getReadingsAround } from '../events/readings-around.js';
import type { ReadingsAround } from '../events/readings-schemas.js';
import { repairRequests, requestReadings } from './tables.js';

/** The raw window ends 15 minutes after the alarm; the rest allows for late frames. */
const FINALIZE_DELAY_MS = 16 * MINUTE_MS;
const FINALIZE_INTERVAL_MS = 5 * MINUTE_MS;
const FINALIZE_BATCH_SIZE = 20;

export function copyRequestReadings(
  context: ServerContext,
  requestId: string,
  stationId: string,
  ts: number,
): void {
  const readings = getReadingsAround(context, stationId, ts);
  const finalizeAt = ts + FINALIZE_DELAY_MS > context.clock.now() ? ts + FINALIZE_DELAY_MS : null;
  context.database.insert(requestReadings).values({ requestId, readings, finalizeAt }).run();
}

/** Null for a follow-up request. The caller authorizes. */
export function findRequestReadings(
  context: ServerContext,
  requestId: string,
): ReadingsAround | null {
  const row = selectCopies(context).where(eq(requestReadings.requestId, requestId)).get();
  if (!row) return null;
  return row.finalizeAt === null ? row.readings : extendReadings(context, row);
}

/** Stores the readings that arrived after their request was filed. */
export function startReadingsFinalizer(context: ServerContext): CancelTimer {
  return context.clock.setInterval(() => finalizeDueReadings(context), FINALIZE_INTERVAL_MS);
}

function finalizeDueReadings(context: ServerContext): void {
  const rows = selectCopies(context)
    .where(lte(requestReadings.finalizeAt, context.clock.now()))
    .limit(FINALIZE_BATCH_SIZE)
    .all();
  for (const row of rows) {
    context.database
      .update(requestReadings)
      .set({ readings: extendReadings(context, row), finalizeAt: null })
      .where(eq(requestReadings.requestId, row.requestId))
      .run();
  }
}

function selectCopies({ database }: ServerContext) {
  const { requestId, finalizeAt, readings } = requestReadings;
  return database
    .select({ requestId, finalizeAt, readings, stationId: repairRequests.stationId })
    .from(requestReadings)
    .innerJoin(repairRequests, eq(repairRequests.id, requestId));
}

/** Keeps the copy when the telemetry now has fewer samples, or another resolution. */
function extendReadings(
  context: ServerContext,
  { stationId, readings }: { stationId: string; readings: ReadingsAround },
): ReadingsAround {
  const current = getReadingsAround(context, stationId, Date.parse(readings.ts));
  const isComparable = readings.times.length === 0 || current.maxGapS === readings.maxGapS;
  return isComparable && current.times.length > readings.times.length ? current : readings;
}
