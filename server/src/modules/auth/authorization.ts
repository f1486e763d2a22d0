import { and, eq, isNull, type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { definePreparedQuery } from '../../database/prepared-query.js';
import { ProblemError } from '../../http/problem.js';
import { type StationRow, stations, type UnitRow, units } from '../stations/tables.js';
import { workOrders } from '../work-orders/tables.js';
import type { Role, User } from './tables.js';

/**
 * `manage` changes a station's settings and `control` commands its equipment. Both are the owner's
 * alone. A technician with an open order may `lock` a unit out too.
 */
type StationAction = 'read' | 'manage' | 'control' | 'lock';

/** A user, or the placeholders for one in a prepared query. */
interface Reader {
  role: Role | null;
  id: string | Placeholder;
  orgId: string | Placeholder | null;
}

const STATION_QUERIES: Record<Role, ReturnType<typeof defineStationQuery>> = {
  operator: defineStationQuery('operator'),
  dispatcher: defineStationQuery('dispatcher'),
  technician: defineStationQuery('technician'),
};

/** The single definition of read access, as a condition on the `stations` table. */
export function whereStationReadable(user: Reader): SQL {
  if (user.role === 'operator') return eq(stations.ownerId, user.id);
  if (user.role === 'dispatcher' && user.orgId !== null) {
    return eq(stations.serviceOrganizationId, user.orgId);
  }
  if (user.role === 'technician') {
    const openOrders = sql`select ${workOrders.stationId}, ${workOrders.organizationId} from ${workOrders}
      where ${whereOrderAssigned(user)} and ${isNull(workOrders.closedAt)}`;
    return sql`(${stations.id}, ${stations.serviceOrganizationId}) in (${openOrders})`;
  }
  return sql`0`;
}

/** A technician's own orders, as a condition on `work_orders`. Leaving the organization ends them. */
export function whereOrderAssigned({ id, orgId }: Reader): SQL {
  if (orgId === null) return sql`0`;
  // The unary plus keeps the planner on the technician's index, not the whole organization's.
  return sql`(${eq(workOrders.technicianId, id)} and +${workOrders.organizationId} = ${orgId})`;
}

export function canReadStation(context: ServerContext, user: User, stationId: string): boolean {
  return findReadableStation(context, user, stationId) !== undefined;
}

/** Throws 404 when the user may not read the station, and 403 when only `action` is forbidden. */
export function authorizeStation(
  context: ServerContext,
  user: User,
  stationId: string,
  action: StationAction,
): StationRow {
  const station = findReadableStation(context, user, stationId);
  if (!station) throw new ProblemError('not_found', `Station ${stationId} does not exist`);
  assertActionAllowed(user, station, action);
  return station;
}

export function authorizeUnit(
  { database }: ServerContext,
  user: User,
  unitId: string,
  action: StationAction,
): { unit: UnitRow; station: StationRow } {
  const row = database
    .select({ unit: units, station: stations })
    .from(units)
    .innerJoin(stations, eq(stations.id, units.stationId))
    .where(and(eq(units.id, unitId), whereStationReadable(user)))
    .get();
  if (!row) throw new ProblemError('not_found', `Unit ${unitId} does not exist`);
  assertActionAllowed(user, row.station, action);
  return row;
}

/** Returns the id of the user's organization. Only its dispatchers see its codes and team. */
export function authorizeOrganization(user: User): string {
  if (user.orgId === null) throw new ProblemError('not_found', 'The user has no organization');
  requireRole(user, 'dispatcher');
  return user.orgId;
}

export function requireRole(user: User, ...roles: Role[]): void {
  if (user.role === null || !roles.includes(user.role)) {
    throw new ProblemError(
      'forbidden',
      `This action needs the role ${roles.join(' or ')}, not ${user.role}`,
    );
  }
}

/** A null `orgId` equals no organization in SQL, so it grants nothing here either. */
function defineStationQuery(role: Role) {
  const reader = { role, id: sql.placeholder('userId'), orgId: sql.placeholder('orgId') };
  return definePreparedQuery(database =>
    database
      .select()
      .from(stations)
      .where(and(eq(stations.id, sql.placeholder('stationId')), whereStationReadable(reader)))
      .prepare(),
  );
}

function findReadableStation({ database }: ServerContext, user: User, stationId: string) {
  if (user.role === null) return undefined;
  const query = STATION_QUERIES[user.role](database);
  return query.get({ stationId, userId: user.id, orgId: user.orgId });
}

function assertActionAllowed(user: User, station: StationRow, action: StationAction): void {
  if (action === 'lock' && user.role === 'technician') return;
  if (action !== 'read' && station.ownerId !== user.id) {
    throw new ProblemError('forbidden', `Only the owner may ${action} station ${station.id}`);
  }
}
