import { and, asc, between, desc, eq, isNull, lt, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../context.js';
import type { Database } from '../../database/database.js';
import { definePreparedQuery } from '../../database/prepared-query.js';
import type { RangeQuery } from '../../database/range-query.js';
import { createPage, type Page, type PageQuery, parseCursor } from '../../http/pagination.js';
import { toIsoTime } from '../../time/iso-time.js';
import { users } from '../auth/tables.js';
import { ACK_TIMEOUT_MS } from './command-rules.js';
import type { Command } from './schemas.js';
import { type CommandRow, commands } from './tables.js';

type PendingCommand = Pick<
  CommandRow,
  | 'id'
  | 'stationId'
  | 'unitId'
  | 'origin'
  | 'userId'
  | 'action'
  | 'valuePct'
  | 'powerKw'
  | 'createdAt'
>;

interface CommandOutcome extends Partial<
  Pick<CommandRow, 'failureCode' | 'resultCode' | 'resultText'>
> {
  status: 'done' | 'failed' | 'timeout';
  finishedAt: number;
}

const getQueries = definePreparedQuery(database => {
  const hasId = eq(commands.id, sql.placeholder('id'));
  const isOpen = and(
    eq(commands.stationId, sql.placeholder('stationId')),
    sql`${commands.unitId} is ${sql.placeholder('unitId')}`,
    isNull(commands.finishedAt),
  );
  return {
    selectById: selectCommands(database, hasId).prepare(),
    selectOpen: selectCommands(database, isOpen).prepare(),
    insertPending: database
      .insert(commands)
      .values({
        id: sql.placeholder('id'),
        stationId: sql.placeholder('stationId'),
        unitId: sql.placeholder('unitId'),
        origin: sql.placeholder('origin'),
        userId: sql.placeholder('userId'),
        action: sql.placeholder('action'),
        valuePct: sql.placeholder('valuePct'),
        powerKw: sql.placeholder('powerKw'),
        createdAt: sql.placeholder('createdAt'),
        status: 'pending',
      })
      .prepare(),
    markSent: database
      .update(commands)
      .set({ status: 'sent', sentAt: sql`${sql.placeholder('sentAt')}` })
      .where(and(hasId, isNull(commands.finishedAt)))
      .prepare(),
    markAcked: database
      .update(commands)
      .set({ status: 'acked', ackedAt: sql`${sql.placeholder('ackedAt')}` })
      .where(hasId)
      .prepare(),
    markFinished: database
      .update(commands)
      .set({
        status: sql`${sql.placeholder('status')}`,
        failureCode: sql`${sql.placeholder('failureCode')}`,
        resultCode: sql`${sql.placeholder('resultCode')}`,
        resultText: sql`${sql.placeholder('resultText')}`,
        finishedAt: sql`${sql.placeholder('finishedAt')}`,
      })
      .where(hasId)
      .prepare(),
  };
});

export function findCommandRow(database: Database, id: string): CommandRow | undefined {
  return getQueries(database).selectById.get({ id })?.row;
}

export function findCommand(database: Database, id: string): Command | undefined {
  const result = getQueries(database).selectById.get({ id });
  return result && toCommand(result);
}

export function getStoredCommand(database: Database, id: string): Command {
  const command = findCommand(database, id);
  if (!command) throw new Error(`Command ${id} does not exist`);
  return command;
}

/** With a null `unitId`, the open command of the station's storage. */
export function findOpenCommand(
  database: Database,
  stationId: string,
  unitId: string | null,
): Command | undefined {
  const result = getQueries(database).selectOpen.get({ stationId, unitId });
  return result && toCommand(result);
}

export function insertPendingCommand(database: Database, command: PendingCommand): void {
  getQueries(database).insertPending.run(command);
}

export function markCommandSent(database: Database, id: string, sentAt: number): void {
  getQueries(database).markSent.run({ id, sentAt });
}

export function markCommandAcked(database: Database, id: string, ackedAt: number): void {
  getQueries(database).markAcked.run({ id, ackedAt });
}

export function markCommandFinished(database: Database, id: string, outcome: CommandOutcome): void {
  const defaults = { failureCode: null, resultCode: null, resultText: null };
  getQueries(database).markFinished.run({ ...defaults, ...outcome, id });
}

export function listCommandsOfUnit(
  database: Database,
  unitId: string,
  { cursor, limit }: PageQuery,
): Page<Command> {
  const beforeSequence = parseCursor(cursor, z.int());
  const condition = and(
    eq(commands.unitId, unitId),
    beforeSequence === undefined ? undefined : lt(commands.sequence, beforeSequence),
  );
  const rows = selectCommands(database, condition)
    .orderBy(desc(commands.sequence))
    .limit(limit + 1)
    .all();
  const page = createPage(rows, limit, ({ row }) => row.sequence);
  return { ...page, items: page.items.map(toCommand) };
}

export function listCommandsBetween(
  database: Database,
  stationId: string,
  { start, end, limit, order }: RangeQuery,
): Command[] {
  const sortBy = order === 'asc' ? asc : desc;
  const condition = and(eq(commands.stationId, stationId), between(commands.createdAt, start, end));
  return selectCommands(database, condition)
    .orderBy(sortBy(commands.createdAt), sortBy(commands.sequence))
    .limit(limit)
    .all()
    .map(toCommand);
}

/** Tells other modules and the station's subscribers. Call it after the change is committed. */
export function publishCommand(context: ServerContext, id: string): Command {
  return publishCommandState(context, getStoredCommand(context.database, id));
}

/** For a caller that knows the stored state, which saves one read per status in a schedule minute. */
export function publishCommandState(context: ServerContext, command: Command): Command {
  context.realtime.publishToStation(command.stationId, { type: 'command.status', command });
  context.domainEvents.emit('command.changed', command);
  return command;
}

function selectCommands(database: Database, condition: SQL | undefined) {
  return database
    .select({ row: commands, userName: users.displayName })
    .from(commands)
    .leftJoin(users, eq(users.id, commands.userId))
    .where(condition);
}

function toCommand({ row, userName }: { row: CommandRow; userName: string | null }): Command {
  const { sequence, ...fields } = row;
  return {
    ...fields,
    userName,
    createdAt: toIsoTime(row.createdAt),
    expiresAt: toIsoTime(row.createdAt + ACK_TIMEOUT_MS),
    sentAt: toIsoTime(row.sentAt),
    ackedAt: toIsoTime(row.ackedAt),
    finishedAt: toIsoTime(row.finishedAt),
  };
}
