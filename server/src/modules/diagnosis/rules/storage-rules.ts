import type { Facts } from '../facts.js';
import { describeChange, describeStationOutput } from './evidence.js';
import { createCause, getDelta, getOutputFraction, type Rule } from './rule.js';

const IMPLAUSIBLE_STEP_PCT = 10;
const MIN_DISCHARGE_PCT = 5;
const NO_SURPLUS_OUTPUT_FRACTION = 0.2;

function hasChargeStep({ chargeStep }: Facts): boolean {
  return Math.abs(getDelta(chargeStep)) >= IMPLAUSIBLE_STEP_PCT;
}

const checkChargeReading: Rule = facts =>
  hasChargeStep(facts)
    ? createCause(
        'charge_reading',
        'likely',
        describeChange('charge_step', 'Pct', facts.chargeStep),
      )
    : null;

const checkRefusedCommands: Rule = ({ commands }) => {
  const commandCount = commands.filter(
    ({ action, status }) =>
      action === 'set_storage_power' && (status === 'failed' || status === 'timeout'),
  ).length;
  if (commandCount === 0) return null;
  return createCause('storage_refused', commandCount > 1 ? 'likely' : 'possible', {
    code: 'failed_commands',
    values: { commandCount },
  });
};

const checkDischarge: Rule = facts => {
  if (hasChargeStep(facts) || getDelta(facts.charge) > -MIN_DISCHARGE_PCT) return null;
  const evidence = describeChange('charge_change', 'Pct', facts.charge);
  return createCause('storage_discharged', 'likely', evidence);
};

const checkSurplus: Rule = facts =>
  (getOutputFraction(facts) ?? 1) < NO_SURPLUS_OUTPUT_FRACTION
    ? createCause('no_surplus', 'possible', describeStationOutput(facts))
    : null;

export const STORAGE_RULES = [
  checkChargeReading,
  checkRefusedCommands,
  checkDischarge,
  checkSurplus,
];
