import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { z } from '@hono/zod-openapi';
import { and, count, eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { createPage, type Page, type PageQuery, parseCursor } from '../../http/pagination.js';
import { ProblemError } from '../../http/problem.js';
import { authorizeStation, canReadStation } from '../auth/authorization.js';
import type { User } from '../auth/tables.js';
import { listUnits } from '../stations/equipment.js';
import type { AlarmRule, AlarmRuleInput } from './schemas.js';
import { type AlarmRuleRow, alarmRules } from './tables.js';

const MAX_RULES_PER_STATION = 200;

const sortKeySchema = z.tuple([z.number(), z.string()]);

export function listAlarmRules(
  context: ServerContext,
  user: User,
  stationId: string,
  query: PageQuery,
): Page<AlarmRule> {
  authorizeStation(context, user, stationId, 'read');
  const cursor = parseCursor(query.cursor, sortKeySchema);
  const rows = context.database
    .select()
    .from(alarmRules)
    .where(
      and(
        eq(alarmRules.stationId, stationId),
        cursor && sql`(${alarmRules.createdAt}, ${alarmRules.id}) > (${cursor[0]}, ${cursor[1]})`,
      ),
    )
    .orderBy(alarmRules.createdAt, alarmRules.id)
    .limit(query.limit + 1)
    .all();
  const page = createPage(rows, query.limit, row => [row.createdAt, row.id]);
  return { ...page, items: page.items.map(toAlarmRule) };
}

export function createAlarmRule(
  context: ServerContext,
  user: User,
  stationId: string,
  input: AlarmRuleInput,
): AlarmRule {
  authorizeStation(context, user, stationId, 'manage');
  assertUnitOfStation(context, stationId, input);
  assertBelowRuleLimit(context, stationId);
  const row = context.database
    .insert(alarmRules)
    .values({ ...toSettings(input), id: randomUUID(), stationId, createdAt: context.clock.now() })
    .returning()
    .get();
  context.domainEvents.emit('alarm-rules.changed', { stationId });
  return toAlarmRule(row);
}

/** Saving unchanged settings keeps the rule's active alarms. */
export function updateAlarmRule(
  context: ServerContext,
  user: User,
  ruleId: string,
  input: AlarmRuleInput,
): AlarmRule {
  const rule = authorizeRuleChange(context, user, ruleId);
  const settings = toSettings(input);
  if (isDeepStrictEqual(settings, toSettings(rule))) return toAlarmRule(rule);
  assertUnitOfStation(context, rule.stationId, input);
  context.database
    .update(alarmRules)
    .set({ ...settings, revision: rule.revision + 1 })
    .where(eq(alarmRules.id, ruleId))
    .run();
  context.domainEvents.emit('alarm-rules.changed', { stationId: rule.stationId });
  return toAlarmRule({ ...rule, ...settings });
}

export function deleteAlarmRule(context: ServerContext, user: User, ruleId: string): void {
  const { stationId } = authorizeRuleChange(context, user, ruleId);
  context.database.delete(alarmRules).where(eq(alarmRules.id, ruleId)).run();
  context.domainEvents.emit('alarm-rules.changed', { stationId });
}

function authorizeRuleChange(context: ServerContext, user: User, ruleId: string): AlarmRuleRow {
  const rule = context.database.select().from(alarmRules).where(eq(alarmRules.id, ruleId)).get();
  if (!rule || !canReadStation(context, user, rule.stationId)) {
    throw new ProblemError('not_found', `Alarm rule ${ruleId} does not exist`);
  }
  authorizeStation(context, user, rule.stationId, 'manage');
  return rule;
}

function assertUnitOfStation(
  { database }: ServerContext,
  stationId: string,
  { unitId }: AlarmRuleInput,
): void {
  if (unitId == null || listUnits(database, [stationId]).some(({ id }) => id === unitId)) return;
  throw new ProblemError('not_found', `Station ${stationId} has no unit ${unitId}`);
}

function assertBelowRuleLimit({ database }: ServerContext, stationId: string): void {
  const row = database
    .select({ ruleCount: count() })
    .from(alarmRules)
    .where(eq(alarmRules.stationId, stationId))
    .get();
  if ((row?.ruleCount ?? 0) < MAX_RULES_PER_STATION) return;
  throw new ProblemError(
    'alarm_rule_limit_reached',
    `A station has at most ${MAX_RULES_PER_STATION} alarm rules`,
    { limit: MAX_RULES_PER_STATION },
  );
}

function toSettings(input: AlarmRuleInput) {
  const { unitId = null, metric, op, threshold, durationS, level, deadband = null } = input;
  return { unitId, metric, op, threshold, durationS, level, deadband };
}

function toAlarmRule(row: AlarmRuleRow): AlarmRule {
  return { id: row.id, stationId: row.stationId, ...toSettings(row) };
}
