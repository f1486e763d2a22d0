import type { CancelTimer } from '../../time/clock.js';
import type { GatewayConnection } from './gateway-connections.js';
import type { PlantValues } from './protocol.js';

/** The protocol state from one `connection.start` until the socket closes or starts again. */
export interface GatewaySession extends GatewayConnection {
  stationId: string | null;
  readonly streamId: string;
  isClosed: boolean;
  isBackfilling: boolean;
  /** A frame from the past was left in the gateway's buffer, because disk space is low. */
  hasDeferredBackfill: boolean;
  pairingExpiresAt: number | null;
  /** `pairingExpiresAt` as the gateway sent it, which identifies the window. */
  declaredPairingExpiresAt: number | null;
  /** The highest sequence that arrived, which may not be on disk yet. */
  receivedSequence: number;
  /** The highest sequence that arrived while unclaimed, and so is acked without being stored. */
  discardedSequence: number;
  isAckDue: boolean;
  cancelAckTimer: CancelTimer | null;
  /** Kept only while unclaimed, so that a new station has live values from its first second. */
  unclaimedFrame: { values: PlantValues; receivedAt: number } | null;
  /** The last time that a date was wrong, while the clock warning is active. */
  clockErrorAt: number | null;
  sentConfigurationVersion: number | null;
}
