import type { ServerContext } from '../../context.js';
import { runTransaction, runWithoutSync } from '../../database/database.js';
import { toIsoTime } from '../../time/iso-time.js';
import type { GatewayConnection } from '../gateways/gateway-connections.js';
import type { ServerMessageOf } from '../gateways/protocol.js';
import { markCommandSent, publishCommand, publishCommandState } from './command-records.js';
import type { Command } from './schemas.js';

/** A command that is stored and not yet sent. */
export interface StoredCommand {
  id: string;
  stationId: string;
  connection: GatewayConnection;
  message: ServerMessageOf<'command'>;
  supersededId: string | undefined;
  hasExclusionChanged: boolean;
}

/** Call it directly after the commit that stored the commands. Their new statuses share one commit. */
export function sendCommands(context: ServerContext, storedCommands: StoredCommand[]): void {
  const { database, clock, domainEvents } = context;
  const sentCommands: Command[] = [];
  for (const command of storedCommands) {
    const { id, stationId, supersededId } = command;
    if (command.hasExclusionChanged) domainEvents.emit('station.changed', { stationId });
    if (supersededId) publishCommand(context, supersededId);
    // A later Stop of the same batch may have superseded it.
    const pendingCommand = publishCommand(context, id);
    if (pendingCommand.finishedAt !== null) continue;
    command.connection.send(command.message);
    sentCommands.push(pendingCommand);
  }
  const sentAt = clock.now();
  try {
    const markAllSent = () =>
      sentCommands.forEach(({ id }) => markCommandSent(database, id, sentAt));
    // `pending` and `sent` time out alike, so the difference needs no fsync.
    runWithoutSync(database, () => runTransaction(database, markAllSent));
  } catch (error) {
    // The commands are stored and on their way, so the caller must not report them as refused.
    context.logger.error({ err: error }, 'Marking commands as sent failed');
  }
  const changes = { status: 'sent', sentAt: toIsoTime(sentAt) } as const;
  for (const command of sentCommands) publishCommandState(context, { ...command, ...changes });
}
