import type { Station } from '../../api/types';
import type { WaterForecast, Weather } from '../../api/weather';
import type { EventDescription } from '../../events/eventDescription';
import { describeHighInflow } from '../../events/weatherEvents';
import { formatQuantity } from '../../format/quantities';
import { getCalendarDate } from '../../format/times';
import { i18n } from '../../i18n/i18n';
import { formatRain, formatRelativeDay } from './weatherDisplay';

/** From the forecast itself, so that an acknowledged warning still shows while it applies. */
export function listForecastWarnings(
  station: Station,
  today: string,
  weather?: Weather,
  forecast?: WaterForecast,
): EventDescription[] {
  const warnings: EventDescription[] = [];
  const formatDay = (date: string) => formatRelativeDay(date, today);

  const levelLimit = forecast?.levelLimit;
  const limitDate = levelLimit && getCalendarDate(levelLimit.ts, station);
  if (levelLimit && limitDate && limitDate >= today) {
    const { limit } = levelLimit;
    const level = formatQuantity(
      'level',
      limit === 'maximum' ? station.levelMax : station.levelMin,
    );
    warnings.push({
      icon: 'water',
      ...i18n.t(`weather.warnings.${limit}`, {
        returnObjects: true,
        day: formatDay(limitDate),
        level,
      }),
    });
  }

  const floodDay = forecast?.days.find(day => day.highInflow && day.date >= today);
  if (floodDay) {
    warnings.push({
      icon: 'triangle-exclamation',
      title: i18n.t('weather.warnings.inflow.title', { day: formatDay(floodDay.date) }),
      message: describeHighInflow(floodDay.inflowM3s.expected, forecast?.turbineCapacityM3s),
    });
  }

  for (const { date, heavyRain, precipMm } of weather?.days ?? []) {
    if (!heavyRain || date < today) continue;
    warnings.push({
      icon: 'cloud-showers-heavy',
      title: i18n.t('weather.warnings.rain.title', { day: formatDay(date) }),
      message: i18n.t('weather.warnings.rain.message', { rain: formatRain(precipMm) }),
    });
  }
  return warnings;
}
