import { and, eq, isNull } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/database.js';
import { ProblemError } from '../../http/problem.js';
import { authorizeStation } from '../auth/authorization.js';
import type { User } from '../auth/tables.js';
import { notifyLockOwnersOfDeletion } from '../lockouts/lockout-events.js';
import { workOrders } from '../work-orders/tables.js';
import { normalizeSearchText } from './search-text.js';
import { publishStationChange } from './station-change.js';
import { pendingStationDeletions, stations } from './tables.js';

/** Sends no command: the units keep running, and the gateway becomes unclaimed. */
export function deleteStation(
  context: ServerContext,
  user: User,
  stationId: string,
  typedName: string,
): void {
  const station = authorizeStation(context, user, stationId, 'manage');
  if (normalizeSearchText(typedName) !== normalizeSearchText(station.name)) {
    throw new ProblemError(
      'station_name_mismatch',
      `name "${typedName}" is not the station's name`,
    );
  }
  assertNoOpenOrder(context, stationId);
  const { database } = context;
  runTransaction(database, () => {
    notifyLockOwnersOfDeletion(context, station);
    database.delete(stations).where(eq(stations.id, stationId)).run();
    database.insert(pendingStationDeletions).values({ stationId }).run();
  });
  publishStationChange(context, station);
  context.domainEvents.emit('station.deleted', { stationId });
  finishStationDeletions(context);
}

function assertNoOpenOrder({ database }: ServerContext, stationId: string): void {
  const order = database
    .select({ id: workOrders.id })
    .from(workOrders)
    .where(and(eq(workOrders.stationId, stationId), isNull(workOrders.closedAt)))
    .get();
  if (order) {
    throw new ProblemError('station_has_open_order', `Work order ${order.id} is still open`);
  }
}

/** Runs on start too, for a deletion that a crash interrupted. */
export function finishStationDeletions({ database, telemetry }: ServerContext): void {
  for (const { stationId } of database.select().from(pendingStationDeletions).all()) {
    telemetry.deleteStation(stationId);
    database
      .delete(pendingStationDeletions)
      .where(eq(pendingStationDeletions.stationId, stationId))
      .run();
  }
}
