import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AlarmRuleInput } from '../../api/alarmRules';
import type { Station } from '../../api/types';
import { Field } from '../../components/Field';
import { FormTextField } from '../../components/FormTextField';
import { SIGNED_KEYBOARD } from '../../components/keyboardTypes';
import { SegmentedControl } from '../../components/SegmentedControl';
import { getMetricUnit, isTotalMetric, isUnitMetric, type AlarmMetric } from '../../events/metrics';
import { spacing } from '../../theme/tokens';
import { ChoiceField } from './ChoiceField';
import { NO_UNIT, THRESHOLD_RANGES, type RuleFormValues } from './ruleForm';

const METRIC_NAMES = ['temp', 'kw', 'kwh', 'flow', 'level', 'soc', 'rain_mm'] as const;
const OPERATORS = ['gt', 'lt'] as const;
const LEVELS = ['info', 'warning', 'critical'] as const;

interface RuleFieldsProps {
  form: UseFormReturn<RuleFormValues, unknown, AlarmRuleInput>;
  station: Station;
}

export function RuleFields({ form: { control, setValue }, station }: RuleFieldsProps) {
  const { t } = useTranslation();
  const metric = useController({ control, name: 'metric' }).field;
  const unit = useController({ control, name: 'unitId' }).field;
  const operator = useController({ control, name: 'op' }).field;
  const level = useController({ control, name: 'level' }).field;
  const noUnitLabel = t(`alarmRules.form.${metric.value === 'temp' ? 'anyUnit' : 'wholeStation'}`);

  function changeMetric(name: AlarmMetric): void {
    metric.onChange(name);
    // These are totals over an hour or a day, so a delay of seconds means nothing.
    if (isTotalMetric(name)) setValue('durationS', '0', { shouldValidate: true });
  }

  return (
    <>
      <ChoiceField
        label={t('alarmRules.form.metric')}
        options={METRIC_NAMES.filter(name => name !== 'soc' || station.storage).map(value => ({
          value,
          label: t(`events.metrics.${value}`),
        }))}
        value={metric.value}
        onChange={changeMetric}
      />
      {isUnitMetric(metric.value) && (
        <ChoiceField
          label={t('alarmRules.form.unit')}
          options={[
            { value: NO_UNIT, label: noUnitLabel },
            ...station.units.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={unit.value}
          onChange={unit.onChange}
        />
      )}
      <Field label={t('alarmRules.form.op')}>
        <SegmentedControl
          label={t('alarmRules.form.op')}
          options={OPERATORS.map(value => ({ value, label: t(`alarmRules.form.ops.${value}`) }))}
          value={operator.value}
          onChange={operator.onChange}
        />
      </Field>
      <View style={styles.row}>
        <FormTextField
          control={control}
          name="threshold"
          label={t('alarmRules.form.threshold')}
          unit={getMetricUnit(metric.value)}
          keyboardType={THRESHOLD_RANGES[metric.value].min < 0 ? SIGNED_KEYBOARD : 'decimal-pad'}
          containerStyle={styles.column}
        />
        <FormTextField
          control={control}
          name="durationS"
          label={t('alarmRules.form.duration')}
          unit={t('alarmRules.form.seconds')}
          hint={t('alarmRules.form.durationHint')}
          keyboardType="number-pad"
          containerStyle={styles.column}
        />
      </View>
      <Field
        label={t('alarmRules.form.level')}
        hint={t(`alarmRules.form.levelHints.${level.value}`)}
      >
        <SegmentedControl
          label={t('alarmRules.form.level')}
          options={LEVELS.map(value => ({ value, label: t(`components.alarmLevels.${value}`) }))}
          value={level.value}
          onChange={level.onChange}
        />
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
