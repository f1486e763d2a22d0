import type { ServerContext } from '../../context.js';
import { runAfterCommit } from '../../database/database.js';
import { findEvent } from '../events/event-queries.js';
import { findStation } from '../stations/station-queries.js';
import { publishStationChange } from '../stations/station-change.js';
import type { Audience } from './realtime-hub.js';
import { createUnitUpdate } from './unit-update.js';

/** Turns domain events into messages for the app, and into lost subscriptions. */
export function registerPublishers(context: ServerContext): void {
  const { database, domainEvents, realtime } = context;

  function refreshAccess(audience: Audience): void {
    for (const client of realtime.listClients(audience)) client.refreshAccess();
  }

  function publishLiveValues({ id }: { id: string }): void {
    const update = realtime.hasSubscribers(id) && createUnitUpdate(context, id);
    if (update) realtime.publishToStation(id, update);
  }

  /** The owner hears of a station's events without subscribing to it. */
  function publishEvent(type: 'event.new' | 'event.changed', eventId: string): void {
    const event = findEvent(database, eventId);
    if (!event) return;
    const { stationId } = event;
    const audience = { stationId, userId: findStation(database, stationId)?.ownerId };
    runAfterCommit(database, () => realtime.publish(audience, { type, event }));
  }

  domainEvents.on('token.revoked', refreshAccess);
  domainEvents.on('access.changed', refreshAccess);
  domainEvents.on('station.deleted', refreshAccess);
  domainEvents.on('station.changed', ({ stationId }) => {
    const station = findStation(database, stationId);
    if (station) publishStationChange(context, station);
    refreshAccess({ stationId });
  });

  domainEvents.on('telemetry.live', publishLiveValues);
  domainEvents.on('station.connectivity', publishLiveValues);

  domainEvents.on('event.created', ({ id }) => publishEvent('event.new', id));
  domainEvents.on('event.changed', ({ id }) => publishEvent('event.changed', id));
}
