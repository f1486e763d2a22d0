import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Station } from '../../api/types';
import type { WaterForecast } from '../../api/weather';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { LineChart } from '../../components/charts/LineChart';
import { Readout } from '../../components/Readout';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { formatQuantity, formatQuantityParts } from '../../format/quantities';
import { formatDateTime } from '../../format/times';
import { useFreshness } from '../../format/useFreshness';
import { spacing } from '../../theme/tokens';
import { createLevelChartData, describeLevelTrend } from './levelChartData';

interface LevelForecastCardProps {
  station: Station;
  forecast: WaterForecast;
}

export function LevelForecastCard({ station, forecast }: LevelForecastCardProps) {
  const { t } = useTranslation();
  const isLive = useFreshness(station) === 'live';
  const chartData = createLevelChartData(station, forecast);
  const trendMPerHour = forecast.levelTrendMPerHour;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View accessible>
          <SectionLabel>{t('weather.level.title')}</SectionLabel>
          <Readout
            {...formatQuantityParts('level', station.levelM)}
            size="medium"
            color={isLive ? 'primary' : 'tertiary'}
          />
        </View>
        <View>
          {isLive && trendMPerHour !== null && (
            <Badge tone="water" {...describeLevelTrend(trendMPerHour)} />
          )}
        </View>
      </View>
      {chartData ? (
        <LineChart
          {...chartData}
          unit="m"
          height={200}
          formatValue={levelM => formatQuantity('level', levelM)}
          formatX={ts => formatDateTime(ts, station, Date.parse(forecast.computedAt))}
        />
      ) : (
        <Text color="secondary">{t('weather.level.empty')}</Text>
      )}
      {forecast.levelForecast.length > 0 && (
        <Text variant="caption" color="secondary">
          {t(`weather.level.${station.mode === 'manual' ? 'assumesManual' : 'assumesMode'}`)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
