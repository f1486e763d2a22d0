import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { and, count, eq, ne, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../context.js';
import type { Database } from '../../database/database.js';
import { createPage, type Page, type PageQuery, parseCursor } from '../../http/pagination.js';
import { createFieldProblem, ProblemError } from '../../http/problem.js';
import { authorizeStation, authorizeUnit, canReadStation } from '../auth/authorization.js';
import type { User } from '../auth/tables.js';
import { resolveOutputPct } from '../commands/command-rules.js';
import type { UnitRow } from '../stations/tables.js';
import { publishScheduleChange, selectSchedules, toSchedule } from './schedule-records.js';
import { planNextRun } from './schedule-times.js';
import type { Schedule, ScheduleCreation, ScheduleUpdate } from './schemas.js';
import { type ScheduleRow, schedules } from './tables.js';

export const MAX_SCHEDULES_PER_STATION = 200;

export function listSchedules(
  context: ServerContext,
  user: User,
  stationId: string,
  query: PageQuery,
): Page<Schedule> {
  authorizeStation(context, user, stationId, 'read');
  const cursor = parseCursor(query.cursor, z.tuple([z.string(), z.string()]));
  const condition = and(
    eq(schedules.stationId, stationId),
    cursor && sql`(${schedules.time}, ${schedules.id}) > (${cursor[0]}, ${cursor[1]})`,
  );
  const rows = selectSchedules(context.database, condition, query.limit + 1);
  return createPage(rows, query.limit, ({ time, id }) => [time, id]);
}

export function createSchedule(
  context: ServerContext,
  user: User,
  unitId: string,
  input: ScheduleCreation,
): Schedule {
  const { unit, station } = authorizeUnit(context, user, unitId, 'control');
  assertBelowLimit(context.database, station.id);
  const schedule = {
    ...input,
    id: randomUUID(),
    stationId: station.id,
    unitId,
    valuePct: input.valuePct ?? null,
    timeZone: station.timeZone,
    lastRunAt: null,
    lastStatus: null,
    lastFailureReason: null,
    lastCommandId: null,
  };
  return saveSchedule(context, unit, {
    ...schedule,
    nextRunAt: planNextRun(schedule, context.clock.now()),
  });
}

export function updateSchedule(
  context: ServerContext,
  user: User,
  id: string,
  input: ScheduleUpdate,
): Schedule {
  const previous = authorizeSchedule(context, user, id);
  const keepsAction = (input.action ?? previous.action) === previous.action;
  const schedule = { ...previous, ...(keepsAction ? {} : { valuePct: null }), ...input };
  const { unit } = authorizeUnit(context, user, schedule.unitId, 'control');
  if (unit.stationId !== previous.stationId) {
    throw createFieldProblem('unitId', `Unit ${unit.id} belongs to another station`);
  }
  const getTiming = ({ time, days, enabled }: ScheduleRow) => ({ time, days, enabled });
  // With the same timing, a run that is due at this moment must not be lost.
  if (!isDeepStrictEqual(getTiming(schedule), getTiming(previous))) {
    schedule.nextRunAt = planNextRun(schedule, context.clock.now());
  }
  return saveSchedule(context, unit, schedule);
}

export function deleteSchedule(context: ServerContext, user: User, id: string): void {
  const { stationId } = authorizeSchedule(context, user, id);
  context.database.delete(schedules).where(eq(schedules.id, id)).run();
  publishScheduleChange(context, stationId);
}

function authorizeSchedule(context: ServerContext, user: User, id: string): ScheduleRow {
  const schedule = context.database.select().from(schedules).where(eq(schedules.id, id)).get();
  if (!schedule || !canReadStation(context, user, schedule.stationId)) {
    throw new ProblemError('not_found', `Schedule ${id} does not exist`);
  }
  authorizeStation(context, user, schedule.stationId, 'control');
  return schedule;
}

function saveSchedule(context: ServerContext, unit: UnitRow, input: ScheduleRow): Schedule {
  const row = { ...input, valuePct: input.action === 'stop' ? null : input.valuePct };
  if (row.action === 'set_output' && row.valuePct === null) {
    throw createFieldProblem('valuePct', 'valuePct is required for action "set_output"');
  }
  // Disabling always succeeds, also after the unit was retired or its minKw was raised.
  if (row.enabled) {
    assertUnitCanRun(unit, row);
    assertNoConflict(context.database, row);
  }
  context.database
    .insert(schedules)
    .values(row)
    .onConflictDoUpdate({ target: schedules.id, set: row })
    .run();
  publishScheduleChange(context, row.stationId);
  return toSchedule(row, unit.name);
}

function assertUnitCanRun(unit: UnitRow, { valuePct }: ScheduleRow): void {
  if (unit.retiredAt !== null) {
    throw new ProblemError('not_found', `The gateway no longer declares unit ${unit.id}`);
  }
  resolveOutputPct(unit, valuePct);
}

function assertNoConflict(database: Database, { id, unitId, time, days }: ScheduleRow): void {
  const isSameMinute = and(
    eq(schedules.unitId, unitId),
    eq(schedules.time, time),
    eq(schedules.enabled, true),
    ne(schedules.id, id),
  );
  for (const other of selectSchedules(database, isSameMinute, MAX_SCHEDULES_PER_STATION)) {
    const sharedDays = other.days.filter(day => days.includes(day));
    if (sharedDays.length === 0) continue;
    throw new ProblemError(
      'schedule_conflict',
      `Schedule ${other.id} (${other.action}) already runs unit "${other.unitName}" at ${time} on days [${sharedDays.join()}]`,
      { scheduleId: other.id, schedule: other, sharedDays },
    );
  }
}

function assertBelowLimit(database: Database, stationId: string): void {
  const row = database
    .select({ scheduleCount: count() })
    .from(schedules)
    .where(eq(schedules.stationId, stationId))
    .get();
  if ((row?.scheduleCount ?? 0) < MAX_SCHEDULES_PER_STATION) return;
  throw new ProblemError(
    'schedule_limit_reached',
    `Station ${stationId} already has the maximum of ${MAX_SCHEDULES_PER_STATION} schedules`,
    { maxScheduleCount: MAX_SCHEDULES_PER_STATION },
  );
}
