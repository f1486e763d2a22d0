export type DateOrder = 'dayFirst' | 'monthFirst';

const DATE_TIME =
  /^(\d{1,4})([-/.])(\d{1,2})\2(\d{1,4})(?:[T ](\d{1,2}):(\d\d(?::\d\d(?:\.\d+)?)?) ?(Z|[+-]\d\d:\d\d)?)?$/;

/**
 * Returns Unix milliseconds, or null for an invalid date. A time without an offset is UTC. `order`
 * applies when the year comes last, except that dots always mean day first.
 */
export function parseTime(text: string, order: DateOrder): number | null {
  const [
    ,
    first = '',
    separator,
    second = '',
    third = '',
    hour = '0',
    minutes = '00',
    offset = 'Z',
  ] = DATE_TIME.exec(text) ?? [];
  const isDayFirst = order === 'dayFirst' || separator === '.';
  const yearLastParts = isDayFirst ? [third, second, first] : [third, first, second];
  const [year = '', month = '', day = ''] =
    first.length === 4 ? [first, second, third] : yearLastParts;
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const time = Date.parse(`${date}T${hour.padStart(2, '0')}:${minutes}${offset}`);
  const isValid =
    year.length === 4 && !Number.isNaN(time) && new Date(date).getUTCDate() === Number(day);
  return isValid ? time : null;
}

/** For a command-line option, which has no other dates to show its order. */
export function parseDateOption(text: string, name: string): number {
  const time = parseTime(text, 'dayFirst');
  if (time !== null && time === parseTime(text, 'monthFirst')) return time;
  throw new Error(`${name} "${text}" is not a date; expected YYYY-MM-DD, optionally with a time`);
}
