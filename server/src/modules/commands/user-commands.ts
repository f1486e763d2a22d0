import type { ServerContext } from '../../context.js';
import type { Page, PageQuery } from '../../http/pagination.js';
import { ProblemError } from '../../http/problem.js';
import { authorizeUnit, canReadStation } from '../auth/authorization.js';
import type { User } from '../auth/tables.js';
import { findCommand, listCommandsOfUnit } from './command-records.js';
import { createCommand } from './create-command.js';
import type { Command, CommandRequest } from './schemas.js';

export function createUserCommand(
  context: ServerContext,
  user: User,
  unitId: string,
  request: CommandRequest,
): Command {
  const { unit } = authorizeUnit(context, user, unitId, 'control');
  return createCommand(context, {
    ...request,
    stationId: unit.stationId,
    unit,
    origin: 'user',
    userId: user.id,
  });
}

export function getCommand(context: ServerContext, user: User, id: string): Command {
  const command = findCommand(context.database, id);
  if (!command || !canReadStation(context, user, command.stationId)) {
    throw new ProblemError('not_found', `Command ${id} does not exist`);
  }
  return command;
}

export function listUnitCommands(
  context: ServerContext,
  user: User,
  unitId: string,
  query: PageQuery,
): Page<Command> {
  authorizeUnit(context, user, unitId, 'read');
  return listCommandsOfUnit(context.database, unitId, query);
}
