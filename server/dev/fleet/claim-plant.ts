import { randomUUID } from 'node:crypto';
import { openWebSocketConnection } from '../../gateway/link/connection.js';
import type { User } from '../../src/modules/auth/tables.js';
import {
  type GatewayMessage,
  PAIRING_WINDOW_MS,
  PROTOCOL_VERSION,
} from '../../src/modules/gateways/protocol.js';
import type { StationCreation } from '../../src/modules/stations/input-schemas.js';
import { createStation } from '../../src/modules/stations/station-settings.js';
import type { RunningServer } from '../../src/server.js';
import { waitUntil } from '../wait-until.js';
import type { PlantRecord } from './plant-record.js';

export type StationSite = Pick<
  StationCreation,
  'name' | 'lat' | 'lon' | 'timeZone' | 'catchmentAreaKm2'
>;

/**
 * Creates the plant's station over a connection that sends only the handshake. A running gateway
 * would also send a current frame, and the history that follows would then be out of order.
 */
export async function claimPlant(
  { url, context }: RunningServer,
  owner: User,
  { serial, secret, design }: PlantRecord,
  site: StationSite,
): Promise<string> {
  const { units, storage, ...hydraulics } = design;
  const handshake: GatewayMessage = {
    type: 'connection.start',
    protocolVersion: PROTOCOL_VERSION,
    streamId: randomUUID(),
    pairingExpiresAt: context.clock.now() + PAIRING_WINDOW_MS,
    units,
    storage,
  };
  const connection = openWebSocketConnection(
    { serverUrl: url, serial, secret },
    {
      onOpen: () => connection.send(JSON.stringify(handshake)),
      onMessage() {},
      onPong() {},
      onClose() {},
    },
  );
  try {
    await waitUntil(`gateway ${serial} to pair`, () =>
      Boolean(context.gatewayConnections.getPairable(serial)),
    );
    const ratedKw = units.reduce((sum, unit) => sum + unit.ratedKw, 0);
    return createStation(context, owner, { ...site, ...hydraulics, ratedKw, gatewaySerial: serial })
      .id;
  } finally {
    connection.close();
  }
}
