import type { Schemas, Station } from '../../api/types';
import type { Bar } from '../../components/charts/bars';
import { addCalendarDays, formatCalendarDate } from '../../format/times';

const DAY_COUNT = 7;

export function getWeekStart(localDate: string): string {
  return addCalendarDays(localDate, 1 - DAY_COUNT);
}

/** Seven bars that end on the station's date. The last one is the live total shown beside them. */
export function buildWeekBars(
  { localDate, todayKwh }: Pick<Station, 'localDate' | 'todayKwh'>,
  days: readonly Schemas['DailyGeneration'][],
): Bar[] {
  return Array.from({ length: DAY_COUNT }, (_, index) => {
    const date = addCalendarDays(getWeekStart(localDate), index);
    const day = days.find(candidate => candidate.date === date);
    const value = date === localDate ? todayKwh : (day?.kwh ?? null);
    return {
      label: formatCalendarDate(date),
      tickLabel: formatCalendarDate(date, 'weekdayNarrow'),
      value,
      incomplete: value !== null && day?.complete === false,
    };
  });
}
