import type { Unit } from '../../api/types';
import { createNumberField } from '../../format/numberField';
import { formatQuantity } from '../../format/quantities';
import { i18n } from '../../i18n/i18n';
import { getMinOutputPct } from './controlRules';

const outputField = createNumberField({ min: 0, max: 100, integer: true });

type ParsedOutput = { outputPct: number; error?: never } | { outputPct: null; error: string };

export function parseOutput(text: string, unit: Unit): ParsedOutput {
  const { value, error } = outputField.validate(text);
  if (error) return { outputPct: null, error: error.message };
  const outputPct = Number(value);
  const minPct = getMinOutputPct(unit);
  if (outputPct >= minPct) return { outputPct };
  const power = formatQuantity('power', unit.minKw);
  const percent = formatQuantity('percent', minPct);
  return { outputPct: null, error: i18n.t('unit.confirmation.minimum', { power, percent }) };
}
