import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Station } from '../../api/types';
import type { Weather } from '../../api/weather';
import { Banner } from '../../components/Banner';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { SummaryCard } from '../../components/SummaryCard';
import { Text } from '../../components/Text';
import { joinLabels } from '../../format/joinLabels';
import { formatQuantity } from '../../format/quantities';
import { spacing } from '../../theme/tokens';
import { useFetchTime } from './useFetchTime';
import { useStationToday } from './useStationToday';
import {
  formatRain,
  formatTemperatureRange,
  getAppearance,
  getCurrentConditions,
} from './weatherDisplay';

export function CurrentWeatherCard({ station, weather }: { station: Station; weather: Weather }) {
  const { t } = useTranslation();
  const today = useStationToday(station);
  const time = useFetchTime(weather, station);
  if (time === null) {
    const text = t(`weather.${weather.configured ? 'unavailable' : 'unconfigured'}`, {
      returnObjects: true,
    });
    return <Banner icon="cloud" tone="neutral" {...text} />;
  }
  const { stale, current, rainTodayMm } = weather;
  const conditions = getCurrentConditions(weather, today);
  const todayForecast = weather.days.find(({ date }) => date === today);
  const details = joinLabels(
    conditions && t(`weather.conditions.${conditions}`),
    todayForecast && formatTemperatureRange(todayForecast),
    Boolean(rainTodayMm) && t('weather.rainToday', { rain: formatRain(rainTodayMm) }),
  );
  return (
    <>
      {stale && <Notice icon="clock-rotate-left" message={t('weather.stale', { time })} />}
      <SummaryCard accessible variant={stale ? 'neutral' : 'brand'} style={styles.card}>
        <View style={styles.text}>
          <Text variant="value" color="onSummary">
            {formatQuantity('temperature', current?.tempC)}
          </Text>
          <Text color={stale ? 'onSummaryNeutral' : 'onSummarySecondary'}>{details}</Text>
        </View>
        <View>
          <Icon name={getAppearance(conditions).icon} size={44} color="onSummary" />
        </View>
      </SummaryCard>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
