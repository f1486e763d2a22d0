import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StationEvent } from '../../api/events';
import { AlarmLevelBadge } from '../../components/AlarmLevelBadge';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { IconSquare } from '../../components/IconSquare';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import type { EventDescription } from '../../events/eventDescription';
import { formatDateTime, formatDuration } from '../../format/times';
import { i18n } from '../../i18n/i18n';
import { useServerClock } from '../../store/serverClock';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens';
import { hasCleared } from './alarmDisplay';

interface Step {
  icon: IconName;
  label: string;
  ts: string;
}

function listSteps({ ts, ackAt, ackByName, clearedAt }: StationEvent): Step[] {
  const steps: Step[] = [{ icon: 'bell', label: i18n.t('alarms.detail.raised'), ts }];
  if (ackAt) {
    const label = ackByName
      ? i18n.t('alarms.detail.acknowledgedBy', { name: ackByName })
      : i18n.t('alarms.acknowledged');
    steps.push({ icon: 'user-check', label, ts: ackAt });
  }
  // A one-off event is cleared by its creation or its acknowledgement, which are already listed.
  if (clearedAt && clearedAt !== ts && clearedAt !== ackAt) {
    const duration = formatDuration(Date.parse(clearedAt) - Date.parse(ts));
    const label = i18n.t('alarms.detail.clearedAfter', { duration });
    steps.push({ icon: 'circle-check', label, ts: clearedAt });
  }
  return steps.sort((left, right) => Date.parse(left.ts) - Date.parse(right.ts));
}

interface AlarmOverviewProps {
  event: StationEvent;
  description: EventDescription;
  /** The last row of the card. */
  children: ReactNode;
}

export function AlarmOverview({ event, description, children }: AlarmOverviewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.heading}>
        <IconSquare
          icon={description.icon}
          tone={event.active ? event.level : 'neutral'}
          size={48}
        />
        <View style={styles.text}>
          <Text role="heading" variant="title">
            {description.title}
          </Text>
          {description.message ? <Text color="secondary">{description.message}</Text> : null}
        </View>
      </View>
      <View style={styles.row}>
        <AlarmLevelBadge level={event.level} />
        {event.active && <Badge label={t('alarms.active')} tone={event.level} />}
        {hasCleared(event) && <Badge label={t('alarms.cleared')} tone="success" icon="check" />}
      </View>
      <View style={styles.section}>
        {listSteps(event).map(step => (
          <StepRow key={step.icon} step={step} event={event} />
        ))}
      </View>
      {event.active && event.ackAt !== null && (
        <Notice tone="neutral" message={t('alarms.detail.stillActive')} />
      )}
      {event.parameters.backfilled === true && (
        <Notice tone="neutral" message={t('alarms.detail.backfilled')} />
      )}
      <View style={styles.section}>{children}</View>
    </Card>
  );
}

function StepRow({ step, event }: { step: Step; event: StationEvent }) {
  const styles = useStyles();
  const time = useServerClock(now => formatDateTime(step.ts, event, now));
  return (
    <View accessible style={styles.row}>
      <View style={styles.stepIcon}>
        <Icon name={step.icon} size={12} color="secondary" />
      </View>
      <Text style={styles.text}>{step.label}</Text>
      <Text color="secondary">{time}</Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  section: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  stepIcon: { width: 20, alignItems: 'center' },
}));
