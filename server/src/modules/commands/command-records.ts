import { and, desc, eq, isNull, lt, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../context.js';
import type { Database } from '../../database/database.js';
import { createPage, type Page, type PageQuery, parseCursor } from '../../http/pagination.js';
import { toIsoTime } from '../../time/iso-time.js';
import { users } from '../auth/tables.js';
import { ACK_TIMEOUT_MS } from './command-rules.js';
import type { Command } from './schemas.js';
import { type CommandRow, commands } from './tables.js';

export function findCommandRow(database: Database, id: string): CommandRow | undefined {
  return database.select().from(commands).where(eq(commands.id, id)).get();
}

export function findCommand(database: Database, id: string): Command | undefined {
  return selectCommands(database, eq(commands.id, id), 1).map(toCommand)[0];
}

/** With a null `unitId`, the open command of the station's storage. */
export function findOpenCommand(
  database: Database,
  stationId: string,
  unitId: string | null,
): Command | undefined {
  const row = database
    .select({ id: commands.id })
    .from(commands)
    .where(
      and(
        eq(commands.stationId, stationId),
        unitId === null ? isNull(commands.unitId) : eq(commands.unitId, unitId),
        isNull(commands.finishedAt),
      ),
    )
    .get();
  return row && findCommand(database, row.id);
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
  const rows = selectCommands(database, condition, limit + 1);
  const page = createPage(rows, limit, ({ row }) => row.sequence);
  return { ...page, items: page.items.map(toCommand) };
}

export function updateCommand(database: Database, id: string, changes: Partial<CommandRow>): void {
  database.update(commands).set(changes).where(eq(commands.id, id)).run();
}

/** Tells other modules and the station's subscribers. Call it after the change is committed. */
export function publishCommand(context: ServerContext, id: string): Command {
  const command = findCommand(context.database, id);
  if (!command) throw new Error(`Command ${id} does not exist`);
  context.realtime.publishToStation(command.stationId, { type: 'command.status', command });
  context.domainEvents.emit('command.changed', command);
  return command;
}

function selectCommands(database: Database, condition: SQL | undefined, limit: number) {
  return database
    .select({ row: commands, userName: users.displayName })
    .from(commands)
    .leftJoin(users, eq(users.id, commands.userId))
    .where(condition)
    .orderBy(desc(commands.sequence))
    .limit(limit)
    .all();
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
