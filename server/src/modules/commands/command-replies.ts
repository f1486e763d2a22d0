import { and, eq, gt, isNotNull, notExists, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { type Database, runTransaction, runWithoutSync } from '../../database/database.js';
import { definePreparedQuery } from '../../database/prepared-query.js';
import { toIsoTime } from '../../time/iso-time.js';
import { recordEvent } from '../events/event-log.js';
import type { GatewayMessageOf } from '../gateways/protocol.js';
import { units } from '../stations/tables.js';
import {
  findCommand,
  findCommandRow,
  markCommandAcked,
  markCommandFinished,
  publishCommand,
  publishCommandState,
} from './command-records.js';
import { type CommandRow, commands } from './tables.js';

type CommandResult = GatewayMessageOf<'command.result'>;

const getSaveLastOutputQuery = definePreparedQuery(database => {
  const newerCommands = database
    .select({ id: commands.id })
    .from(commands)
    .where(
      and(
        eq(commands.unitId, sql.placeholder('unitId')),
        gt(commands.sequence, sql.placeholder('sequence')),
        eq(commands.status, 'done'),
        isNotNull(commands.valuePct),
      ),
    );
  return database
    .update(units)
    .set({ lastOutputPct: sql`${sql.placeholder('valuePct')}` })
    .where(and(eq(units.id, sql.placeholder('unitId')), notExists(newerCommands)))
    .prepare();
});

/** Ignores a repeated or late ack, and one for another station's command. */
export function recordCommandAck(
  context: ServerContext,
  stationId: string,
  commandId: string,
): void {
  const command = findCommand(context.database, commandId);
  if (command?.stationId !== stationId) return;
  if (command.ackedAt !== null || command.finishedAt !== null) return;
  const ackedAt = context.clock.now();
  // Thousands arrive together in a schedule minute. A lost ack only makes its command time out sooner.
  runWithoutSync(context.database, () => markCommandAcked(context.database, commandId, ackedAt));
  publishCommandState(context, { ...command, status: 'acked', ackedAt: toIsoTime(ackedAt) });
}

/** Idempotent, because the gateway sends a result until it is acked. */
export function recordCommandResult(
  context: ServerContext,
  stationId: string,
  result: CommandResult,
): void {
  const command = findCommandRow(context.database, result.commandId);
  if (command?.stationId !== stationId) return;
  if (command.finishedAt === null) {
    // A result that a power loss undoes leaves its command open, so it times out as "outcome unknown".
    runWithoutSync(context.database, () => finishCommand(context, command, result));
  } else if (command.status !== result.status) {
    recordLateResult(context, command, result);
  }
}

function finishCommand(context: ServerContext, command: CommandRow, result: CommandResult): void {
  const { database } = context;
  runTransaction(database, () => {
    markCommandFinished(database, command.id, {
      status: result.status,
      failureCode: result.status === 'failed' ? 'gateway_failure' : null,
      resultCode: result.resultCode ?? null,
      resultText: result.resultText ?? null,
      finishedAt: context.clock.now(),
    });
    if (result.status === 'done') saveLastOutput(database, command);
  });
  publishCommand(context, command.id);
}

/** The command keeps the status that its user saw; the event tells what really happened. */
function recordLateResult(
  context: ServerContext,
  command: CommandRow,
  result: CommandResult,
): void {
  if (result.status === 'done') saveLastOutput(context.database, command);
  recordEvent(context, {
    stationId: command.stationId,
    unitId: command.unitId,
    level: result.status === 'done' ? 'warning' : 'info',
    source: 'system',
    code: 'command_late_result',
    parameters: {
      commandId: command.id,
      action: command.action,
      status: result.status,
      resultCode: result.resultCode ?? null,
      resultText: result.resultText ?? null,
    },
    text: `The station reported a late result for command "${command.action}": ${result.status}`,
    deduplicationKey: `command_late_result:${command.id}`,
  });
}

/** Remembers the output for the next Start, unless a newer command has already set one. */
function saveLastOutput(database: Database, { unitId, valuePct, sequence }: CommandRow): void {
  if (unitId === null || valuePct === null) return;
  getSaveLastOutputQuery(database).run({ unitId, valuePct, sequence });
}
