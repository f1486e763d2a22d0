import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Station } from '../../api/types';
import { Sparkline } from '../../components/charts/Sparkline';
import { GradientFill } from '../../components/GradientFill';
import { Readout } from '../../components/Readout';
import { SectionLabel } from '../../components/SectionLabel';
import { StatRow, StatTile } from '../../components/StatTile';
import { formatNumber, formatQuantity, formatQuantityParts } from '../../format/quantities';
import { formatCalendarDate, getCalendarDate } from '../../format/times';
import { useServerClock } from '../../store/serverClock';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { countRunningUnits } from './stationSummary';

export function StationReadings({ station, isLive }: { station: Station; isLive: boolean }) {
  const { t } = useTranslation();
  const { colors, tints } = useTheme();
  const isToday = useServerClock(now => getCalendarDate(now, station) === station.localDate);
  const color = isLive ? 'primary' : 'tertiary';
  const hasTrend = station.recentOutputKw.filter(kw => kw !== null).length > 1;
  return (
    <>
      <View style={styles.output}>
        <GradientFill from={isLive ? tints.success : colors.muted} to={colors.muted} />
        <View style={styles.value}>
          <SectionLabel role="none" color="secondary">
            {t(isLive ? 'stations.outputNow' : 'stations.lastOutput')}
          </SectionLabel>
          <Readout
            size="large"
            color={color}
            value={formatNumber(station.totalKw)}
            unit={t('stations.ofRated', { rated: formatQuantity('power', station.ratedKw) })}
          />
        </View>
        <View style={styles.trend}>
          {hasTrend && (
            <Sparkline values={station.recentOutputKw} color={isLive ? 'success' : 'tertiary'} />
          )}
        </View>
      </View>
      <StatRow>
        <StatTile
          fitsContent
          label={isToday ? t('stations.today') : formatCalendarDate(station.localDate)}
          color={color}
          {...formatQuantityParts('energy', station.todayKwh)}
        />
        <StatTile
          fitsContent
          label={t('stations.units')}
          color={color}
          value={t('stations.runningUnits', countRunningUnits(station))}
        />
        {station.storage ? (
          <StatTile
            fitsContent
            label={t('stations.storage')}
            color={color}
            {...formatQuantityParts('percent', station.storage.socPct)}
          />
        ) : (
          <StatTile
            fitsContent
            label={t('stations.level')}
            color={color}
            {...formatQuantityParts('level', station.levelM)}
          />
        )}
      </StatRow>
    </>
  );
}

const styles = StyleSheet.create({
  output: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.tile,
    overflow: 'hidden',
  },
  value: { flex: 3 },
  trend: { flex: 2 },
});
