import { asc, eq, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../database/database.js';
import { definePreparedQuery, inJsonArray } from '../../database/prepared-query.js';
import { ProblemError } from '../../http/problem.js';
import { toIsoTime } from '../../time/iso-time.js';
import { users } from '../auth/tables.js';
import { gatewayStates } from '../gateways/state-tables.js';
import { stations, type UnitRow, units } from '../stations/tables.js';
import type { Lockout } from './schemas.js';
import { lockouts } from './tables.js';

const getQueries = definePreparedQuery(database => ({
  selectByUnit: database
    .select({ id: lockouts.id })
    .from(lockouts)
    .where(eq(lockouts.unitId, sql.placeholder('unitId')))
    .prepare(),
  selectByStations: buildLockoutQuery(
    database,
    inJsonArray(lockouts.stationId, 'stationIds'),
  ).prepare(),
  selectUnitKeys: database
    .selectDistinct({ key: units.key })
    .from(lockouts)
    .innerJoin(units, eq(units.id, lockouts.unitId))
    .where(eq(lockouts.stationId, sql.placeholder('stationId')))
    .orderBy(asc(units.key))
    .prepare(),
}));

export function assertNotLockedOut(database: Database, unit: UnitRow): void {
  if (!getQueries(database).selectByUnit.get({ unitId: unit.id })) return;
  throw new ProblemError('unit_locked_out', `Unit ${unit.id} is locked out`, {
    unitId: unit.id,
    unitName: unit.name,
  });
}

export function listLockedOutUnitKeys(database: Database, stationId: string): string[] {
  return getQueries(database)
    .selectUnitKeys.all({ stationId })
    .map(({ key }) => key);
}

export function listStationLockouts(database: Database, stationIds: string[]): Lockout[] {
  return getQueries(database)
    .selectByStations.all({ stationIds: JSON.stringify(stationIds) })
    .map(toLockout);
}

/** Oldest first. A `limit` of -1 means none. */
export function selectLockouts(
  database: Database,
  condition: SQL | undefined,
  limit = -1,
): Lockout[] {
  return buildLockoutQuery(database, condition).limit(limit).all().map(toLockout);
}

function buildLockoutQuery(database: Database, condition: SQL | undefined) {
  return database
    .select({
      row: lockouts,
      stationName: stations.name,
      unit: { key: units.key, name: units.name },
      userName: users.displayName,
      gateway: gatewayStates,
    })
    .from(lockouts)
    .innerJoin(stations, eq(stations.id, lockouts.stationId))
    .innerJoin(units, eq(units.id, lockouts.unitId))
    .leftJoin(users, eq(users.id, lockouts.userId))
    .leftJoin(gatewayStates, eq(gatewayStates.serial, stations.gatewaySerial))
    .where(condition)
    .orderBy(asc(lockouts.createdAt), asc(lockouts.id));
}

type JoinedLockoutRow = Awaited<ReturnType<typeof buildLockoutQuery>>[number];

function toLockout({ row, stationName, unit, userName, gateway }: JoinedLockoutRow): Lockout {
  return {
    ...row,
    stationName,
    unitName: unit.name,
    userName,
    createdAt: toIsoTime(row.createdAt),
    acked:
      gateway !== null &&
      gateway.ackedConfigurationVersion === gateway.configurationVersion &&
      gateway.lockedOutUnitKeys.includes(unit.key),
  };
}
