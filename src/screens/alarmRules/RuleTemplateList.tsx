import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AlarmRule } from '../../api/alarmRules';
import type { Station } from '../../api/types';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { METRICS } from '../../events/metrics';
import { sizes, spacing } from '../../theme/tokens';
import { describeRule } from './ruleSentence';
import { listRuleTemplates } from './ruleTemplates';

interface RuleTemplateListProps {
  station: Station;
  rules: readonly AlarmRule[];
  onSelect: (name: string) => void;
}

/** The templates for conditions that none of `rules` watches yet. */
export function RuleTemplateList({ station, rules, onSelect }: RuleTemplateListProps) {
  const { t } = useTranslation();
  const templates = listRuleTemplates(station).filter(({ rule }) =>
    rules.every(({ metric, op }) => metric !== rule.metric || op !== rule.op),
  );
  if (templates.length === 0) return null;
  return (
    <View style={[styles.list, rules.length > 0 && styles.belowRules]}>
      <SectionLabel>{t('alarmRules.templates.label')}</SectionLabel>
      <ListGroup>
        {templates.map(({ name, rule }) => (
          <ListRow
            key={name}
            icon={METRICS[rule.metric].icon}
            tone={METRICS[rule.metric].tone}
            title={t(`alarmRules.templates.${name}`)}
            subtitle={describeRule(rule, station.units)}
            onPress={() => onSelect(name)}
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: sizes.cardGap, marginTop: spacing.sm },
  belowRules: { marginTop: spacing.xl },
});
