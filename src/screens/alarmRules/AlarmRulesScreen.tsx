import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAlarmRules, type AlarmRule } from '../../api/alarmRules';
import { useStation } from '../../api/stations';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { ListRowSkeleton } from '../../components/ListRowSkeleton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { METRICS } from '../../events/metrics';
import type { StackScreenProps } from '../../navigation/routes';
import { useAuthenticationStore } from '../../store/authentication';
import { spacing } from '../../theme/tokens';
import { describeRule } from './ruleSentence';
import { RuleTemplateList } from './RuleTemplateList';

export function AlarmRulesScreen({ navigation, route }: StackScreenProps<'AlarmRules'>) {
  const { stationId } = route.params;
  const { t } = useTranslation();
  const station = useStation(stationId).data;
  const query = useAlarmRules(stationId);
  const rules = query.data ?? [];
  const isOwner = useAuthenticationStore(state => state.user?.role === 'operator');
  const openForm = (options?: { ruleId?: string; template?: string }) =>
    navigation.navigate('AlarmRuleForm', { stationId, ...options });

  const renderRule = ({ item: rule }: { item: AlarmRule }) => (
    <Card>
      <ListRow
        icon={METRICS[rule.metric].icon}
        tone={rule.level}
        title={t(`events.metrics.${rule.metric}`)}
        subtitle={describeRule(rule, station?.units ?? [])}
        onPress={isOwner ? () => openForm({ ruleId: rule.id }) : undefined}
      />
    </Card>
  );

  return (
    <Screen
      title={t('alarmRules.title')}
      subtitle={station?.name}
      onBack={navigation.goBack}
      scroll={false}
      action={
        isOwner && (
          <IconButton
            icon="plus"
            variant="primary"
            label={t('alarmRules.add')}
            onPress={() => openForm()}
          />
        )
      }
    >
      <PagedList
        query={query}
        items={rules}
        zone={station}
        renderItem={renderRule}
        skeleton={[0, 1, 2].map(index => (
          <Card key={index}>
            <ListRowSkeleton subtitleLineCount={2} />
          </Card>
        ))}
        header={
          <Card>
            <ListRow
              icon="shield-halved"
              tone="success"
              title={t('alarmRules.builtIn.title')}
              subtitle={t('alarmRules.builtIn.message')}
            />
          </Card>
        }
        empty={
          <>
            <Text role="heading" variant="title" style={styles.spaced}>
              {t('alarmRules.empty.title')}
            </Text>
            <Text color="secondary">{t('alarmRules.empty.message')}</Text>
          </>
        }
        footer={
          isOwner &&
          station && (
            <RuleTemplateList
              station={station}
              rules={rules}
              onSelect={template => openForm({ template })}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ spaced: { marginTop: spacing.sm } });
