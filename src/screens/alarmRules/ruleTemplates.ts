import type { AlarmRuleInput } from '../../api/alarmRules';
import type { Station } from '../../api/types';
import type { en } from '../../i18n/en';

const LOW_OUTPUT_FRACTION = 0.1;
const HIGH_LEVEL_FRACTION = 0.85;

interface RuleTemplate {
  name: Exclude<keyof typeof en.alarmRules.templates, 'label'>;
  rule: AlarmRuleInput;
}

/** Common rules, scaled to the station. */
export function listRuleTemplates({
  ratedKw,
  levelMin,
  levelMax,
  storage,
}: Station): RuleTemplate[] {
  const lowOutputKw = Math.ceil(ratedKw * LOW_OUTPUT_FRACTION);
  const highLevelM = Number((levelMin + (levelMax - levelMin) * HIGH_LEVEL_FRACTION).toFixed(2));
  const templates: RuleTemplate[] = [
    {
      name: 'hotUnit',
      rule: { metric: 'temp', op: 'gt', threshold: 70, durationS: 10, level: 'critical' },
    },
    {
      name: 'lowOutput',
      rule: { metric: 'kw', op: 'lt', threshold: lowOutputKw, durationS: 600, level: 'warning' },
    },
    {
      name: 'highLevel',
      rule: { metric: 'level', op: 'gt', threshold: highLevelM, durationS: 60, level: 'warning' },
    },
    {
      name: 'lowCharge',
      rule: { metric: 'soc', op: 'lt', threshold: 20, durationS: 60, level: 'warning' },
    },
    {
      name: 'heavyRain',
      rule: { metric: 'rain_mm', op: 'gt', threshold: 20, durationS: 0, level: 'warning' },
    },
  ];
  return templates.filter(({ rule }) => rule.metric !== 'soc' || storage !== null);
}
