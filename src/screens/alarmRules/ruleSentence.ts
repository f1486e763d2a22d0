import type { AlarmRuleInput } from '../../api/alarmRules';
import {
  formatMetricValue,
  formatRuleDuration,
  getMetricUnit,
  isUnitMetric,
} from '../../events/metrics';
import { i18n } from '../../i18n/i18n';

type RuleDraft = Omit<AlarmRuleInput, 'threshold'> & { threshold: number | undefined };

/** "Raise a critical alarm when the temperature of any unit stays above 70 °C for 10 s." */
export function describeRule(rule: RuleDraft, units: readonly { id: string; name: string }[]) {
  const { metric, unitId, op, threshold, durationS, level } = rule;
  const unit =
    units.find(({ id }) => id === unitId)?.name ?? i18n.t('alarmRules.sentence.removedUnit');
  return i18n.t('alarmRules.sentence.full', {
    action: i18n.t(`alarmRules.sentence.actions.${level}`),
    subject:
      unitId && isUnitMetric(metric)
        ? i18n.t(`alarmRules.sentence.unitSubjects.${metric}`, { unit })
        : i18n.t(`alarmRules.sentence.stationSubjects.${metric}`),
    condition: i18n.t(`alarmRules.sentence.${durationS > 0 ? 'lasting' : 'immediate'}.${op}`, {
      value:
        threshold === undefined
          ? `… ${getMetricUnit(metric)}`
          : formatMetricValue(metric, threshold),
      duration: formatRuleDuration(durationS),
    }),
  });
}
