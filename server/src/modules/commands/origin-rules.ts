import { ProblemError } from '../../http/problem.js';
import type { ExclusionReason } from '../exclusions/tables.js';
import type { StationRow } from '../stations/tables.js';
import type { UnitAction } from './command-rules.js';
import type { Command } from './schemas.js';

export interface OriginRequest {
  origin: Command['origin'];
  action: UnitAction;
  mode: StationRow['mode'];
  exclusionReason: ExclusionReason | undefined;
}

/** What a command does to its unit's exclusion. */
type ExclusionChange = 'resume' | 'user_command' | 'schedule' | null;

export function assertStartNotExcluded(exclusionReason: ExclusionReason | undefined): void {
  if (exclusionReason === undefined || exclusionReason === 'schedule') return;
  throw new ProblemError(
    'unit_awaits_resume',
    `The unit is excluded with reason "${exclusionReason}" until its owner resumes it`,
    { reason: exclusionReason },
  );
}

/** Refuses what a schedule or a mode may not send. Users may send anything, and anyone may stop. */
export function assertOriginAllowed(request: OriginRequest): void {
  const { origin, action, mode, exclusionReason } = request;
  if (origin === 'user' || action === 'stop') return;
  if (origin === 'schedule' && mode !== 'manual') {
    throw new ProblemError(
      'unit_controlled_by_mode',
      `A scheduled ${action} is not sent in mode "${mode}"`,
      { mode },
    );
  }
  if (origin === 'mode' || action === 'start') assertStartNotExcluded(exclusionReason);
}

export function getExclusionChange({ origin, action, mode }: OriginRequest): ExclusionChange {
  if (origin === 'mode') return null;
  if (mode === 'manual') return action === 'start' ? 'resume' : null;
  return origin === 'user' ? 'user_command' : 'schedule';
}
