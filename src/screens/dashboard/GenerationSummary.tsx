import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDailyGeneration } from '../../api/stations';
import type { Station } from '../../api/types';
import { CompactBarChart } from '../../components/charts/CompactBarChart';
import { Readout } from '../../components/Readout';
import { SectionLabel } from '../../components/SectionLabel';
import { SummaryCard } from '../../components/SummaryCard';
import { Text } from '../../components/Text';
import { formatQuantity, formatQuantityParts, formatSpokenQuantity } from '../../format/quantities';
import { formatCalendarDate, getCalendarDate } from '../../format/times';
import { useServerClock } from '../../store/serverClock';
import { spacing } from '../../theme/tokens';
import { buildWeekBars, getWeekStart } from './weekBars';

const CHART_HEIGHT = 108;

export function GenerationSummary({ station, isLive }: { station: Station; isLive: boolean }) {
  const { t } = useTranslation();
  const { localDate, todayKwh, totalKw } = station;
  const week = useDailyGeneration(station.id, getWeekStart(localDate), localDate);
  const bars = buildWeekBars(station, week.data ?? []);
  const isToday = useServerClock(now => getCalendarDate(now, station) === localDate);

  const energyLabel = isToday
    ? t('dashboard.generatedToday')
    : t('dashboard.generatedOn', { date: formatCalendarDate(localDate) });
  // An offline station has no total, because its units leave the sum.
  const powerLabel = t(isLive || totalKw === null ? 'stations.outputNow' : 'stations.lastOutput');
  const secondaryColor = isLive ? 'onSummarySecondary' : 'onSummaryNeutral';
  const valueColors = {
    color: isLive ? 'onSummary' : secondaryColor,
    unitColor: secondaryColor,
  } as const;
  const hasLoadFailed = week.isError && !week.data;

  return (
    <SummaryCard variant={isLive ? 'brand' : 'neutral'}>
      <View style={styles.row}>
        <View style={styles.values}>
          <View
            accessible
            aria-label={`${energyLabel}: ${formatSpokenQuantity('energy', todayKwh)}`}
          >
            <SectionLabel color={secondaryColor}>{energyLabel}</SectionLabel>
            <Readout size="large" {...valueColors} {...formatQuantityParts('energy', todayKwh)} />
          </View>
          <View accessible aria-label={`${powerLabel}: ${formatSpokenQuantity('power', totalKw)}`}>
            <Text variant="caption" color={secondaryColor}>
              {powerLabel}
            </Text>
            <Readout {...valueColors} {...formatQuantityParts('power', totalKw)} />
          </View>
        </View>
        <View style={styles.chart}>
          {week.data && (
            <CompactBarChart
              label={t('dashboard.week.label')}
              bars={bars}
              formatValue={value => formatQuantity('energy', value)}
              height={CHART_HEIGHT}
              accentColor={isLive ? 'summaryAccent' : secondaryColor}
              labelColor={secondaryColor}
            />
          )}
          {hasLoadFailed && (
            <Text variant="caption" color={secondaryColor} align="right">
              {t('dashboard.week.loadFailed')}
            </Text>
          )}
        </View>
      </View>
      {bars.some(bar => bar.incomplete) && (
        <Text variant="label" color={secondaryColor} align="right">
          {t('dashboard.week.incomplete')}
        </Text>
      )}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  values: { flex: 1, justifyContent: 'space-between', gap: spacing.md },
  chart: { width: '47%', minHeight: CHART_HEIGHT, justifyContent: 'flex-end' },
});
