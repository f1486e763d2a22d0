import { useTranslation } from 'react-i18next';
import type { useCommandHistory } from '../../api/commands';
import { describeError } from '../../api/errors';
import type { Command } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SectionLabel } from '../../components/SectionLabel';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { formatDateTime, type Zone } from '../../format/times';
import { getServerTime } from '../../store/serverClock';
import type { Tone } from '../../theme/tokens';
import { ACTION_ICONS, formatCommandName, getUnitAction } from './commandDisplay';

const STATUS_TONES: Record<Command['status'], Tone> = {
  pending: 'info',
  sent: 'info',
  acked: 'info',
  done: 'success',
  failed: 'critical',
  timeout: 'warning',
};

interface CommandHistoryProps {
  history: ReturnType<typeof useCommandHistory>;
  zone: Zone;
  onSelect: (command: Command) => void;
}

export function CommandHistory({ history, zone, onSelect }: CommandHistoryProps) {
  const { t } = useTranslation();
  const { data: commands, error } = history;
  const formatOrigin = ({ origin, userName }: Command) =>
    (origin === 'user' && userName) || t(`unit.history.origins.${origin}`);

  return (
    <>
      <SectionLabel>{t('unit.history.title')}</SectionLabel>
      {history.isPending && <Skeleton height={72} />}
      {commands?.length === 0 && (
        <Card>
          <Text color="secondary">{t('unit.history.empty')}</Text>
        </Card>
      )}
      <ListGroup>
        {commands?.map(command => (
          <ListRow
            key={command.id}
            icon={ACTION_ICONS[getUnitAction(command)]}
            title={formatCommandName(command)}
            subtitle={`${formatDateTime(command.createdAt, zone, getServerTime())} · ${formatOrigin(command)}`}
            trailing={
              <Badge
                label={t(`unit.history.statuses.${command.status}`)}
                tone={STATUS_TONES[command.status]}
              />
            }
            onPress={() => onSelect(command)}
          />
        ))}
      </ListGroup>
      {error && (
        <Notice
          message={describeError(error)}
          action={{ label: t('common.retry'), onPress: history.refetch }}
        />
      )}
      {history.hasNextPage && (
        <Button
          variant="text"
          label={t('unit.history.more')}
          loading={history.isFetchingNextPage}
          onPress={history.fetchNextPage}
        />
      )}
    </>
  );
}
