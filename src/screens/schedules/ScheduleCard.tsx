import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSetScheduleEnabled, type Schedule } from '../../api/schedules';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { IconSquare } from '../../components/IconSquare';
import { Notice } from '../../components/Notice';
import { PressableScale } from '../../components/PressableScale';
import { Switch } from '../../components/Switch';
import { Text } from '../../components/Text';
import type { Zone } from '../../format/times';
import { useServerClock } from '../../store/serverClock';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing, type Tone } from '../../theme/tokens';
import { ACTION_ICONS } from '../unit/commandDisplay';
import {
  describeScheduleError,
  formatDays,
  formatRunResult,
  formatRunTime,
  formatTask,
} from './scheduleDisplay';

type RunStatus = NonNullable<Schedule['lastResult']>['status'];

const ACTION_TONES = { start: 'success', stop: 'critical', set_output: 'info' } as const;
const RESULT_APPEARANCES: Record<RunStatus, { name: IconName; color: Tone }> = {
  sent: { name: 'hourglass-half', color: 'info' },
  done: { name: 'circle-check', color: 'success' },
  returned_to_mode: { name: 'circle-check', color: 'success' },
  skipped: { name: 'forward', color: 'neutral' },
  failed: { name: 'triangle-exclamation', color: 'warning' },
};

interface ScheduleCardProps {
  schedule: Schedule;
  zone: Zone;
  canEdit: boolean;
  onOpen: (scheduleId: string) => void;
}

export function ScheduleCard({ schedule, zone, canEdit, onOpen }: ScheduleCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { id, action, time } = schedule;
  const toggle = useSetScheduleEnabled();
  // The list recycles this component, so the mutation may belong to another schedule.
  const change = toggle.variables?.id === id ? toggle.variables : undefined;
  const { enabled } = change && toggle.isPending ? change : schedule;
  const task = formatTask(schedule);
  const days = formatDays(schedule.days);
  const label = `${task}, ${time}, ${days}`;

  function openSchedule() {
    toggle.reset();
    onOpen(id);
  }

  return (
    <Card>
      <View style={styles.row}>
        <PressableScale
          aria-label={label}
          disabled={!canEdit}
          onPress={openSchedule}
          style={[styles.row, styles.fill]}
        >
          <IconSquare
            icon={ACTION_ICONS[action]}
            tone={enabled ? ACTION_TONES[action] : 'neutral'}
            size={44}
          />
          <View style={styles.fill}>
            <View style={styles.timeRow}>
              <Text variant="largeTitle" color={enabled ? 'primary' : 'tertiary'}>
                {time}
              </Text>
              <Text variant="caption" color="secondary">
                {days}
              </Text>
            </View>
            <Text variant="bodyStrong" color={enabled ? 'primary' : 'tertiary'}>
              {task}
            </Text>
          </View>
        </PressableScale>
        {canEdit && (
          <Switch
            label={label}
            value={enabled}
            onValueChange={value => toggle.mutate({ id, enabled: value })}
          />
        )}
        {!canEdit && !enabled && <Badge label={t('schedules.off')} />}
      </View>
      <RunLines schedule={schedule} zone={zone} />
      {change && toggle.error && (
        <Notice tone="critical" message={describeScheduleError(toggle.error)} />
      )}
    </Card>
  );
}

function RunLines({ schedule, zone }: Pick<ScheduleCardProps, 'schedule' | 'zone'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { nextRunAt, lastRunAt, lastResult } = schedule;
  const nextTime = useServerClock(now => nextRunAt && formatRunTime(nextRunAt, zone, now));
  const lastTime = useServerClock(now => lastRunAt && formatRunTime(lastRunAt, zone, now));
  return (
    <View style={styles.runs}>
      <View style={styles.line}>
        <Icon name={nextTime ? 'clock' : 'circle-pause'} size={12} color="secondary" />
        <Text variant="caption" color="secondary" style={styles.fill}>
          {nextTime ? t('schedules.next', { time: nextTime }) : t('schedules.noNextRun')}
        </Text>
      </View>
      {lastResult && (
        <View style={styles.line}>
          <Icon {...RESULT_APPEARANCES[lastResult.status]} size={12} />
          <Text
            variant="caption"
            color={lastResult.status === 'failed' ? 'warning' : 'secondary'}
            style={styles.fill}
          >
            {t('schedules.last', { time: lastTime, result: formatRunResult(lastResult) })}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  timeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  runs: { gap: 6, padding: spacing.md, borderRadius: radii.tile, backgroundColor: colors.muted },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
