import type { ServerContext } from '../../context.js';
import { recordCommandAck, recordCommandResult } from '../commands/command-replies.js';
import { recordConfigurationAck } from './configuration.js';
import { recordDeviceEvent } from './device-events.js';
import { ingestBackfill, ingestLiveFrame } from './frame-ingest.js';
import { setPairingWindow } from './pairing.js';
import type { GatewayMessage } from './protocol.js';
import type { GatewaySession } from './session.js';

/** What an unclaimed gateway sends is acked and not stored. */
export function handleMessage(
  context: ServerContext,
  session: GatewaySession,
  message: Exclude<GatewayMessage, { type: 'connection.start' }>,
  receivedAt: number,
): void {
  if (message.type === 'telemetry') return ingestLiveFrame(context, session, message, receivedAt);

  const { stationId } = session;
  if (stationId) context.liveStations.recordContact(stationId, receivedAt);
  switch (message.type) {
    case 'telemetry.backfill':
      return ingestBackfill(context, session, message.frames, receivedAt);
    case 'pairing.status':
      return setPairingWindow(context, session, message.pairingExpiresAt);
    case 'configuration.ack':
      return recordConfigurationAck(context, session, message.version);
    case 'command.ack':
      if (stationId) recordCommandAck(context, stationId, message.commandId);
      return;
    case 'command.result':
      if (stationId) recordCommandResult(context, stationId, message);
      return session.send({ type: 'message.ack', commandId: message.commandId });
    case 'device.event':
      if (stationId) recordDeviceEvent(context, stationId, session.serial, message);
      return session.send({ type: 'message.ack', id: message.id });
  }
}
