import type {
  DailyWeather,
  WeatherRequest,
  WeatherSource,
} from '../src/modules/weather/weather-source.js';
import type { Clock } from '../src/time/clock.js';
import { addDays, getLocalDate } from '../src/time/time-zones.js';

/** Serves dry days, except where `daysByDate` says otherwise, and records each request. */
export function createFakeWeatherSource(getClock: () => Clock) {
  const fake = {
    requests: [] as WeatherRequest[],
    daysByDate: {} as Record<string, Partial<DailyWeather>>,
    isUnreachable: false,
    fetchReport(request: WeatherRequest) {
      fake.requests.push(request);
      if (fake.isUnreachable) return Promise.reject(new Error('connect ECONNREFUSED'));
      const today = getLocalDate(getClock().now(), request.timeZone);
      const length = request.pastDayCount + request.forecastDayCount;
      const days = Array.from({ length }, (_, index) => {
        const date = addDays(today, index - request.pastDayCount);
        const dryDay = { tempMax: 20, tempMin: 10, precipMm: 0, precipProb: 5, weatherCode: 2 };
        return { date, ...dryDay, ...fake.daysByDate[date] };
      });
      return Promise.resolve({ current: { tempC: 14, weatherCode: 61 }, days });
    },
  };
  return fake satisfies WeatherSource;
}
