import type { ServerContext } from '../../context.js';
import { addDays, getLocalDate } from '../../time/time-zones.js';
import { getArchivedWeather } from '../weather/weather-archive.js';

/**
 * Returns the air temperature as a function of a time from `start` to `end`. It is the mean of the
 * day before, because today is not archived yet, and past and live readings must be judged alike.
 */
export function loadAirTemperatures(
  context: ServerContext,
  { stationId, timeZone }: { stationId: string; timeZone: string },
  { start, end }: { start: number; end: number },
  fallbackC: number | null,
): (ts: number) => number | null {
  const from = addDays(getLocalDate(start, timeZone), -1);
  const days = getArchivedWeather(context, stationId, from, getLocalDate(end, timeZone));
  return ts => {
    const date = getLocalDate(ts, timeZone);
    return days.findLast(day => day.date < date && day.meanTempC !== null)?.meanTempC ?? fallbackC;
  };
}
