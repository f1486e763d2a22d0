import type { ServerContext } from '../../context.js';
import type { Page } from '../../http/pagination.js';
import { createFieldProblem } from '../../http/problem.js';
import { toDayNumber } from '../../time/time-zones.js';
import { authorizeStation } from '../auth/authorization.js';
import type { User } from '../auth/tables.js';
import type { DateRange } from './input-schemas.js';
import type { DailyGeneration } from './schemas.js';

const MAX_DAY_COUNT = 731;

export function listDailyGeneration(
  context: ServerContext,
  user: User,
  stationId: string,
  { from, to }: DateRange,
): Page<DailyGeneration> {
  authorizeStation(context, user, stationId, 'read');
  const dayCount = toDayNumber(to) - toDayNumber(from) + 1;
  if (dayCount < 1 || dayCount > MAX_DAY_COUNT) {
    const message = `from=${from} and to=${to} must span 1 to ${MAX_DAY_COUNT} days`;
    throw createFieldProblem('to', message);
  }
  return { items: context.telemetry.getDailyGeneration(stationId, from, to), nextCursor: null };
}
