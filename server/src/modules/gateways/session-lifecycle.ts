import { eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import type { Database } from '../../database/database.js';
import { definePreparedQuery } from '../../database/prepared-query.js';
import { OFFLINE_AFTER_MS } from '../live/live-values.js';
import { stations } from '../stations/tables.js';
import { loadClockWarning } from './clock-warning.js';
import { sendConfiguration } from './configuration.js';
import { clearDeviceAlarms } from './device-events.js';
import { CLOSE_CODES, type GatewaySocket } from './gateway-socket.js';
import { closePairingWindow, setPairingWindow } from './pairing.js';
import type { GatewayMessageOf } from './protocol.js';
import type { GatewaySession } from './session.js';
import type { GatewayRow } from './tables.js';

const getClaimingStationQuery = definePreparedQuery(database =>
  database
    .select({ id: stations.id })
    .from(stations)
    .where(eq(stations.gatewaySerial, sql.placeholder('serial')))
    .prepare(),
);

export function createSession(
  socket: GatewaySocket,
  { serial, secretHash }: GatewayRow,
  { streamId, units, storage }: GatewayMessageOf<'connection.start'>,
): GatewaySession {
  return {
    serial,
    secretHash,
    streamId,
    units,
    storage: storage ?? null,
    stationId: null,
    isClosed: false,
    isBackfilling: false,
    hasDeferredBackfill: false,
    pairingExpiresAt: null,
    declaredPairingExpiresAt: null,
    receivedSequence: 0,
    discardedSequence: 0,
    isAckDue: false,
    cancelAckTimer: null,
    unclaimedFrame: null,
    clockErrorAt: null,
    sentConfigurationVersion: null,
    send: socket.send,
    disconnect: () => socket.close(CLOSE_CODES.policyViolation, 'Disconnected by the server'),
  };
}

export function startSession(
  context: ServerContext,
  session: GatewaySession,
  pairingExpiresAt: number | null,
): void {
  const { serial } = session;
  const stationId = findClaimingStationId(context.database, serial);
  setPairingWindow(context, session, pairingExpiresAt);
  assignStation(context, session, stationId);
  const lastSequence = stationId
    ? context.telemetry.getDurableSequence(stationId, session.streamId)
    : 0;
  session.send({ type: 'connection.accepted', serverTime: context.clock.now(), lastSequence });
  sendConfiguration(context, session);
  context.domainEvents.emit('gateway.connected', { serial, stationId });
  if (stationId) context.liveStations.recordContact(stationId, context.clock.now());
}

export function closeSession({ gatewayConnections }: ServerContext, session: GatewaySession): void {
  session.isClosed = true;
  session.cancelAckTimer?.();
  gatewayConnections.remove(session);
}

/** Hands a connected gateway to the station that claimed it, or, with null, takes it from its station. */
export function moveSession(
  context: ServerContext,
  session: GatewaySession,
  stationId: string | null,
): void {
  const { liveStations } = context;
  const { stationId: previousStationId, unclaimedFrame } = session;
  assignStation(context, session, stationId);
  sendConfiguration(context, session);
  if (previousStationId) liveStations.markOffline(previousStationId);
  if (!stationId) return;
  closePairingWindow(context, session);
  clearDeviceAlarms(context, stationId);
  session.unclaimedFrame = null;
  if (unclaimedFrame && context.clock.now() - unclaimedFrame.receivedAt < OFFLINE_AFTER_MS) {
    liveStations.recordFrame(stationId, unclaimedFrame.values, unclaimedFrame.receivedAt);
  }
  liveStations.recordContact(stationId, context.clock.now());
}

export function findStationSerial(database: Database, stationId: string): string | null {
  const station = database
    .select({ serial: stations.gatewaySerial })
    .from(stations)
    .where(eq(stations.id, stationId))
    .get();
  return station?.serial ?? null;
}

function findClaimingStationId(database: Database, serial: string): string | null {
  return getClaimingStationQuery(database).get({ serial })?.id ?? null;
}

function assignStation(
  context: ServerContext,
  session: GatewaySession,
  stationId: string | null,
): void {
  context.gatewayConnections.remove(session);
  session.stationId = stationId;
  context.gatewayConnections.add(session);
  if (stationId) loadClockWarning(context, session, stationId);
}
