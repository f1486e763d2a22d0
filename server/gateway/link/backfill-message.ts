import { MAX_BACKFILL_BYTES } from '../../src/modules/gateways/protocol.js';
import type { BufferedFrame } from '../store/frame-buffer.js';

const MESSAGE_PREFIX = '{"type":"telemetry.backfill","frames":[';
const MESSAGE_SUFFIX = ']}';

/** Serializes the leading `frames` that fit in one message. Returns null when there are none. */
export function buildBackfillMessage(
  frames: BufferedFrame[],
): { text: string; lastSequence: number } | null {
  const frameTexts: string[] = [];
  let byteCount = MESSAGE_PREFIX.length + MESSAGE_SUFFIX.length;
  let lastSequence: number | null = null;
  for (const { sequence, ts, valuesJson } of frames) {
    // `valuesJson` is a non-empty JSON object, so its members can follow without being parsed.
    const frameText = `{"sequence":${sequence},"ts":${ts},${valuesJson.slice(1)}`;
    byteCount += Buffer.byteLength(frameText) + 1;
    if (byteCount > MAX_BACKFILL_BYTES) break;
    frameTexts.push(frameText);
    lastSequence = sequence;
  }
  if (lastSequence === null) return null;
  return { text: MESSAGE_PREFIX + frameTexts.join(',') + MESSAGE_SUFFIX, lastSequence };
}
