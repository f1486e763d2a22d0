import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Station } from '../../api/types';
import type { WeatherDay } from '../../api/weather';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { ProgressBar } from '../../components/ProgressBar';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { formatQuantity, formatSpokenQuantity, MISSING_VALUE } from '../../format/quantities';
import { formatCalendarDate } from '../../format/times';
import { MAX_FONT_SCALE, sizes, spacing } from '../../theme/tokens';
import { useStationToday } from './useStationToday';
import {
  formatDayLabel,
  formatRain,
  formatTemperatureRange,
  getAppearance,
} from './weatherDisplay';

const CREDIT_URL = 'https://open-meteo.com';
/** A full bar is heavy rain, or the wettest day when that is more. */
const MIN_FULL_BAR_MM = 50;
/** Light rain still shows as a round dot. */
const MIN_BAR_FRACTION = 0.1;
/** In points at normal text size. Below it, the text columns leave the bars no room. */
const MIN_WIDTH_FOR_BARS = 320;

export function WeatherDaysCard({
  station,
  days: allDays,
}: {
  station: Station;
  days: WeatherDay[];
}) {
  const { t } = useTranslation();
  const today = useStationToday(station);
  const days = allDays.filter(({ date }) => date >= today);
  if (days.length === 0) return null;
  const fullBarMm = Math.max(MIN_FULL_BAR_MM, ...days.map(({ precipMm }) => precipMm ?? 0));
  return (
    <Card style={styles.card}>
      <SectionLabel>{t('weather.days.title', { count: days.length })}</SectionLabel>
      <View role="list">
        {days.map(day => (
          <DayRow key={day.date} day={day} today={today} fullBarMm={fullBarMm} />
        ))}
      </View>
      <PressableScale
        role="link"
        onPress={() => void Linking.openURL(CREDIT_URL)}
        style={styles.credit}
      >
        <Text variant="label" color="tertiary">
          {t('weather.credit')}
        </Text>
      </PressableScale>
    </Card>
  );
}

function DayRow({ day, today, fullBarMm }: { day: WeatherDay; today: string; fullBarMm: number }) {
  const { t } = useTranslation();
  const screen = useWindowDimensions();
  const fontScale = Math.min(screen.fontScale, MAX_FONT_SCALE);
  const getColumnStyle = (width: number) => ({ minWidth: width * fontScale });
  const { date, conditions, precipMm, precipProb, heavyRain } = day;
  const { icon, tone } = getAppearance(conditions);
  const spokenLabel = [
    formatCalendarDate(date, 'weekday'),
    conditions && t(`weather.conditions.${conditions}`),
    t('weather.days.spoken', {
      rain: formatSpokenQuantity('rain', precipMm),
      chance: formatSpokenQuantity('percent', precipProb),
      min: formatSpokenQuantity('temperature', day.tempMin),
      max: formatSpokenQuantity('temperature', day.tempMax),
    }),
  ];
  return (
    <View
      accessible
      role="listitem"
      aria-label={spokenLabel.filter(Boolean).join('. ')}
      style={styles.row}
    >
      <Text style={getColumnStyle(48)}>{formatDayLabel(date, today)}</Text>
      <View style={styles.icon}>
        {conditions ? (
          <Icon name={icon} color={tone} />
        ) : (
          <Text color="tertiary">{MISSING_VALUE}</Text>
        )}
      </View>
      <Text variant="caption" color="secondary" style={getColumnStyle(34)}>
        {formatQuantity('percent', precipProb)}
      </Text>
      <View style={styles.bar}>
        {screen.width / fontScale >= MIN_WIDTH_FOR_BARS && (
          <ProgressBar
            fraction={precipMm && Math.max(MIN_BAR_FRACTION, precipMm / fullBarMm)}
            color={heavyRain ? 'warning' : 'info'}
          />
        )}
      </View>
      <Text
        variant={heavyRain ? 'captionStrong' : 'caption'}
        color={heavyRain ? 'warning' : 'secondary'}
        align="right"
        style={getColumnStyle(50)}
      >
        {formatRain(precipMm)}
      </Text>
      <Text variant="caption" align="right" style={getColumnStyle(58)}>
        {formatTemperatureRange(day)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: 6 },
  icon: { width: 24, alignItems: 'center' },
  bar: { flex: 1 },
  credit: { minHeight: sizes.touchTarget, paddingVertical: spacing.sm, justifyContent: 'center' },
});
