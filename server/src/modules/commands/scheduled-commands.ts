import type { ServerContext } from '../../context.js';
import { findExclusion, resumeUnit } from '../exclusions/exclusions.js';
import { findStation } from '../stations/station-queries.js';
import type { UnitRow } from '../stations/tables.js';
import type { UnitAction } from './command-rules.js';
import { createCommand, getOnlineStation } from './create-command.js';
import { assertStartNotExcluded } from './origin-rules.js';
import type { Command } from './schemas.js';

export interface ScheduledCommandInput {
  id: string;
  unit: UnitRow;
  userId: string | null;
  action: UnitAction;
  valuePct?: number | null;
}

/**
 * Returns null for a `start` in an automatic mode, which only returns the unit to the mode.
 * Throws `unit_controlled_by_mode` for a `set_output` in an automatic mode, `unit_awaits_resume` for
 * the `start` of an excluded unit, and every refusal of `createCommand`.
 */
export function createScheduledCommand(
  context: ServerContext,
  input: ScheduledCommandInput,
): Command | null {
  const { unit, action } = input;
  const { stationId } = unit;
  if (action === 'start' && findStation(context.database, stationId)?.mode !== 'manual') {
    getOnlineStation(context, stationId);
    assertStartNotExcluded(findExclusion(context.database, unit.id)?.reason);
    resumeUnit(context, unit);
    return null;
  }
  // A Stop must not be lost to an output change that the mode has just sent.
  const supersede = action === 'stop';
  return createCommand(context, { ...input, stationId, origin: 'schedule', supersede });
}
