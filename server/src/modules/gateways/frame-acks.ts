import type { ServerContext } from '../../context.js';
import type { CancelTimer } from '../../time/clock.js';
import { SECOND_MS } from '../../time/durations.js';
import type { GatewaySession } from './session.js';

/** An ack costs more than a frame, and the protocol allows 60 s. */
const ACK_INTERVAL_MS = 45 * SECOND_MS;

/** Each periodic ack covers all the live frames that the group commits have written by then. */
export function scheduleAck(
  context: ServerContext,
  session: GatewaySession,
  sequence: number,
): void {
  recordSequence(session, sequence);
  session.isAckDue = true;
  session.cancelAckTimer ??= startAckTimer(context, session);
}

export function ackAfterCommit(
  context: ServerContext,
  session: GatewaySession,
  sequence: number,
): void {
  recordSequence(session, sequence);
  if (!session.stationId) return void sendAck(context, session);
  context.telemetry
    .flush()
    .then(() => session.isClosed || sendAck(context, session))
    .catch((error: unknown) => {
      context.logger.error({ err: error, serial: session.serial }, 'Backfill commit failed');
      session.disconnect();
    });
}

/** For a shutdown: one commit, then an ack for every session that is waiting for one. */
export async function ackAllSessions(
  context: ServerContext,
  sessions: GatewaySession[],
): Promise<void> {
  try {
    await context.telemetry.flush();
    for (const session of sessions) {
      if (session.isAckDue && !session.isClosed) sendAck(context, session);
    }
  } catch (error) {
    context.logger.error({ err: error }, 'Final frame commit failed');
  }
}

function recordSequence(session: GatewaySession, sequence: number): void {
  session.receivedSequence = Math.max(session.receivedSequence, sequence);
  if (!session.stationId) session.discardedSequence = session.receivedSequence;
}

/** One timer for the session's lifetime. A new one per ack would keep the garbage collector busy. */
function startAckTimer(context: ServerContext, session: GatewaySession): CancelTimer {
  return context.clock.setInterval(() => {
    if (session.isAckDue) session.isAckDue = sendAck(context, session) < session.receivedSequence;
  }, ACK_INTERVAL_MS);
}

function sendAck({ clock, telemetry }: ServerContext, session: GatewaySession): number {
  const { stationId, streamId } = session;
  const sequence = stationId
    ? Math.max(telemetry.getDurableSequence(stationId, streamId), session.discardedSequence)
    : session.receivedSequence;
  session.send({ type: 'telemetry.ack', sequence, serverTime: clock.now() });
  return sequence;
}
