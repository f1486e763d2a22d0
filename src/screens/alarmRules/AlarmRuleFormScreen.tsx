import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlarmRules } from '../../api/alarmRules';
import { useStation } from '../../api/stations';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import type { StackScreenProps } from '../../navigation/routes';
import { RuleEditor } from './RuleEditor';
import { listRuleTemplates } from './ruleTemplates';

export function AlarmRuleFormScreen({ navigation, route }: StackScreenProps<'AlarmRuleForm'>) {
  const { stationId, ruleId, template } = route.params;
  const { t } = useTranslation();
  const stationQuery = useStation(stationId);
  const station = stationQuery.data;
  const rules = useAlarmRules(stationId).data;
  // The list that opened this screen has loaded the rule. The copy outlives its deletion.
  const [rule] = useState(() => rules?.find(({ id }) => id === ruleId));

  if (station && (ruleId === undefined || rule)) {
    const templateRule = listRuleTemplates(station).find(({ name }) => name === template)?.rule;
    return <RuleEditor station={station} rule={rule} initialRule={rule ?? templateRule} />;
  }
  return (
    <Screen title={t('alarmRules.title')} onBack={navigation.goBack}>
      <QueryView query={stationQuery} skeleton={<Skeleton height={420} />}>
        {() => <EmptyState icon="sliders" tone="neutral" title={t('alarmRules.form.missing')} />}
      </QueryView>
    </Screen>
  );
}
