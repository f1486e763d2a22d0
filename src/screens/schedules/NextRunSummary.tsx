import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schedule } from '../../api/schedules';
import { SectionLabel } from '../../components/SectionLabel';
import { SummaryCard } from '../../components/SummaryCard';
import { Text } from '../../components/Text';
import { formatTime, type Zone } from '../../format/times';
import { useServerClock } from '../../store/serverClock';
import { spacing } from '../../theme/tokens';
import { formatRunDay, formatTask } from './scheduleDisplay';

interface NextRunSummaryProps {
  schedule: Schedule & { nextRunAt: string };
  zone: Zone;
}

export function NextRunSummary({ schedule, zone }: NextRunSummaryProps) {
  const { t } = useTranslation();
  const day = useServerClock(now => formatRunDay(schedule.nextRunAt, zone, now));
  const stationTime = useServerClock(now => formatTime(now, zone));
  return (
    <SummaryCard>
      <View accessible>
        <SectionLabel color="onSummarySecondary">{t('schedules.nextRun')}</SectionLabel>
        <View style={styles.timeRow}>
          <Text variant="display" color="onSummary">
            {formatTime(schedule.nextRunAt, zone)}
          </Text>
          <Text color="onSummarySecondary">{day}</Text>
        </View>
        <Text variant="heading" color="onSummary">
          {formatTask(schedule)}
        </Text>
        <Text variant="caption" color="onSummarySecondary">
          {t('schedules.timeAtStation', { time: stationTime })}
        </Text>
      </View>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  timeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
