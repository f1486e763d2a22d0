import type { Event } from '../../events/schemas.js';
import type { Facts } from '../facts.js';
import type { Cause } from '../schemas.js';
import { HIGH_LEVEL_RULES, LOW_LEVEL_RULES } from './level-rules.js';
import { OFFLINE_RULES } from './offline-rules.js';
import { LOW_OUTPUT_RULES } from './output-rules.js';
import type { Rule } from './rule.js';
import { STORAGE_RULES } from './storage-rules.js';
import { checkTemperatureSensor, HIGH_TEMPERATURE_RULES } from './temperature-rules.js';
import { TRIP_RULES } from './trip-rules.js';

/** By event code, or by the metric and operator of an owner's rule. */
const RULES_BY_ALARM: Partial<Record<string, Rule[]>> = {
  temperature_above_normal: HIGH_TEMPERATURE_RULES,
  'temp gt': HIGH_TEMPERATURE_RULES,
  temperature_sensor_fault: [checkTemperatureSensor],
  'temp lt': [checkTemperatureSensor],
  unit_fault: TRIP_RULES,
  level_near_maximum: HIGH_LEVEL_RULES,
  level_at_maximum: HIGH_LEVEL_RULES,
  'level gt': HIGH_LEVEL_RULES,
  level_at_minimum: LOW_LEVEL_RULES,
  'level lt': LOW_LEVEL_RULES,
  mode_shortfall: LOW_OUTPUT_RULES,
  'kw lt': LOW_OUTPUT_RULES,
  'kwh lt': LOW_OUTPUT_RULES,
  'flow lt': LOW_OUTPUT_RULES,
  storage_charge_low: STORAGE_RULES,
  mode_storage_failed: STORAGE_RULES,
  'soc lt': STORAGE_RULES,
  station_offline: OFFLINE_RULES,
};

/** Likely causes first, then in the order of the rules. Null when the event has no rules. */
export function rankCauses(facts: Facts): Cause[] | null {
  const causes = selectRules(facts.event)?.flatMap(rule => rule(facts) ?? []);
  const getRank = ({ confidence }: Cause) => (confidence === 'likely' ? 0 : 1);
  return causes?.sort((left, right) => getRank(left) - getRank(right)) ?? null;
}

function selectRules({ source, code, level, unitId, parameters }: Event): Rule[] | undefined {
  if (source === 'rule') return RULES_BY_ALARM[`${parameters.metric} ${parameters.op}`];
  if (source !== 'device') return RULES_BY_ALARM[code];
  if (code === 'gateway_low_level_stop') return LOW_LEVEL_RULES;
  return unitId !== null && level !== 'info' ? TRIP_RULES : undefined;
}
