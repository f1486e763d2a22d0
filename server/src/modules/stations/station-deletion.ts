import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { ProblemError } from '../../http/problem.js';
import { authorizeStation } from '../auth/authorization.js';
import type { User } from '../auth/tables.js';
import { normalizeSearchText } from './search-text.js';
import { publishStationChange } from './station-change.js';
import { stations } from './tables.js';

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
  context.database.delete(stations).where(eq(stations.id, stationId)).run();
  publishStationChange(context, station);
  context.domainEvents.emit('station.deleted', { stationId });
}
