import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Diagnosis } from '../../api/diagnosis';
import type { StationEvent } from '../../api/events';
import type { Command } from '../../api/types';
import { Badge } from '../../components/Badge';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { describeEvent } from '../../events/describeEvent';
import { joinLabels } from '../../format/joinLabels';
import { formatQuantity } from '../../format/quantities';
import { formatDateTime } from '../../format/times';
import { i18n } from '../../i18n/i18n';
import { getServerTime } from '../../store/serverClock';
import { formatCommandName } from '../unit/commandDisplay';

function formatCommand(command: Command): string {
  const { action, mode, powerKw } = command;
  if (mode !== null)
    return i18n.t('diagnosis.timeline.mode', { mode: i18n.t(`mode.names.${mode}`) });
  if (action !== 'set_storage_power') return formatCommandName(command);
  const power = formatQuantity('power', Math.abs(powerKw ?? 0));
  return i18n.t(`diagnosis.timeline.${(powerKw ?? 0) < 0 ? 'discharge' : 'charge'}`, { power });
}

export function DiagnosisTimeline({ diagnosis }: { diagnosis: Diagnosis }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { event: alarm, commands, events, units } = diagnosis;
  const formatTs = (ts: string) => formatDateTime(ts, alarm, getServerTime());

  const renderCommand = (command: Command) => (
    <ListRow
      key={command.id}
      icon="paper-plane"
      tone={command.status === 'failed' || command.status === 'timeout' ? 'warning' : 'neutral'}
      title={joinLabels(
        units.find(({ id }) => id === command.unitId)?.name,
        formatCommand(command),
      )}
      subtitle={joinLabels(
        formatTs(command.createdAt),
        (command.origin === 'user' && command.userName) ||
          t(`unit.history.origins.${command.origin}`),
        t(`unit.history.statuses.${command.status}`),
      )}
    />
  );
  const renderEvent = (event: StationEvent) => {
    const { icon, title } = describeEvent(event);
    const link =
      event === alarm
        ? { trailing: <Badge label={t('diagnosis.timeline.thisAlarm')} tone={event.level} /> }
        : { onPress: () => navigation.navigate('AlarmDetail', { eventId: event.id }) };
    return (
      <ListRow
        key={event.id}
        icon={icon}
        tone={event.level}
        title={title}
        subtitle={formatTs(event.ts)}
        {...link}
      />
    );
  };
  const rows = [
    ...commands.map(command => ({ ts: command.createdAt, row: renderCommand(command) })),
    ...[...events, alarm].map(event => ({ ts: event.ts, row: renderEvent(event) })),
  ].sort((left, right) => Date.parse(left.ts) - Date.parse(right.ts));

  return (
    <>
      <SectionLabel>{t('diagnosis.timeline.title')}</SectionLabel>
      <ListGroup>{rows.map(({ row }) => row)}</ListGroup>
      {rows.length === 1 && (
        <Text variant="caption" color="tertiary">
          {t('diagnosis.timeline.empty')}
        </Text>
      )}
    </>
  );
}
