import type { AlarmMetric, CodedEvent } from '../events/event-codes.js';
import type { EventRow } from '../events/tables.js';
import type { LiveUnit } from '../live/live-station.js';
import type { StationRow } from '../stations/tables.js';
import type { AlarmRuleRow } from './tables.js';
import { createThreshold, removeRoundingError, type Threshold } from './threshold-state.js';

/** Starts the condition key of every alarm that readings raise. */
export const CONDITION_PREFIX = 'threshold:';

const NEAR_MAXIMUM_MARGIN_M = 0.3;
const LOW_CHARGE_PCT = 10;

/** `fault` is 1 while a unit is in fault, else 0. */
export type Signal = AlarmMetric | 'fault';

type BuiltInCode =
  'level_near_maximum' | 'level_at_maximum' | 'level_at_minimum' | 'storage_charge_low';

/** An owner's rule or a built-in alarm. */
export interface AlarmDefinition extends Pick<EventRow, 'level' | 'source'> {
  /** Unique within a station. */
  key: string;
  signal: Signal;
  threshold: Threshold;
  describeEvent(value: number, backfilled: boolean): CodedEvent & { text: string };
}

/** A definition applied to one unit or, with a null `unit`, to the station. */
export interface Condition {
  definition: AlarmDefinition;
  unit: LiveUnit | null;
}

const UNIT_FAULT: AlarmDefinition = {
  key: 'unit_fault',
  signal: 'fault',
  level: 'critical',
  source: 'system',
  threshold: { op: 'gt', raiseValue: 0, isInclusive: false, clearValue: 0, durationMs: 0 },
  describeEvent: (_value, backfilled) => ({
    code: 'unit_fault',
    parameters: { backfilled },
    text: 'The unit has a fault',
  }),
};

const BUILT_IN_ALARMS = {
  level_near_maximum: {
    level: 'warning',
    source: 'forecast',
    text: 'Water is close to the maximum',
  },
  level_at_maximum: { level: 'critical', source: 'system', text: 'Water is at the maximum' },
  level_at_minimum: { level: 'critical', source: 'system', text: 'Water is at the minimum' },
  storage_charge_low: { level: 'warning', source: 'system', text: 'Storage charge is low' },
} as const;

const LOW_CHARGE = defineBuiltInAlarm('storage_charge_low', LOW_CHARGE_PCT, {
  metric: 'soc',
  op: 'lt',
  threshold: LOW_CHARGE_PCT,
});

export function listConditions(
  { levelMin, levelMax }: Pick<StationRow, 'levelMin' | 'levelMax'>,
  units: LiveUnit[],
  rules: AlarmRuleRow[],
): Condition[] {
  const stationDefinitions = [
    defineLevelAlarm('level_near_maximum', 'gt', levelMax, NEAR_MAXIMUM_MARGIN_M),
    defineLevelAlarm('level_at_maximum', 'gt', levelMax),
    defineLevelAlarm('level_at_minimum', 'lt', levelMin),
    LOW_CHARGE,
  ];
  return [
    ...stationDefinitions.map(definition => ({ definition, unit: null })),
    ...units.map(unit => ({ definition: UNIT_FAULT, unit })),
    ...rules.flatMap(rule => {
      const definition = defineRuleAlarm(rule);
      return selectRuleUnits(rule, units).map(unit => ({ definition, unit }));
    }),
  ];
}

export function getConditionKey({ definition, unit }: Condition): string {
  return `${CONDITION_PREFIX}${definition.key}:${unit?.id ?? 'station'}`;
}

export function createEventInput(
  stationId: string,
  condition: Condition,
  value: number,
  isBackfilled: boolean,
) {
  const { definition, unit } = condition;
  return {
    ...definition.describeEvent(removeRoundingError(value), isBackfilled),
    stationId,
    unitId: unit?.id,
    level: definition.level,
    source: definition.source,
    conditionKey: getConditionKey(condition),
  };
}

/** Empty when the rule's unit is retired. */
function selectRuleUnits({ unitId, metric }: AlarmRuleRow, units: LiveUnit[]): (LiveUnit | null)[] {
  if (unitId !== null) return units.filter(unit => unit.id === unitId);
  return metric === 'temp' ? units : [null];
}

function defineRuleAlarm(rule: AlarmRuleRow): AlarmDefinition {
  const { id: ruleId, metric, op, threshold, durationS } = rule;
  return {
    key: `${ruleId}:${rule.revision}`,
    signal: metric,
    level: rule.level,
    source: 'rule',
    threshold: createThreshold(rule),
    describeEvent: (value, backfilled) => ({
      code: 'rule_triggered',
      parameters: { ruleId, metric, op, threshold, durationS, value, backfilled },
      text: `${metric} is ${value}, ${op === 'gt' ? 'above' : 'below'} the limit of ${threshold}`,
    }),
  };
}

function defineLevelAlarm(code: BuiltInCode, op: 'gt' | 'lt', limitM: number, marginM = 0) {
  const threshold = limitM - marginM;
  return defineBuiltInAlarm(code, limitM, { metric: 'level', op, threshold, isInclusive: true });
}

/** `limit` is the value that the user is shown. */
function defineBuiltInAlarm(
  code: BuiltInCode,
  limit: number,
  thresholdInput: Parameters<typeof createThreshold>[0],
): AlarmDefinition {
  const { level, source, text } = BUILT_IN_ALARMS[code];
  return {
    key: code,
    signal: thresholdInput.metric,
    level,
    source,
    threshold: createThreshold(thresholdInput),
    describeEvent: (value, backfilled) => ({
      code,
      parameters: { value, threshold: limit, backfilled },
      text,
    }),
  };
}
