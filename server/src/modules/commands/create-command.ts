import { eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { runAfterCommit, runTransaction } from '../../database/database.js';
import { definePreparedQuery } from '../../database/prepared-query.js';
import { ProblemError } from '../../http/problem.js';
import { deleteExclusion, findExclusion, saveExclusion } from '../exclusions/exclusions.js';
import type { GatewayConnection } from '../gateways/gateway-connections.js';
import type { LiveStation } from '../live/live-station.js';
import { assertNotLockedOut } from '../lockouts/lockout-records.js';
import { type StationRow, stations, storageSystems, type UnitRow } from '../stations/tables.js';
import {
  findCommand,
  findOpenCommand,
  getStoredCommand,
  insertPendingCommand,
  markCommandFinished,
  publishCommand,
} from './command-records.js';
import {
  ACK_TIMEOUT_MS,
  assertStorageAccepts,
  assertUnitAccepts,
  resolveOutputPct,
  type UnitAction,
} from './command-rules.js';
import { storeModeChange } from './mode-changes.js';
import { assertOriginAllowed, getExclusionChange, type OriginRequest } from './origin-rules.js';
import type { Command } from './schemas.js';
import { sendCommands, type StoredCommand } from './send-commands.js';

interface CommonInput {
  /** Repeating an id returns the existing command and sends nothing. */
  id: string;
  stationId: string;
  origin: Command['origin'];
  userId: string | null;
}

interface UnitInput extends CommonInput {
  action: UnitAction;
  unit: UnitRow;
  valuePct?: number | null;
  /** With `stop`: fails the unit's open command first. */
  supersede?: boolean | null;
}

interface StorageInput extends CommonInput {
  action: 'set_storage_power';
  powerKw: number;
}

interface ModeInput extends CommonInput {
  action: 'set_mode';
  mode: StationRow['mode'];
}

type CommandInput = UnitInput | StorageInput | ModeInput;

/** What the gateway is asked to do, and with which unit. */
interface CommandTarget {
  unitId: string | null;
  unitKey?: string;
  valuePct?: number;
  powerKw?: number;
}

const getStationModeQuery = definePreparedQuery(database =>
  database
    .select({ mode: stations.mode })
    .from(stations)
    .where(eq(stations.id, sql.placeholder('stationId')))
    .prepare(),
);

/** Stores and sends one command, whatever its origin. The caller has authorized it. */
export function createCommand(context: ServerContext, input: CommandInput): Command {
  const existingCommand = findCommand(context.database, input.id);
  if (existingCommand) {
    assertSameRequest(existingCommand, input);
    return existingCommand;
  }
  if (input.action === 'set_mode') return recordModeChange(context, input);
  const command = runTransaction(context.database, () => storeCommand(context, input));
  sendCommands(context, [command]);
  return getStoredCommand(context.database, input.id);
}

/**
 * Checks and stores every command for a gateway. Call it in a transaction, which many commands can
 * share, and pass the results to `sendCommands` directly after the commit.
 */
export function storeCommand(
  context: ServerContext,
  input: UnitInput | StorageInput,
): StoredCommand {
  const { database, clock } = context;
  const { id, stationId, origin, userId, action } = input;
  if ('unit' in input && action !== 'stop') assertNotLockedOut(database, input.unit);
  const { connection, liveStation } = getOnlineStation(context, stationId);
  const originRequest = 'unit' in input ? getOriginRequest(context, input) : undefined;
  if (originRequest) assertOriginAllowed(originRequest);
  const openCommand = findOpenCommand(database, stationId, getUnitId(input));
  if (openCommand && !(input.action === 'stop' && input.supersede)) {
    throw new ProblemError(
      'command_open',
      `Command ${openCommand.id} (${openCommand.action}) is still ${openCommand.status}`,
      { commandId: openCommand.id, command: openCommand },
    );
  }
  const { unitId, ...parameters } =
    input.action === 'set_storage_power'
      ? resolveStorageTarget(context, liveStation, input)
      : resolveUnitTarget(liveStation, input);

  const createdAt = clock.now();
  if (openCommand) {
    markCommandFinished(database, openCommand.id, {
      status: 'failed',
      failureCode: 'superseded',
      finishedAt: createdAt,
    });
  }
  const { valuePct = null, powerKw = null } = parameters;
  insertPendingCommand(database, {
    id,
    stationId,
    unitId,
    origin,
    userId,
    action,
    valuePct,
    powerKw,
    createdAt,
  });
  const expiresAt = createdAt + ACK_TIMEOUT_MS;
  return {
    id,
    stationId,
    connection,
    message: { type: 'command', commandId: id, action, ...parameters, expiresAt },
    supersededId: openCommand?.id,
    hasExclusionChanged:
      'unit' in input &&
      !!originRequest &&
      applyExclusionChange(context, input.unit, originRequest),
  };
}

function getUnitId(input: CommandInput): string | null {
  return 'unit' in input ? input.unit.id : null;
}

function assertSameRequest(command: Command, input: CommandInput): void {
  const isSameRequest =
    command.stationId === input.stationId &&
    command.unitId === getUnitId(input) &&
    command.action === input.action &&
    (input.action !== 'set_output' || command.valuePct === input.valuePct);
  if (!isSameRequest) {
    throw new ProblemError('command_id_in_use', `id ${input.id} belongs to a different command`);
  }
}

/** Commands are never queued, so a station whose socket has just closed is refused as well. */
export function getOnlineStation(
  context: ServerContext,
  stationId: string,
): { connection: GatewayConnection; liveStation: LiveStation } {
  const liveStation = context.liveStations.get(stationId);
  const connection = context.gatewayConnections.getByStation(stationId);
  if (!connection || !liveStation?.online) {
    throw new ProblemError('station_offline', `Station ${stationId} is offline`);
  }
  return { connection, liveStation };
}

function getOriginRequest({ database }: ServerContext, input: UnitInput): OriginRequest {
  const station = getStationModeQuery(database).get({ stationId: input.stationId });
  return {
    origin: input.origin,
    action: input.action,
    mode: station?.mode ?? 'manual',
    exclusionReason: findExclusion(database, input.unit.id)?.reason,
  };
}

/** Returns whether the unit's exclusion changed. */
function applyExclusionChange(
  context: ServerContext,
  unit: UnitRow,
  request: OriginRequest,
): boolean {
  const change = getExclusionChange(request);
  if (change === 'resume') {
    return request.exclusionReason !== undefined && deleteExclusion(context.database, unit.id);
  }
  return change !== null && saveExclusion(context, unit, change);
}

function resolveUnitTarget(liveStation: LiveStation, input: UnitInput): CommandTarget {
  const { unit, action } = input;
  assertUnitAccepts(
    unit,
    liveStation.units.find(({ id }) => id === unit.id),
    action,
  );
  const valuePct = action === 'stop' ? undefined : resolveOutputPct(unit, input.valuePct);
  return { unitId: unit.id, unitKey: unit.key, valuePct };
}

function resolveStorageTarget(
  { database, clock }: ServerContext,
  liveStation: LiveStation,
  { stationId, powerKw }: StorageInput,
): CommandTarget {
  const storage = database
    .select()
    .from(storageSystems)
    .where(eq(storageSystems.stationId, stationId))
    .get();
  assertStorageAccepts(storage, liveStation.storage, powerKw, clock.now());
  return { unitId: null, powerKw };
}

function recordModeChange(context: ServerContext, input: ModeInput): Command {
  const { database, clock } = context;
  storeModeChange(database, input, clock.now());
  runAfterCommit(database, () => publishCommand(context, input.id));
  return getStoredCommand(database, input.id);
}
