import type { TelemetryStore } from '../telemetry/telemetry-types.js';

const sequences = new Map<string, number>();
const getSequence = (stationId: string, streamId: string) => sequences.get(stationId + streamId) ?? 0;
const appendFrame: TelemetryStore['appendFrame'] = (stationId, streamId, { sequence }) =>
  sequence > getSequence(stationId, streamId) && sequences.set(stationId + streamId, sequence).size > 0;

/** Tracks sequences and stores no frame. Replaced by `context.telemetry` once the store exists. */
export const telemetry = {
  getDurableSequence: getSequence,
  getLastSequence: getSequence,
  getLastFrameTime: (_stationId: string): number | null => null,
  appendFrame,
  skipFrame: appendFrame,
  flush: () => Promise.resolve(),
};
