import type { ServerContext } from '../../context.js';
import { recordEvent } from '../events/event-log.js';
import type { RunFailureReason, ScheduleRow } from './tables.js';

type RunParameters = Pick<ScheduleRow, 'action' | 'valuePct' | 'time'> & { scheduleId: string };

declare module '../events/event-codes.js' {
  interface EventParametersByCode {
    schedule_failed: RunParameters & { reason: RunFailureReason };
    /** A `set_output` in an automatic mode. */
    schedule_skipped: RunParameters;
  }
}

export function recordFailedRun(
  context: ServerContext,
  { id, stationId, unitId, action, valuePct, time }: ScheduleRow,
  reason: RunFailureReason,
): void {
  recordEvent(context, {
    stationId,
    unitId,
    level: 'warning',
    source: 'system',
    code: 'schedule_failed',
    parameters: { scheduleId: id, action, valuePct, time, reason },
    text: `The scheduled ${action} at ${time} failed: ${reason}`,
  });
}

export function recordSkippedRun(
  context: ServerContext,
  { id, stationId, unitId, action, valuePct, time }: ScheduleRow,
): void {
  recordEvent(context, {
    stationId,
    unitId,
    level: 'info',
    source: 'system',
    code: 'schedule_skipped',
    parameters: { scheduleId: id, action, valuePct, time },
    text: `The scheduled ${action} at ${time} was skipped, because the generation mode sets the output`,
  });
}
