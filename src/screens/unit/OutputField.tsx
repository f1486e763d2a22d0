import { useTranslation } from 'react-i18next';
import type { Unit } from '../../api/types';
import { Slider } from '../../components/Slider';
import { TextField } from '../../components/TextField';
import { getMinOutputPct } from './controlRules';
import { parseOutput } from './outputInput';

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
