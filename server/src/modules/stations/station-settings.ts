import { randomUUID } from 'node:crypto';
import lookUpTimeZone from '@photostructure/tz-lookup';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/database.js';
import { createFieldProblem } from '../../http/problem.js';
import { authorizeStation } from '../auth/authorization.js';
import type { User } from '../auth/tables.js';
import { createCommand } from '../commands/create-command.js';
import { findGateway } from '../gateways/provisioning.js';
import { findDefaultOrganization, getOrganizationByCode } from '../organizations/organizations.js';
import { getPairableGateway } from './discovery.js';
import { saveEquipment } from './equipment.js';
import type { StationCreation, StationUpdate } from './input-schemas.js';
import type { Station } from './schemas.js';
import { normalizeSearchText } from './search-text.js';
import { publishStationChange } from './station-change.js';
import { getStation } from './station-queries.js';
import { type StationRow, stations } from './tables.js';

export function getDefaultTimeZone({ lat, lon }: { lat: number; lon: number }): string {
  return lookUpTimeZone(lat, lon);
}

export function createStation(context: ServerContext, user: User, input: StationCreation): Station {
  const { database } = context;
  assertLevelRange(input);
  const gateway = getPairableGateway(context, user, input.gatewaySerial);
  const stationId = randomUUID();
  runTransaction(database, () => {
    database
      .insert(stations)
      .values({
        ...input,
        id: stationId,
        ownerId: user.id,
        serviceOrganizationId:
          findGateway(database, gateway.serial)?.supplierOrganizationId ??
          findDefaultOrganization(context)?.id,
        searchName: normalizeSearchText(input.name),
        timeZone: input.timeZone ?? getDefaultTimeZone(input),
        createdAt: context.clock.now(),
      })
      .run();
    saveEquipment(context, stationId, gateway);
  });
  context.domainEvents.emit('station.changed', { stationId });
  return getStation(context, user, stationId);
}

export function updateStation(
  context: ServerContext,
  user: User,
  stationId: string,
  input: StationUpdate,
): Station {
  const { database } = context;
  const station = authorizeStation(context, user, stationId, 'manage');
  assertLevelRange({ ...station, ...input });
  const newGateway =
    input.gatewaySerial !== undefined && input.gatewaySerial !== station.gatewaySerial
      ? getPairableGateway(context, user, input.gatewaySerial)
      : undefined;
  runTransaction(database, () => {
    database
      .update(stations)
      .set({
        ...input,
        searchName: normalizeSearchText(input.name ?? station.name),
        // Left out unless it is new, so that a concurrent release is not undone.
        gatewaySerial: newGateway?.serial,
        mode: newGateway && 'manual',
      })
      .where(eq(stations.id, stationId))
      .run();
    if (!newGateway) return;
    saveEquipment(context, stationId, newGateway);
    recordReturnToManual(context, user, station);
  });
  if (newGateway) context.liveStations.resetLevel(stationId);
  context.domainEvents.emit('station.changed', { stationId });
  return getStation(context, user, stationId);
}

export function changeServiceOrganization(
  context: ServerContext,
  user: User,
  stationId: string,
  serviceCode: string,
): Station {
  const station = authorizeStation(context, user, stationId, 'manage');
  const organization = getOrganizationByCode(context, user.id, 'service', serviceCode);
  context.database
    .update(stations)
    .set({ serviceOrganizationId: organization.id })
    .where(eq(stations.id, stationId))
    .run();
  // `station` still names the previous organization, whose dispatchers lose it from their lists.
  publishStationChange(context, station);
  context.domainEvents.emit('station.changed', { stationId });
  return getStation(context, user, stationId);
}

function recordReturnToManual(context: ServerContext, user: User, station: StationRow): void {
  if (station.mode === 'manual') return;
  createCommand(context, {
    id: randomUUID(),
    stationId: station.id,
    origin: 'user',
    userId: user.id,
    action: 'set_mode',
    mode: 'manual',
  });
}

function assertLevelRange({ levelMin, levelMax }: { levelMin: number; levelMax: number }): void {
  if (levelMin < levelMax) return;
  const message = `levelMax (${levelMax}) must be above levelMin (${levelMin})`;
  throw createFieldProblem('levelMax', message);
}
