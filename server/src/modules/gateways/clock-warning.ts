import { and, eq, isNull, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { definePreparedQuery } from '../../database/prepared-query.js';
import { HOUR_MS } from '../../time/durations.js';
import { clearCondition, recordEvent } from '../events/event-log.js';
import { events } from '../events/tables.js';
import type { GatewaySession } from './session.js';

const CLOCK_ERROR_CODE = 'gateway_clock_error';
/** A clock that is wrong now and then keeps one warning active, and does not raise one each time. */
const CLEAR_AFTER_MS = HOUR_MS;

const getWarningQuery = definePreparedQuery(database =>
  database
    .select({ id: events.id })
    .from(events)
    .where(
      and(
        eq(events.stationId, sql.placeholder('stationId')),
        eq(events.conditionKey, CLOCK_ERROR_CODE),
        isNull(events.clearedAt),
      ),
    )
    .prepare(),
);

/** Takes over a warning that an earlier connection raised, so that this one can clear it. */
export function loadClockWarning(
  { database, clock }: ServerContext,
  session: GatewaySession,
  stationId: string,
): void {
  const warning = getWarningQuery(database).get({ stationId });
  session.clockErrorAt = warning ? clock.now() : null;
}

export function recordWrongDate(
  context: ServerContext,
  session: GatewaySession,
  stationId: string,
  ts: number,
): void {
  const now = context.clock.now();
  if (session.clockErrorAt === null) {
    recordEvent(context, {
      stationId,
      level: 'warning',
      source: 'system',
      code: CLOCK_ERROR_CODE,
      conditionKey: CLOCK_ERROR_CODE,
      parameters: { offsetS: Math.round((ts - now) / 1000) },
      text: "The gateway's clock is wrong",
    });
  }
  session.clockErrorAt = now;
}

export function recordCorrectDate(
  context: ServerContext,
  session: GatewaySession,
  stationId: string,
  now: number,
): void {
  if (session.clockErrorAt === null || now - session.clockErrorAt < CLEAR_AFTER_MS) return;
  clearCondition(context, stationId, CLOCK_ERROR_CODE);
  session.clockErrorAt = null;
}
