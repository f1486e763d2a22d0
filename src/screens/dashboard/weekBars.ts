import type { Schemas, Station } from '../../api/types';
import type { Bar } from '../../components/charts/bars';
import { addCalendarDays, formatCalendarDate, getCalendarDate } from '../../format/times';

const DAY_COUNT = 7;

export function getWeekStart(localDate: string): string {
  return addCalendarDays(localDate, 1 - DAY_COUNT);
}

/**
 * Up to seven bars that end on the station's date. The last one is the live total shown beside
 * them. Days before both `createdAt` and the first reading have no bar.
 */
export function buildWeekBars(
  station: Station,
  days: readonly Schemas['DailyGeneration'][],
): Bar[] {
  const { localDate, todayKwh } = station;
  const creationDate = getCalendarDate(station.createdAt, station);
  const weekDays = Array.from({ length: DAY_COUNT }, (_, index) => {
    const date = addCalendarDays(getWeekStart(localDate), index);
    const day = days.find(candidate => candidate.date === date);
    const value = date === localDate ? todayKwh : (day?.kwh ?? null);
    return { date, value, incomplete: value !== null && day?.complete === false };
  });
  const firstIndex = weekDays.findIndex(
    ({ date, value }) => date >= creationDate || value !== null,
  );
  return weekDays.slice(firstIndex).map(({ date, ...bar }) => ({
    ...bar,
    label: formatCalendarDate(date),
    tickLabel: formatCalendarDate(date, 'weekdayNarrow'),
  }));
}
