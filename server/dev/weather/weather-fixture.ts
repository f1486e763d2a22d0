import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../src/context.js';
import { ProblemError } from '../../src/http/problem.js';
import { weatherForecasts } from '../../src/modules/weather/tables.js';
import { CACHE_DURATION_MS } from '../../src/modules/weather/weather-cache.js';
import { getCellKey } from '../../src/modules/weather/weather-cells.js';
import { refreshCell } from '../../src/modules/weather/weather-refresh.js';
import type { DailyWeather, WeatherSource } from '../../src/modules/weather/weather-source.js';
import type { Clock } from '../../src/time/clock.js';
import { getLocalDayNumber, getLocalTime, toDate } from '../../src/time/time-zones.js';
import type { WeatherSwitch } from '../control/schemas.js';
import { type Coordinates, getSyntheticWeather } from './synthetic-weather.js';

const HEAVY_RAIN_LEAD_DAYS = 2;
const HEAVY_RAIN_MM = 120;
const WARMEST_HOUR = 15;
/** The least precipitation in mm for each WMO code. */
const WET_WEATHER_CODES = [
  [30, 65],
  [10, 63],
  [2, 61],
  [0.1, 51],
] as const;
const DRY_WEATHER_CODES = [0, 2, 1, 3, 2];

export type WeatherFixture = ReturnType<typeof createWeatherFixture>;

/** Serves the weather that the simulated rivers follow. A switch applies to a station's whole cell. */
export function createWeatherFixture(clock: Clock) {
  const switchesByCellKey = new Map<string, WeatherSwitch>();

  const source: WeatherSource = {
    fetchReport(request) {
      const weatherSwitch = switchesByCellKey.get(getCellKey(request));
      if (weatherSwitch === 'outage') return Promise.reject(new Error('Simulated weather outage'));
      const { pastDayCount, forecastDayCount, timeZone } = request;
      const today = getLocalDayNumber(clock.now(), timeZone);
      const days = Array.from({ length: pastDayCount + forecastDayCount }, (_, index) => {
        const leadDays = index - pastDayCount;
        const isStorm = weatherSwitch === 'heavy_rain' && leadDays === HEAVY_RAIN_LEAD_DAYS;
        return createDay(request, today + leadDays, isStorm ? HEAVY_RAIN_MM : 0);
      });
      const { tempMeanC, tempMaxC } = getSyntheticWeather(request, today);
      const hour = Number(getLocalTime(clock.now(), timeZone).slice(0, 2));
      const cycle = Math.cos((2 * Math.PI * (hour - WARMEST_HOUR)) / 24);
      const tempC = tempMeanC + (tempMaxC - tempMeanC) * cycle;
      const weatherCode = days[pastDayCount]?.weatherCode ?? null;
      return Promise.resolve({ current: { tempC, weatherCode }, days });
    },
  };

  return {
    source,
    getSwitch(context: ServerContext, stationId: string | null): WeatherSwitch {
      const cell = context.weatherCells.findCell(stationId ?? '');
      return switchesByCellKey.get(cell?.key ?? '') ?? 'normal';
    },
    /** Expires the station's cache too, so that the switch shows at once. */
    async setSwitch(context: ServerContext, stationId: string, weatherSwitch: WeatherSwitch) {
      const cell = context.weatherCells.findCell(stationId);
      if (!cell) throw new ProblemError('not_found', `Station ${stationId} does not exist`);
      await cell.pendingRefresh;
      switchesByCellKey.set(cell.key, weatherSwitch);
      context.database
        .update(weatherForecasts)
        .set({ fetchedAt: clock.now() - CACHE_DURATION_MS })
        .where(eq(weatherForecasts.stationId, stationId))
        .run();
      await refreshCell(context, cell);
    },
  };
}

function createDay(coordinates: Coordinates, dayNumber: number, minPrecipMm: number): DailyWeather {
  const weather = getSyntheticWeather(coordinates, dayNumber);
  const precipMm = Math.max(weather.precipMm, minPrecipMm);
  const wetCode = WET_WEATHER_CODES.find(([thresholdMm]) => precipMm >= thresholdMm)?.[1];
  const dryCode = DRY_WEATHER_CODES[dayNumber % DRY_WEATHER_CODES.length] ?? 0;
  return {
    date: toDate(dayNumber),
    tempMax: weather.tempMaxC,
    tempMin: weather.tempMinC,
    precipMm,
    precipProb: wetCode ? 5 * Math.round(19 - 12 * Math.exp(-precipMm / 8)) : 5 * dryCode,
    weatherCode: wetCode ?? dryCode,
  };
}
