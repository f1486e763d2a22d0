import type { Clock } from '../../time/clock.js';
import type { ServerMessage, StorageDeclaration, UnitDeclaration } from './protocol.js';

/** A gateway that has authenticated and sent `connection.start`. */
export interface GatewayConnection {
  readonly serial: string;
  /** The hash of the secret that it connected with. */
  readonly secretHash: string;
  /** Null while it is unclaimed. */
  readonly stationId: string | null;
  readonly units: UnitDeclaration[];
  readonly storage: StorageDeclaration | null;
  readonly pairingExpiresAt: number | null;
  /** True while the gateway still holds frames from an outage, which may contain a fault. */
  readonly isBackfilling: boolean;
  send(message: ServerMessage): void;
  disconnect(): void;
}

export type GatewayConnections = ReturnType<typeof createGatewayConnections>;

export function createGatewayConnections(clock: Clock) {
  const connectionsBySerial = new Map<string, GatewayConnection>();
  const connectionsByStationId = new Map<string, GatewayConnection>();
  return {
    add(connection: GatewayConnection): void {
      connectionsBySerial.set(connection.serial, connection);
      if (connection.stationId) connectionsByStationId.set(connection.stationId, connection);
    },
    remove(connection: GatewayConnection): void {
      connectionsBySerial.delete(connection.serial);
      if (connection.stationId) connectionsByStationId.delete(connection.stationId);
    },
    getByStation: (stationId: string) => connectionsByStationId.get(stationId),
    isBackfilling: (stationId: string) =>
      connectionsByStationId.get(stationId)?.isBackfilling ?? false,
    get: (serial: string) => connectionsBySerial.get(serial),
    list: () => [...connectionsBySerial.values()],
    disconnect: (serial: string) => connectionsBySerial.get(serial)?.disconnect(),
    /** The gateway, if it is connected, unclaimed and in its pairing window. */
    getPairable(serial: string): GatewayConnection | undefined {
      const connection = connectionsBySerial.get(serial);
      if (connection?.stationId !== null || connection.pairingExpiresAt === null) return undefined;
      return connection.pairingExpiresAt > clock.now() ? connection : undefined;
    },
  };
}
