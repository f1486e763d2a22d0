import { and, eq, isNull } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/database.js';
import { clearCondition, clearEvent, recordEvent } from '../events/event-log.js';
import { events } from '../events/tables.js';
import { isPlausiblePastTime } from './frame-times.js';
import type { GatewayMessageOf } from './protocol.js';
import { deviceEventReceipts } from './state-tables.js';

type DeviceEvent = GatewayMessageOf<'device.event'>;

const CONDITION_PREFIX = 'device:';

export function recordDeviceEvent(
  context: ServerContext,
  stationId: string,
  serial: string,
  message: DeviceEvent,
): void {
  runTransaction(context.database, () => {
    const { changes } = context.database
      .insert(deviceEventReceipts)
      .values({
        stationId,
        serial,
        id: message.id,
        active: message.active,
        receivedAt: context.clock.now(),
      })
      .onConflictDoNothing()
      .run();
    if (changes > 0) applyDeviceEvent(context, stationId, message);
  });
}

/** A new gateway cannot clear the alarms that its predecessor raised. */
export function clearDeviceAlarms(context: ServerContext, stationId: string): void {
  const activeEvents = context.database
    .select({ id: events.id, conditionKey: events.conditionKey })
    .from(events)
    .where(and(eq(events.stationId, stationId), isNull(events.clearedAt)))
    .all();
  for (const { id, conditionKey } of activeEvents) {
    if (conditionKey?.startsWith(CONDITION_PREFIX)) clearEvent(context, id);
  }
}

function applyDeviceEvent(context: ServerContext, stationId: string, message: DeviceEvent): void {
  const { unitKey, level, code, text, active } = message;
  const now = context.clock.now();
  const ts = isPlausiblePastTime(message.ts, now) ? message.ts : now;
  const conditionKey = CONDITION_PREFIX + JSON.stringify([unitKey ?? null, code]);
  if (!active && clearCondition(context, stationId, conditionKey, ts)) return;
  recordEvent(context, {
    stationId,
    unitId: context.liveStations.get(stationId)?.units.find(({ key }) => key === unitKey)?.id,
    source: 'device',
    level,
    code,
    text,
    ts,
    conditionKey,
    clearedAt: active ? undefined : ts,
  });
}
