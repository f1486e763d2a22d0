import { MINUTE_MS } from '../../../time/durations.js';
import { describeCommand, describeLoad, describeTemperature } from './evidence.js';
import { checkLowWater } from './level-rules.js';
import {
  createCause,
  findAlarmUnit,
  findRecentCommand,
  getExcessC,
  isUnitFault,
  listSimultaneousEvents,
  type Rule,
} from './rule.js';

const OVERLOAD_PCT = 103;
const TRIP_EXCESS_C = 10;
const COMMAND_WINDOW_MS = 5 * MINUTE_MS;

const checkGridDisturbance: Rule = facts => {
  const otherUnitIds = listSimultaneousEvents(facts)
    .filter(event => isUnitFault(event) && event.unitId !== facts.event.unitId)
    .map(event => event.unitId);
  if (otherUnitIds.length === 0) return null;
  const values = { unitCount: new Set(otherUnitIds).size + 1 };
  return createCause('grid_disturbance', 'likely', { code: 'simultaneous_trips', values });
};

const checkControllerReport: Rule = facts => {
  const evidence = [facts.event, ...listSimultaneousEvents(facts)]
    .filter(({ source, level }) => source === 'device' && level !== 'info')
    .filter(({ unitId }) => unitId === null || unitId === facts.event.unitId)
    .map(({ text, code }) => ({ code: 'device_event' as const, values: { text: text || code } }));
  return evidence.length > 0 ? createCause('controller_report', 'likely', ...evidence) : null;
};

const checkOverload: Rule = facts => {
  const unit = findAlarmUnit(facts);
  if ((unit?.loadPct ?? 0) < OVERLOAD_PCT) return null;
  return createCause('overload', 'likely', describeLoad(unit));
};

const checkOverheating: Rule = facts => {
  const unit = findAlarmUnit(facts);
  if ((getExcessC(unit) ?? 0) < TRIP_EXCESS_C) return null;
  return createCause('overheating', 'likely', describeTemperature('above_normal', unit));
};

const checkRecentCommand: Rule = facts => {
  const command = findRecentCommand(facts, COMMAND_WINDOW_MS);
  return command
    ? createCause('recent_command', 'possible', describeCommand(facts, command))
    : null;
};

export const TRIP_RULES = [
  checkGridDisturbance,
  checkControllerReport,
  checkOverload,
  checkOverheating,
  checkLowWater,
  checkRecentCommand,
];
