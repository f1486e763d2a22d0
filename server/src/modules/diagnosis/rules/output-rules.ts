import { HOUR_MS } from '../../../time/durations.js';
import type { Facts } from '../facts.js';
import {
  describeChange,
  describeCommand,
  describeLevelChange,
  describeWaterUse,
} from './evidence.js';
import { checkLowWater } from './level-rules.js';
import { createCause, findRecentCommand, getDelta, isUnitFault, type Rule } from './rule.js';

const COMMAND_WINDOW_MS = 2 * HOUR_MS;
const BLOCKED_FLOW_FRACTION = 0.85;
const MAX_STEADY_FALL_M = 0.05;
const INEFFICIENT_WATER_USE_PCT = 8;

const checkTrippedUnits: Rule = ({ events, event, ts }) => {
  const evidence = events
    .filter(isUnitFault)
    .filter(({ unitId }) => event.unitId === null || unitId === event.unitId)
    .filter(({ clearedAt }) => clearedAt === null || Date.parse(clearedAt) >= ts)
    .map(fault => ({
      code: 'unit_fault' as const,
      values: {
        unitName: fault.unitName ?? '',
        durationMs: Math.max(0, ts - Date.parse(fault.ts)),
      },
    }));
  return evidence.length > 0 ? createCause('unit_tripped', 'likely', ...evidence) : null;
};

const checkOutputCommand: Rule = facts => {
  const command = findRecentCommand(facts, COMMAND_WINDOW_MS);
  if (command?.status !== 'done' || command.action === 'start') return null;
  const confidence =
    command.action === 'stop' || getDelta(facts.output) < 0 ? 'likely' : 'possible';
  return createCause('output_command', confidence, describeCommand(facts, command));
};

function isDropExplained(facts: Facts): boolean {
  return [checkTrippedUnits, checkOutputCommand, checkLowWater].some(check => check(facts));
}

const checkBlockedIntake: Rule = facts => {
  const { flow, level } = facts;
  // A flow of 0 is a stop: a blocked intake still passes some water.
  if (!flow || flow.to <= 0 || flow.to > flow.from * BLOCKED_FLOW_FRACTION) return null;
  if (!level || getDelta(level) < -MAX_STEADY_FALL_M || isDropExplained(facts)) return null;
  const evidence = [describeChange('flow_drop', 'M3s', flow), describeLevelChange(facts)];
  return createCause('intake_blocked', 'possible', ...evidence);
};

const checkEfficiency: Rule = ({ units, event }) => {
  const evidence = units
    .filter(({ id }) => event.unitId === null || id === event.unitId)
    .filter(unit => (unit.waterUseChangePct ?? 0) >= INEFFICIENT_WATER_USE_PCT)
    .map(describeWaterUse);
  return evidence.length > 0 ? createCause('efficiency_loss', 'possible', ...evidence) : null;
};

export const LOW_OUTPUT_RULES = [
  checkTrippedUnits,
  checkLowWater,
  checkOutputCommand,
  checkBlockedIntake,
  checkEfficiency,
];
