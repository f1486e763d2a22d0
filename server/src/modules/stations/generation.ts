import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import type { Page } from '../../http/pagination.js';
import { ProblemError } from '../../http/problem.js';
import { DAY_MS } from '../../time/durations.js';
import { getLocalDate, getUtcOffsetMinutes } from '../../time/time-zones.js';
import { authorizeStation } from '../auth/authorization.js';
import type { User } from '../auth/tables.js';
import type { DateRange } from './input-schemas.js';
import type { DailyGeneration } from './schemas.js';
import { stations } from './tables.js';

const MAX_DAY_COUNT = 731;

export function getToday({ database, clock }: ServerContext, stationId: string) {
  const timeZone =
    database.select().from(stations).where(eq(stations.id, stationId)).get()?.timeZone ?? 'UTC';
  return {
    date: getLocalDate(clock.now(), timeZone),
    utcOffsetMinutes: getUtcOffsetMinutes(clock.now(), timeZone),
    kwh: null as number | null,
    kwhByUnitId: new Map<string, number | null>(),
  };
}

export function listDailyGeneration(
  context: ServerContext,
  user: User,
  stationId: string,
  { from, to }: DateRange,
): Page<DailyGeneration> {
  authorizeStation(context, user, stationId, 'read');
  const dayCount = (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
  if (dayCount < 1 || dayCount > MAX_DAY_COUNT) {
    const message = `from (${from}) to to (${to}) must span 1 to ${MAX_DAY_COUNT} days`;
    throw new ProblemError('validation_failed', message, { errors: [{ field: 'to', message }] });
  }
  const items = Array.from({ length: dayCount }, (_, index) => ({
    date: getLocalDate(Date.parse(from) + index * DAY_MS, 'UTC'),
    kwh: null,
    complete: false,
  }));
  return { items, nextCursor: null };
}
