import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../src/context.js';
import { type EventRow, events } from '../../src/modules/events/tables.js';
import { copyRequestReadings } from '../../src/modules/repairs/request-readings.js';
import { findRequest, saveRequest } from '../../src/modules/repairs/request-records.js';
import {
  repairRequests,
  requestReadings,
  type RequestRow,
} from '../../src/modules/repairs/tables.js';
import { DAY_MS, MINUTE_MS } from '../../src/time/durations.js';
import type { PlantRecord } from '../fleet/plant-record.js';
import { updateUnit } from '../plant/plant-model.js';

export const OVERHEATING_REQUEST_ID = '00000000-0000-4000-8000-000000000001';

const SERIAL = 'DEMO00000001';
/** The first unit runs most, so it has the most complete normal. */
const UNIT_KEY = 'u1';
const DURATION_MS = 4 * DAY_MS;
const RATE_C_PER_DAY = 2;
const REPORT_DELAY_MS = 20 * MINUTE_MS;

/** Call it before the history is generated. The server's own monitor then raises the warning. */
export function seedOverheating(record: PlantRecord, now: number): void {
  const startedAt = now - DURATION_MS;
  if (record.serial !== SERIAL || startedAt < record.state.time) return;
  record.state = updateUnit(record.state, UNIT_KEY, unit => ({
    ...unit,
    overheating: { startedAt, cPerDay: RATE_C_PER_DAY },
  }));
}

/**
 * The monitor raises its warning when the backfill ends, hours after the seeded request. The unit
 * was already overheating then, so the warning is backdated and becomes that request's alarm.
 */
export function startOverheatingLink(context: ServerContext): void {
  context.domainEvents.on('event.created', event => {
    if (event.code !== 'temperature_above_normal') return;
    const request = findRequest(context.database, eq(repairRequests.id, OVERHEATING_REQUEST_ID));
    if (request?.unitId !== event.unitId || request.eventId !== null) return;
    if (event.ts - request.createdAt < DAY_MS) linkWarning(context, request, event);
  });
}

function linkWarning(context: ServerContext, request: RequestRow, event: EventRow): void {
  const { database } = context;
  const ts = request.createdAt - REPORT_DELAY_MS;
  database.update(events).set({ ts }).where(eq(events.id, event.id)).run();
  saveRequest(database, request.id, { eventId: event.id, severity: event.level });
  database.delete(requestReadings).where(eq(requestReadings.requestId, request.id)).run();
  copyRequestReadings(context, request.id, request.stationId, ts);
}
