import type { ServerContext } from '../../context.js';
import type { StationRow } from './tables.js';

/** Tells everyone whose list has the station, as given, to refetch. The message holds only its id. */
export function publishStationChange({ realtime }: ServerContext, station: StationRow): void {
  const stationId = station.id;
  realtime.publish(
    { stationId, userId: station.ownerId, organizationId: station.serviceOrganizationId },
    { type: 'resource.changed', resource: 'station', stationId, id: stationId },
  );
}
