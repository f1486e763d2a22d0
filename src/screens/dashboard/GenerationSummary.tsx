import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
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
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens';
import { SummaryReading } from './SummaryReading';
import { buildWeekBars, getWeekStart } from './weekBars';

const CHART_HEIGHT = 76;

export function GenerationSummary({ station, isLive }: { station: Station; isLive: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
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
  const hasChart = week.data !== undefined && bars.length > 1;

  return (
    <SummaryCard variant={isLive ? 'brand' : 'neutral'}>
      <View style={styles.row}>
        <View
          accessible
          aria-label={`${energyLabel}: ${formatSpokenQuantity('energy', todayKwh)}`}
          style={styles.energy}
        >
          <SectionLabel color={secondaryColor}>{energyLabel}</SectionLabel>
          <Readout size="large" {...valueColors} {...formatQuantityParts('energy', todayKwh)} />
        </View>
        <View style={styles.chart}>
          {hasChart && (
            <CompactBarChart
              label={t('dashboard.week.label')}
              bars={bars}
              formatValue={value => formatQuantity('energy', value)}
              height={CHART_HEIGHT}
              accentColor={isLive ? 'summaryAccent' : secondaryColor}
              labelColor={secondaryColor}
            />
          )}
          {!hasChart && !week.isPending && (
            <Text variant="caption" color={secondaryColor} align="right">
              {t(week.data ? 'dashboard.week.firstDay' : 'dashboard.week.loadFailed')}
            </Text>
          )}
        </View>
      </View>
      {hasChart && bars.some(bar => bar.incomplete) && (
        <Text variant="label" color={secondaryColor} align="right">
          {t('dashboard.week.incomplete')}
        </Text>
      )}
      <View style={styles.divider} />
      <View style={styles.row}>
        <SummaryReading label={powerLabel} quantity="power" value={totalKw} {...valueColors} />
        <SummaryReading
          label={t('dashboard.level')}
          quantity="level"
          value={station.levelM}
          onPress={() => navigation.navigate('Weather', { stationId: station.id })}
          {...valueColors}
        />
      </View>
    </SummaryCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  energy: { flex: 1 },
  chart: { width: '47%', minHeight: CHART_HEIGHT, justifyContent: 'center' },
  divider: {
    height: 1,
    marginVertical: spacing.xs,
    opacity: 0.14,
    backgroundColor: colors.onSummary,
  },
}));
