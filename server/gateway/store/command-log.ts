import { eq, isNull, lte } from 'drizzle-orm';
import type { Database } from '../../src/database/database.js';
import type { GatewayMessageOf, ServerMessageOf } from '../../src/modules/gateways/protocol.js';
import { commands } from './tables.js';

/** A command expires in 30 s, long before this many later ones can displace its id. */
const MAX_COMMAND_COUNT = 10_000;

export function createCommandLog(database: Database) {
  return {
    find(commandId: string) {
      return database.select().from(commands).where(eq(commands.commandId, commandId)).get();
    },

    add(command: ServerMessageOf<'command'>): void {
      const { position } = database
        .insert(commands)
        .values({ commandId: command.commandId, command })
        .returning({ position: commands.position })
        .get();
      database
        .delete(commands)
        .where(lte(commands.position, position - MAX_COMMAND_COUNT))
        .run();
    },

    setResult(result: GatewayMessageOf<'command.result'>): void {
      database
        .update(commands)
        .set({ result })
        .where(eq(commands.commandId, result.commandId))
        .run();
    },

    listOpen(): ServerMessageOf<'command'>[] {
      const rows = database.select().from(commands).where(isNull(commands.result)).all();
      return rows.map(row => row.command);
    },
  };
}
