import type { ServerContext } from '../../context.js';
import { recordCorrectDate, recordWrongDate } from './clock-warning.js';
import { ackAfterCommit, scheduleAck } from './frame-acks.js';
import { classifyLiveFrame, isBackfillTimeValid } from './frame-times.js';
import { nullifyImplausiblePower } from './plausibility.js';
import type { Frame, GatewayMessageOf } from './protocol.js';
import type { GatewaySession } from './session.js';

type LiveFrame = GatewayMessageOf<'telemetry'>;

/** The hot path: it reads no database, and changes `frame` in place instead of copying it. */
export function ingestLiveFrame(
  context: ServerContext,
  session: GatewaySession,
  frame: LiveFrame,
  receivedAt: number,
): void {
  const { liveStations, telemetry } = context;
  const { stationId, streamId } = session;
  nullifyImplausiblePower(frame, session);
  session.isBackfilling = !hasSequence(frame) || session.hasDeferredBackfill;
  if (hasSequence(frame)) scheduleAck(context, session, frame.sequence);
  if (!stationId) {
    session.unclaimedFrame = { values: frame, receivedAt };
    return;
  }
  if (hasSequence(frame) && frame.sequence <= telemetry.getLastSequence(stationId, streamId)) {
    return liveStations.recordContact(stationId, receivedAt);
  }

  const previousTs = hasSequence(frame) ? telemetry.getLastFrameTime(stationId) : null;
  const timing = classifyLiveFrame(frame.ts, previousTs, receivedAt);
  if (timing === 'delayed') {
    liveStations.recordContact(stationId, receivedAt);
    if (hasSequence(frame)) storeBackfill(context, session, stationId, [frame], receivedAt);
    return;
  }
  if (timing === 'wrong_date') {
    recordWrongDate(context, session, stationId, frame.ts);
    frame.ts = receivedAt;
  } else recordCorrectDate(context, session, stationId, receivedAt);
  if (hasSequence(frame) && !context.diskSpace.isLow) {
    telemetry.appendFrame(stationId, streamId, frame);
  }
  liveStations.recordFrame(stationId, frame, receivedAt);
}

export function ingestBackfill(
  context: ServerContext,
  session: GatewaySession,
  frames: Frame[],
  receivedAt: number,
): void {
  for (const frame of frames) nullifyImplausiblePower(frame, session);
  if (session.stationId) storeBackfill(context, session, session.stationId, frames, receivedAt);
  const lastSequence = Math.max(...frames.map(frame => frame.sequence));
  // An immediate ack of the old sequence could make a gateway repeat the message without a pause.
  if (session.hasDeferredBackfill) scheduleAck(context, session, lastSequence);
  else ackAfterCommit(context, session, lastSequence);
}

function storeBackfill(
  context: ServerContext,
  session: GatewaySession,
  stationId: string,
  frames: Frame[],
  receivedAt: number,
): void {
  const { telemetry } = context;
  if (context.diskSpace.isLow) {
    session.hasDeferredBackfill = true;
    return;
  }
  const storedFrames: Frame[] = [];
  try {
    for (const frame of frames) {
      if (isBackfillTimeValid(frame.ts, telemetry.getLastFrameTime(stationId), receivedAt)) {
        if (telemetry.appendFrame(stationId, session.streamId, frame)) storedFrames.push(frame);
      } else if (telemetry.skipFrame(stationId, session.streamId, frame)) {
        recordWrongDate(context, session, stationId, frame.ts);
      }
    }
  } finally {
    // Also after a failure: a re-sent frame is ignored, so a fault in it would never be seen.
    if (storedFrames.length > 0) {
      context.domainEvents.emit('telemetry.backfill', { stationId, frames: storedFrames });
    }
  }
}

function hasSequence(frame: LiveFrame): frame is LiveFrame & { sequence: number } {
  return frame.sequence != null;
}
