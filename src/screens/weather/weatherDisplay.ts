import type { Weather, WeatherConditions, WeatherDay } from '../../api/weather';
import type { IconName } from '../../components/Icon';
import { formatNumber, formatQuantity, MISSING_VALUE } from '../../format/quantities';
import { addCalendarDays, formatCalendarDate } from '../../format/times';
import { i18n } from '../../i18n/i18n';
import type { Tone } from '../../theme/tokens';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

const APPEARANCES: Record<WeatherConditions, Appearance> = {
  clear: { icon: 'sun', tone: 'temperature' },
  partly_cloudy: { icon: 'cloud-sun', tone: 'temperature' },
  overcast: { icon: 'cloud', tone: 'neutral' },
  fog: { icon: 'smog', tone: 'neutral' },
  drizzle: { icon: 'cloud-rain', tone: 'info' },
  light_rain: { icon: 'cloud-rain', tone: 'info' },
  rain: { icon: 'cloud-rain', tone: 'info' },
  heavy_rain: { icon: 'cloud-showers-heavy', tone: 'info' },
  freezing_rain: { icon: 'icicles', tone: 'water' },
  showers: { icon: 'cloud-sun-rain', tone: 'info' },
  snow: { icon: 'snowflake', tone: 'water' },
  thunderstorm: { icon: 'cloud-bolt', tone: 'storage' },
};

export function getAppearance(conditions?: WeatherConditions | null): Appearance {
  return conditions ? APPEARANCES[conditions] : { icon: 'temperature-half', tone: 'neutral' };
}

/** `Today` or `Tue`. */
export function formatDayLabel(date: string, today: string): string {
  return date === today ? i18n.t('weather.today') : formatCalendarDate(date, 'weekdayShort');
}

/** `today`, `tomorrow` or `on Tuesday`, for use in a sentence. */
export function formatRelativeDay(date: string, today: string): string {
  if (date === today) return i18n.t('weather.onToday');
  if (date === addCalendarDays(today, 1)) return i18n.t('weather.onTomorrow');
  return i18n.t('weather.onWeekday', { weekday: formatCalendarDate(date, 'weekday') });
}

/** Keeps one fraction digit under 1 mm, so that a little rain never reads as none. */
export function formatRain(precipMm: number | null): string {
  const isTrace = precipMm !== null && precipMm >= 0.05 && precipMm < 0.95;
  return isTrace ? `${formatNumber(precipMm, 1)} mm` : formatQuantity('rain', precipMm);
}

export function formatTemperatureRange({ tempMin, tempMax }: WeatherDay): string {
  return [tempMin, tempMax]
    .map(tempC => (tempC === null ? MISSING_VALUE : `${formatNumber(tempC)}°`))
    .join(' / ');
}

/** Without current values from the source, today's conditions stand in. */
export function getCurrentConditions(weather: Weather, today: string): WeatherConditions | null {
  const { current, days } = weather;
  return current?.conditions ?? days.find(({ date }) => date === today)?.conditions ?? null;
}

/** Names the wettest day. Null when a dry week cannot be told from missing values. */
export function describeComingRain(allDays: WeatherDay[], today: string): string | null {
  const days = allDays.filter(({ date }) => date >= today);
  const maxPrecipMm = Math.max(0, ...days.map(({ precipMm }) => precipMm ?? 0));
  const wettestDay = days.find(({ precipMm }) => precipMm === maxPrecipMm);
  if (!wettestDay) return null;
  if (maxPrecipMm === 0) {
    return days.some(({ precipMm }) => precipMm === null) ? null : i18n.t('weather.noRain');
  }
  return i18n.t('weather.rainExpected', {
    rain: formatRain(maxPrecipMm),
    day: formatRelativeDay(wettestDay.date, today),
  });
}
