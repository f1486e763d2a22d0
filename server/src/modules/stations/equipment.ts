import { randomUUID } from 'node:crypto';
import { and, asc, eq, isNull, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { type Database, runTransaction } from '../../database/database.js';
import { definePreparedQuery, inJsonArray } from '../../database/prepared-query.js';
import type { GatewayConnection } from '../gateways/gateway-connections.js';
import type { UnitDeclaration } from '../gateways/protocol.js';
import { stations, type StorageSystemRow, storageSystems, type UnitRow, units } from './tables.js';

type DeclaredEquipment = Pick<GatewayConnection, 'units' | 'storage'>;

const getQueries = definePreparedQuery(database => ({
  selectCurrentUnits: database
    .select()
    .from(units)
    .where(and(inJsonArray(units.stationId, 'stationIds'), isNull(units.retiredAt)))
    .orderBy(asc(units.sortIndex))
    .prepare(),
  selectAllUnits: database
    .select()
    .from(units)
    .where(eq(units.stationId, sql.placeholder('stationId')))
    .prepare(),
  selectStorageSystems: database
    .select()
    .from(storageSystems)
    .where(inJsonArray(storageSystems.stationId, 'stationIds'))
    .prepare(),
}));

/** The stations' current units, in the order that their gateways declare them. */
export function listUnits(database: Database, stationIds: string[]): UnitRow[] {
  return getQueries(database).selectCurrentUnits.all({ stationIds: JSON.stringify(stationIds) });
}

export function listStorageSystems(database: Database, stationIds: string[]): StorageSystemRow[] {
  return getQueries(database).selectStorageSystems.all({ stationIds: JSON.stringify(stationIds) });
}

/** Follows what claimed gateways declare. An unchanged declaration, the usual one, writes nothing. */
export function registerEquipmentSync(context: ServerContext): void {
  context.domainEvents.on('gateway.connected', ({ serial, stationId }) => {
    const gateway = context.gatewayConnections.get(serial);
    if (!gateway || stationId === null) return;
    if (runTransaction(context.database, () => saveEquipment(context, stationId, gateway))) {
      context.domainEvents.emit('station.changed', { stationId });
    }
  });
}

/** Call it inside a transaction. Returns whether anything changed. */
export function saveEquipment(
  context: ServerContext,
  stationId: string,
  equipment: DeclaredEquipment,
): boolean {
  const unitsChanged = saveUnits(context, stationId, equipment.units);
  if (unitsChanged) saveUnitPriority(context.database, stationId);
  return saveStorage(context.database, stationId, equipment.storage) || unitsChanged;
}

/** Units are matched by key, so that they keep their id and with it their history. */
function saveUnits(
  { database, clock }: ServerContext,
  stationId: string,
  declaredUnits: UnitDeclaration[],
): boolean {
  const rows = getQueries(database).selectAllUnits.all({ stationId });
  const changedUnits = declaredUnits
    .map(toUnitSettings)
    .filter(settings => !rows.some(row => hasValues(row, settings)));
  const retiredIds = rows
    .filter(row => row.retiredAt === null && !declaredUnits.some(unit => unit.key === row.key))
    .map(row => row.id);

  for (const settings of changedUnits) {
    database
      .insert(units)
      .values({ ...settings, id: randomUUID(), stationId })
      .onConflictDoUpdate({ target: [units.stationId, units.key], set: settings })
      .run();
  }
  for (const id of retiredIds) {
    database.update(units).set({ retiredAt: clock.now() }).where(eq(units.id, id)).run();
  }
  return changedUnits.length > 0 || retiredIds.length > 0;
}

function toUnitSettings(unit: UnitDeclaration, sortIndex: number) {
  return {
    key: unit.key,
    name: unit.name,
    sortIndex,
    ratedKw: unit.ratedKw,
    minKw: unit.minKw ?? 0,
    counterStepKwh: unit.counterStepKwh ?? 1,
    counterModulusKwh: unit.counterModulusKwh ?? null,
    retiredAt: null,
  };
}

/** Keeps the owner's order, drops retired units and appends new ones. */
function saveUnitPriority(database: Database, stationId: string): void {
  const unitIds = listUnits(database, [stationId]).map(unit => unit.id);
  const station = database.select().from(stations).where(eq(stations.id, stationId)).get();
  const keptIds = station?.unitPriority.filter(id => unitIds.includes(id)) ?? [];
  database
    .update(stations)
    .set({ unitPriority: [...new Set([...keptIds, ...unitIds])] })
    .where(eq(stations.id, stationId))
    .run();
}

function saveStorage(
  database: Database,
  stationId: string,
  storage: DeclaredEquipment['storage'],
): boolean {
  const [row] = listStorageSystems(database, [stationId]);
  if (!storage) {
    if (row) database.delete(storageSystems).where(eq(storageSystems.id, row.id)).run();
    return row !== undefined;
  }
  const { capacityKwh, maxChargeKw, maxDischargeKw } = storage;
  const settings = { capacityKwh, maxChargeKw, maxDischargeKw };
  if (row && hasValues(row, settings)) return false;
  database
    .insert(storageSystems)
    .values({ ...settings, id: randomUUID(), stationId })
    .onConflictDoUpdate({ target: storageSystems.stationId, set: settings })
    .run();
  return true;
}

function hasValues(row: Record<string, unknown>, values: Record<string, unknown>): boolean {
  return Object.entries(values).every(([name, value]) => row[name] === value);
}
