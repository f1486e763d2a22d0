import { and, eq, isNull } from 'drizzle-orm';
import type { ServerContext } from '../../src/context.js';
import { copyRequestReadings } from '../../src/modules/repairs/request-readings.js';
import { repairRequests, requestReadings } from '../../src/modules/repairs/tables.js';
import { DAY_MS } from '../../src/time/durations.js';
import type { PlantRecord } from '../fleet/plant-record.js';
import { updateUnit } from '../plant/plant-model.js';

export const OVERHEATING_REQUEST_ID = '00000000-0000-4000-8000-000000000001';

const SERIAL = 'DEMO00000001';
/** The first unit runs most, so it has the most complete normal. */
const UNIT_KEY = 'u1';
const DURATION_MS = 4 * DAY_MS;
const RATE_C_PER_DAY = 2;

/** Call it before the history is generated. The server's own monitor then raises the warning. */
export function seedOverheating(record: PlantRecord, now: number): void {
  const startedAt = now - DURATION_MS;
  if (record.serial !== SERIAL || startedAt < record.state.time) return;
  record.state = updateUnit(record.state, UNIT_KEY, unit => ({
    ...unit,
    overheating: { startedAt, cPerDay: RATE_C_PER_DAY },
  }));
}

/** The demo's request is seeded before the history arrives, and so before the warning exists. */
export function startOverheatingLink(context: ServerContext): void {
  const { database } = context;
  context.domainEvents.on('event.created', event => {
    if (event.code !== 'temperature_above_normal' || event.unitId === null) return;
    const { changes } = database
      .update(repairRequests)
      .set({ eventId: event.id, severity: event.level })
      .where(
        and(
          eq(repairRequests.id, OVERHEATING_REQUEST_ID),
          eq(repairRequests.unitId, event.unitId),
          isNull(repairRequests.eventId),
        ),
      )
      .run();
    if (changes === 0) return;
    database
      .delete(requestReadings)
      .where(eq(requestReadings.requestId, OVERHEATING_REQUEST_ID))
      .run();
    copyRequestReadings(context, OVERHEATING_REQUEST_ID, event.stationId, event.ts);
  });
}
