import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import type { CancelTimer } from '../../time/clock.js';
import { SECOND_MS } from '../../time/durations.js';
import { findGateway } from './provisioning.js';
import { gatewayChanges } from './tables.js';

/** Applies what admin commands did to gateways that are connected to this server. */
export function startProvisioningWatcher(context: ServerContext): CancelTimer {
  const selectChanges = context.database.select().from(gatewayChanges).prepare();
  return context.clock.setInterval(() => {
    for (const { id, serial, releasedStationId } of selectChanges.all()) {
      if (releasedStationId === null) disconnectIfSecretChanged(context, serial);
      else context.domainEvents.emit('station.changed', { stationId: releasedStationId });
      context.database.delete(gatewayChanges).where(eq(gatewayChanges.id, id)).run();
    }
  }, SECOND_MS);
}

function disconnectIfSecretChanged(context: ServerContext, serial: string): void {
  const connection = context.gatewayConnections.get(serial);
  if (connection && connection.secretHash !== findGateway(context.database, serial)?.secretHash) {
    connection.disconnect();
  }
}
