import { joiResolver } from '@hookform/resolvers/joi';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useForm, useWatch, type Resolver } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSaveAlarmRule, type AlarmRule, type AlarmRuleInput } from '../../api/alarmRules';
import type { Station } from '../../api/types';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/Toast';
import { METRICS } from '../../events/metrics';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { DeleteRuleButton } from './DeleteRuleButton';
import { RuleFields } from './RuleFields';
import {
  createFormValues,
  createRuleDraft,
  createRuleSchema,
  type RuleFormValues,
} from './ruleForm';
import { describeRule } from './ruleSentence';

type RuleResolver = Resolver<RuleFormValues, unknown, AlarmRuleInput>;

const resolveRule: RuleResolver = (values, context, options) => {
  // joiResolver's type does not express that the schema converts strings to numbers.
  const resolve = joiResolver(createRuleSchema(values.metric)) as unknown as RuleResolver;
  return resolve(values, context, options);
};

interface RuleEditorProps {
  station: Station;
  /** Absent for a new rule. */
  rule: AlarmRule | undefined;
  initialRule: AlarmRuleInput | undefined;
}

export function RuleEditor({ station, rule, initialRule }: RuleEditorProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({ defaultValues: createFormValues(initialRule), resolver: resolveRule });
  const draft = useWatch({ control: form.control, compute: createRuleDraft });
  const { isDirty } = form.formState;
  const saving = useSaveAlarmRule(station.id, rule?.id);
  const { discardSheet, leaveScreen } = useDiscardGuard(isDirty);
  const closeEditor = (message: string) => {
    showToast(message);
    leaveScreen(CommonActions.goBack());
  };

  const submit = form.handleSubmit(input => {
    const deadband = input.metric === rule?.metric ? rule.deadband : null;
    saving.mutate({ ...input, deadband }, { onSuccess: () => closeEditor(t('alarmRules.saved')) });
  });
  const saveRule = () => void submit();

  return (
    <Screen
      title={t(rule ? 'alarmRules.editTitle' : 'alarmRules.addTitle')}
      subtitle={station.name}
      onBack={navigation.goBack}
      footer={
        <>
          <RequestErrorNotice error={saving.error} onRetry={saveRule} />
          <Button label={t('common.save')} loading={saving.isPending} onPress={saveRule} />
        </>
      }
    >
      <Banner
        icon={METRICS[draft.metric].icon}
        tone={draft.level}
        title={describeRule(draft, station.units)}
      />
      <RuleFields form={form} station={station} />
      {rule && isDirty && <Notice tone="info" message={t('alarmRules.form.editNotice')} />}
      {rule && (
        <DeleteRuleButton rule={rule} onDeleted={() => closeEditor(t('alarmRules.deleted'))} />
      )}
      {discardSheet}
    </Screen>
  );
}
