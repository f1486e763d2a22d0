import { useTranslation } from 'react-i18next';
import type { Unit } from '../../api/types';
import { Slider } from '../../components/Slider';
import { TextField } from '../../components/TextField';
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

interface OutputFieldProps {
  unit: Unit;
  text: string;
  onChangeText: (text: string) => void;
}

/** A slider for a quick change and a text field for an exact one. */
export function OutputField({ unit, text, onChangeText }: OutputFieldProps) {
  const { t } = useTranslation();
  const { outputPct, error } = parseOutput(text, unit);
  const minPct = getMinOutputPct(unit);
  return (
    <>
      <TextField
        label={t('unit.confirmation.outputLabel')}
        unit="%"
        keyboardType="number-pad"
        returnKeyType="done"
        selectTextOnFocus
        value={text}
        onChangeText={onChangeText}
        error={error}
        hint={outputPct === 0 ? t('unit.confirmation.unloaded') : undefined}
      />
      <Slider
        label={t('unit.confirmation.outputSlider')}
        minimumValue={minPct}
        value={outputPct ?? minPct}
        onValueChange={value => onChangeText(String(value))}
      />
    </>
  );
}
